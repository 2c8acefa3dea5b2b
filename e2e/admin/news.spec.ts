import type { Page } from '@playwright/test';

import { expect, findAxeViolations, test } from '../support/admin';

const SCRIPT_TITLE = '<script>document.title = "injected"</script>';

const getTitleInput = (page: Page) => page.getByRole('textbox', { name: 'Title' });
const getBodyInput = (page: Page) => page.getByRole('textbox', { name: 'Text' });
const clickSave = (page: Page) => page.getByRole('button', { name: 'Save', exact: true }).click();

test('published news appears on the app’s Home screen', async ({ signInAs, openPreview }) => {
  const page = await signInAs('editor', '/news');
  await page.getByRole('link', { name: 'Add news' }).click();
  await getTitleInput(page).fill('The library reopens');
  await getBodyInput(page).fill('The reading room has forty new seats.');
  await clickSave(page);
  await expect(page.getByRole('listitem')).toContainText('Published');

  const app = await openPreview();
  await app.getByText('The library reopens').click();

  await expect(app.getByText('The reading room has forty new seats.')).toBeVisible();
});

test('an uploaded image is saved with its description', async ({ signInAs }) => {
  const page = await signInAs('editor', '/news/new');
  const file = { name: 'room.png', mimeType: 'image/png', buffer: await page.screenshot() };

  await getTitleInput(page).fill('The library reopens');
  await page.locator('input[type=file]').setInputFiles(file);
  await page.getByLabel('Image description').fill('The reading room');
  await clickSave(page);
  await page.getByRole('link', { name: 'The library reopens' }).click();

  const image = page.getByRole('img', { name: 'The reading room' });
  await expect(image).toHaveJSProperty('naturalWidth', 1440);
});

test('a publishing time is entered and shown in district time', async ({ signInAs }) => {
  const page = await signInAs('editor', '/news/new');
  await getTitleInput(page).fill('Summer opening hours');
  await page.getByLabel('Publish at').fill('2099-06-15T08:00');

  const request = page.waitForRequest((request) => request.method() === 'POST');
  await clickSave(page);

  expect((await request).postDataJSON().publishedAt).toBe('2099-06-15T06:00:00.000Z');
  await expect(page.getByRole('listitem')).toContainText(/15 Jun 2099, 08:00.*Scheduled/);
});

test('an empty title is refused beside its field, which takes the focus', async ({ signInAs }) => {
  const page = await signInAs('editor', '/news/new');

  await clickSave(page);

  await expect(getTitleInput(page)).toHaveAccessibleDescription('Fill in this field.');
  await expect(getTitleInput(page)).toBeFocused();
});

test('the second of two editors is told and loses no text', async ({
  signInAs,
  runServerCommand,
}) => {
  const { id } = await runServerCommand('create_news_item', { title: 'Fair' });
  const first = await signInAs('editor', `/news/${id}`);
  const second = await signInAs('editor', `/news/${id}`);
  await getTitleInput(second).fill('Easter fair');
  await getTitleInput(first).fill('Spring fair');
  await getBodyInput(first).fill('Forty stalls.');
  await clickSave(first);
  await expect(first.getByRole('link', { name: 'Spring fair' })).toBeVisible();

  await clickSave(second);

  const notice = second.getByRole('alert', { name: 'Someone else saved this in the meantime' });
  await expect(notice).toContainText('Spring fair');
  await expect(getTitleInput(second)).toHaveValue('Easter fair');
  await expect(getBodyInput(second)).toHaveText('Forty stalls.');
  expect(await findAxeViolations(second)).toEqual([]);
  await clickSave(second);
  await expect(second.getByRole('link', { name: 'Easter fair' })).toBeVisible();
});

test('leaving a changed form asks first', async ({ signInAs }) => {
  const page = await signInAs('editor', '/news/new');
  await getBodyInput(page).fill('Half a sentence');

  await page.getByRole('link', { name: 'Events' }).click();
  await page.getByRole('button', { name: 'Keep editing' }).click();

  await expect(getBodyInput(page)).toHaveText('Half a sentence');
});

test('leaving an unchanged form does not ask', async ({ signInAs, runServerCommand }) => {
  const values = { title: 'Fair', body: '<div>Forty <b>stalls</b></div><ul><li>Food</li></ul>' };
  const { id } = await runServerCommand('create_news_item', values);
  const page = await signInAs('editor', `/news/${id}`);
  await getBodyInput(page).click();

  await page.getByRole('link', { name: 'Back' }).click();

  await expect(page.getByRole('heading', { name: 'News' })).toBeVisible();
});

test('a failed save keeps the text and says why', async ({ signInAs }) => {
  const page = await signInAs('editor', '/news/new');
  await getTitleInput(page).fill('The library reopens');
  await page.context().setOffline(true);

  await clickSave(page);

  await expect(page.getByRole('alert')).toContainText('The server is not responding');
  await expect(getTitleInput(page)).toHaveValue('The library reopens');
});

test('markup in a title stays text through deletion and in the audit log', async ({
  signInAs,
  runServerCommand,
}) => {
  await runServerCommand('create_news_item', { title: SCRIPT_TITLE });
  const page = await signInAs('administrator', '/news');

  await page.getByRole('link', { name: SCRIPT_TITLE }).click();
  await page.getByRole('button', { name: 'Delete' }).click();
  const dialog = page.getByRole('dialog', { name: `Delete “${SCRIPT_TITLE}”?` });
  await dialog.getByRole('button', { name: 'Delete' }).click();
  await expect(page.getByText('Nothing here yet')).toBeVisible();
  await page.getByRole('link', { name: 'Audit log' }).click();

  await expect(page.getByRole('listitem')).toContainText(`News · ${SCRIPT_TITLE}Jana Veselá`);
});

test('a long list loads page by page', async ({ signInAs, runServerCommand }) => {
  for (let index = 0; index < 21; index += 1) {
    await runServerCommand('create_news_item', { title: `Council meeting ${index}` });
  }
  const page = await signInAs('editor', '/news');
  await expect(page.getByRole('listitem')).toHaveCount(20);

  await page.getByRole('button', { name: 'Show more' }).click();

  await expect(page.getByRole('listitem')).toHaveCount(21);
});

test('a search without a match offers to clear it', async ({ signInAs, runServerCommand }) => {
  await runServerCommand('create_news_item', { title: 'Fair' });
  const page = await signInAs('editor', '/news');

  await page.getByRole('searchbox').fill('budget');
  await page.getByRole('button', { name: 'Clear filters' }).click();

  await expect(page.getByRole('link', { name: 'Fair' })).toBeVisible();
  await expect(page.getByRole('searchbox')).toHaveValue('');
});

test('a list that failed to load can be retried', async ({ signInAs }) => {
  const page = await signInAs('editor');
  await page.route('**/admin/news*', (route) => route.abort());
  await page.getByRole('link', { name: 'News', exact: true }).click();
  await expect(page.getByText('This could not be loaded')).toBeVisible();
  await page.unrouteAll();

  await page.getByRole('button', { name: 'Try again' }).click();

  await expect(page.getByText('Nothing here yet')).toBeVisible();
});
