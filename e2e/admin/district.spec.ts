import { expect, test } from '../support/admin';

test('entering a forecast clears Today’s warning', async ({ signInAs }) => {
  const page = await signInAs('editor');
  const warning = page.getByRole('link', { name: 'The forecast is out of date' });
  await warning.click();
  await page.getByRole('button', { name: 'Add a day' }).click();
  await page.getByLabel('High, °C').fill('21.50');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByText('Saved')).toBeVisible();

  await page.getByRole('link', { name: 'Today' }).click();

  await expect(page.getByRole('link', { name: 'New reports' })).toBeVisible();
  await expect(warning).toHaveCount(0);
});

test('district settings can be saved twice in a row', async ({ signInAs }) => {
  const page = await signInAs('administrator');
  await page.getByRole('link', { name: 'The district is not set up yet' }).click();
  const saveButton = page.getByRole('button', { name: 'Save' });

  for (const name of ['Linden', 'Linden Hill']) {
    await page.getByLabel('District name').fill(name);
    const response = page.waitForResponse((response) => response.request().method() === 'PUT');
    await saveButton.click();
    await response;
    await expect(saveButton).toBeEnabled();
  }
  await page.getByRole('link', { name: 'Today' }).click();

  await expect(page.getByText(/^Linden Hill ·/)).toBeVisible();
});
