import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { SlotRead } from '../../api/generated';
import { AppText } from '../../components/AppText';
import { Chip } from '../../components/Chip';
import { Skeleton, SkeletonBlock } from '../../components/Skeleton';
import { createStyles, MIN_TARGET_SIZE, SPACING } from '../../theme';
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
  const styles = useStyles();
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
          <View
            role="radiogroup"
            aria-label={t(`appointments.slots.${dayPart}`)}
            style={styles.grid}
          >
            {startsByDayPart[dayPart].map((start) => (
              <View key={start} style={styles.cell}>
                <Chip
                  role="radio"
                  title={formatTime(start)}
                  isSelected={start === selectedStart}
                  onPress={() => onSelect(start)}
                  style={styles.chip}
                />
              </View>
            ))}
          </View>
        </View>
      ))}
    </>
  );
}

export function TimeGridSkeleton(): ReactElement {
  const styles = useStyles();

  return (
    <Skeleton>
      <SkeletonBlock height={19} width="25%" />
      <View style={styles.grid}>
        {Array.from({ length: SKELETON_CELL_COUNT }, (_, index) => (
          <View key={index} style={styles.cell}>
            <SkeletonBlock height={MIN_TARGET_SIZE} />
          </View>
        ))}
      </View>
    </Skeleton>
  );
}

const useStyles = createStyles(({ textScale }) => ({
  dayPart: { gap: SPACING.sm, marginTop: SPACING.xs },
  grid: { flexDirection: 'row', flexWrap: 'wrap', margin: -SPACING.xs },
  cell: { width: `${100 / Math.max(2, Math.floor(4 / textScale))}%`, padding: SPACING.xs },
  chip: { paddingHorizontal: 0, gap: 2 },
}));
