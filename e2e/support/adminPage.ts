import type { Browser, Page, WorkerInfo } from '@playwright/test';

function throwOnPolicyViolation(): void {
  document.addEventListener('securitypolicyviolation', ({ violatedDirective, blockedURI }) => {
    throw new Error(`Content-Security-Policy directive ${violatedDirective} blocked ${blockedURI}`);
  });
}

/** Opens a blank page in a new browser context. Its `goto` takes a path below `adminUrl`. */
export async function createAdminPage(
  browser: Browser,
  adminUrl: string,
  project: WorkerInfo['project'],
): Promise<Page> {
  const { locale, timezoneId, actionTimeout = 0 } = project.use;
  const context = await browser.newContext({
    baseURL: adminUrl,
    viewport: { width: 1440, height: 900 },
    reducedMotion: 'reduce',
    locale,
    timezoneId,
  });
  context.setDefaultTimeout(actionTimeout);
  await context.addInitScript(throwOnPolicyViolation);
  return context.newPage();
}

/** Removes what a test has left in `page`, apart from the HTTP cache. */
export async function resetAdminPage(page: Page): Promise<void> {
  page.removeAllListeners('pageerror').removeAllListeners('response');
  await page.unrouteAll({ behavior: 'ignoreErrors' });
  await page.evaluate(() => localStorage.clear());
  await page.goto('about:blank');
  await page.emulateMedia({ colorScheme: 'light' });
  await page.context().setOffline(false);
  await page.context().clearCookies();
}
