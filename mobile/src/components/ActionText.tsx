import type { ReactElement } from 'react';

import { type ColorName, useTheme } from '../theme';
import { AppText } from './AppText';

type ActionTextProps = { title: string; color?: ColorName };

/** Words that say what a tap does. High contrast has too few colours, so it underlines them. */
export function ActionText({ title, color = 'primary' }: ActionTextProps): ReactElement {
  const textDecorationLine = useTheme().isHighContrast ? 'underline' : 'none';

  return (
    <AppText variant="control" color={color} style={{ textDecorationLine }}>
      {title}
    </AppText>
  );
}
