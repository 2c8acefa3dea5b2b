import type { AppointmentRead, SlotRead } from '../../api/generated';
import { getDistrictTime } from '../../utils/districtTime';

type TimedAppointment = Pick<AppointmentRead, 'start' | 'end' | 'status' | 'cancellationReason'>;

export function isActive(appointment: TimedAppointment, now: Date): boolean {
  return appointment.status === 'booked' && new Date(appointment.end) > now;
}

export function isPastChangeDeadline(
  { changeDeadline }: Pick<AppointmentRead, 'changeDeadline'>,
  now: Date,
): boolean {
  return now > new Date(changeDeadline);
}

/**
 * Upcoming appointments come soonest first, the others latest first. One that the office cancelled
 * stays among the upcoming until its time, so that the resident does not miss the cancellation.
 */
export function splitAppointments<Appointment extends TimedAppointment>(
  appointments: Appointment[],
  now: Date,
): { upcoming: Appointment[]; past: Appointment[] } {
  const isUpcoming = (appointment: Appointment): boolean =>
    new Date(appointment.end) > now &&
    (appointment.status === 'booked' || appointment.cancellationReason !== null);
  const sorted = [...appointments].sort(
    (first, second) => Date.parse(first.start) - Date.parse(second.start),
  );
  return {
    upcoming: sorted.filter(isUpcoming),
    past: sorted.filter((appointment) => !isUpcoming(appointment)).reverse(),
  };
}

/** Returns the start of each free slot, by the district's time of day. */
export function groupFreeStarts(slots: Pick<SlotRead, 'start' | 'free'>[]): {
  morning: string[];
  afternoon: string[];
} {
  const starts = slots.filter(({ free }) => free).map(({ start }) => start);
  return {
    morning: starts.filter((start) => getDistrictTime(start) < '12:00'),
    afternoon: starts.filter((start) => getDistrictTime(start) >= '12:00'),
  };
}
