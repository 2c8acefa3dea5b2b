import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { version } from '../../../package.json';
import { AppText } from '../../components/AppText';
import { ListGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { SavedStreetRow } from '../../components/SavedStreetRow';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { useDiaryStore } from '../../storage/diaryStore';

export function MoreScreen(): ReactElement {
  const { t } = useTranslation();
  const { navigate } = useNavigation();
  const entryCount = useDiaryStore((diary) => diary.entries.length);

  return (
    <Screen title={t('common.tabs.More')}>
      <ListGroup>
        <ListRow
          icon="book"
          tone="tertiary"
          title={t('diary.title')}
          subtitle={entryCount > 0 ? t('settings.entryCount', { count: entryCount }) : null}
          onPress={() => navigate('Diary')}
        />
        <ListRow
          icon="construct"
          tone="tertiary"
          title={t('settings.links.reports')}
          onPress={() => navigate('MyReports')}
        />
        <ListRow
          icon="time"
          tone="tertiary"
          title={t('settings.links.appointments')}
          onPress={() => navigate('Appointments')}
        />
        <ListRow
          icon="star"
          tone="tertiary"
          title={t('settings.links.places')}
          onPress={() => navigate('MyPlaces')}
        />
      </ListGroup>
      <SectionHeader title={t('settings.settings')} />
      <ListGroup>
        <SavedStreetRow />
        <ListRow
          icon="notifications"
          title={t('settings.links.notifications')}
          onPress={() => navigate('NotificationSettings')}
        />
        <ListRow
          icon="text"
          title={t('settings.display')}
          subtitle={t('settings.displaySummary')}
          onPress={() => navigate('DisplaySettings')}
        />
        <ListRow
          icon="lock-closed"
          title={t('settings.links.myData')}
          onPress={() => navigate('MyData')}
        />
      </ListGroup>
      <ListGroup>
        <ListRow
          icon="bulb"
          tone="info"
          title={t('settings.links.suggestion')}
          onPress={() => navigate('Suggestion')}
        />
        <ListRow
          icon="information-circle"
          tone="info"
          title={t('settings.links.about')}
          onPress={() => navigate('About')}
        />
      </ListGroup>
      <AppText variant="secondary" color="foregroundMuted" isCentered>
        {t('settings.version', { version })}
      </AppText>
    </Screen>
  );
}
