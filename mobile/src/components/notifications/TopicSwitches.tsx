import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { Topic } from '../../platform/push';
import { TOPICS, useSettingsStore } from '../../storage/settingsStore';
import { ListGroup } from '../Card';
import { SwitchRow } from '../SelectionRows';
import { CHANNEL_APPEARANCE } from './channelAppearance';

function setTopicEnabled(changedTopic: Topic, isOn: boolean): void {
  useSettingsStore.setState(({ topics }) => ({
    topics: TOPICS.filter((topic) => (topic === changedTopic ? isOn : topics.includes(topic))),
  }));
}

export function TopicSwitches({ onTurnOn }: { onTurnOn?: () => void }): ReactElement {
  const { t } = useTranslation();
  const enabledTopics = useSettingsStore((settings) => settings.topics);

  return (
    <ListGroup>
      {TOPICS.map((topic) => (
        <SwitchRow
          key={topic}
          {...CHANNEL_APPEARANCE[topic]}
          title={t(`notifications.channels.${topic}`)}
          subtitle={t(`notifications.topicHints.${topic}`)}
          isOn={enabledTopics.includes(topic)}
          onChange={(isOn) => {
            setTopicEnabled(topic, isOn);
            if (isOn) onTurnOn?.();
          }}
        />
      ))}
    </ListGroup>
  );
}
