import { Platform } from 'react-native';

import { FONTS } from './fonts';

export const SPACING = { xs: 4, sm: 8, md: 12, lg: 16, xl: 24, xxl: 32 } as const;
export const RADIUS = { tile: 14, field: 16, button: 18, card: 20, sheet: 24, full: 999 } as const;
export const MIN_TARGET_SIZE = Platform.OS === 'android' ? 48 : 44;
export const MAX_TEXT_SCALE = 2;

/** Large styles grow less than body text, as the system's own do, so that a word fits a line. */
export const TEXT_VARIANTS = {
  display: { fontFamily: FONTS.semiBold, fontSize: 40, lineHeight: 48, maxScale: 1.3 },
  title: { fontFamily: FONTS.semiBold, fontSize: 28, lineHeight: 34, maxScale: 1.35 },
  screenTitle: { fontFamily: FONTS.semiBold, fontSize: 24, lineHeight: 30, maxScale: 1.4 },
  heading: { fontFamily: FONTS.semiBold, fontSize: 20, lineHeight: 26, maxScale: 1.7 },
  button: { fontFamily: FONTS.medium, fontSize: 17, lineHeight: 22, maxScale: 1.7 },
  rowTitle: { fontFamily: FONTS.medium, fontSize: 16, lineHeight: 21, maxScale: 2 },
  body: { fontFamily: FONTS.regular, fontSize: 16, lineHeight: 23, maxScale: 2 },
  control: { fontFamily: FONTS.medium, fontSize: 15, lineHeight: 20, maxScale: 2 },
  secondary: { fontFamily: FONTS.regular, fontSize: 14, lineHeight: 19, maxScale: 2 },
  label: { fontFamily: FONTS.medium, fontSize: 12, lineHeight: 16, maxScale: 2 },
} as const;

export type TextVariant = keyof typeof TEXT_VARIANTS;
