import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { createStyles, SPACING } from '../theme';
import { ListRow, type ListRowProps } from './ListRow';

/** A `ListRow` with a separate control beside it, or under it in large text. */
export function RowWithAction({
  action,
  ...rowProps
}: ListRowProps & { action: ReactNode }): ReactElement {
  const styles = useStyles();

  return (
    <View style={styles.container}>
      <ListRow {...rowProps} trailing={false} style={styles.row} />
      <View style={styles.action}>{action}</View>
    </View>
  );
}

const useStyles = createStyles(({ isLargeText }) => ({
  container: isLargeText ? {} : { flexDirection: 'row', alignItems: 'center' },
  row: isLargeText ? { paddingBottom: SPACING.xs } : { flex: 1, paddingRight: SPACING.sm },
  action: isLargeText
    ? { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md }
    : { maxWidth: '45%', paddingRight: SPACING.lg },
}));
