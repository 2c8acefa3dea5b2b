import { type BrowserContext, type Page, test as baseTest } from '@playwright/test';

import { sendServerCommand, startTestServer, type TestServer } from '../../dev/testing/testServer';
import { startPreviewServer } from './previewServer';

export { expect } from '@playwright/test';

/** `DEMO_INSTALL_ID` of `dev/demo/district.py`. */
export const DEMO_INSTALL_ID = '7111a000-0000-4000-8000-000000000001';

export type PreviewOptions = {
  /** A deep link, such as `news/<id>`. */
  path?: string;
  /** Fields of the app's settings store. */
  settings?: Record<string, unknown>;
  viewport?: { width: number; height: number };
  deviceScaleFactor?: number;
};

type TestFixtures = {
  /** Calls a function of `dev/testing/commands`. The database is empty when a test starts. */
  runServerCommand: <Result = { id: string }>(name: string, values?: object) => Promise<Result>;
  /** Opens a fresh install of the app's preview. */
  openPreview: (options?: PreviewOptions) => Promise<Page>;
};

type WorkerFixtures = { server: TestServer; previewUrl: string };

export const test = baseTest.extend<TestFixtures, WorkerFixtures>({
  server: [
    async ({}, use) => {
      const server = await startTestServer();
      await use(server);
      await server.stopServer();
    },
    { scope: 'worker' },
  ],

  previewUrl: [
    async ({}, use) => {
      const previewServer = await startPreviewServer();
      await use(previewServer.url);
      await previewServer.stopServer();
    },
    { scope: 'worker' },
  ],

  runServerCommand: [
    async ({ server }, use) => {
      await sendServerCommand(server.commandUrl, 'reset_database');
      await use((name, values) => sendServerCommand(server.commandUrl, name, values));
    },
    { auto: true },
  ],

  openPreview: async ({ browser, server, previewUrl }, use) => {
    const contexts: BrowserContext[] = [];
    await use(
      async ({
        path = '',
        settings,
        viewport = { width: 390, height: 844 },
        deviceScaleFactor,
      } = {}) => {
        const state = { installId: DEMO_INSTALL_ID, hasCompletedWelcome: true, ...settings };
        const localStorage = [
          { name: 'preview:apiUrl', value: server.apiUrl },
          { name: 'store:settings', value: JSON.stringify({ version: 1, state }) },
        ];
        const context = await browser.newContext({
          viewport,
          deviceScaleFactor,
          reducedMotion: 'reduce',
          storageState: {
            cookies: [],
            origins: [{ origin: new URL(previewUrl).origin, localStorage }],
          },
        });
        contexts.push(context);
        const page = await context.newPage();
        await page.goto(previewUrl + path);
        return page;
      },
    );
    await Promise.all(contexts.map((context) => context.close()));
  },
});
