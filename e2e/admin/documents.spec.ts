import type { Page } from '@playwright/test';

import { expect, findAxeViolations, test } from '../support/admin';

type RunServerCommand = <Result>(name: string, values?: object) => Promise<Result>;

async function uploadFile(page: Page, name: string, buffer: Buffer) {
  await page
    .getByLabel('Choose a PDF')
    .setInputFiles({ name, mimeType: 'application/pdf', buffer });
}

async function uploadPdf(page: Page, runServerCommand: RunServerCommand, pageTexts: string[]) {
  const base64 = await runServerCommand<string>('encode_pdf', { pageTexts });
  await uploadFile(page, 'Decision.pdf', Buffer.from(base64, 'base64'));
}

test('a notice posted with a PDF can be read as text in the app', async ({
  signInAs,
  openPreview,
  runServerCommand,
}) => {
  const page = await signInAs('editor', '/notices/new');
  await page.getByLabel('Title').fill('Felling of ash trees');
  await uploadPdf(page, runServerCommand, ['Three trees may be felled.']);
  await expect(page.getByText('Readable as text')).toBeVisible();
  expect(await findAxeViolations(page)).toEqual([]);
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('link', { name: 'Felling of ash trees' })).toBeVisible();

  const app = await openPreview({ path: 'notices' });
  await app.getByRole('button', { name: /^Felling of ash trees/ }).click();
  await app.getByRole('button', { name: /^Decision, PDF/ }).click();
  await app.getByRole('button', { name: 'Read as text' }).click();

  await expect(app.getByText('Three trees may be felled.')).toBeVisible();
});

test('a file that is not a PDF is refused with the reason', async ({ signInAs }) => {
  const page = await signInAs('editor', '/magazine/new');

  await uploadFile(page, 'issue.pdf', Buffer.from('plain text'));

  await expect(page.getByText('The file is not a PDF, or it is damaged.')).toBeVisible();
});

test('a saved magazine issue has a cover', async ({ signInAs, runServerCommand }) => {
  const page = await signInAs('editor', '/magazine/new');
  await uploadPdf(page, runServerCommand, ['Cover', 'Article']);
  await expect(page.getByText('2 pages')).toBeVisible();

  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('listitem').locator('img')).toHaveJSProperty('naturalHeight', 480);
});

test('the steps of a guide are saved in their edited order', async ({ signInAs }) => {
  const page = await signInAs('editor', '/situations/new');
  await page.getByLabel('Title').fill('Register a dog');
  await page.getByRole('combobox', { name: 'Category' }).fill('Pets');
  await page.getByRole('textbox', { name: 'Step 1' }).fill('Pay');
  await page.getByRole('button', { name: 'Add a step' }).click();
  await page.getByRole('textbox', { name: 'Step 2' }).fill('Apply');

  await page.getByRole('button', { name: 'Move up: Step 2' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('link', { name: 'Register a dog' }).click();

  await expect(page.getByRole('textbox', { name: 'Step 1' })).toHaveValue('Apply');
});

test('a suggestion from the app reaches the inbox as text and can be handled', async ({
  signInAs,
  openPreview,
}) => {
  const text = '<script>alert(1)</script> Add trams';
  const app = await openPreview({ path: 'suggestion' });
  await app.getByRole('textbox', { name: 'Your suggestion' }).fill(text);
  await app.getByRole('button', { name: 'Send suggestion' }).click();
  await expect(app.getByText(/has been sent/)).toBeVisible();

  const page = await signInAs('clerk', '/suggestions');
  await page.getByRole('button', { name: text }).click();
  await page.getByRole('button', { name: 'Mark as handled' }).click();

  await expect(page.getByRole('listitem').filter({ hasText: text })).toContainText('Handled');
});
