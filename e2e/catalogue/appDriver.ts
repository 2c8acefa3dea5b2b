import type { Locator, Page, Request, Route } from '@playwright/test';

import { DEMO_INSTALL_ID, expect } from '../support/fixtures';
import type { DemoRecords } from './demoRecords';
import type { ScreenState, ServerState } from './types';
import { getTexts, type Variant } from './variants';

const API_PATTERN = /\/(api|health|media)\//;
const RENDER_IDLE_MS = 100;
const SERVER_ERROR = { status: 500, code: 'internal_error', errors: {} };

declare global {
  /** Set by `dev/preview`. */
  const preview: {
    startApp: () => void;
    stopApp: (options: { clearsCache: boolean }) => Promise<void>;
  };
  const device: {
    connectivity: { setConnected: (isConnected: boolean) => void };
    localNotifications: { promptAnswer: string };
    location: { result: object };
    photos: { takePhoto: () => Promise<string> };
  };
}

function isRealServer(server: ServerState): boolean {
  return server === 'demo' || server === 'empty';
}

/** Matches an accessible name that starts with `message`, with any interpolated values. */
function createNamePattern(message: string): RegExp {
  const parts = message.split(/{{\w+}}/).map((part) => part.replace(/[$()*+.?[\\\]^|]/g, '\\$&'));
  return new RegExp(`^${parts.join('.+')}`);
}

/** Runs in the browser. Resolves when images are loaded and the DOM has not changed for `idleMs`. */
async function waitForRender(idleMs: number): Promise<void> {
  let hasChanged = true;
  const observer = new MutationObserver(() => (hasChanged = true));
  observer.observe(document.body, { subtree: true, childList: true, attributes: true });
  while (hasChanged) {
    hasChanged = false;
    await new Promise((resolve) => setTimeout(() => requestAnimationFrame(resolve), idleMs));
  }
  observer.disconnect();
}

/** Opens the catalogue's states one after another in a single page. */
export class AppDriver {
  private readonly pendingRequests = new Set<Request>();
  private readonly heldRoutes: Route[] = [];
  private server: ServerState = 'empty';
  private cacheKey: string | undefined;

  constructor(
    readonly page: Page,
    private readonly variant: Variant,
  ) {
    page.on('request', (request) => this.pendingRequests.add(request));
    page.on('requestfinished', (request) => this.pendingRequests.delete(request));
    page.on('requestfailed', (request) => this.pendingRequests.delete(request));
  }

  async openState(state: ScreenState, demo: DemoRecords): Promise<void> {
    const { server = 'demo', path } = state;
    const settings = {
      installId: DEMO_INSTALL_ID,
      hasCompletedWelcome: true,
      savedStreet: server === 'empty' ? null : 'Lipová',
      ...this.variant.settings,
      ...state.settings,
    };
    const cacheKey = `${server}:${settings.installId}`;
    const clearsCache = cacheKey !== this.cacheKey || !isRealServer(server);
    this.cacheKey = cacheKey;

    await this.page.evaluate((options) => preview.stopApp(options), { clearsCache });
    await this.setServer(server);
    await this.page.evaluate(
      ({ url, stores }) => {
        for (const key of Object.keys(localStorage)) {
          if (key !== 'preview:apiUrl') localStorage.removeItem(key);
        }
        for (const [name, storeState] of Object.entries(stores)) {
          localStorage.setItem(`store:${name}`, JSON.stringify({ version: 1, state: storeState }));
        }
        history.replaceState(null, '', url);
        preview.startApp();
      },
      {
        url: `/${typeof path === 'string' ? path : path(demo)}`,
        stores: { ...state.stores, settings },
      },
    );
    await this.page.locator('[role=button]:visible').first().waitFor();
    await this.waitUntilIdle();
    if (!state.runSteps) return;
    await state.runSteps(this, getTexts(this.variant), demo);
    await this.waitUntilIdle();
  }

  async setServer(server: ServerState): Promise<void> {
    const wasIntercepting = !isRealServer(this.server);
    this.server = server;
    // Removing the handler would let the requests that it holds reach the server.
    await Promise.allSettled(this.heldRoutes.splice(0).map((route) => route.abort()));
    this.pendingRequests.clear();
    if (isRealServer(server)) await this.page.unrouteAll();
    else if (!wasIntercepting)
      await this.page.route(API_PATTERN, (route) => this.failRequest(route));
  }

  private async failRequest(route: Route): Promise<void> {
    if (this.server === 'pending') this.heldRoutes.push(route);
    else if (this.server === 'failing') await route.fulfill({ status: 500, json: SERVER_ERROR });
    else await route.abort();
  }

  async waitUntilIdle(): Promise<void> {
    const countPendingWork = async (): Promise<number> => {
      await this.page.evaluate(waitForRender, RENDER_IDLE_MS);
      if (this.server === 'pending') return 0;
      // A debounced search shows its skeleton before it sends a request.
      const skeletons = this.page.locator('[role=progressbar]:not([aria-valuenow]):visible');
      return this.pendingRequests.size + (await skeletons.count());
    };
    await expect.poll(countPendingWork, { intervals: [0] }).toBe(0);
  }

  /** Prefers a sheet or dialog, which is last in the document, to the screen under it. */
  findControl(message: string): Locator {
    return this.page.getByLabel(createNamePattern(message)).filter({ visible: true }).last();
  }

  async pressControls(...messages: string[]): Promise<void> {
    for (const message of messages) await this.findControl(message).click();
  }

  async typeText(label: string, text: string): Promise<void> {
    await this.findControl(label).fill(text);
  }

  async choosePhoto(buttonName: string, imageUrl: string): Promise<void> {
    const buffer = await (await this.page.request.get(imageUrl)).body();
    const fileChooser = this.page.waitForEvent('filechooser');
    await this.pressControls(buttonName);
    await (await fileChooser).setFiles({ name: 'photo.jpg', mimeType: 'image/jpeg', buffer });
  }

  async disconnectDevice(): Promise<void> {
    await this.setServer('unreachable');
    await this.page.evaluate(() => device.connectivity.setConnected(false));
  }

  async denyPermissions(): Promise<void> {
    await this.page.evaluate(() => {
      device.location.result = { status: 'denied' };
      device.photos.takePhoto = async () => 'denied';
      device.localNotifications.promptAnswer = 'denied';
    });
  }
}
