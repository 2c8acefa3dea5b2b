import { expect, test } from '../support/admin';

const REPORT = { category: 'lighting', description: 'The lamp is dark.' };

test.beforeEach(async ({ runServerCommand }) => {
  await runServerCommand('create_report', { ...REPORT, address: 'Školní 3' });
  await runServerCommand('create_report', { ...REPORT, address: 'Lipová 14' });
});

test('Enter on a row moves the focus to its details, and Escape returns it', async ({
  signInAs,
}) => {
  const page = await signInAs('clerk', '/reports');
  const row = page.getByRole('button', { name: 'Lighting · Školní 3' });
  const panel = page.getByRole('region', { name: 'Details' });
  await expect(panel).toContainText('Lipová 14');

  await row.press('Enter');
  await expect(panel).toContainText('Školní 3');
  await expect(panel).toBeFocused();
  await page.keyboard.press('Escape');

  await expect(row).toBeFocused();
});

test('a search that selects another report keeps the focus', async ({ signInAs }) => {
  const page = await signInAs('clerk', '/reports');
  const searchField = page.getByRole('searchbox');

  await searchField.fill('skolni');

  await expect(page.getByRole('region', { name: 'Details' })).toContainText('Školní 3');
  await expect(searchField).toBeFocused();
});

test('a closed dialog returns the focus to its button', async ({ signInAs }) => {
  const page = await signInAs('clerk', '/reports');
  const rejectButton = page.getByRole('main').getByRole('button', { name: 'Reject and notify' });
  await rejectButton.press('Enter');
  await expect(page.getByRole('button', { name: 'Cancel' })).toBeFocused();

  await page.keyboard.press('Escape');

  await expect(rejectButton).toBeFocused();
});
