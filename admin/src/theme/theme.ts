import {
  createTheme,
  defaultVariantColorsResolver,
  type ConvertCSSVariablesInput,
  type VariantColorsResolver,
} from '@mantine/core';

import { DARK_TOKENS, LIGHT_TOKENS, TONES, type Tokens } from './tokens';

const FONT_FAMILY = "'Geologica Variable', system-ui, sans-serif";

const resolveVariantColors: VariantColorsResolver = (input) => {
  const colors = defaultVariantColorsResolver(input);
  return input.variant === 'filled' ? { ...colors, color: 'var(--on-primary)' } : colors;
};

export const theme = createTheme({
  fontFamily: FONT_FAMILY,
  fontSizes: { xs: '0.75rem', sm: '0.875rem', md: '0.9375rem', lg: '1rem', xl: '1.25rem' },
  headings: {
    fontFamily: FONT_FAMILY,
    fontWeight: '600',
    sizes: {
      h1: { fontSize: '1.75rem', lineHeight: '1.25' },
      h2: { fontSize: '1.125rem', lineHeight: '1.35' },
      h3: { fontSize: '1rem', lineHeight: '1.4' },
    },
  },
  spacing: { xs: '0.5rem', sm: '0.75rem', md: '1rem', lg: '1.5rem', xl: '2rem' },
  radius: { xs: '0.375rem', sm: '0.625rem', md: '0.875rem', lg: '1.25rem', xl: '2rem' },
  defaultRadius: 'md',
  primaryColor: 'green',
  cursorType: 'pointer',
  respectReducedMotion: true,
  variantColorResolver: resolveVariantColors,
  components: {
    Alert: { defaultProps: { radius: 'lg' } },
    Button: { defaultProps: { radius: 'xl' }, styles: { root: { fontWeight: 500 } } },
    Checkbox: { defaultProps: { radius: 'xs', iconColor: 'var(--on-primary)' } },
    InputWrapper: {
      defaultProps: { inputWrapperOrder: ['label', 'input', 'description', 'error'] },
    },
    // Both defaults would put a menu's content outside its ARIA role and landmark.
    Menu: { defaultProps: { withInitialFocusPlaceholder: false, withinPortal: false } },
    Modal: {
      defaultProps: { centered: true, radius: 'lg', padding: 'lg', withCloseButton: false },
    },
    Paper: { defaultProps: { radius: 'lg' } },
    Radio: { defaultProps: { iconColor: 'var(--on-primary)' } },
    Switch: { defaultProps: { withThumbIndicator: false } },
    Textarea: { defaultProps: { autosize: true, minRows: 3 } },
  },
});

function buildToneVariables(tokens: Tokens): [string, string][] {
  return Object.entries(TONES).flatMap(([tone, [textToken, containerToken]]) => {
    const [text, container] = [tokens[textToken], tokens[containerToken]];
    const prefix = `--mantine-color-${tone}`;
    return Object.entries({
      [`${prefix}-text`]: text,
      [`${prefix}-filled`]: text,
      [`${prefix}-filled-hover`]: `color-mix(in srgb, ${text} 85%, ${tokens.foreground})`,
      [`${prefix}-light`]: container,
      [`${prefix}-light-hover`]: `color-mix(in srgb, ${container} 94%, ${text})`,
      [`${prefix}-light-color`]: text,
      [`${prefix}-outline`]: text,
      [`${prefix}-outline-hover`]: container,
    });
  });
}

function buildSchemeVariables(tokens: Tokens): Record<string, string> {
  return {
    ...Object.fromEntries(Object.entries(tokens).map(([name, value]) => [`--${name}`, value])),
    ...Object.fromEntries(buildToneVariables(tokens)),
    '--mantine-color-body': tokens.card,
    '--mantine-color-text': tokens.foreground,
    '--mantine-color-dimmed': tokens['foreground-muted'],
    '--mantine-color-placeholder': tokens['foreground-muted'],
    '--mantine-color-anchor': tokens.primary,
    '--mantine-color-error': tokens.error,
    '--mantine-color-default': tokens.card,
    '--mantine-color-default-hover': tokens['card-inset'],
    '--mantine-color-default-color': tokens.foreground,
    '--mantine-color-default-border': tokens.divider,
    '--mantine-primary-color-contrast': tokens['on-primary'],
    // Mantine's menus, dropdowns and skeletons take their dark surfaces from these shades.
    '--mantine-color-dark-4': DARK_TOKENS.divider,
    '--mantine-color-dark-5': DARK_TOKENS.divider,
    '--mantine-color-dark-6': DARK_TOKENS['card-inset'],
    '--mantine-color-dark-7': DARK_TOKENS.card,
  };
}

export function resolveCssVariables(): ConvertCSSVariablesInput {
  return {
    variables: {},
    light: buildSchemeVariables(LIGHT_TOKENS),
    dark: buildSchemeVariables(DARK_TOKENS),
  };
}
