import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactElement, type ReactNode, type Ref, use, useState } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, SPACING, useTheme } from '../theme';
import { useRefreshControl } from './hooks/useRefreshControl';
import { ListHeaderContext } from './ListHeader';
import { ScreenFooter } from './ScreenFooter';
import { ScreenHeader } from './ScreenHeader';

type ScreenProps = {
  /** Without a title there is no header, and the content has its own `ScreenTitle`. */
  title?: string;
  /** A small line above the title. */
  caption?: string;
  /** Round buttons or chips at the header's end. */
  actions?: ReactNode;
  footer?: ReactNode;
  /** A button above `footer`. In large text it follows the content instead, to leave it room. */
  secondaryAction?: ReactNode;
  /** False when the content scrolls itself, as a `GroupedList` does. */
  isScrollable?: boolean;
  /** Pins the header in large text too: for a short title above content that is not a list. */
  isHeaderAlwaysPinned?: boolean;
  onRefresh?: () => Promise<unknown>;
  scrollRef?: Ref<KeyboardAwareScrollViewRef>;
  children: ReactNode;
};

function useIsTabScreen(): boolean {
  return use(BottomTabBarHeightContext) !== undefined;
}

/** The space under scrolling content, which keeps it clear of the home bar. */
export function useContentBottomPadding(): number {
  const { bottom } = useSafeAreaInsets();
  return SPACING.xl + (useIsTabScreen() ? 0 : bottom);
}

/** The scaffold: safe areas, header, margins, a 12 pt gap between children, and the footer. */
export function Screen({
  title,
  caption,
  actions,
  footer,
  secondaryAction,
  isScrollable = true,
  isHeaderAlwaysPinned = false,
  onRefresh,
  scrollRef,
  children,
}: ScreenProps): ReactElement {
  const { isLargeText } = useTheme();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const isTabScreen = useIsTabScreen();
  const bottomPadding = useContentBottomPadding();
  const refreshControl = useRefreshControl(onRefresh);
  const [footerHeight, setFooterHeight] = useState(0);

  // A pinned header in large text would leave little room for the content.
  const isHeaderPinned = !isLargeText || isHeaderAlwaysPinned;
  const header = title !== undefined && (
    <ScreenHeader
      title={title}
      caption={caption}
      actions={actions}
      hasBackButton={!isTabScreen}
      isWrapping={!isHeaderPinned}
    />
  );

  return (
    <View style={[styles.screen, { paddingTop: top + SPACING.sm }]}>
      {isHeaderPinned && header && <View style={styles.pinnedHeader}>{header}</View>}
      {isScrollable ? (
        <KeyboardAwareScrollView
          ref={scrollRef}
          bottomOffset={footerHeight + SPACING.xxl}
          keyboardShouldPersistTaps="handled"
          refreshControl={refreshControl}
          contentContainerStyle={[
            styles.content,
            { paddingBottom: footer ? SPACING.lg : bottomPadding },
          ]}
        >
          {!isHeaderPinned && header}
          {children}
          {isLargeText && secondaryAction}
        </KeyboardAwareScrollView>
      ) : (
        <View style={[styles.content, styles.fixedContent]}>
          <ListHeaderContext value={!isHeaderPinned && header}>{children}</ListHeaderContext>
        </View>
      )}
      {footer ? (
        <ScreenFooter onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}>
          {!isLargeText && secondaryAction}
          {footer}
        </ScreenFooter>
      ) : null}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  pinnedHeader: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg },
  fixedContent: { flex: 1 },
}));
