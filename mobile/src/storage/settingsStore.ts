import { createPersistedStore } from './createPersistedStore';

export const TOPICS = ['news', 'events', 'notices', 'cleaning', 'emergencies'] as const;

export type Settings = {
  /** The device's only credential; created on the first launch. */
  installId: string;
  topics: (typeof TOPICS)[number][];
  /** A street's name, as `GET /streets` spells it. */
  savedStreet: string | null;
  textScale: number;
  highContrast: boolean;
  theme: 'system' | 'light' | 'dark';
  language: 'system' | 'en' | 'cs';
  hasCompletedWelcome: boolean;
};

export const useSettingsStore = createPersistedStore<Settings>({
  name: 'settings',
  version: 1,
  initialState: {
    installId: '',
    topics: [...TOPICS],
    savedStreet: null,
    textScale: 1,
    highContrast: false,
    theme: 'system',
    language: 'system',
    hasCompletedWelcome: false,
  },
});
