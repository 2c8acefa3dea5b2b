import { expect, test } from '../support/admin';

test('a weekly event keeps its time across the clock change', async ({ signInAs }) => {
  const page = await signInAs('editor', '/events/new');
  await page.getByLabel('Title').fill('Chess club');
  await page.getByLabel('Starts').fill('2035-10-23T14:00');
  await page.getByLabel('Ends').fill('2035-10-23T16:00');
  await page.getByLabel('Repeat weekly until').fill('2035-10-30');

  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('listitem')).toContainText([
    '23 Oct 2035, 14:00–16:00',
    '30 Oct 2035, 14:00–16:00',
  ]);
});

test('an all-day event takes only dates', async ({ signInAs }) => {
  const page = await signInAs('editor', '/events/new');
  await page.getByLabel('Title').fill('Flower show');
  await page.getByRole('switch', { name: 'All day' }).check();
  await page.getByLabel('Starts').fill('2035-06-01');
  await page.getByLabel('Ends').fill('2035-06-03');

  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('listitem')).toContainText('1 Jun 2035 – 3 Jun 2035');
});
