import { formatDistanceToNowStrict } from 'date-fns';
import { formatInTimeZone, fromZonedTime } from 'date-fns-tz';
import { cs, enGB } from 'date-fns/locale';

const DAY_LENGTH = 'yyyy-MM-dd'.length;

/** An instant is ISO 8601 with an offset, a day is `yyyy-MM-dd`. */
export type DistrictTime = {
  /** Takes an instant or a day. */
  formatDate: (value: string) => string;
  formatTime: (instant: string) => string;
  formatDateTime: (instant: string) => string;
  /** Takes an instant or a day, and a date-fns pattern. */
  formatPattern: (value: string, pattern: string) => string;
  /** Returns "25 minutes" for an instant 25 minutes ago. */
  formatAge: (instant: string) => string;
  getToday: () => string;
  /** Returns the district's `yyyy-MM-ddTHH:mm`, the value of a `datetime-local` input. */
  toLocalTime: (instant: string) => string;
  toInstant: (localTime: string) => string;
};

export function createDistrictTime(timeZone: string, language: string): DistrictTime {
  const locale = language === 'cs' ? cs : enGB;
  const datePattern = language === 'cs' ? 'd. M. yyyy' : 'd MMM yyyy';
  const formatPattern = (value: string, pattern: string): string =>
    value.length === DAY_LENGTH
      ? formatInTimeZone(`${value}T12:00Z`, 'UTC', pattern, { locale })
      : formatInTimeZone(value, timeZone, pattern, { locale });

  return {
    formatPattern,
    formatDate: (value) => formatPattern(value, datePattern),
    formatTime: (instant) => formatPattern(instant, 'HH:mm'),
    formatDateTime: (instant) => formatPattern(instant, `${datePattern}, HH:mm`),
    formatAge: (instant) => formatDistanceToNowStrict(instant, { locale }),
    getToday: () => formatPattern(new Date().toISOString(), 'yyyy-MM-dd'),
    toLocalTime: (instant) => formatPattern(instant, "yyyy-MM-dd'T'HH:mm"),
    toInstant: (localTime) => fromZonedTime(localTime, timeZone).toISOString(),
  };
}
