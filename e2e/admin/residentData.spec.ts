import { readFile } from 'node:fs/promises';

import type { Page } from '@playwright/test';

import { expect, findAxeViolations, test } from '../support/admin';

const CONTACT = 'jana@example.org';

async function findRecords(page: Page): Promise<void> {
  await page.getByLabel('E-mail or phone').fill(CONTACT);
  await page.getByRole('button', { name: 'Find records' }).click();
}

test.beforeEach(async ({ runServerCommand }) => {
  await runServerCommand('create_report', {
    category: 'bench',
    description: 'Two slats are missing.',
    address: 'Lipová 14',
    contact: CONTACT,
  });
});

test('an administrator exports the records of a contact', async ({ signInAs }) => {
  const page = await signInAs('administrator', '/resident-data');
  await findRecords(page);

  const download = page.waitForEvent('download');
  await page.getByRole('link', { name: 'Export' }).click();

  const records: unknown = JSON.parse(await readFile(await (await download).path(), 'utf8'));
  expect(records).toMatchObject({ reports: [{ description: 'Two slats are missing.' }] });
  expect(await findAxeViolations(page)).toEqual([]);
});

test('an administrator erases the records of a contact', async ({ signInAs }) => {
  const page = await signInAs('administrator', '/resident-data');
  await findRecords(page);

  await page.getByRole('button', { name: 'Erase' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Erase' }).click();
  await expect(page.getByText('The records have been erased')).toBeVisible();
  await findRecords(page);

  await expect(page.getByRole('heading', { name: 'No records' })).toBeVisible();
});
