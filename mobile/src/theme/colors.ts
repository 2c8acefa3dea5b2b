const LIGHT_COLORS = {
  background: '#F1F3F1',
  card: '#FFFFFF',
  cardInset: '#E9EDEA',
  divider: '#DADFDB',
  foreground: '#171C19',
  foregroundMuted: '#525B55',
  primary: '#1F6547',
  primaryContainer: '#DDEEE4',
  onPrimary: '#FFFFFF',
  statusWarning: '#7A4A0B',
  statusWarningContainer: '#FBEBD0',
  statusError: '#A52A3A',
  statusErrorContainer: '#FBE5E7',
  statusInfo: '#24578F',
  statusInfoContainer: '#E0ECF9',
  tertiary: '#5F468F',
  tertiaryContainer: '#ECE6F7',
};

export type Colors = typeof LIGHT_COLORS;
export type ColorName = keyof Colors;

const DARK_COLORS: Colors = {
  background: '#0F1211',
  card: '#1A1E1C',
  cardInset: '#262B28',
  divider: '#313834',
  foreground: '#F0F3F1',
  foregroundMuted: '#A9B2AC',
  primary: '#9FD8B7',
  primaryContainer: '#1E3529',
  onPrimary: '#0C1F15',
  statusWarning: '#EDC588',
  statusWarningContainer: '#3A2E19',
  statusError: '#F3A3AC',
  statusErrorContainer: '#3F2025',
  statusInfo: '#A5C8F0',
  statusInfoContainer: '#1C2D41',
  tertiary: '#C8B8EE',
  tertiaryContainer: '#2F2843',
};

function createHighContrastColors(
  background: string,
  foreground: string,
  primary: string,
  statusError: string,
): Colors {
  return {
    background,
    card: background,
    cardInset: background,
    divider: foreground,
    foreground,
    foregroundMuted: foreground,
    primary,
    primaryContainer: background,
    onPrimary: background,
    statusWarning: primary,
    statusWarningContainer: background,
    statusError,
    statusErrorContainer: background,
    statusInfo: foreground,
    statusInfoContainer: background,
    tertiary: foreground,
    tertiaryContainer: background,
  };
}

export const PALETTES = {
  light: LIGHT_COLORS,
  dark: DARK_COLORS,
  highContrastLight: createHighContrastColors('#FFFFFF', '#000000', '#000000', '#8E0016'),
  highContrastDark: createHighContrastColors('#000000', '#FFFFFF', '#FFE94D', '#FFB3BA'),
};

/** Pairs of a text or icon colour and the container colour behind it. */
export const TONES = {
  primary: { content: 'primary', container: 'primaryContainer' },
  info: { content: 'statusInfo', container: 'statusInfoContainer' },
  warning: { content: 'statusWarning', container: 'statusWarningContainer' },
  error: { content: 'statusError', container: 'statusErrorContainer' },
  tertiary: { content: 'tertiary', container: 'tertiaryContainer' },
  neutral: { content: 'foregroundMuted', container: 'cardInset' },
} as const satisfies Record<string, { content: ColorName; container: ColorName }>;

export type Tone = keyof typeof TONES;
