import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import type { AppointmentRead } from '../src/api/generated';
import { formatDay } from '../src/utils/dateFormat';
import { createDistrictInstant, getDistrictDay, shiftDay } from '../src/utils/districtTime';
import {
  device,
  network,
  openPath,
  pressControl,
  renderApp,
  restartApp,
  runServerCommand,
  setOnline,
  typeText,
} from './support/appHarness';

const INSTALL_ID = '5b0e7f3c-1d2a-4c6b-9e8f-0a1b2c3d4e5f';

/** A counter that is open from 9:00 to 15:00, and the 9:00 slot of a day that is entirely free. */
async function createCounter(values: object = {}) {
  const { id: counterId } = await runServerCommand('create_counter', {
    name: 'ID cards',
    ...values,
  });
  const start = await runServerCommand<string>('find_free_start', { counterId });
  return { counterId, start };
}

async function createOwnAppointment(values: object = {}) {
  const { counterId } = await createCounter();
  return runServerCommand<AppointmentRead>('create_appointment', {
    counterId,
    installId: INSTALL_ID,
    ...values,
  });
}

function openApp(path: string) {
  return renderApp({ path, settings: { installId: INSTALL_ID } });
}

async function chooseTime(start: string, time: string) {
  await pressControl(new RegExp(`^${formatDay(getDistrictDay(start), 'long')},`), 'radio');
  await pressControl(time, 'radio');
}

async function fillBookingForm(start: string) {
  await pressControl(/^ID cards/);
  await chooseTime(start, '9:00');
  await pressControl(/^Continue with .+, 9:00$/);
  await typeText('Full name', 'Petr Dvořák');
  await typeText('E-mail or phone', 'petr@example.org');
}

function waitForReminderTimes(expectedTimes: Date[]) {
  return waitFor(() =>
    expect(device.localNotifications.pendingNotifications.map(({ time }) => time)).toEqual(
      expectedTimes,
    ),
  );
}

function getEveningBefore(start: string) {
  return createDistrictInstant(shiftDay(getDistrictDay(start), -1), '18:00');
}

describe('booking', () => {
  it('books a visit using only roles and accessible names', async () => {
    const { start } = await createCounter();
    await openApp('appointments');

    await pressControl('Book a visit');
    await fillBookingForm(start);
    await typeText('What is it about? (optional)', 'A new ID card');
    await pressControl('Confirm booking');

    expect(await screen.findByRole('heading', { name: 'You are booked' })).toBeOnTheScreen();
    expect(screen.getByLabelText(/^Booking code, \w \w \w, \w \w \w$/)).toBeOnTheScreen();
    await pressControl('Done');
    expect(await screen.findByRole('button', { name: /^ID cards, .+, 9:00$/ })).toBeOnTheScreen();
  });

  it('schedules a reminder for the evening before', async () => {
    const { start } = await createCounter();
    await openApp('book');
    await fillBookingForm(start);

    await pressControl('Confirm booking');

    await waitForReminderTimes([getEveningBefore(start)]);
  });

  describe('when another device takes the slot first', () => {
    beforeEach(async () => {
      const { counterId, start } = await createCounter();
      await openApp('book');
      await fillBookingForm(start);
      await runServerCommand('create_appointment', { counterId, start });
      await pressControl('Confirm booking');
    });

    it('acceptance check 6: shows "Slot no longer free" and a refreshed slot list', async () => {
      expect(await screen.findByText('Slot no longer free')).toBeOnTheScreen();
      expect(await screen.findByRole('radio', { name: '10:00' })).toBeOnTheScreen();
      expect(screen.queryByRole('radio', { name: '9:00' })).toBeNull();
    });

    it('keeps the typed name and contact', async () => {
      await pressControl('10:00', 'radio');
      await pressControl(/^Continue with .+, 10:00$/);

      expect(await screen.findByLabelText('Full name')).toHaveDisplayValue('Petr Dvořák');
      expect(screen.getByLabelText('E-mail or phone')).toHaveDisplayValue('petr@example.org');
    });
  });

  it('confirms the same booking on a retry after a lost response', async () => {
    const { start } = await createCounter();
    await openApp('book');
    await fillBookingForm(start);
    network.setFault(({ method }) => (method === 'POST' ? 'lostResponse' : undefined));
    await pressControl('Confirm booking');
    await screen.findByText(/^We could not reach the office/);
    network.setFault();

    fireEvent.press(
      await screen.findByRole('button', { name: 'Confirm booking', disabled: false }),
    );

    expect(await screen.findByRole('heading', { name: 'You are booked' })).toBeOnTheScreen();
    expect(await runServerCommand('count_appointments')).toBe(1);
  });

  it('starts with the name and contact of the latest appointment', async () => {
    const { start } = await createOwnAppointment();
    await openApp('book');

    await pressControl(/^ID cards/);
    await chooseTime(start, '10:00');
    await pressControl(/^Continue with/);

    expect(await screen.findByDisplayValue('Jana Nováková')).toBeOnTheScreen();
    expect(screen.getByLabelText('E-mail or phone')).toHaveDisplayValue('jana@example.org');
  });

  it('shows an invalid contact under its field', async () => {
    const { start } = await createCounter();
    await openApp('book');
    await fillBookingForm(start);

    await typeText('E-mail or phone', '12345');
    await pressControl('Confirm booking');

    expect(await screen.findByText('Enter an e-mail address or a phone number.')).toBeOnTheScreen();
  });

  it('disables the form offline and says why', async () => {
    const { start } = await createCounter();
    await openApp('book');
    await fillBookingForm(start);

    setOnline(false);

    expect(
      await screen.findByText(/^You can send this once you are back online/),
    ).toBeOnTheScreen();
    expect(screen.getByRole('button', { name: 'Confirm booking' })).toBeDisabled();
  });

  it('goes back step by step, and asks before discarding typed text', async () => {
    const { start } = await createCounter();
    await createCounter({ name: 'Dog fees' });
    await openApp('book');
    await fillBookingForm(start);

    await pressControl('Back');
    await screen.findByRole('radio', { name: '9:00', checked: true });
    await pressControl('Back');
    await screen.findByRole('heading', { name: 'What do you need?' });
    await pressControl('Back');

    expect(await screen.findByRole('heading', { name: 'Discard your changes?' })).toBeOnTheScreen();
  });
});

