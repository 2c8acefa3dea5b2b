import { expect, test } from '../support/admin';

test('the audit log names a changed field by its label', async ({ signInAs, runServerCommand }) => {
  const { id } = await runServerCommand('create_news_item', { title: 'Fair' });
  const page = await signInAs('administrator', `/news/${id}`);
  await page.getByLabel('Publish at').fill('2099-06-15T08:00');
  await page.getByRole('button', { name: 'Save' }).click();
  await expect(page.getByRole('link', { name: 'Fair' })).toBeVisible();

  await page.getByRole('link', { name: 'Audit log' }).click();

  await expect(page.getByRole('listitem')).toContainText('Jana Veselá · publishing time');
});
