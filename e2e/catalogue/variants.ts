import * as messagesByArea from '../../mobile/src/i18n/messages';

type MessagesByArea = typeof messagesByArea;
export type Texts = { [Area in keyof MessagesByArea]: MessagesByArea[Area]['en'] };

export type Variant = {
  viewport: { width: number; height: number };
  deviceScaleFactor?: number;
  /** The heights of the status bar and the home bar. */
  insets: { top: number; bottom: number };
  settings: { language: 'en' | 'cs'; theme: string; highContrast?: boolean; textScale?: number };
  /** How many viewports of a long screen a contact sheet shows. */
  maxFrameCount: number;
};

export const VARIANTS = {
  light: {
    viewport: { width: 390, height: 844 },
    insets: { top: 47, bottom: 34 },
    settings: { language: 'en', theme: 'light' },
    maxFrameCount: 2,
  },
  dark: {
    viewport: { width: 390, height: 844 },
    insets: { top: 47, bottom: 34 },
    settings: { language: 'en', theme: 'dark' },
    maxFrameCount: 1,
  },
  compact: {
    viewport: { width: 360, height: 640 },
    insets: { top: 24, bottom: 0 },
    settings: { language: 'cs', theme: 'light' },
    maxFrameCount: 1,
  },
  // Just below the scale at which rows and grids become one column.
  medium: {
    viewport: { width: 360, height: 640 },
    insets: { top: 24, bottom: 0 },
    settings: { language: 'cs', theme: 'light', highContrast: true, textScale: 1.3 },
    maxFrameCount: 1,
  },
  large: {
    viewport: { width: 320, height: 568 },
    insets: { top: 20, bottom: 0 },
    settings: { language: 'cs', theme: 'dark', highContrast: true, textScale: 2 },
    maxFrameCount: 3,
  },
} satisfies Record<string, Variant>;

export function getTexts({ settings: { language } }: Variant): Texts {
  const entries = Object.entries(messagesByArea).map(([area, texts]) => [area, texts[language]]);
  return Object.fromEntries(entries) as Texts;
}
