import { format } from 'date-fns';
import { cs } from 'date-fns/locale/cs';
import { enGB } from 'date-fns/locale/en-GB';
import i18next from 'i18next';

import { getLanguage } from '../i18n';
import {
  countDaysBetween,
  type Day,
  getDistrictDay,
  getDistrictTime,
  type Instant,
  parseDay,
} from './districtTime';

const LOCALES = { en: enGB, cs };

const DAY_PATTERNS = {
  /** Wednesday 12 May */
  long: { en: 'EEEE d MMMM', cs: 'EEEE d. MMMM' },
  /** Wed 12 May */
  short: { en: 'EEE d MMM', cs: 'EEEEEE d. M.' },
  /** 12 May */
  dayMonth: { en: 'd MMMM', cs: 'd. MMMM' },
  dayMonthShort: { en: 'd MMM', cs: 'd. M.' },
  /** 12 May 2027 */
  withYear: { en: 'd MMMM yyyy', cs: 'd. MMMM yyyy' },
  weekday: { en: 'EEEE', cs: 'EEEE' },
  weekdayShort: { en: 'EEE', cs: 'EEEEEE' },
  month: { en: 'LLLL', cs: 'LLLL' },
  monthShort: { en: 'LLL', cs: 'LLL' },
  monthYear: { en: 'LLLL yyyy', cs: 'LLLL yyyy' },
};

export type DayStyle = keyof typeof DAY_PATTERNS;

/** Czech weekdays and months are lower case; a label starts with a capital. */
export function capitalizeText(text: string): string {
  return text.charAt(0).toUpperCase() + text.slice(1);
}

export function formatDay(day: Day, style: DayStyle): string {
  const language = getLanguage();
  return format(parseDay(day), DAY_PATTERNS[style][language], { locale: LOCALES[language] });
}

/** Turns 08:00 or 08:00:00 into 8:00. */
export function formatClockTime(time: string): string {
  return time.slice(0, 5).replace(/^0/, '');
}

export function formatTime(instant: Instant): string {
  return formatClockTime(getDistrictTime(instant));
}

/** Returns Today, Tomorrow, Yesterday or the date, with its year when that is not this year. */
export function formatRelativeDay(day: Day, now: Instant, style: DayStyle = 'short'): string {
  const today = getDistrictDay(now);
  const dayOffset = countDaysBetween(today, day);
  if (dayOffset === 0) return i18next.t('common.time.today');
  if (dayOffset === 1) return i18next.t('common.time.tomorrow');
  if (dayOffset === -1) return i18next.t('common.time.yesterday');
  const isThisYear = day.slice(0, 4) === today.slice(0, 4);
  return capitalizeText(formatDay(day, isThisYear ? style : 'withYear'));
}

/** Returns "Today, 8:30" or "Mon 10 May, 7:52". */
export function formatDateTime(instant: Instant, now: Instant, style: DayStyle = 'short'): string {
  return `${formatRelativeDay(getDistrictDay(instant), now, style)}, ${formatTime(instant)}`;
}

/** Returns "8:12" for today, and "10 May, 8:12" otherwise. */
export function formatUpdateTime(instant: Instant, now: Instant): string {
  const day = getDistrictDay(instant);
  const time = formatTime(instant);
  return day === getDistrictDay(now) ? time : `${formatDay(day, 'dayMonth')}, ${time}`;
}

/** Returns "2 hours ago" for today, and the date otherwise. */
export function formatTimeAgo(instant: Instant, now: Date): string {
  const minuteCount = Math.floor((now.getTime() - new Date(instant).getTime()) / 60_000);
  const day = getDistrictDay(instant);
  if (minuteCount < 1) return i18next.t('common.time.justNow');
  if (minuteCount < 60) return i18next.t('common.time.minutesAgo', { count: minuteCount });
  if (day !== getDistrictDay(now)) return formatRelativeDay(day, now, 'dayMonth');
  return i18next.t('common.time.hoursAgo', { count: Math.floor(minuteCount / 60) });
}
