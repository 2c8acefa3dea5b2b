import type { ReactElement } from 'react';
import { ActivityIndicator } from 'react-native';

import { createStyles, SPACING, useTheme } from '../../theme';
import { AppText } from '../AppText';
import { TouchableCard } from '../Card';
import { Icon, type IconName } from '../Icon';

type SourceTileProps = { icon: IconName; title: string; onPress: () => void; isBusy?: boolean };

export function SourceTile({
  icon,
  title,
  onPress,
  isBusy = false,
}: SourceTileProps): ReactElement {
  const { colors } = useTheme();
  const styles = useStyles();

  return (
    <TouchableCard label={title} aria-busy={isBusy} onPress={() => onPress()} style={styles.tile}>
      {isBusy ? (
        <ActivityIndicator aria-hidden color={colors.primary} style={styles.spinner} />
      ) : (
        <Icon name={icon} size={24} color="primary" />
      )}
      <AppText variant="control" isCentered>
        {title}
      </AppText>
    </TouchableCard>
  );
}

const useStyles = createStyles(({ isLargeText }) => ({
  tile: {
    flex: isLargeText ? undefined : 1,
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.md,
  },
  spinner: { height: 24 },
}));
