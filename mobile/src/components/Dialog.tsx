import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, ScrollView, View } from 'react-native';
import { SafeAreaView } from 'react-native-safe-area-context';
import { create } from 'zustand';

import { createStyles, RADIUS, SPACING } from '../theme';
import { AppText } from './AppText';
import { Button } from './Button';

type DialogOptions = {
  title: string;
  message: string;
  /** Without it, the dialog only informs. */
  confirmTitle?: string;
  cancelTitle?: string;
  isDestructive?: boolean;
};

type OpenDialog = DialogOptions & { resolve: (isConfirmed: boolean) => void };

export const useDialogStore = create<{ dialog?: OpenDialog }>(() => ({}));

/** Resolves with the user's answer. Close an open `Sheet` first: iOS shows one modal at a time. */
export function confirmAction(options: DialogOptions): Promise<boolean> {
  useDialogStore.getState().dialog?.resolve(false);
  return new Promise((resolve) => useDialogStore.setState({ dialog: { ...options, resolve } }));
}

export function DialogHost(): ReactElement | null {
  const { t } = useTranslation();
  const styles = useStyles();
  const dialog = useDialogStore((state) => state.dialog);
  if (!dialog) return null;

  const closeDialog = (isConfirmed: boolean): void => {
    useDialogStore.setState({ dialog: undefined });
    dialog.resolve(isConfirmed);
  };

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={dialog.title}
      onRequestClose={() => closeDialog(false)}
    >
      <SafeAreaView style={styles.scrim}>
        <View onAccessibilityEscape={() => closeDialog(false)} style={styles.dialog}>
          <ScrollView persistentScrollbar contentContainerStyle={styles.content}>
            <AppText role="heading" variant="heading">
              {dialog.title}
            </AppText>
            <AppText color="foregroundMuted">{dialog.message}</AppText>
          </ScrollView>
          <View style={styles.buttons}>
            {dialog.confirmTitle ? (
              <Button
                title={dialog.confirmTitle}
                variant={dialog.isDestructive ? 'destructive' : 'primary'}
                onPress={() => closeDialog(true)}
              />
            ) : null}
            <Button
              title={
                dialog.cancelTitle ?? t(dialog.confirmTitle ? 'common.cancel' : 'common.close')
              }
              variant="secondary"
              onPress={() => closeDialog(false)}
            />
          </View>
        </View>
      </SafeAreaView>
    </Modal>
  );
}

const useStyles = createStyles(({ colors, outline, scrimColor, isLargeText }) => ({
  scrim: { flex: 1, justifyContent: 'center', padding: SPACING.lg, backgroundColor: scrimColor },
  dialog: {
    flexShrink: 1,
    overflow: 'hidden',
    borderRadius: RADIUS.sheet,
    backgroundColor: colors.card,
    ...outline,
  },
  content: { gap: SPACING.sm, padding: SPACING.lg + SPACING.xs, paddingBottom: SPACING.xs },
  buttons: {
    gap: SPACING.sm,
    padding: SPACING.lg + SPACING.xs,
    paddingTop: SPACING.md,
    // In large text the message scrolls under the buttons.
    borderTopWidth: isLargeText ? 1 : 0,
    borderTopColor: colors.divider,
  },
}));
