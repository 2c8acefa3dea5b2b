import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import type { StaffRole } from '../../admin/src/api/generated';
import { createAdminPage, resetAdminPage } from './adminPage';
import { startAdminServer } from './adminServer';
import { test as base } from './fixtures';

export const STAFF_PASSWORD = 'linden-hill-test';

type AdminFixtures = {
  /** Set it to false in a test that changes its page irreversibly, as `page.clock` does. */
  reusesPage: boolean;
  /** Returns a blank, signed-out page, whose `goto` takes a path. No two calls share cookies. */
  openAdminPage: () => Promise<Page>;
  /** Opens `path` in such a page, signed in to a new account with `role`. */
  signInAs: (role: StaffRole, path?: string) => Promise<Page>;
};

type AdminWorkerFixtures = { adminUrl: string; workerPage: Page };

export async function submitSignIn(page: Page, email: string, password: string): Promise<void> {
  await page.getByLabel('E-mail').fill(email);
  await page.getByLabel('Password', { exact: true }).fill(password);
  await page.getByRole('button', { name: 'Sign in' }).click();
}

/** Returns one line for each element that violates an axe rule. */
export async function findAxeViolations(page: Page): Promise<string[]> {
  // Legacy mode skips a second page that only iframes need.
  const axe = new AxeBuilder({ page }).setLegacyMode().options({ resultTypes: ['violations'] });
  const { violations } = await axe.analyze();
  return violations.flatMap(({ id, nodes }) => nodes.map((node) => `${id}: ${node.html}`));
}

export const test = base.extend<AdminFixtures, AdminWorkerFixtures>({
  reusesPage: [true, { option: true }],

  adminUrl: [
    async ({ server }, use) => {
      const adminServer = await startAdminServer(server.apiUrl);
      await use(adminServer.url);
      await adminServer.stopServer();
    },
    { scope: 'worker' },
  ],

  // A new browser context costs more CPU time than most tests do, so a worker keeps one.
  workerPage: [
    async ({ browser, adminUrl }, use, { project }) => {
      const page = await createAdminPage(browser, adminUrl, project);
      await use(page);
      await page.context().close();
    },
    { scope: 'worker' },
  ],

  openAdminPage: async ({ browser, adminUrl, workerPage, reusesPage }, use, { project }) => {
    const pages: Page[] = [];
    const pageErrors: Error[] = [];
    await use(async () => {
      const page =
        reusesPage && pages.length === 0
          ? workerPage
          : await createAdminPage(browser, adminUrl, project);
      page.on('pageerror', (error) => pageErrors.push(error));
      pages.push(page);
      return page;
    });
    for (const page of pages) {
      await (page === workerPage ? resetAdminPage(page) : page.context().close());
    }
    expect(pageErrors).toEqual([]);
  },

  signInAs: async ({ runServerCommand, openAdminPage }, use) => {
    let accountCount = 0;
    await use(async (role, path = '/') => {
      accountCount += 1;
      const email = `${role}${accountCount}@lindenhill.example`;
      const account = { name: 'Jana Veselá', email, role, password: STAFF_PASSWORD };
      await runServerCommand('create_staff_member', account);
      const page = await openAdminPage();
      await page.request.post('/api/v1/admin/auth/sign-in', {
        data: { email, password: STAFF_PASSWORD },
        failOnStatusCode: true,
      });
      await page.goto(path);
      await expect(page.getByRole('navigation', { name: 'Menu' })).toBeVisible();
      return page;
    });
  },
});

export { expect };
