import type { DistrictTime } from '../../utils/districtTime';

type EventTime = { startsAt: string; endsAt: string; isAllDay: boolean };

export function formatEventTime(event: EventTime, districtTime: DistrictTime): string {
  const { formatDate, formatDateTime, formatTime } = districtTime;
  const [firstDay, lastDay] = [formatDate(event.startsAt), formatDate(event.endsAt)];
  if (event.isAllDay) return firstDay === lastDay ? firstDay : `${firstDay} – ${lastDay}`;
  const start = formatDateTime(event.startsAt);
  return firstDay === lastDay
    ? `${start}–${formatTime(event.endsAt)}`
    : `${start} – ${formatDateTime(event.endsAt)}`;
}
