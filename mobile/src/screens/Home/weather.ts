import i18next from 'i18next';

import type { WeatherDayRead, WeatherRead, WeatherSymbol } from '../../api/generated';
import type { IconName } from '../../components/Icon';
import { formatRelativeDay } from '../../utils/dateFormat';
import { joinSpokenParts } from '../../utils/text';

const MAX_FRESH_AGE_MS = 3 * 60 * 60_000;

export const WEATHER_ICONS: Record<WeatherSymbol, IconName> = {
  clear: 'sunny',
  partly_cloudy: 'partly-sunny',
  cloudy: 'cloud',
  fog: 'reorder-four',
  showers: 'rainy',
  rain: 'rainy',
  thunderstorm: 'thunderstorm',
  sleet: 'rainy',
  snow: 'snow',
};

export function isWeatherStale({ updatedAt }: WeatherRead, now: Date): boolean {
  return updatedAt !== null && now.getTime() - Date.parse(updatedAt) > MAX_FRESH_AGE_MS;
}

export function formatTemperature(celsius: number): string {
  return `${Math.round(celsius)}°`.replace('-', '−');
}

export function describeTemperature(celsius: number): string {
  return i18next.t('weather.degrees', { count: Math.round(celsius) });
}

/** Returns "Tomorrow, Rain, high 16 degrees, low 10 degrees" for a screen reader. */
export function describeWeatherDay(day: WeatherDayRead, now: Date): string {
  return joinSpokenParts(
    formatRelativeDay(day.date, now, 'weekday'),
    i18next.t(`weather.symbols.${day.symbol}`),
    i18next.t('weather.range', {
      high: describeTemperature(day.tempMax),
      low: describeTemperature(day.tempMin),
    }),
  );
}
