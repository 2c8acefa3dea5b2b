import { Children, Fragment, isValidElement, type ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStyles, RADIUS, SPACING } from '../theme';
import { Touchable, type TouchableProps } from './Touchable';

/** A padded surface. */
export function Card({ style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.surface, styles.padded, style]} {...viewProps} />;
}

/** An unpadded surface that is one control, and one stop for a screen reader. */
export function TouchableCard({ style, ...touchableProps }: TouchableProps): ReactElement {
  const styles = useStyles();
  return <Touchable style={[styles.surface, style]} {...touchableProps} />;
}

/** An unpadded surface with a divider between its rows. */
export function ListGroup({ children, style, ...viewProps }: ViewProps): ReactElement {
  const styles = useStyles();

  return (
    <View style={[styles.surface, style]} {...viewProps}>
      {Children.toArray(children).map((row, index) => (
        <Fragment key={isValidElement(row) ? row.key : index}>
          {index > 0 && <View style={styles.divider} />}
          {row}
        </Fragment>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ colors, outline }) => ({
  surface: {
    overflow: 'hidden',
    borderRadius: RADIUS.card,
    backgroundColor: colors.card,
    ...outline,
  },
  padded: { padding: SPACING.lg, gap: SPACING.sm },
  divider: { height: 1, backgroundColor: colors.divider },
}));
