import * as messagesByArea from '../../mobile/src/i18n/messages';

type MessagesByArea = typeof messagesByArea;
export type Texts = { [Area in keyof MessagesByArea]: MessagesByArea[Area]['en'] };

export type Variant = {
  viewport: { width: number; height: number };
  settings: { language: 'en' | 'cs'; theme: string; highContrast?: boolean; textScale?: number };
  /** How many viewports of a long screen a contact sheet shows. */
  maxFrameCount: number;
};

export const VARIANTS = {
  light: {
    viewport: { width: 390, height: 844 },
    settings: { language: 'en', theme: 'light' },
    maxFrameCount: 2,
  },
  dark: {
    viewport: { width: 390, height: 844 },
    settings: { language: 'en', theme: 'dark' },
    maxFrameCount: 1,
  },
  compact: {
    viewport: { width: 360, height: 640 },
    settings: { language: 'cs', theme: 'light' },
    maxFrameCount: 1,
  },
  large: {
    viewport: { width: 320, height: 568 },
    settings: { language: 'cs', theme: 'dark', highContrast: true, textScale: 2 },
    maxFrameCount: 3,
  },
} satisfies Record<string, Variant>;

export function getTexts({ settings: { language } }: Variant): Texts {
  const entries = Object.entries(messagesByArea).map(([area, texts]) => [area, texts[language]]);
  return Object.fromEntries(entries) as Texts;
}
