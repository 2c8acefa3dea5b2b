import { rm } from 'node:fs/promises';
import path from 'node:path';

import { ROOT_DIRECTORY } from '../../dev/scripts/python';
import { listEntries, test } from '../catalogue';
import type { AppDriver } from '../catalogue/appDriver';
import { VARIANTS } from '../catalogue/variants';
import { type Frame, writeImageGrid } from './imageGrid';

const SHEET_WIDTH = 2600;
const ROW_COUNT = 2;
const PDF_DELAY_MS = 2_000;

/** Runs in the browser. Returns false when nothing new would come into view. */
function scrollToNextFrame(): boolean {
  const MIN_DISTANCE = 60;
  let scrollArea = document.elementFromPoint(innerWidth / 2, innerHeight * 0.6);
  while (scrollArea && !['auto', 'scroll'].includes(getComputedStyle(scrollArea).overflowY)) {
    scrollArea = scrollArea.parentElement;
  }
  if (!scrollArea) return false;
  const { scrollTop, scrollHeight, clientHeight } = scrollArea;
  scrollArea.scrollTop += clientHeight * 0.9;
  return scrollHeight - clientHeight - scrollTop > MIN_DISTANCE;
}

async function captureFrames(app: AppDriver, name: string, maxCount: number): Promise<Frame[]> {
  const captureImage = (): Promise<Buffer> => app.page.screenshot({ animations: 'disabled' });
  // Chromium's PDF viewer does not signal when it has drawn a page.
  if (await app.page.getByTitle('PDF').isVisible()) await app.page.waitForTimeout(PDF_DELAY_MS);
  const frames = [{ label: name, image: await captureImage() }];
  while (frames.length < maxCount && (await app.page.evaluate(scrollToNextFrame))) {
    await app.waitUntilIdle();
    frames.push({ label: `↓ ${name}`, image: await captureImage() });
  }
  return frames;
}

for (const [variantName, variant] of Object.entries(VARIANTS)) {
  test(`contact sheets: ${variantName}`, async ({ browser, visitEntries }) => {
    const outputDirectory = path.join(ROOT_DIRECTORY, 'output/screenshots', variantName);
    const frameWidth = variant.viewport.width;
    const columnCount = Math.floor(SHEET_WIDTH / frameWidth);
    const framesPerSheet = columnCount * ROW_COUNT;
    const frames: Frame[] = [];
    let sheetCount = 0;

    async function writeSheet(): Promise<void> {
      sheetCount += 1;
      const outputPath = path.join(outputDirectory, `${String(sheetCount).padStart(2, '0')}.png`);
      const sheetFrames = frames.splice(0, framesPerSheet);
      await writeImageGrid(browser, sheetFrames, { frameWidth, columnCount, outputPath });
    }

    await rm(outputDirectory, { recursive: true, force: true });
    await visitEntries(variant, listEntries(), async (app, { name, server = 'demo' }) => {
      const isScrolled = server === 'demo' && !name.endsWith('offline');
      frames.push(...(await captureFrames(app, name, isScrolled ? variant.maxFrameCount : 1)));
      if (frames.length >= framesPerSheet) await writeSheet();
    });
    if (frames.length > 0) await writeSheet();
  });
}
