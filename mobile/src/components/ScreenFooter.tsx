import type { ReactElement, ReactNode } from 'react';
import { type LayoutChangeEvent, View } from 'react-native';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, SPACING } from '../theme';

type ScreenFooterProps = { children: ReactNode; onLayout?: (event: LayoutChangeEvent) => void };

/** The main action, pinned under the content and above the keyboard. */
export function ScreenFooter({ children, onLayout }: ScreenFooterProps): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();

  return (
    <KeyboardStickyView offset={{ opened: bottom }}>
      <View onLayout={onLayout} style={[styles.footer, { paddingBottom: bottom + SPACING.md }]}>
        {children}
      </View>
    </KeyboardStickyView>
  );
}

const useStyles = createStyles(({ colors }) => ({
  footer: {
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.card,
  },
}));
