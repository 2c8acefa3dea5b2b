import type { Page } from '@playwright/test';

import { expect, findAxeViolations, test } from '../support/admin';

const HEADER = 'Objekt;Kde;Zeměpisná šířka;Zeměpisná délka';
const LINDEN_ROW = 'Linden playground;Lipová 3;50,0871;14,4211';
const MILL_ROW = 'Mill playground;Mlýnská 8;50,0892;14,4263';
const INVALID_ROW = '<script>Pond</script>;Školní 1;north;14,4230';

async function uploadRows(page: Page, rows: string[]): Promise<void> {
  await page.locator('input[type=file]').setInputFiles({
    name: 'hřiště.csv',
    mimeType: 'text/csv',
    buffer: Buffer.from(rows.join('\r\n')),
  });
}

async function previewPlaygrounds(page: Page, rows: string[]): Promise<void> {
  await uploadRows(page, [HEADER, ...rows]);
  await page.getByLabel('Address', { exact: true }).selectOption('Kde');
  await page.getByLabel('Type of all rows').selectOption('Playground');
  await page.getByRole('button', { name: 'Show preview' }).click();
}

async function confirmImport(page: Page): Promise<void> {
  await page.getByRole('button', { name: 'Import', exact: true }).click();
  await expect(page.getByRole('heading', { name: '“hřiště.csv” is imported' })).toBeVisible();
}

test('a row with a problem blocks the import until the editor skips it', async ({ signInAs }) => {
  const page = await signInAs('editor', '/imports/places');

  await previewPlaygrounds(page, [LINDEN_ROW, INVALID_ROW]);

  await expect(page.getByRole('row', { name: /<script>Pond<\/script>/ })).toContainText(
    'Zeměpisná šířka: “north” is not a number.',
  );
  await expect(page.getByRole('button', { name: 'Import', exact: true })).toBeDisabled();
  expect(await findAxeViolations(page)).toEqual([]);
  await page.getByLabel('Skip rows with a problem').check();
  await confirmImport(page);
  await page.getByRole('link', { name: 'Places', exact: true }).click();
  await expect(page.getByRole('link', { name: 'Linden playground' })).toBeVisible();
});

test('a second file gets the same mapping and lists what it removes', async ({ signInAs }) => {
  const page = await signInAs('editor', '/imports/places');
  await previewPlaygrounds(page, [LINDEN_ROW, MILL_ROW]);
  await confirmImport(page);

  await page.getByRole('button', { name: 'Import another file' }).click();
  await uploadRows(page, [HEADER, LINDEN_ROW]);

  await expect(page.getByLabel('Address', { exact: true })).toHaveValue('Kde');
  expect(await findAxeViolations(page)).toEqual([]);
  await page.getByRole('button', { name: 'Show preview' }).click();
  await page.getByLabel(/Remove the records/).check();
  await expect(page.getByRole('row', { name: /Mill playground/ })).toContainText('Removed');
  await confirmImport(page);
  await page.getByRole('link', { name: 'Finish' }).click();
  await expect(page.getByRole('button', { name: 'hřiště.csv' })).toHaveCount(2);
});

test('a file without records is refused with the reason', async ({ signInAs }) => {
  const page = await signInAs('editor', '/imports/places');

  await uploadRows(page, [HEADER]);

  await expect(page.getByRole('alert')).toHaveText('The file has no records.');
});

test('an administrator adds a feed', async ({ signInAs }) => {
  const page = await signInAs('administrator', '/feeds/new');

  await page.getByLabel('Content').selectOption('Notice board');
  await page.getByLabel('Address').fill('http://127.0.0.1/board.jsonld');
  // Paused, so that nothing ever requests the address.
  await page.getByRole('switch', { name: 'Read this feed' }).press('Space');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('listitem').filter({ hasText: 'board.jsonld' })).toContainText(
    'Paused',
  );
});