describe('my appointments', () => {
  it('acceptance check 7: cancelling one hour before is blocked with a message', async () => {
    const { id } = await createOwnAppointment({ startsInMinutes: 60 });
    await openApp(`appointments/${id}`);

    await pressControl('Cancel appointment');

    expect(await screen.findByText(/only until 2 hours before it starts/)).toBeOnTheScreen();
    expect(await runServerCommand('count_appointments')).toBe(1);
  });

  it('cancels after a confirmation', async () => {
    const { id } = await createOwnAppointment();
    await openApp(`appointments/${id}`);

    await pressControl('Cancel appointment');
    await pressControl('Yes, cancel it');

    expect(await screen.findByText('Cancelled')).toBeOnTheScreen();
    expect(await runServerCommand('count_appointments')).toBe(0);
  });

  it('moves an appointment to another time', async () => {
    const { id, start } = await createOwnAppointment();
    await openApp(`appointments/${id}`);

    await pressControl('Change the time');
    await chooseTime(start, '10:00');
    await pressControl(/^Move to .+, 10:00$/);

    expect(await screen.findByLabelText(/, 10:00, 60 minutes$/)).toBeOnTheScreen();
  });

  it('removes the reminder when the office cancels', async () => {
    const { id, start } = await createOwnAppointment();
    device.localNotifications.permission = 'granted';
    await openApp('appointments');
    await waitForReminderTimes([getEveningBefore(start)]);

    await runServerCommand('cancel_appointment', { id, reason: 'The clerk is ill.' });
    await pressControl(/^ID cards/);

    expect(
      await screen.findByLabelText('Cancelled by the office, The clerk is ill.'),
    ).toBeOnTheScreen();
    await waitForReminderTimes([]);
  });

  it('adds an appointment to the calendar offline, after a restart', async () => {
    const { id, start, end } = await createOwnAppointment();
    await openApp('appointments');
    await screen.findByRole('button', { name: /^ID cards/ });
    setOnline(false);
    await restartApp();
    openPath(`appointments/${id}`);

    await pressControl('Add to my calendar');

    expect(device.calendar.addedEvents).toMatchObject([
      { title: 'District office: ID cards', startDate: new Date(start), endDate: new Date(end) },
    ]);
  });
});

describe('departments', () => {
  it('finds a department by its agenda, ignoring diacritics', async () => {
    await runServerCommand('create_department', { name: 'Finance', agenda: 'Poplatky ze psů' });
    await runServerCommand('create_department', { name: 'Transport', agenda: 'Parkování' });
    await openApp('departments');
    await screen.findByRole('button', { name: /^Transport/ });

    await typeText('Name or topic', 'PSU');

    expect(screen.getByRole('button', { name: /^Finance/ })).toBeOnTheScreen();
    expect(screen.queryByRole('button', { name: /^Transport/ })).toBeNull();
  });

  it('opens the dialer and the mail app', async () => {
    const { id } = await runServerCommand('create_department', {
      name: 'Finance',
      phone: '+420 200 000 130',
      email: 'finance@example.org',
    });
    await openApp(`departments/${id}`);

    await pressControl(/^Call/);
    await pressControl(/^Write an e-mail/);

    expect(device.links.openedUrls).toEqual(['tel:+420200000130', 'mailto:finance@example.org']);
  });

  it("books at the department's only counter without asking for one", async () => {
    const { id: departmentId } = await runServerCommand('create_department', { name: 'Finance' });
    await createCounter({ name: 'Dog fees', departmentId });
    await createCounter();
    await openApp(`departments/${departmentId}`);

    await pressControl('Book a visit');

    expect(
      await screen.findByRole('button', { name: 'Dog fees, 60 minutes, Change' }),
    ).toBeOnTheScreen();
  });
});
