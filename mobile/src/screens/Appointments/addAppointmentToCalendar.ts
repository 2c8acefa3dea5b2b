import i18next from 'i18next';

import type { AppointmentRead } from '../../api/generated';
import { addCalendarEvent } from '../../components/deviceActions';
import { formatBookingCode, formatRoom } from './appointmentText';

export function addAppointmentToCalendar({ code, counter, start, end }: AppointmentRead): void {
  const codeLine = `${i18next.t('appointments.code')}: ${formatBookingCode(code)}`;
  addCalendarEvent({
    title: i18next.t('appointments.calendarTitle', { counter: counter.name }),
    startDate: new Date(start),
    endDate: new Date(end),
    location: formatRoom(counter),
    notes: `${codeLine}\n${counter.bringText}`.trim(),
  });
}
