import type { Browser } from '@playwright/test';

export type Frame = { image: Buffer; label?: string };

type GridOptions = { frameWidth: number; columnCount: number; outputPath: string };

/** Writes `frames` in rows, with rounded corners, as one PNG file. */
export async function writeImageGrid(
  browser: Browser,
  frames: Frame[],
  { frameWidth, columnCount, outputPath }: GridOptions,
): Promise<void> {
  const figures = frames.map(
    ({ image, label = '' }) => `
      <figure>
        <figcaption>${label}</figcaption>
        <img src="data:image/png;base64,${image.toString('base64')}">
      </figure>`,
  );
  const page = await browser.newPage();
  await page.setContent(`
    <style>
      main {
        display: inline-grid;
        grid-template-columns: repeat(${columnCount}, ${frameWidth}px);
        gap: ${frameWidth / 24}px;
        padding: ${frameWidth / 24}px;
        background: #cdd2ce;
      }
      figure { margin: 0; }
      figcaption { font: bold 17px/28px sans-serif; white-space: nowrap; overflow: hidden; }
      img { display: block; width: 100%; border-radius: ${frameWidth / 16}px; }
    </style>
    <main>${figures.join('')}</main>`);
  await page.locator('main').screenshot({ path: outputPath });
  await page.close();
}
