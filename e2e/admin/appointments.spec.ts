import { formatInTimeZone } from 'date-fns-tz';

import { expect, findAxeViolations, test } from '../support/admin';
import { DEMO_INSTALL_ID } from '../support/fixtures';

type Appointment = { id: string; code: string; start: string };

function getDistrictDay(instant: string): string {
  return formatInTimeZone(instant, 'Europe/Prague', 'yyyy-MM-dd');
}

let counterId: string;

test.beforeEach(async ({ runServerCommand }) => {
  counterId = (await runServerCommand('create_counter', { name: 'ID cards' })).id;
});

test('close a counter and see the booking cancelled', async ({
  runServerCommand,
  signInAs,
  openPreview,
}) => {
  const { start } = await runServerCommand<Appointment>('create_appointment', {
    counterId,
    installId: DEMO_INSTALL_ID,
  });
  const page = await signInAs('clerk', '/appointments/closures/new');

  await page.getByLabel('Counter').selectOption('ID cards');
  await page.getByLabel('Closed from').fill(`${getDistrictDay(start)}T08:00`);
  await page.getByLabel('Closed until').fill(`${getDistrictDay(start)}T12:00`);
  await page.getByLabel('Reason').fill('The card printer is being replaced.');
  await expect(page.getByRole('row', { name: /Jana Nováková/ })).toBeVisible();
  await page.getByLabel('Cancel these bookings and notify the residents').check();
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(
    page.getByRole('link', { name: 'The card printer is being replaced.' }),
  ).toBeVisible();

  const app = await openPreview({ path: 'appointments' });
  await app.getByRole('button', { name: /^ID cards, .+, Cancelled by the office$/ }).click();
  await expect(app.getByText('The card printer is being replaced.').first()).toBeVisible();
});

test('shorter hours are saved only after the affected bookings are confirmed', async ({
  runServerCommand,
  signInAs,
}) => {
  const { start } = await runServerCommand<Appointment>('create_appointment', { counterId });
  const weekday = formatInTimeZone(start, 'Europe/Prague', 'EEEE');
  const page = await signInAs('clerk', `/appointments/counters/${counterId}`);

  await page.getByLabel(`${weekday}: opens`).fill('11:00');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Review them and confirm their cancellation.')).toBeVisible();
  expect(await findAxeViolations(page)).toEqual([]);
  await page.getByLabel('Cancel these bookings and notify the residents').check();
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('heading', { name: 'Counters' })).toBeVisible();
  expect(await runServerCommand('count_appointments')).toBe(0);
});

test('a booking for a caller shows its code', async ({ signInAs }) => {
  const page = await signInAs('clerk', '/appointments');

  await page.getByRole('button', { name: 'Book for a caller' }).click();
  const dialog = page.getByRole('dialog');
  await dialog.getByLabel('Counter').selectOption('ID cards');
  await dialog.getByLabel('Day').selectOption({ index: 1 });
  await dialog.getByLabel('Time').selectOption('10:00');
  await dialog.getByLabel('Name').fill('Marie <script>');
  await dialog.getByLabel('E-mail or phone').fill('602 111 222');
  await dialog.getByRole('button', { name: 'Book' }).click();

  const row = page.getByRole('listitem').filter({ hasText: '10:00 · Marie <script>' });
  await expect(row).toContainText(/\w{3} \w{3} · ID cards · \+420 602 111 222/);
});

test('a cancelled resident without e-mail is on the call list until contacted', async ({
  runServerCommand,
  signInAs,
}) => {
  const { start } = await runServerCommand<Appointment>('create_appointment', {
    counterId,
    contact: '602 111 222',
  });
  const page = await signInAs('clerk', `/appointments?day=${getDistrictDay(start)}`);

  await page.getByRole('button', { name: 'Cancel: Jana Nováková' }).click();
  await page.getByLabel('Reason').fill('The clerk is ill.');
  await page.getByRole('button', { name: 'Cancel and notify' }).click();
  await expect(page.getByRole('link', { name: '+420 602 111 222' })).toBeVisible();
  await page.getByRole('button', { name: 'Mark contacted: Jana Nováková' }).click();

  await expect(page.getByRole('heading', { name: 'Call list' })).toBeHidden();
});

test('a visit that is found by its code is marked done', async ({ runServerCommand, signInAs }) => {
  const { code } = await runServerCommand<Appointment>('create_appointment', {
    counterId,
    startsInMinutes: -5,
  });
  const page = await signInAs('clerk', `/appointments?query=${code.toLowerCase()}`);

  await page.getByRole('button', { name: 'Mark done: Jana Nováková' }).click();

  await expect(page.getByRole('listitem').getByText('Done', { exact: true })).toBeVisible();
});
