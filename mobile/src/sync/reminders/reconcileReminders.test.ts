import '../../i18n';

import { createFakeAdapters } from '../../../../dev/preview/standIns';
import type { AppointmentRead, CleaningSlotRead, PlaceRead } from '../../api/generated';
import {
  listAppointmentsQueryKey,
  listCleaningSlotsQueryKey,
  listPlacesQueryKey,
} from '../../api/generated/@tanstack/react-query.gen';
import { queryClient } from '../../api/queryClient';
import { setPlatformAdapters } from '../../platform';
import {
  setAlwaysOnForSavedStreet,
  setReminderChoice,
  useReminderStore,
} from '../../storage/reminderStore';
import { useSettingsStore } from '../../storage/settingsStore';
import { shiftDay } from '../../utils/districtTime';
import { reconcileReminders } from './reconcileReminders';

let notifications: ReturnType<typeof createFakeAdapters>['localNotifications'];

function setClock(instant: string) {
  jest.spyOn(Date, 'now').mockReturnValue(Date.parse(instant));
}

function cacheList(queryKey: readonly unknown[], items: object[]) {
  queryClient.setQueryData(queryKey, { items, nextCursor: null });
}

function cacheSlots(dates: string[], fromTime: string | null = '08:00:00') {
  const slots = dates.map((date): CleaningSlotRead => ({
    id: date,
    street: 'Lipová',
    streetSection: null,
    date,
    fromTime,
    toTime: null,
  }));
  cacheList(listCleaningSlotsQueryKey(), slots);
}

function cacheAppointment(status: AppointmentRead['status']) {
  const appointment = { id: '1', status, start: '2027-06-15T07:00:00Z', counter: { name: 'IDs' } };
  cacheList(listAppointmentsQueryKey(), [appointment]);
}

function listPendingTimes() {
  return notifications.pendingNotifications.map(({ time }) => time.toISOString().slice(0, 16));
}

beforeEach(() => {
  const adapters = createFakeAdapters();
  notifications = adapters.localNotifications;
  notifications.permission = 'granted';
  setPlatformAdapters(adapters);
  queryClient.clear();
  useSettingsStore.setState({ savedStreet: 'Lipová' });
  useReminderStore.setState({ choicesById: {}, records: [], isAlwaysOnForSavedStreet: true });
  setClock('2027-03-20T12:00Z');
});

afterEach(() => jest.restoreAllMocks());

test('cleaning on 29 March has one reminder, on 28 March at 16:00 UTC', async () => {
  cacheSlots(['2027-03-29']);
  setReminderChoice('cleaning:2027-03-29', true);

  await Promise.all([reconcileReminders(), reconcileReminders()]);

  expect(listPendingTimes()).toEqual(['2027-03-28T16:00']);
});

test.each([
  ['19:00 the evening before', '2027-03-28T17:00Z', '08:00:00', ['2027-03-28T19:00']],
  ['22:00 the evening before', '2027-03-28T20:00Z', '08:00:00', ['2027-03-29T05:00']],
  ['22:00, for a date without times', '2027-03-28T20:00Z', null, ['2027-03-29T04:00']],
  ['half an hour before the start', '2027-03-29T05:30Z', '08:00:00', []],
])('a request at %s gets the next useful time', async (_name, now, fromTime, expectedTimes) => {
  setClock(now);
  cacheSlots(['2027-03-29'], fromTime);

  await reconcileReminders();

  expect(listPendingTimes()).toEqual(expectedTimes);
});

test('a delivered reminder is not repeated at a later time', async () => {
  cacheSlots(['2027-03-29']);
  await reconcileReminders();
  notifications.deliverDueNotifications(new Date('2027-03-28T16:00Z'));

  setClock('2027-03-28T16:30Z');
  await reconcileReminders();

  expect(listPendingTimes()).toEqual([]);
});

test('a due reminder that the system has not delivered yet stays pending', async () => {
  cacheSlots(['2027-03-29']);
  await reconcileReminders();

  setClock('2027-03-28T16:05Z');
  await reconcileReminders();

  expect(listPendingTimes()).toEqual(['2027-03-28T16:00']);
});

test('a reminder that the system has lost is scheduled again', async () => {
  cacheSlots(['2027-03-29']);
  await reconcileReminders();

  notifications.pendingNotifications = [];
  await reconcileReminders();

  expect(listPendingTimes()).toEqual(['2027-03-28T16:00']);
});

test('reminders stay while their list is not loaded', async () => {
  cacheSlots(['2027-03-29']);
  await reconcileReminders();

  queryClient.clear();
  await reconcileReminders();

  expect(listPendingTimes()).toEqual(['2027-03-28T16:00']);
});

test('one date can be turned off while “always” is on', async () => {
  cacheSlots(['2027-03-29', '2027-04-06']);

  setReminderChoice('cleaning:2027-03-29', false);
  await reconcileReminders();

  expect(listPendingTimes()).toEqual(['2027-04-05T16:00']);
});

test('turning “always” off keeps a reminder that was chosen by itself', async () => {
  cacheSlots(['2027-03-29', '2027-04-06']);
  setReminderChoice('cleaning:2027-03-29', true);

  setAlwaysOnForSavedStreet(false);
  await reconcileReminders();

  expect(listPendingTimes()).toEqual(['2027-03-28T16:00']);
});

test('only the next 60 are pending, and later ones follow as those fire', async () => {
  cacheSlots(Array.from({ length: 100 }, (_, index) => shiftDay('2027-04-01', index)));
  await reconcileReminders();
  notifications.deliverDueNotifications(new Date('2027-04-01T12:00Z'));

  setClock('2027-04-01T12:00Z');
  await reconcileReminders();

  const times = listPendingTimes();
  expect([times.length, times[0], times.at(-1)]).toEqual([
    60,
    '2027-04-01T16:00',
    '2027-05-30T16:00',
  ]);
});

test('only a chosen container has a reminder', async () => {
  const containers: Partial<PlaceRead>[] = [
    { id: '1', name: 'Lipová × Školní', validFrom: '2027-04-10T12:00:00Z' },
    { id: '2', name: 'Mlýnská', validFrom: '2027-04-11T12:00:00Z' },
  ];
  cacheList(listPlacesQueryKey(), containers);

  setReminderChoice('container:1', true);
  await reconcileReminders();

  expect(listPendingTimes()).toEqual(['2027-04-09T16:00']);
});

test('an appointment’s reminder goes away when it is cancelled', async () => {
  cacheAppointment('booked');
  await reconcileReminders();
  expect(listPendingTimes()).toEqual(['2027-06-14T16:00']);

  cacheAppointment('cancelled');
  await reconcileReminders();

  expect(listPendingTimes()).toEqual([]);
});
