import type { AppDriver } from './appDriver';
import type { DemoRecords } from './demoRecords';
import type { Texts } from './variants';

/** `empty` has no seed; with the last three, the app starts without a cache. */
export type ServerState = 'demo' | 'empty' | 'pending' | 'failing' | 'unreachable';

/** One state of one screen, and how to reach it from a fresh install. */
export type ScreenState = {
  /** A deep link. */
  path: string | ((demo: DemoRecords) => string);
  /** The default is `demo`. */
  server?: ServerState;
  /** Fields of the settings store. */
  settings?: Record<string, unknown>;
  /** The state of other persisted stores, by store name. */
  stores?: Record<string, object>;
  runSteps?: (app: AppDriver, texts: Texts, demo: DemoRecords) => Promise<void>;
  /** The name of the form's submit button, which must be reachable. */
  getSubmitName?: (texts: Texts) => string;
};

/** States by name, for each route name of the navigator. */
export type Catalogue = Record<string, Record<string, ScreenState>>;

export type CatalogueEntry = ScreenState & { name: string };
