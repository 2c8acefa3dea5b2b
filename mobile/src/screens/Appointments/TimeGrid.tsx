import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { SlotRead } from '../../api/generated';
import { AppText } from '../../components/AppText';
import { ChipGroup } from '../../components/Chip';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { MIN_TARGET_SIZE, SPACING } from '../../theme';
import { formatTime } from '../../utils/dateFormat';
import { groupFreeStarts } from './appointmentRules';

const DAY_PARTS = ['morning', 'afternoon'] as const;
const SKELETON_CELL_COUNT = 12;

type TimeGridProps = {
  slots: SlotRead[];
  selectedStart?: string;
  onSelect: (start: string) => void;
};

export function TimeGrid({ slots, selectedStart, onSelect }: TimeGridProps): ReactElement {
  const { t } = useTranslation();

  const startsByDayPart = groupFreeStarts(slots);
  const dayParts = DAY_PARTS.filter((dayPart) => startsByDayPart[dayPart].length > 0);

  if (dayParts.length === 0) {
    return <AppText color="foregroundMuted">{t('appointments.slots.dayFull')}</AppText>;
  }
  return (
    <>
      {dayParts.map((dayPart) => (
        <View key={dayPart} style={styles.dayPart}>
          <AppText role="heading" variant="secondary" color="foregroundMuted">
            {t(`appointments.slots.${dayPart}`)}
          </AppText>
          <ChipGroup
            isGrid
            label={t(`appointments.slots.${dayPart}`)}
            options={startsByDayPart[dayPart].map((start) => ({
              value: start,
              title: formatTime(start),
            }))}
            value={selectedStart ?? ''}
            onChange={onSelect}
          />
        </View>
      ))}
    </>
  );
}

export function TimeGridSkeleton(): ReactElement {
  return (
    <Skeleton>
      <SkeletonBlock height={19} width="25%" />
      <View style={styles.skeletonGrid}>
        {Array.from({ length: SKELETON_CELL_COUNT }, (_, index) => (
          <SkeletonBlock key={index} height={MIN_TARGET_SIZE} width="23%" />
        ))}
      </View>
    </Skeleton>
  );
}

const styles = StyleSheet.create({
  dayPart: { gap: SPACING.sm, marginTop: SPACING.xs },
  skeletonGrid: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    justifyContent: 'space-between',
    rowGap: SPACING.sm,
  },
});
