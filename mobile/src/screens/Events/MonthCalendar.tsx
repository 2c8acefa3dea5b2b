import { addMonths, getDaysInMonth, getISODay, lightFormat } from 'date-fns';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { useAnnouncement } from '../../components/hooks/accessibility';
import { IconButton } from '../../components/IconButton';
import { Touchable } from '../../components/Touchable';
import { createStyles, RADIUS, SPACING } from '../../theme';
import { capitalizeText, formatDay } from '../../utils/dateFormat';
import { type Day, parseDay, shiftDay } from '../../utils/districtTime';
import type { DayRange } from '../../utils/eventTime';

const WEEK_LENGTH = 7;

type MonthCalendarProps = {
  today: Day;
  initialDay: Day;
  selectedRange: DayRange | undefined;
  isDayAvailable: (day: Day) => boolean;
  onSelectDay: (day: Day) => void;
};

function listDays(firstDay: Day, length: number): Day[] {
  return Array.from({ length }, (_, index) => shiftDay(firstDay, index));
}

export function MonthCalendar({
  today,
  initialDay,
  selectedRange,
  isDayAvailable,
  onSelectDay,
}: MonthCalendarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const [monthOffset, setMonthOffset] = useState(0);
  const month = addMonths(parseDay(initialDay), monthOffset);
  const firstDay = lightFormat(month, 'yyyy-MM-01');
  const blankCount = getISODay(parseDay(firstDay)) - 1;
  const monthTitle = capitalizeText(formatDay(firstDay, 'monthYear'));
  useAnnouncement(monthOffset === 0 ? undefined : monthTitle);

  const renderDay = (day: Day, index: number): ReactElement => {
    const isSelected =
      !!selectedRange && day >= selectedRange.firstDay && day <= selectedRange.lastDay;
    const isAvailable = isDayAvailable(day);
    return (
      <Touchable
        key={day}
        role="checkbox"
        label={formatDay(day, 'long')}
        aria-checked={isSelected}
        disabled={!isAvailable}
        onPress={() => onSelectDay(day)}
        style={[
          styles.cell,
          day === today && styles.todayCell,
          isSelected && styles.selectedCell,
          !isAvailable && styles.unavailableCell,
        ]}
      >
        <AppText
          variant="heading"
          color={isSelected ? 'onPrimary' : 'foreground'}
          style={styles.dayNumber}
        >
          {index + 1}
        </AppText>
      </Touchable>
    );
  };

  return (
    <View>
      <View style={styles.header}>
        <IconButton
          icon="chevron-back"
          label={t('events.dates.previousMonth')}
          onPress={() => setMonthOffset(monthOffset - 1)}
        />
        <AppText role="heading" variant="rowTitle" isCentered>
          {monthTitle}
        </AppText>
        <IconButton
          icon="chevron-forward"
          label={t('events.dates.nextMonth')}
          onPress={() => setMonthOffset(monthOffset + 1)}
        />
      </View>
      <View aria-hidden style={styles.grid}>
        {listDays(shiftDay(firstDay, -blankCount), WEEK_LENGTH).map((day) => (
          <AppText
            key={day}
            variant="label"
            color="foregroundMuted"
            isCentered
            style={styles.weekday}
          >
            {capitalizeText(formatDay(day, 'weekdayShort'))}
          </AppText>
        ))}
      </View>
      <View style={styles.grid}>
        <View style={{ width: `${blankCount * 14.28}%` }} />
        {listDays(firstDay, getDaysInMonth(month)).map(renderDay)}
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors, isLargeText, typography }) => ({
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    gap: SPACING.sm,
    marginBottom: SPACING.sm,
  },
  // Seven full-size targets need almost the whole width of a 320 pt screen.
  grid: { flexDirection: 'row', flexWrap: 'wrap', marginHorizontal: -SPACING.md },
  weekday: { width: '14.28%', fontSize: isLargeText ? 16 : 12 },
  cell: {
    width: '14.28%',
    minWidth: 0,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.tile,
  },
  todayCell: { borderWidth: 2, borderColor: colors.primary },
  selectedCell: { backgroundColor: colors.primary },
  unavailableCell: { opacity: 0.35 },
  dayNumber: { fontFamily: typography.rowTitle.fontFamily, fontSize: isLargeText ? 26 : 16 },
}));
