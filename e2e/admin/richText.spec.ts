import type { Page } from '@playwright/test';

import { expect, test } from '../support/admin';

const IMAGE = '<img src="/media/square.jpg" alt="The square">';
const TABLE = '<table><tbody><tr><th>Area</th><td>40 m<sup>2</sup></td></tr></tbody></table>';

const getBodyInput = (page: Page) => page.getByRole('textbox', { name: 'Text' });

test('an edit keeps the images and tables of imported text', async ({
  signInAs,
  runServerCommand,
}) => {
  const body = `<p>Stalls</p><p><a href="https://example.org/">${IMAGE}</a></p>${TABLE}`;
  const { id } = await runServerCommand('create_news_item', { title: 'Fair', body });
  const page = await signInAs('editor', `/news/${id}`);

  await getBodyInput(page).getByText('Stalls').click();
  await page.keyboard.type(' open');
  const response = page.waitForResponse((response) => response.request().method() === 'PUT');
  await page.getByRole('button', { name: 'Save' }).click();

  expect((await (await response).json()).body).toBe(
    `<p>Stalls open</p><p><a href="https://example.org/">${IMAGE}</a></p>` +
      '<table><tbody><tr><th><p>Area</p></th><td><p>40 m<sup>2</sup></p></td></tr></tbody></table>',
  );
});

test('Tab leaves the editor from a table’s last cell', async ({ signInAs, runServerCommand }) => {
  const body = '<table><tbody><tr><td>Area</td></tr></tbody></table>';
  const { id } = await runServerCommand('create_news_item', { title: 'Fair', body });
  const page = await signInAs('editor', `/news/${id}`);

  await getBodyInput(page).getByText('Area').click();
  await page.keyboard.press('Tab');

  await expect(page.getByLabel('Source')).toBeFocused();
});
