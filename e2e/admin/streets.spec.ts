import { expect, test } from '../support/admin';

test('an editor draws a street and it keeps its points', async ({ signInAs, runServerCommand }) => {
  await runServerCommand('update_district', { lat: 50.0835, lng: 14.352 });
  const page = await signInAs('editor', '/streets/new');
  await page.getByRole('textbox', { name: 'Name' }).fill('Lipová');
  const map = page.getByRole('group', { name: 'Course on the map' });
  await map.getByRole('button', { name: 'Zoom in' }).waitFor();

  for (const x of [100, 250, 400]) await map.click({ position: { x, y: 200 } });
  await page.getByRole('button', { name: 'Remove last point' }).click();
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('link', { name: 'Lipová' }).click();

  await expect(page.getByText('2 points')).toBeVisible();
});

test('an editor schedules a cleaning for a street typed without diacritics', async ({
  signInAs,
  runServerCommand,
}) => {
  await runServerCommand('create_street', { name: 'Bělohorská' });
  const page = await signInAs('editor', '/cleaning/new');

  await page.getByRole('combobox', { name: 'Street' }).fill('belo');
  await page.getByRole('option', { name: 'Bělohorská' }).click();
  await page.getByLabel('Date').fill('2099-05-12');
  await page.getByRole('button', { name: 'Save' }).click();

  await expect(page.getByRole('listitem').filter({ hasText: 'Bělohorská' })).toContainText(
    /12 May 2099.*08:00–14:00/,
  );
});

test('a street in an officer’s area says why it cannot be deleted', async ({
  signInAs,
  runServerCommand,
}) => {
  await runServerCommand('create_street', { name: 'Lipová' });
  const page = await signInAs('editor', '/officers/new');
  await page.getByRole('combobox', { name: 'Streets' }).fill('lip');
  await page.getByRole('option', { name: 'Lipová' }).click();
  await page.keyboard.press('Escape');
  await page.getByLabel('Role').fill('Area officer');
  await page.getByLabel('Phone').fill('555 010 201');
  await page.getByRole('button', { name: 'Save' }).click();
  await page.getByRole('link', { name: 'Area officer' }).waitFor();
  await page.getByRole('link', { name: 'Streets' }).click();
  await page.getByRole('link', { name: 'Lipová' }).click();

  await page.getByRole('button', { name: 'Delete' }).click();
  await page.getByRole('dialog').getByRole('button', { name: 'Delete' }).click();

  await expect(page.getByText(/police officer areas: 1/)).toBeVisible();
});
