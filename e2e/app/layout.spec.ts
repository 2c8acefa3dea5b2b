import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';

import { ROOT_DIRECTORY } from '../../dev/scripts/python';
import { CATALOGUE, listEntries, test } from '../catalogue';
import type { AppDriver } from '../catalogue/appDriver';
import { findLayoutFaults } from '../catalogue/layoutFaults';
import type { CatalogueEntry } from '../catalogue/types';
import { getTexts, type Variant, VARIANTS } from '../catalogue/variants';
import { expect } from '../support/fixtures';

const SCREENS_DIRECTORY = path.join(ROOT_DIRECTORY, 'mobile/src/screens');

test.describe.configure({ mode: 'parallel', timeout: 600_000 });

function listRouteNames(): string[] {
  return readdirSync(SCREENS_DIRECTORY).flatMap((area) => {
    const source = readFileSync(path.join(SCREENS_DIRECTORY, area, 'routes.ts'), 'utf8');
    return source.match(/\w+(?=: {\s+screen:)/g) ?? [];
  });
}

async function checkLayout(app: AppDriver, entry: CatalogueEntry, variant: Variant): Promise<void> {
  // Polling outlasts a sheet's or a toast's entering animation.
  await expect.poll(() => app.page.evaluate(findLayoutFaults), { timeout: 3_000 }).toEqual([]);
  if (!entry.getSubmitName) return;
  const submitButton = app.findControl(entry.getSubmitName(getTexts(variant)));
  await submitButton.click({ trial: true });
  await expect(submitButton).toBeInViewport({ ratio: 0.99 });
}

test('the catalogue has every route of the navigator', () => {
  expect(Object.keys(CATALOGUE).sort()).toEqual(listRouteNames().sort());
});

test('at 200 % text on 320 pt, nothing is clipped and submit is reachable', async ({
  visitEntries,
}) => {
  // Skeletons have neither text nor controls.
  const entries = listEntries().filter(({ server }) => server !== 'pending');

  await visitEntries(VARIANTS.large, entries, (app, entry) =>
    checkLayout(app, entry, VARIANTS.large),
  );
});

test('at normal text on 360 pt, every target has 44 pt and nothing is clipped', async ({
  visitEntries,
}) => {
  const entries = listEntries().filter(({ server = 'demo' }) => server === 'demo');

  await visitEntries(VARIANTS.compact, entries, (app, entry) =>
    checkLayout(app, entry, VARIANTS.compact),
  );
});
