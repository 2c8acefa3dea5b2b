import type { Page } from '@playwright/test';

import { expect, findAxeViolations, test } from '../support/admin';

test.describe.configure({ timeout: 360_000 });

async function waitUntilLoaded(page: Page): Promise<void> {
  await expect(page.getByRole('heading', { level: 1 })).toBeVisible();
  await expect(page.locator('[aria-busy=true]')).toHaveCount(0);
}

/** Opens each sidebar entry by keyboard, and then its form for a new item if it has one. */
async function visitEveryPage(page: Page, checkPage: () => Promise<void>): Promise<void> {
  const sidebarLinks = await page.getByRole('navigation', { name: 'Menu' }).getByRole('link').all();
  for (const sidebarLink of sidebarLinks) {
    await sidebarLink.press('Enter');
    await expect(sidebarLink).toHaveAttribute('aria-current', 'page');
    await waitUntilLoaded(page);
    await checkPage();

    const createLink = page.locator('main a[href$="/new"]').first();
    if (await createLink.isVisible()) {
      await createLink.press('Enter');
      await expect(page.getByRole('link', { name: 'Back', exact: true })).toBeVisible();
      await waitUntilLoaded(page);
      await checkPage();
    }
  }
}

async function collectViolations(page: Page): Promise<string[]> {
  const violations: string[] = [];
  await visitEveryPage(page, async () => {
    const { pathname } = new URL(page.url());
    violations.push(...(await findAxeViolations(page)).map((line) => `${pathname} ${line}`));
  });
  return violations;
}

test('no page of the demo district has an axe violation', async ({
  signInAs,
  runServerCommand,
}) => {
  await runServerCommand('seed_demo');
  const page = await signInAs('administrator');

  expect(await collectViolations(page)).toEqual([]);
});

test('no page of an empty district has an axe violation in the dark theme', async ({
  signInAs,
}) => {
  const page = await signInAs('administrator');
  await page.emulateMedia({ colorScheme: 'dark' });

  expect(await collectViolations(page)).toEqual([]);
});

for (const role of ['editor', 'clerk'] as const) {
  test(`no page that is offered to the ${role} makes a refused request`, async ({ signInAs }) => {
    const page = await signInAs(role);
    const refusedUrls: string[] = [];
    page.on('response', (response) => {
      if (response.status() >= 400) refusedUrls.push(response.url());
    });

    await visitEveryPage(page, async () => {});

    expect(refusedUrls).toEqual([]);
  });
}
