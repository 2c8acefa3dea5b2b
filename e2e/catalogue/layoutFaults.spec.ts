import { expect, test } from '@playwright/test';

import { findLayoutFaults } from './layoutFaults';

test('findLayoutFaults reports a small target, clipped text and overflow', async ({ page }) => {
  await page.setContent(`
    <div role="button" aria-label="Close" style="width: 44px; height: 40px"></div>
    <div style="width: 20px; overflow: hidden">Departments</div>
    <div style="width: 200vw; height: 1px"></div>`);

  expect(await page.evaluate(findLayoutFaults)).toEqual([
    'target "Close" is 44×40',
    'text "Departments" is clipped',
    'the page scrolls sideways',
  ]);
});
