import { BottomTabBarHeightContext } from '@react-navigation/bottom-tabs';
import { type ReactElement, type ReactNode, type Ref, use, useState } from 'react';
import { View } from 'react-native';
import {
  KeyboardAwareScrollView,
  type KeyboardAwareScrollViewRef,
} from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyles, SPACING, useTheme } from '../theme';
import { AppText } from './AppText';
import { BackButton } from './BackButton';
import { useRefreshControl } from './hooks/useRefreshControl';
import { ScreenFooter } from './ScreenFooter';
import { ScreenTitle } from './ScreenTitle';

type ScreenProps = {
  /** Without a title there is no header, and the content has its own `ScreenTitle`. */
  title?: string;
  /** A small line above the title. */
  caption?: string;
  /** Round buttons or chips at the header's end. */
  actions?: ReactNode;
  footer?: ReactNode;
  /** False when the content scrolls itself, as a `GroupedList` does. */
  isScrollable?: boolean;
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
  isScrollable = true,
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

  const header = title !== undefined && (
    <View style={styles.header}>
      {!isTabScreen && <BackButton />}
      <View style={styles.titles}>
        {caption ? (
          <AppText variant="secondary" color="foregroundMuted">
            {caption}
          </AppText>
        ) : null}
        <ScreenTitle title={title} variant={isTabScreen ? 'title' : 'screenTitle'} />
      </View>
      {actions ? <View style={styles.actions}>{actions}</View> : null}
    </View>
  );
  // A fixed header in large text would leave little room for the content.
  const isHeaderFixed = !isLargeText || !isScrollable;

  return (
    <View style={[styles.screen, { paddingTop: top + SPACING.sm }]}>
      {isHeaderFixed && header && <View style={styles.fixedHeader}>{header}</View>}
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
          {!isHeaderFixed && header}
          {children}
        </KeyboardAwareScrollView>
      ) : (
        <View style={[styles.content, styles.fixedContent]}>{children}</View>
      )}
      {footer ? (
        <ScreenFooter onLayout={({ nativeEvent }) => setFooterHeight(nativeEvent.layout.height)}>
          {footer}
        </ScreenFooter>
      ) : null}
    </View>
  );
}

const useStyles = createStyles(({ colors, isLargeText }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  fixedHeader: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.md },
  header: {
    minHeight: 48,
    flexDirection: 'row',
    flexWrap: isLargeText ? 'wrap' : 'nowrap',
    alignItems: 'center',
    columnGap: SPACING.md,
    rowGap: SPACING.sm,
  },
  titles: isLargeText ? { flexGrow: 1, maxWidth: '100%' } : { flex: 1 },
  actions: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
  content: { flexGrow: 1, gap: SPACING.md, paddingHorizontal: SPACING.lg },
  fixedContent: { flex: 1 },
}));
