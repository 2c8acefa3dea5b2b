import { fireEvent, screen } from '@testing-library/react-native';

import { useDiaryStore } from '../src/storage/diaryStore';
import {
  device,
  openPath,
  pressControl,
  renderApp,
  restartApp,
  runServerCommand,
  typeText,
} from './support/appHarness';

const DAY_MS = 86_400_000;

function createEvent(dayOffset: number, values: object = {}) {
  const startsAt = new Date(Date.now() + dayOffset * DAY_MS);
  const endsAt = new Date(startsAt.getTime() + 3_600_000);
  return runServerCommand('create_event', {
    title: 'Jazz',
    category: 'culture',
    startsAt,
    endsAt,
    ...values,
  });
}

async function recordAttendance() {
  const { id } = await createEvent(-1);
  await renderApp({ path: `events/${id}` });
  await pressControl('I attended');
}

test('acceptance check 2: an attended event is rated, listed and never added twice', async () => {
  await recordAttendance();
  fireEvent.press(await screen.findByLabelText('4 stars'));
  await pressControl('Done');

  await pressControl('I attended');

  expect(await screen.findByLabelText('Rating')).toHaveAccessibilityValue({ text: '4 stars' });
  expect(useDiaryStore.getState().entries).toHaveLength(1);
  openPath('diary');
  expect(await screen.findByRole('button', { name: /^Jazz, .*, 4 stars$/ })).toBeOnTheScreen();
});

test('acceptance check 3: "I attended" is disabled for a future event', async () => {
  const { id } = await createEvent(1);

  await renderApp({ path: `events/${id}` });

  expect(await screen.findByRole('button', { name: 'I attended' })).toBeDisabled();
});

test('a diary note survives the app being killed while typing', async () => {
  await recordAttendance();

  await typeText('Your note (optional)', 'Sat in the front row');
  await restartApp();
  openPath('diary');

  expect(await screen.findByText('Sat in the front row')).toBeOnTheScreen();
});

test('a screen reader adjusts the rating', async () => {
  await recordAttendance();
  const rating = await screen.findByLabelText('Rating');

  fireEvent(rating, 'accessibilityAction', { nativeEvent: { actionName: 'increment' } });

  expect(rating).toHaveAccessibilityValue({ text: '1 star' });
});

test('a diary entry is deleted after a confirmation', async () => {
  await recordAttendance();

  await pressControl('Delete entry');
  await pressControl('Delete');

  await screen.findByText('Entry deleted');
  expect(useDiaryStore.getState().entries).toEqual([]);
});

test('the category filter hides other events', async () => {
  await createEvent(1);
  await createEvent(2, { title: 'Bike ride', category: 'sport' });
  await renderApp({ path: 'events' });

  await pressControl('Sport', 'radio');

  expect(screen.getByText('Bike ride')).toBeOnTheScreen();
  expect(screen.queryByText('Jazz')).toBeNull();
});

test('the date filter hides events outside the range', async () => {
  await createEvent(2);
  await createEvent(20, { title: 'Bike ride' });
  await renderApp({ path: 'events' });

  await pressControl('Dates: Any date');
  await pressControl('Next 7 days');

  expect(screen.getByText('Jazz')).toBeOnTheScreen();
  expect(screen.queryByText('Bike ride')).toBeNull();
});

test('a search without matches offers to clear the filters', async () => {
  await createEvent(1);
  await renderApp({ path: 'events' });

  await typeText('Search events', 'opera');
  await pressControl('Clear filters');

  expect(screen.getByText('Jazz')).toBeOnTheScreen();
});

test('past events have their own list', async () => {
  await createEvent(-3);

  await renderApp({ path: 'past-events' });

  expect(await screen.findByText('Jazz')).toBeOnTheScreen();
});

test('an upcoming event is added to the calendar', async () => {
  const { id } = await createEvent(1, { venueName: 'Old Mill' });
  await renderApp({ path: `events/${id}` });

  await pressControl(/Add to my calendar/);

  expect(device.calendar.addedEvents).toMatchObject([{ title: 'Jazz', location: 'Old Mill' }]);
});

test('a cancelled event says so', async () => {
  const { id } = await createEvent(1, { isCancelled: true });

  await renderApp({ path: `events/${id}` });

  expect(await screen.findByText('This event has been cancelled.')).toBeOnTheScreen();
});

test('a device in Los Angeles shows an event in the district’s time', async () => {
  const year = new Date().getFullYear() + 1;
  const times = { startsAt: `${year}-06-15T08:00+02:00`, endsAt: `${year}-06-15T09:00+02:00` };
  const { id } = await createEvent(0, times);

  await renderApp({ path: `events/${id}` });

  expect(await screen.findByText(`15 June ${year}, 8:00–9:00`)).toBeOnTheScreen();
});
