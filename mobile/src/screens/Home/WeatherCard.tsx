import { type ReactElement, useId } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import type { WeatherRead } from '../../api/generated';
import { AppText } from '../../components/AppText';
import { ListGroup, TouchableCard } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { createStyles, SPACING, useTheme } from '../../theme';
import { capitalizeText, formatDay, formatUpdateTime } from '../../utils/dateFormat';
import { getDistrictDay } from '../../utils/districtTime';
import { joinSpokenParts } from '../../utils/text';
import {
  describeTemperature,
  describeWeatherDay,
  formatTemperature,
  isWeatherStale,
  WEATHER_ICONS,
} from './weather';

const DAY_COUNT = 3;
// Above this scale, the last day no longer fits beside the current weather.
const MAX_FULL_ROW_TEXT_SCALE = 1.15;
const GRADIENT_COLORS = { start: '#1C573E', end: '#2B7554' };
const TEXT_COLOR = '#FFFFFF';
const SUN_COLOR = '#F6DF8B';

type WeatherCardProps = { weather: WeatherRead; now: Date; onPress?: () => void };

function GradientBackground(): ReactElement {
  const gradientId = useId();

  return (
    <Svg
      style={StyleSheet.absoluteFill}
      width="100%"
      height="100%"
      viewBox="0 0 1 1"
      preserveAspectRatio="none"
    >
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="1" y2="1">
          <Stop offset="0" stopColor={GRADIENT_COLORS.start} />
          <Stop offset="1" stopColor={GRADIENT_COLORS.end} />
        </LinearGradient>
      </Defs>
      <Rect width="1" height="1" fill={`url(#${gradientId})`} />
    </Svg>
  );
}

export function WeatherCard({ weather, now, onPress }: WeatherCardProps): ReactElement {
  const { t } = useTranslation();
  const { colors, isHighContrast, isLargeText, textScale } = useTheme();
  const styles = useStyles();
  const textColor = isHighContrast ? colors.foreground : TEXT_COLOR;
  const textStyle = { color: textColor };
  const today = getDistrictDay(now);
  const dayCount = isLargeText || textScale <= MAX_FULL_ROW_TEXT_SCALE ? DAY_COUNT : DAY_COUNT - 1;
  const nextDays = weather.days.filter((day) => day.date > today).slice(0, dayCount);
  const condition = weather.now && t(`weather.symbols.${weather.now.symbol}`);
  const staleText =
    weather.updatedAt &&
    isWeatherStale(weather, now) &&
    t('weather.stale', { time: formatUpdateTime(weather.updatedAt, now) });
  const label = joinSpokenParts(
    t('weather.title'),
    staleText,
    weather.now && describeTemperature(weather.now.temp),
    condition,
    ...nextDays.map((day) => describeWeatherDay(day, now)),
  );
  const isSunny = weather.now?.symbol === 'clear' || weather.now?.symbol === 'partly_cloudy';

  const content = (
    <View style={styles.card}>
      {!isHighContrast && <GradientBackground />}
      <View style={styles.content}>
        {weather.now && (
          <View style={styles.current}>
            <View style={styles.temperature}>
              <AppText variant="display" style={textStyle}>
                {formatTemperature(weather.now.temp)}
              </AppText>
              <Icon
                name={WEATHER_ICONS[weather.now.symbol]}
                size={34}
                fixedColor={isSunny && !isHighContrast ? SUN_COLOR : textColor}
              />
            </View>
            <AppText variant="secondary" style={textStyle}>
              {condition}
            </AppText>
          </View>
        )}
        {nextDays.map((day) => (
          <View key={day.date} style={styles.day}>
            <AppText variant="secondary" style={[textStyle, styles.weekday]}>
              {capitalizeText(formatDay(day.date, 'weekdayShort'))}
            </AppText>
            <Icon name={WEATHER_ICONS[day.symbol]} size={22} fixedColor={textColor} />
            <AppText variant="secondary" style={textStyle}>
              <AppText variant="secondary" style={[textStyle, styles.high]}>
                {formatTemperature(day.tempMax)}
              </AppText>{' '}
              {formatTemperature(day.tempMin)}
            </AppText>
          </View>
        ))}
      </View>
      {staleText ? (
        <View style={[styles.row, styles.staleNotice]}>
          <Icon name="time" size={16} color="statusWarning" />
          <AppText variant="secondary" color="statusWarning">
            {staleText}
          </AppText>
        </View>
      ) : null}
    </View>
  );

  return onPress ? (
    <TouchableCard label={label} accessibilityHint={t('weather.openForecast')} onPress={onPress}>
      {content}
    </TouchableCard>
  ) : (
    <ListGroup accessible aria-label={label}>
      {content}
    </ListGroup>
  );
}

const useStyles = createStyles(({ colors, isHighContrast, isLargeText, typography }) => ({
  card: { backgroundColor: isHighContrast ? colors.card : GRADIENT_COLORS.start },
  content: {
    flexDirection: isLargeText ? 'column' : 'row',
    alignItems: isLargeText ? 'stretch' : 'center',
    justifyContent: 'space-around',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  current: { flexGrow: 1, flexShrink: 1 },
  temperature: {
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    columnGap: SPACING.sm,
  },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  day: {
    flexDirection: isLargeText ? 'row' : 'column',
    alignItems: 'center',
    gap: isLargeText ? SPACING.md : 3,
    minWidth: 44,
  },
  weekday: isLargeText ? { flex: 1 } : {},
  high: { fontFamily: typography.title.fontFamily },
  staleNotice: {
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.sm,
    backgroundColor: colors.statusWarningContainer,
  },
}));
