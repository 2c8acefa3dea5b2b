export { type ColorName, type Tone, TONES } from './colors';
export { createStyles } from './createStyles';
export { FONTS } from './fonts';
export { type Theme, useTheme } from './ThemeProvider';
export { MIN_TARGET_SIZE, RADIUS, SPACING, type TextVariant } from './tokens';
