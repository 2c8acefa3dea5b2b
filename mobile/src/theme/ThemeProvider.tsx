import { createContext, type ReactElement, type ReactNode, use, useMemo } from 'react';
import { type TextStyle, useColorScheme, useWindowDimensions, type ViewStyle } from 'react-native';

import { useSettingsStore } from '../storage/settingsStore';
import { type Colors, PALETTES } from './colors';
import { MAX_TEXT_SCALE, TEXT_VARIANTS, type TextVariant } from './tokens';

const LARGE_TEXT_SCALE = 1.4;

export type Theme = {
  colors: Colors;
  isDark: boolean;
  isHighContrast: boolean;
  /** The system's scale times the app's setting. */
  textScale: number;
  /** Grids and rows become one column. */
  isLargeText: boolean;
  /** Spread into every filled shape: in high contrast, an outline replaces the fill. */
  outline: Pick<ViewStyle, 'borderWidth' | 'borderColor'>;
  /** Dims the screen behind a sheet or dialog. */
  scrimColor: string;
  /** Scaled text styles. Use them with `allowFontScaling={false}`. */
  typography: Record<TextVariant, Pick<TextStyle, 'fontFamily' | 'fontSize' | 'lineHeight'>>;
};

function createTheme(isDark: boolean, isHighContrast: boolean, textScale: number): Theme {
  const standardColors = isDark ? PALETTES.dark : PALETTES.light;
  const highContrastColors = isDark ? PALETTES.highContrastDark : PALETTES.highContrastLight;
  const colors = isHighContrast ? highContrastColors : standardColors;
  const textStyles = Object.entries(TEXT_VARIANTS).map(([name, variant]) => {
    const scale = Math.min(textScale, variant.maxScale);
    const fontSize = Math.round(variant.fontSize * scale);
    const lineHeight = Math.round(variant.lineHeight * scale);
    return [name, { fontFamily: variant.fontFamily, fontSize, lineHeight }];
  });
  return {
    colors,
    isDark,
    isHighContrast,
    textScale,
    isLargeText: textScale >= LARGE_TEXT_SCALE,
    outline: isHighContrast ? { borderWidth: 2, borderColor: colors.divider } : {},
    scrimColor: `rgba(0, 0, 0, ${isDark ? 0.75 : 0.55})`,
    typography: Object.fromEntries(textStyles) as Theme['typography'],
  };
}

const ThemeContext = createContext(createTheme(false, false, 1));

export function ThemeProvider({ children }: { children: ReactNode }): ReactElement {
  const themeSetting = useSettingsStore((settings) => settings.theme);
  const isHighContrast = useSettingsStore((settings) => settings.highContrast);
  const appTextScale = useSettingsStore((settings) => settings.textScale);
  const systemScheme = useColorScheme();
  const { fontScale } = useWindowDimensions();

  const isDark = (themeSetting === 'system' ? systemScheme : themeSetting) === 'dark';
  const textScale = Math.min(fontScale * appTextScale, MAX_TEXT_SCALE);
  const theme = useMemo(
    () => createTheme(isDark, isHighContrast, textScale),
    [isDark, isHighContrast, textScale],
  );

  return <ThemeContext value={theme}>{children}</ThemeContext>;
}

export function useTheme(): Theme {
  return use(ThemeContext);
}
