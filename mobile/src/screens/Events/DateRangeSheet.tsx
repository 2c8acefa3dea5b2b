import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Chip, ChipRow } from '../../components/Chip';
import { Sheet } from '../../components/Sheet';
import { type Day, shiftDay } from '../../utils/districtTime';
import type { DayRange } from '../../utils/eventTime';
import { getWeekendRange } from './eventSections';
import { MonthCalendar } from './MonthCalendar';

type DateRangeSheetProps = {
  today: Day;
  isPast: boolean;
  initialRange: DayRange | undefined;
  onApply: (range: DayRange | undefined) => void;
  onClose: () => void;
};

export function DateRangeSheet({
  today,
  isPast,
  initialRange,
  onApply,
  onClose,
}: DateRangeSheetProps): ReactElement {
  const { t } = useTranslation();
  const [range, setRange] = useState(initialRange);
  const createRange = (firstOffset: number, lastOffset: number): DayRange => ({
    firstDay: shiftDay(today, firstOffset),
    lastDay: shiftDay(today, lastOffset),
  });
  const presets = isPast
    ? [
        { title: t('common.time.yesterday'), range: createRange(-1, -1) },
        { title: t('events.dates.lastWeek'), range: createRange(-6, 0) },
      ]
    : [
        { title: t('common.time.today'), range: createRange(0, 0) },
        { title: t('events.dates.weekend'), range: getWeekendRange(today) },
        { title: t('events.dates.nextWeek'), range: createRange(0, 6) },
      ];

  const selectDay = (day: Day): void => {
    const extendsSingleDay = range && range.firstDay === range.lastDay && day > range.firstDay;
    setRange({ firstDay: extendsSingleDay ? range.firstDay : day, lastDay: day });
  };

  return (
    <Sheet
      isOpen
      title={t('events.dates.title')}
      onClose={onClose}
      footer={<Button title={t('events.dates.apply')} onPress={() => onApply(range)} />}
    >
      <ChipRow>
        <Chip
          title={t('events.dates.any')}
          isSelected={!range}
          onPress={() => onApply(undefined)}
        />
        {presets.map((preset) => (
          <Chip key={preset.title} title={preset.title} onPress={() => onApply(preset.range)} />
        ))}
      </ChipRow>
      <MonthCalendar
        today={today}
        initialDay={initialRange?.firstDay ?? today}
        selectedRange={range}
        isDayAvailable={(day) => (isPast ? day <= today : day >= today)}
        onSelectDay={selectDay}
      />
      <AppText variant="secondary" color="foregroundMuted" isCentered>
        {t('events.dates.hint')}
      </AppText>
    </Sheet>
  );
}
