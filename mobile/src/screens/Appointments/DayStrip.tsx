import { type ReactElement, useEffect, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import type { BookingDayRead } from '../../api/generated';
import { AppText } from '../../components/AppText';
import { playSelectionHaptic } from '../../components/haptics';
import { Touchable } from '../../components/Touchable';
import { createStyles, RADIUS, SPACING, useTheme } from '../../theme';
import { formatDay } from '../../utils/dateFormat';
import { type Day, parseDay } from '../../utils/districtTime';
import { joinSpokenParts } from '../../utils/text';

const TILE_WIDTH = 64;

type DayTileProps = { bookingDay: BookingDayRead; selectedDay: Day; onSelect: (day: Day) => void };

function DayTile({
  bookingDay: { day, isClosed, freeCount },
  selectedDay,
  onSelect,
}: DayTileProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const isSelected = day === selectedDay;
  const isUnavailable = freeCount === 0;
  // The heading above the strip names only the selected day's month.
  const isInOtherMonth = formatDay(day, 'monthYear') !== formatDay(selectedDay, 'monthYear');
  const unselectedColor = isUnavailable ? 'foregroundMuted' : 'foreground';
  const color = isSelected ? 'onPrimary' : unselectedColor;
  const availability = isUnavailable
    ? t(isClosed ? 'appointments.slots.closed' : 'appointments.slots.full')
    : t('appointments.slots.freeCount', { freeCount });

  return (
    <Touchable
      role="radio"
      label={joinSpokenParts(formatDay(day, 'long'), availability)}
      aria-checked={isSelected}
      disabled={isUnavailable}
      onPress={() => {
        playSelectionHaptic();
        onSelect(day);
      }}
      style={[
        styles.tile,
        isUnavailable && styles.unavailableTile,
        isSelected && styles.selectedTile,
      ]}
    >
      <AppText variant="label" color={color}>
        {formatDay(day, 'weekdayShort').toUpperCase()}
      </AppText>
      <View style={styles.date}>
        <AppText variant="heading" color={color}>
          {parseDay(day).getDate()}
        </AppText>
        {isInOtherMonth && (
          <AppText variant="label" color={color}>
            {formatDay(day, 'monthShort')}
          </AppText>
        )}
      </View>
      <AppText variant="label" color={color} isCentered>
        {availability}
      </AppText>
    </Touchable>
  );
}

type DayStripProps = Omit<DayTileProps, 'bookingDay'> & { bookingDays: BookingDayRead[] };

export function DayStrip({ bookingDays, selectedDay, onSelect }: DayStripProps): ReactElement {
  const { t } = useTranslation();
  const { textScale } = useTheme();
  const styles = useStyles();
  const isMotionReduced = useReducedMotion();
  const scrollViewRef = useRef<ScrollView>(null);
  const [contentWidth, setContentWidth] = useState(0);
  const selectedIndex = bookingDays.findIndex(({ day }) => day === selectedDay);

  // Keeps the selected day in view, after its predecessor. Scrolling needs the content's layout.
  useEffect(() => {
    const x = Math.max(selectedIndex - 1, 0) * (TILE_WIDTH * textScale + SPACING.sm);
    if (contentWidth > 0) scrollViewRef.current?.scrollTo({ x, animated: !isMotionReduced });
  }, [selectedIndex, textScale, contentWidth, isMotionReduced]);

  return (
    <View role="radiogroup" aria-label={t('appointments.slots.day')} style={styles.strip}>
      <ScrollView
        ref={scrollViewRef}
        horizontal
        showsHorizontalScrollIndicator={false}
        onContentSizeChange={setContentWidth}
        contentContainerStyle={styles.stripContent}
      >
        {bookingDays.map((bookingDay) => (
          <DayTile
            key={bookingDay.day}
            bookingDay={bookingDay}
            selectedDay={selectedDay}
            onSelect={onSelect}
          />
        ))}
      </ScrollView>
    </View>
  );
}

const useStyles = createStyles(({ colors, outline, textScale }) => ({
  strip: { marginHorizontal: -SPACING.lg },
  stripContent: { gap: SPACING.sm, paddingHorizontal: SPACING.lg },
  tile: {
    width: TILE_WIDTH * textScale,
    alignItems: 'center',
    gap: 2,
    paddingVertical: SPACING.sm + 2,
    borderRadius: RADIUS.field,
    backgroundColor: colors.card,
    ...outline,
  },
  unavailableTile: { backgroundColor: colors.cardInset, borderStyle: 'dashed' },
  selectedTile: { backgroundColor: colors.primary },
  date: { flexDirection: 'row', alignItems: 'baseline', gap: 3 },
}));
