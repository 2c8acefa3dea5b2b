import { useWindowDimensions } from 'react-native';

import { SPACING, useTheme } from '../../theme';

/** How many cells fit between the screen's margins. `minCellWidth` is the width at 100 % text. */
export function useColumnCount(minCellWidth: number): number {
  const { width } = useWindowDimensions();
  const { textScale } = useTheme();
  return Math.floor(
    (width - 2 * SPACING.lg + SPACING.sm) / (minCellWidth * textScale + SPACING.sm),
  );
}
