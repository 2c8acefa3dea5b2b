import { type ReactElement, useEffect } from 'react';
import Animated, { FadeInUp } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { getPlatformAdapters } from '../platform';
import { createStyles, RADIUS, SPACING, useTheme } from '../theme';
import { AppText } from './AppText';
import { playErrorHaptic, playSuccessHaptic } from './haptics';
import { Icon } from './Icon';

const MIN_DURATION_MS = 3_000;
const DURATION_PER_CHARACTER_MS = 80;

type Toast = { message: string; isError: boolean };

export const useToastStore = create<{ toast?: Toast }>(() => ({}));

function showToast(toast: Toast): void {
  useToastStore.setState({ toast });
  getPlatformAdapters().screenReader.announceText(toast.message);
}

export function showSuccessToast(message: string): void {
  playSuccessHaptic();
  showToast({ message, isError: false });
}

export function showErrorToast(message: string): void {
  playErrorHaptic();
  showToast({ message, isError: true });
}

/** At the top, where neither the keyboard nor a pinned action covers it. */
export function ToastHost(): ReactElement | null {
  const { isLargeText } = useTheme();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const toast = useToastStore((state) => state.toast);

  useEffect(() => {
    if (!toast) return;
    const durationMs = Math.max(MIN_DURATION_MS, toast.message.length * DURATION_PER_CHARACTER_MS);
    const timer = setTimeout(() => useToastStore.setState({ toast: undefined }), durationMs);
    return () => clearTimeout(timer);
  }, [toast]);

  if (!toast) return null;
  return (
    <Animated.View entering={FadeInUp} style={[styles.toast, { top: top + SPACING.sm }]}>
      {!isLargeText && (
        <Icon
          name={toast.isError ? 'alert-circle' : 'checkmark-circle'}
          size={22}
          color="background"
        />
      )}
      <AppText variant="control" color="background">
        {toast.message}
      </AppText>
    </Animated.View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  toast: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
    borderRadius: RADIUS.button,
    backgroundColor: colors.foreground,
    pointerEvents: 'none',
  },
}));
