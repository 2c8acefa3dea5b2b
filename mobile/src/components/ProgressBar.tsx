import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyles, RADIUS } from '../theme';

/** `progress` is from 0 to 1. */
export function ProgressBar({
  label,
  progress,
}: {
  label: string;
  progress: number;
}): ReactElement {
  const styles = useStyles();
  const percent = Math.round(progress * 100);

  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View style={[styles.bar, { width: `${percent}%` }]} />
    </View>
  );
}

const useStyles = createStyles(({ colors, outline, isHighContrast }) => ({
  track: {
    alignSelf: 'stretch',
    overflow: 'hidden',
    borderRadius: RADIUS.full,
    backgroundColor: isHighContrast ? colors.card : colors.divider,
    ...outline,
  },
  bar: { height: 8, borderRadius: RADIUS.full, backgroundColor: colors.primary },
}));
