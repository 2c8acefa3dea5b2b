import { screen, waitFor, within } from '@testing-library/react-native';
import type { ComponentType } from 'react';

import { queryClient } from '../src/api/queryClient';
import { DialogHost } from '../src/components/Dialog';
import { TabBar } from '../src/navigation/TabBar';
import { listViolations } from './support/accessibilityAudit';
import {
  device,
  openPath,
  pressControl,
  renderApp,
  runServerCommand,
  setOnline,
  typeText,
} from './support/appHarness';
import { listRoutes, type Visit, VISITS_BY_ROUTE } from './support/routeWalk';

const DEMO_INSTALL_ID = '7111a000-0000-4000-8000-000000000001';
const WALK_TIMEOUT_MS = 360_000;

/** Waits until the screen has its data, and audits it with the tab bar and any dialog. */
async function auditScreen(component: ComponentType): Promise<string[]> {
  const element = await waitFor(() => {
    const renderedScreen = screen.UNSAFE_getByType(component);
    expect(queryClient.isFetching() + queryClient.isMutating()).toBe(0);
    expect(within(renderedScreen).queryByRole('progressbar', { name: 'Loading' })).toBeNull();
    return renderedScreen;
  });
  const overlays = [...screen.UNSAFE_queryAllByType(TabBar), screen.UNSAFE_getByType(DialogHost)];
  const violations = [element, ...overlays].flatMap((root) => listViolations(root));
  const headings = within(element).queryAllByRole('heading');
  const failureText = within(element).queryByText(/^(No longer available|This did not load)$/);
  if (headings.length === 0) violations.push('screen has no heading');
  if (failureText) violations.push('screen has no content');
  return violations;
}

async function auditVisit(component: ComponentType, { path, steps = [] }: Visit) {
  openPath(typeof path === 'string' ? path : await path());
  const violations = await auditScreen(component);
  for (const runStep of steps) {
    await runStep();
    violations.push(...(await auditScreen(component)));
  }
  // Pops the screen, which keeps the tree small.
  openPath('');
  return [...new Set(violations)];
}

function getFocusedText() {
  const element = device.screenReader.focusedElements.at(-1);
  return (element as { props: { children: string } } | undefined)?.props.children;
}

function waitForAnnouncement(text: string) {
  return waitFor(() => expect(device.screenReader.announcements).toContain(text));
}

describe('the route walk', () => {
  test('has a visit for every route of the navigator', () => {
    const routeNames = listRoutes().map(([name]) => name);

    expect(Object.keys(VISITS_BY_ROUTE).sort()).toEqual(routeNames.sort());
  });

  test(
    'finds a heading on every screen, and a role and a name on every control',
    async () => {
      const componentsByRoute = new Map(listRoutes());
      await runServerCommand('seed_demo');
      device.screenReader.setEnabled(true);
      await renderApp({
        settings: { installId: DEMO_INSTALL_ID, savedStreet: 'Lipová', hasCompletedWelcome: false },
      });

      const violations = [];
      for (const [name, visit] of Object.entries(VISITS_BY_ROUTE)) {
        const routeViolations = await auditVisit(componentsByRoute.get(name)!, visit);
        violations.push(...routeViolations.map((violation) => `${name}: ${violation}`));
      }

      expect(violations).toEqual([]);
    },
    WALK_TIMEOUT_MS,
  );
});

describe('the screen reader’s focus', () => {
  test('moves to the title of a new screen', async () => {
    await renderApp();

    await pressControl('SOS, emergency numbers');

    await waitFor(() => expect(getFocusedText()).toBe('SOS'));
  });

  test('returns to the title of the previous screen', async () => {
    await renderApp({ path: 'about' });
    await pressControl(/^Privacy/);
    await waitFor(() => expect(getFocusedText()).toBe('Privacy'));

    await pressControl('Back');

    await waitFor(() => expect(getFocusedText()).toBe('About'));
  });
});

describe('the screen reader announces', () => {
  test('a lost and a restored connection', async () => {
    await renderApp();

    setOnline(false);
    await waitForAnnouncement('You are offline');
    setOnline(true);

    await waitForAnnouncement('You are back online');
  });

  test('the number of search results', async () => {
    await runServerCommand('create_department', { name: 'Registry Office' });
    await renderApp({ path: 'departments' });

    await typeText('Name or topic', 'registry');

    await waitForAnnouncement('1 result');
  });

  test('the first error of a form', async () => {
    await renderApp({ path: 'suggestion' });
    await typeText('Your suggestion', 'Short');

    await pressControl('Send suggestion');

    await waitForAnnouncement('Enter at least 10 characters.');
  });

  test('that a form was sent', async () => {
    await renderApp({ path: 'suggestion' });
    await typeText('Your suggestion', 'Please add a list of libraries.');

    await pressControl('Send suggestion');

    await waitForAnnouncement('Thank you. Your suggestion has been sent.');
  });
});

test('a sheet does not cover a screen that a notification opens', async () => {
  await renderApp({ path: 'events' });
  await pressControl(/^Dates/);
  await screen.findByRole('heading', { name: 'When' });

  openPath('sos');

  await waitFor(() =>
    expect(screen.queryByText('When', { includeHiddenElements: true })).toBeNull(),
  );
});
