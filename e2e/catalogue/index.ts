import { test as baseTest } from '../support/fixtures';
import { AppDriver } from './appDriver';
import { BROWSING_SCREENS } from './browsingScreens';
import { type DemoRecords, fetchDemoRecords } from './demoRecords';
import { FORM_SCREENS } from './formScreens';
import { SERVICE_SCREENS } from './serviceScreens';
import { SETTINGS_SCREENS } from './settingsScreens';
import type { Catalogue, CatalogueEntry, ServerState } from './types';
import type { Variant } from './variants';

export const CATALOGUE: Catalogue = {
  ...BROWSING_SCREENS,
  ...SERVICE_SCREENS,
  ...FORM_SCREENS,
  ...SETTINGS_SCREENS,
};

/** Returns entries named `Route: state`. The environment variable `SCREENS` is a name pattern. */
export function listEntries(): CatalogueEntry[] {
  const namePattern = new RegExp(process.env.SCREENS ?? '', 'i');
  return Object.entries(CATALOGUE)
    .flatMap(([routeName, states]) =>
      Object.entries(states).map(([name, state]) => ({ ...state, name: `${routeName}: ${name}` })),
    )
    .filter(({ name }) => namePattern.test(name));
}

type VisitEntries = (
  variant: Variant,
  entries: CatalogueEntry[],
  inspectEntry: (app: AppDriver, entry: CatalogueEntry) => Promise<void>,
) => Promise<void>;

export const test = baseTest.extend<{ visitEntries: VisitEntries }>({
  /** Opens each entry and calls `inspectEntry`. An entry that fails does not stop the others. */
  visitEntries: async ({ server, runServerCommand, openPreview }, use) => {
    await use(async (variant, entries, inspectEntry) => {
      const app = new AppDriver(await openPreview(variant), variant);
      const session = await app.page.context().newCDPSession(app.page);
      await session.send('Emulation.setSafeAreaInsetsOverride', { insets: variant.insets });
      app.page.on('pageerror', (error) => baseTest.expect.soft(error).toBeUndefined());

      async function visitGroup(serverState: ServerState, demo: DemoRecords): Promise<void> {
        for (const entry of entries.filter(({ server = 'demo' }) => server === serverState)) {
          const visit = app.openState(entry, demo).then(() => inspectEntry(app, entry));
          await baseTest.expect.soft(visit, entry.name).resolves.toBeUndefined();
        }
      }

      // The path of an empty state is a string, so it reads no demo record.
      await visitGroup('empty', {} as DemoRecords);
      await runServerCommand('seed_demo');
      const demo = await fetchDemoRecords(server.apiUrl);
      // Consecutive `demo` entries share the app's query cache.
      for (const serverState of ['demo', 'pending', 'failing', 'unreachable'] as const) {
        await visitGroup(serverState, demo);
      }
    });
  },
});
