// The preview runs the production PushService, so these tests cover the real WebSocket.
import type { Page } from '@playwright/test';

import { expect, test } from '../support/admin';

const HOUR_MS = 3_600_000;

const shiftNow = (hours: number) => new Date(Date.now() + hours * HOUR_MS).toISOString();

/** A new install gets no backlog, so a test publishes only once the device has a cursor. */
async function waitUntilRegistered(page: Page): Promise<void> {
  await page.waitForFunction(() =>
    localStorage.getItem('store:notificationCursor')?.match(/"\d+"/),
  );
}

test('the production adapter receives only subscribed topics over the socket', async ({
  openPreview,
  runServerCommand,
}) => {
  const app = await openPreview({ path: 'inbox' });
  await waitUntilRegistered(app);
  await app.getByRole('button', { name: 'Notification settings' }).click();
  await app.getByRole('switch', { name: /^Events/ }).click();
  await app.getByRole('button', { name: 'Back' }).click();

  await runServerCommand('create_event', {
    title: 'Concert',
    category: 'culture',
    startsAt: shiftNow(24),
    endsAt: shiftNow(26),
    notifyResidents: true,
  });
  await runServerCommand('create_news_item', { title: 'Budget', notifyResidents: true });

  await expect(app.getByRole('button', { name: /^Unread/ })).toHaveText([/Budget/]);
});

test('an alert that an editor publishes appears on an open Home screen', async ({
  openPreview,
  signInAs,
}) => {
  const app = await openPreview();
  await waitUntilRegistered(app);
  const admin = await signInAs('editor', '/alerts/new');

  await admin.getByLabel('Title').fill('Water outage');
  await admin.getByLabel('What is happening').fill('A tanker is parked at the school.');
  await admin.getByLabel('Valid until').fill(shiftNow(48).slice(0, 16));
  await admin.getByRole('button', { name: 'Save' }).click();

  await expect(app.getByRole('button', { name: /^Water outage/ })).toBeVisible();
  await expect(app.getByRole('button', { name: 'Inbox, 1 unread message' })).toBeVisible();
});
