import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Modal, Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeInDown } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, RADIUS, SPACING } from '../theme';
import { AppText } from './AppText';
import { IconButton } from './IconButton';
import { ListHeaderContext } from './ListHeader';

type SheetProps = {
  title: string;
  isOpen: boolean;
  onClose: () => void;
  /** False for a list or a map: the sheet then has its full height and does not scroll. */
  isScrollable?: boolean;
  footer?: ReactNode;
  children: ReactNode;
};

/** A modal sheet. The system keeps a screen reader inside it, and Android's back closes it. */
export function Sheet({
  title,
  isOpen,
  onClose,
  isScrollable = true,
  footer,
  children,
}: SheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { top, bottom } = useSafeAreaInsets();
  // A notification's tap can open another screen, which an open modal would cover.
  const isScreenFocused = useIsFocused();

  return (
    <Modal
      transparent
      statusBarTranslucent
      navigationBarTranslucent
      animationType="fade"
      aria-label={title}
      visible={isOpen && isScreenFocused}
      onRequestClose={onClose}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.scrim, { paddingTop: top + SPACING.xl }]}
      >
        <Pressable
          aria-hidden
          accessible={false}
          onPress={onClose}
          style={StyleSheet.absoluteFill}
        />
        <Animated.View
          entering={FadeInDown.duration(220)}
          onAccessibilityEscape={onClose}
          style={[styles.sheet, { paddingBottom: bottom }, !isScrollable && styles.fill]}
        >
          <View style={styles.header}>
            <AppText role="heading" variant="heading" style={styles.fill}>
              {title}
            </AppText>
            <IconButton icon="close" label={t('common.close')} onPress={onClose} />
          </View>
          {isScrollable ? (
            <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.content}>
              {children}
            </ScrollView>
          ) : (
            <View style={[styles.content, styles.fixedContent]}>
              {/* A list in a sheet must not take the header of the screen under it. */}
              <ListHeaderContext value={undefined}>{children}</ListHeaderContext>
            </View>
          )}
          {footer ? (
            <View style={[styles.footer, isScrollable && styles.dividedFooter]}>{footer}</View>
          ) : null}
        </Animated.View>
      </KeyboardAvoidingView>
    </Modal>
  );
}

const useStyles = createStyles(({ colors, outline, scrimColor, isDark }) => ({
  scrim: { flex: 1, justifyContent: 'flex-end', backgroundColor: scrimColor },
  sheet: {
    flexShrink: 1,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.background,
    // The scrim alone does not set a dark sheet apart.
    ...(isDark && { borderWidth: 1, borderColor: colors.divider }),
    ...outline,
    borderBottomWidth: 0,
  },
  fill: { flex: 1 },
  header: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    padding: SPACING.lg,
    paddingBottom: SPACING.md,
  },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  fixedContent: { flex: 1, paddingBottom: 0 },
  dividedFooter: { borderTopWidth: 1, borderTopColor: colors.divider },
  footer: { gap: SPACING.sm, padding: SPACING.lg, paddingTop: SPACING.md },
}));
