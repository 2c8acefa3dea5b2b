import AxeBuilder from '@axe-core/playwright';
import { expect, type Page } from '@playwright/test';

import type { StaffRole } from '../../admin/src/api/generated';
import { startAdminServer } from './adminServer';
import { test as base } from './fixtures';

export const STAFF_PASSWORD = 'linden-hill-test';

type AdminFixtures = {
  /** Opens the back office in a new browser context, signed out. `goto` takes a path. */
  openAdminPage: () => Promise<Page>;
  /** Opens `path` in a new browser context, signed in to a new account with `role`. */
  signInAs: (role: StaffRole, path?: string) => Promise<Page>;
};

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

export const test = base.extend<AdminFixtures, { adminUrl: string }>({
  adminUrl: [
    async ({ server }, use) => {
      const adminServer = await startAdminServer(server.apiUrl);
      await use(adminServer.url);
      await adminServer.stopServer();
    },
    { scope: 'worker', timeout: 120_000 },
  ],

  openAdminPage: async ({ browser, adminUrl }, use) => {
    const pages: Page[] = [];
    const pageErrors: Error[] = [];
    await use(async () => {
      const context = await browser.newContext({
        baseURL: adminUrl,
        viewport: { width: 1440, height: 900 },
        reducedMotion: 'reduce',
      });
      const page = await context.newPage();
      page.on('pageerror', (error) => pageErrors.push(error));
      pages.push(page);
      return page;
    });
    await Promise.all(pages.map((page) => page.context().close()));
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
      await page.goto(path);
      await submitSignIn(page, email, STAFF_PASSWORD);
      await expect(page.getByRole('navigation', { name: 'Menu' })).toBeVisible();
      return page;
    });
  },
});

export { expect };
