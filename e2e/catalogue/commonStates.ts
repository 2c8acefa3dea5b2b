import type { ScreenState } from './types';
import type { Texts } from './variants';

type States = Record<string, ScreenState>;

export const MISSING_ID = '00000000-0000-4000-8000-000000000000';

export function createOfflineState(path: ScreenState['path']): ScreenState {
  return { path, runSteps: (app) => app.disconnectDevice() };
}

/** The states of a screen that shows server data. */
export function createQueryStates(path: ScreenState['path']): States {
  return {
    content: { path },
    offline: createOfflineState(path),
    loading: { path, server: 'pending' },
    error: { path, server: 'failing' },
  };
}

export function createListStates(path: string): States {
  return { ...createQueryStates(path), empty: { path, server: 'empty' } };
}

/** The state after a press on each control that `getNames` returns. */
export function createPressState(
  path: ScreenState['path'],
  getNames: (texts: Texts) => string[],
): ScreenState {
  return { path, runSteps: (app, texts) => app.pressControls(...getNames(texts)) };
}

export function createSearchState(
  path: string,
  getLabel: (texts: Texts) => string,
  query = 'zeppelin',
): ScreenState {
  return { path, runSteps: (app, texts) => app.typeText(getLabel(texts), query) };
}
