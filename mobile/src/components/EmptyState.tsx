import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { RADIUS, SPACING, useTheme } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';
import { type Artwork, CoverImage } from './CoverImage';

type EmptyStateProps = {
  artwork: Artwork;
  title: string;
  message: string;
  action?: { title: string; onPress: () => void };
};

export function EmptyState({ artwork, title, message, action }: EmptyStateProps): ReactElement {
  const { isLargeText } = useTheme();

  return (
    <View style={[styles.state, !isLargeText && styles.spaciousState]}>
      {!isLargeText && <CoverImage artwork={artwork} style={styles.artwork} />}
      <AppText role="heading" variant="heading" isCentered>
        {title}
      </AppText>
      <AppText color="foregroundMuted" isCentered>
        {message}
      </AppText>
      {action && <Button {...action} style={styles.action} />}
    </View>
  );
}

/** Items exist, but the search or filters hide them all. */
export function NoMatchesState({ onClearFilters }: { onClearFilters: () => void }): ReactElement {
  const { t } = useTranslation();

  return (
    <EmptyState
      artwork={{ icon: 'search', palette: 'blue' }}
      title={t('common.noMatchesTitle')}
      message={t('common.noMatchesMessage')}
      action={{ title: t('common.clearFilters'), onPress: onClearFilters }}
    />
  );
}

const styles = StyleSheet.create({
  state: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.sm,
    paddingVertical: SPACING.lg,
  },
  spaciousState: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.xxl + SPACING.lg },
  artwork: { width: 132, height: 132, marginBottom: SPACING.md, borderRadius: RADIUS.full },
  action: { marginTop: SPACING.md, minWidth: 180, maxWidth: '100%', paddingHorizontal: SPACING.xl },
});
