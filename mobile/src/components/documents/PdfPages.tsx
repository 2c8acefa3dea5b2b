import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { getPlatformAdapters } from '../../platform';
import { createStyles, RADIUS, SPACING, useTheme } from '../../theme';
import { AppText } from '../AppText';
import { openExternalUrl } from '../deviceActions';

// A PDF can come from another server's feed; its links must not start arbitrary apps.
const SAFE_LINK_PATTERN = /^(https?|mailto|tel):/i;

type PdfPagesProps = { uri: string; pageCount: number; onError: () => void };

export function PdfPages({ uri, pageCount, onError }: PdfPagesProps): ReactElement {
  const { t } = useTranslation();
  const { colors } = useTheme();
  const styles = useStyles();
  const { PdfView } = getPlatformAdapters().pdf;
  const [pageNumber, setPageNumber] = useState(1);

  return (
    <View style={styles.pages}>
      <PdfView
        uri={uri}
        backgroundColor={colors.cardInset}
        onPageChange={setPageNumber}
        onLinkPress={(url) => SAFE_LINK_PATTERN.test(url) && openExternalUrl(url)}
        onError={onError}
      />
      <View style={styles.indicator}>
        <AppText
          aria-label={t('documents.pageOf', { pageNumber, pageCount })}
          variant="control"
          color="background"
        >
          {pageNumber} / {pageCount}
        </AppText>
      </View>
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  pages: { flex: 1, marginHorizontal: -SPACING.lg, backgroundColor: colors.cardInset },
  indicator: {
    position: 'absolute',
    bottom: SPACING.md,
    alignSelf: 'center',
    paddingHorizontal: SPACING.md,
    paddingVertical: SPACING.xs + 2,
    borderRadius: RADIUS.full,
    borderWidth: 1,
    borderColor: colors.background,
    backgroundColor: colors.foreground,
    pointerEvents: 'none',
  },
}));
