import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { LifeSituationRead, SituationIcon } from '../../api/generated';
import type { IconName } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import type { Tone } from '../../theme';

export const SITUATION_TILES: Record<SituationIcon, { icon: IconName; tone: Tone }> = {
  identity: { icon: 'id-card', tone: 'info' },
  housing: { icon: 'home', tone: 'warning' },
  family: { icon: 'people', tone: 'tertiary' },
  transport: { icon: 'car', tone: 'info' },
  animals: { icon: 'paw', tone: 'primary' },
  care: { icon: 'heart', tone: 'error' },
  business: { icon: 'briefcase', tone: 'warning' },
  environment: { icon: 'leaf', tone: 'primary' },
  other: { icon: 'trail-sign', tone: 'info' },
};

export function SituationRow({ situation }: { situation: LifeSituationRead }): ReactElement {
  const navigation = useNavigation();

  return (
    <ListRow
      {...SITUATION_TILES[situation.icon]}
      title={situation.title}
      subtitle={situation.summary}
      onPress={() => navigation.navigate('SituationDetail', { id: situation.id })}
    />
  );
}
