/** The phone app's colours. Each is also the CSS variable `--<name>`. */
export const LIGHT_TOKENS = {
  background: '#F1F3F1',
  card: '#FFFFFF',
  'card-inset': '#E9EDEA',
  divider: '#DADFDB',
  foreground: '#171C19',
  'foreground-muted': '#525B55',
  primary: '#1F6547',
  'primary-container': '#DDEEE4',
  'on-primary': '#FFFFFF',
  warning: '#7A4A0B',
  'warning-container': '#FBEBD0',
  error: '#A52A3A',
  'error-container': '#FBE5E7',
  info: '#24578F',
  'info-container': '#E0ECF9',
  tertiary: '#5F468F',
  'tertiary-container': '#ECE6F7',
};

export type Tokens = typeof LIGHT_TOKENS;

export const DARK_TOKENS: Tokens = {
  background: '#0F1211',
  card: '#1A1E1C',
  'card-inset': '#262B28',
  divider: '#313834',
  foreground: '#F0F3F1',
  'foreground-muted': '#A9B2AC',
  primary: '#9FD8B7',
  'primary-container': '#1E3529',
  'on-primary': '#0C1F15',
  warning: '#EDC588',
  'warning-container': '#3A2E19',
  error: '#F3A3AC',
  'error-container': '#3F2025',
  info: '#A5C8F0',
  'info-container': '#1C2D41',
  tertiary: '#C8B8EE',
  'tertiary-container': '#2F2843',
};

/** The Mantine colour names in use, each with the token of its text and of its container. */
export const TONES = {
  green: ['primary', 'primary-container'],
  yellow: ['warning', 'warning-container'],
  red: ['error', 'error-container'],
  blue: ['info', 'info-container'],
  violet: ['tertiary', 'tertiary-container'],
  gray: ['foreground-muted', 'card-inset'],
} satisfies Record<string, [keyof Tokens, keyof Tokens]>;

export type Tone = keyof typeof TONES;
