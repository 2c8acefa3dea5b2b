import path from 'node:path';

import { ROOT_DIRECTORY } from '../../dev/scripts/python';
import { listEntries, test as appTest } from '../catalogue';
import { VARIANTS } from '../catalogue/variants';
import { expect, test as adminTest } from '../support/admin';
import { type Frame, writeImageGrid } from './imageGrid';

// Copy these files to `docs/images` when the screens have changed.
const OUTPUT_DIRECTORY = path.join(ROOT_DIRECTORY, 'output/screenshots/readme');
const ENTRY_NAMES = [
  'Home: content',
  'Map: place sheet',
  'ReportForm: filled',
  'BookCounter: slots',
];
const SCALE_FACTOR = 1.5;

appTest('readme image: app', async ({ browser, visitEntries }) => {
  const variant = { ...VARIANTS.light, deviceScaleFactor: SCALE_FACTOR };
  const entries = listEntries().filter(({ name }) => ENTRY_NAMES.includes(name));
  appTest.skip(entries.length < ENTRY_NAMES.length, 'SCREENS excludes an entry of this image');
  const frames: Frame[] = [];

  await visitEntries(variant, entries, async ({ page }) => {
    await page.evaluate(() => {
      (document.activeElement as HTMLElement).blur();
      document.querySelectorAll('div').forEach((element) => (element.scrollTop = 0));
    });
    frames.push({ image: await page.screenshot({ animations: 'disabled' }) });
  });

  await writeImageGrid(browser, frames, {
    frameWidth: variant.viewport.width * SCALE_FACTOR,
    columnCount: frames.length,
    outputPath: path.join(OUTPUT_DIRECTORY, 'app.png'),
  });
});

adminTest('readme image: back office', async ({ runServerCommand, signInAs }) => {
  adminTest.skip(process.env.SCREENS !== undefined, 'SCREENS selects screens of the app');
  await runServerCommand('seed_demo');
  const page = await signInAs('administrator', '/reports');

  const details = page.getByRole('region', { name: 'Details' });
  await expect(details.getByRole('img', { name: /^Photo 1/ })).toBeVisible();
  // Off the row that the sign-in button's position would hover.
  await page.mouse.move(0, 0);
  await page.waitForLoadState('networkidle');
  await page.screenshot({ path: path.join(OUTPUT_DIRECTORY, 'back-office.png') });
});
