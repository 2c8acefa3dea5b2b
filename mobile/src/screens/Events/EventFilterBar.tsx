import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Chip, ChipGroup } from '../../components/Chip';
import { SearchField } from '../../components/SearchField';
import { createStyles, SPACING } from '../../theme';
import { formatDay } from '../../utils/dateFormat';
import type { Day } from '../../utils/districtTime';
import type { DayRange } from '../../utils/eventTime';
import { DateRangeSheet } from './DateRangeSheet';
import type { EventFilters } from './eventFilters';

const CATEGORIES = ['culture', 'sport', 'social'] as const;

type EventFilterBarProps = {
  filters: EventFilters;
  onChange: (filters: EventFilters) => void;
  today: Day;
  isPast?: boolean;
};

function formatDayRange({ firstDay, lastDay }: DayRange): string {
  return [...new Set([firstDay, lastDay])]
    .map((day) => formatDay(day, 'dayMonthShort'))
    .join(' – ');
}

export function EventFilterBar({
  filters,
  onChange,
  today,
  isPast = false,
}: EventFilterBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [isSheetOpen, setIsSheetOpen] = useState(false);
  const rangeTitle = filters.dayRange ? formatDayRange(filters.dayRange) : t('events.dates.any');

  return (
    <>
      <View style={styles.row}>
        <SearchField
          label={t('events.search')}
          value={filters.query}
          onChangeText={(query) => onChange({ ...filters, query })}
          style={styles.search}
        />
        <Chip
          icon="calendar-outline"
          title={rangeTitle}
          label={t('events.dates.filterLabel', { range: rangeTitle })}
          isSelected={filters.dayRange !== undefined}
          onPress={() => setIsSheetOpen(true)}
        />
      </View>
      <ChipGroup
        label={t('events.categoryFilter')}
        options={[
          { value: undefined, title: t('common.all') },
          ...CATEGORIES.map((value) => ({ value, title: t(`events.categories.${value}`) })),
        ]}
        value={filters.category}
        onChange={(category) => onChange({ ...filters, category })}
      />
      {isSheetOpen && (
        <DateRangeSheet
          today={today}
          isPast={isPast}
          initialRange={filters.dayRange}
          onClose={() => setIsSheetOpen(false)}
          onApply={(dayRange) => {
            setIsSheetOpen(false);
            onChange({ ...filters, dayRange });
          }}
        />
      )}
    </>
  );
}

const useStyles = createStyles(({ isLargeText }) => ({
  row: { flexDirection: isLargeText ? 'column' : 'row', gap: SPACING.sm },
  search: isLargeText ? {} : { flex: 1 },
}));
