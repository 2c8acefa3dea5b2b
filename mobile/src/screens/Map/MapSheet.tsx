import BottomSheet, { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useFocusEffect } from '@react-navigation/native';
import { type ReactElement, type ReactNode, useCallback } from 'react';
import { useTranslation } from 'react-i18next';
import { BackHandler, Platform, useWindowDimensions, View } from 'react-native';
import type { SharedValue } from 'react-native-reanimated';

import { IconButton } from '../../components/IconButton';
import { createStyles, MIN_TARGET_SIZE, RADIUS, SPACING } from '../../theme';

const MAX_HEIGHT_RATIO = 0.56;

type MapSheetProps = {
  /** Receives the distance of the sheet's top edge from the top of the map. */
  topPosition: SharedValue<number>;
  /** Stands beside the close button. */
  header: ReactNode;
  onClose: () => void;
  children: ReactNode;
};

function SheetHandle(): ReactElement {
  const styles = useStyles();
  return (
    <View aria-hidden style={styles.handleArea}>
      <View style={styles.handle} />
    </View>
  );
}

/** A sheet that leaves the map usable. Render it only while it is open. */
export function MapSheet({ topPosition, header, onClose, children }: MapSheetProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();
  const { height } = useWindowDimensions();

  useFocusEffect(
    useCallback(() => {
      if (Platform.OS !== 'android') return;
      const subscription = BackHandler.addEventListener('hardwareBackPress', () => {
        onClose();
        return true;
      });
      return () => subscription.remove();
    }, [onClose]),
  );

  return (
    <BottomSheet
      // The library's defaults make the sheet one English-labelled stop that hides its content.
      accessible={false}
      accessibilityRole={null}
      accessibilityLabel={null}
      handleComponent={SheetHandle}
      backgroundComponent={null}
      style={styles.sheet}
      enablePanDownToClose
      maxDynamicContentSize={height * MAX_HEIGHT_RATIO}
      animatedPosition={topPosition}
      onClose={onClose}
    >
      <BottomSheetScrollView contentContainerStyle={styles.content}>
        <View style={styles.header}>
          <View style={styles.headerContent}>{header}</View>
          <IconButton icon="close" label={t('common.close')} onPress={onClose} />
        </View>
        {children}
      </BottomSheetScrollView>
    </BottomSheet>
  );
}

const useStyles = createStyles(({ colors, outline, isDark }) => ({
  sheet: {
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.card,
    boxShadow: '0 -4px 16px rgba(0, 0, 0, 0.16)',
    // A shadow does not show on a dark map.
    ...(isDark && { borderWidth: 1, borderColor: colors.divider }),
    ...outline,
  },
  handleArea: { alignItems: 'center', paddingVertical: SPACING.sm },
  handle: { width: 36, height: 5, borderRadius: RADIUS.full, backgroundColor: colors.divider },
  content: { gap: SPACING.md, paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  header: { flexDirection: 'row', marginRight: -SPACING.sm },
  headerContent: { flex: 1, minHeight: MIN_TARGET_SIZE, justifyContent: 'center' },
}));
