import RenderHtml, { type MixedStyleRecord } from '@native-html/render';
import { memo, type ReactElement, useMemo } from 'react';
import { useWindowDimensions } from 'react-native';

import { FONTS, SPACING, type Theme, useTheme } from '../theme';
import { openExternalUrl } from './deviceActions';

const SYSTEM_FONTS = Object.values(FONTS);
const DEFAULT_TEXT_PROPS = { allowFontScaling: false, selectable: true };
const RENDERERS_PROPS = { a: { onPress: (_event: unknown, url: string) => openExternalUrl(url) } };

function createTagStyles({ colors, typography }: Theme): MixedStyleRecord {
  const block = { marginTop: 0, marginBottom: SPACING.md };
  // The weight is in the font file; a synthetic bold would fall back to the system font.
  const bold = { fontFamily: FONTS.semiBold, fontWeight: 'normal' } as const;
  const subheading = {
    ...typography.rowTitle,
    ...bold,
    marginTop: SPACING.sm,
    marginBottom: SPACING.sm,
  };
  return {
    body: { ...typography.body, color: colors.foreground },
    p: block,
    ul: { ...block, paddingLeft: SPACING.xl },
    ol: { ...block, paddingLeft: SPACING.xl },
    li: { paddingLeft: SPACING.xs, marginBottom: SPACING.xs },
    h2: { ...subheading, ...typography.heading },
    h3: subheading,
    h4: subheading,
    b: bold,
    strong: bold,
    th: bold,
    a: { color: colors.primary, textDecorationColor: colors.primary },
    figure: { ...block, marginHorizontal: 0 },
    blockquote: {
      ...block,
      marginLeft: 0,
      marginRight: 0,
      paddingLeft: SPACING.md,
      borderLeftWidth: 3,
      borderLeftColor: colors.primary,
    },
  };
}

/** Renders HTML that the server has sanitized. */
export const HtmlBody = memo(function HtmlBody({ html }: { html: string }): ReactElement {
  const theme = useTheme();
  const { width } = useWindowDimensions();
  const tagsStyles = useMemo(() => createTagStyles(theme), [theme]);
  const source = useMemo(() => ({ html }), [html]);

  return (
    <RenderHtml
      source={source}
      contentWidth={width - 2 * SPACING.lg}
      tagsStyles={tagsStyles}
      systemFonts={SYSTEM_FONTS}
      defaultTextProps={DEFAULT_TEXT_PROPS}
      renderersProps={RENDERERS_PROPS}
    />
  );
});
