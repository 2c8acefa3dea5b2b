import { useIsFocused } from '@react-navigation/native';
import { StatusBar } from 'expo-status-bar';
import { type ReactElement, type ReactNode, useId, useState } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Svg, { Defs, LinearGradient, Rect, Stop } from 'react-native-svg';

import { createStyles, MIN_TARGET_SIZE, RADIUS, SPACING, useTheme } from '../theme';
import { BackButton } from './BackButton';
import { useContentBottomPadding } from './Screen';
import { ScreenFooter } from './ScreenFooter';

const COVER_HEIGHT = 236;
const MAX_COVER_HEIGHT_RATIO = 0.28;
const COMPACT_COVER_HEIGHT = 140;

type CoverScreenProps = {
  /** A `CoverImage` with `style={StyleSheet.absoluteFill}`. */
  cover: ReactNode;
  actions?: ReactNode;
  footer?: ReactNode;
  children: ReactNode;
};

/** Keeps the light status bar readable over a bright photo. */
function StatusBarScrim({ height }: { height: number }): ReactElement {
  const gradientId = useId();

  return (
    <Svg aria-hidden style={StyleSheet.absoluteFill} width="100%" height={height}>
      <Defs>
        <LinearGradient id={gradientId} x1="0" y1="0" x2="0" y2="1">
          <Stop offset="0" stopColor="#000000" stopOpacity={0.55} />
          <Stop offset="1" stopColor="#000000" stopOpacity={0} />
        </LinearGradient>
      </Defs>
      <Rect width="100%" height="100%" fill={`url(#${gradientId})`} />
    </Svg>
  );
}

/** A detail screen under a full-bleed picture. The content has its own `ScreenTitle`. */
export function CoverScreen({ cover, actions, footer, children }: CoverScreenProps): ReactElement {
  const { isLargeText } = useTheme();
  const styles = useStyles();
  const { top } = useSafeAreaInsets();
  const windowHeight = useWindowDimensions().height;
  const isFocused = useIsFocused();
  const bottomPadding = useContentBottomPadding();
  const [isCoverVisible, setIsCoverVisible] = useState(true);
  const coverHeight = isLargeText
    ? COMPACT_COVER_HEIGHT
    : Math.min(COVER_HEIGHT, Math.round(windowHeight * MAX_COVER_HEIGHT_RATIO));
  const coverScrollLimit = coverHeight - RADIUS.sheet - MIN_TARGET_SIZE - SPACING.lg;

  return (
    <View style={styles.screen}>
      {isFocused && isCoverVisible && <StatusBar style="light" />}
      <View
        style={[
          styles.controls,
          { paddingTop: top + SPACING.sm },
          !isCoverVisible && styles.opaqueControls,
        ]}
      >
        <BackButton />
        {actions}
      </View>
      <ScrollView
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setIsCoverVisible(nativeEvent.contentOffset.y < coverScrollLimit)
        }
      >
        <View style={{ height: coverHeight + top }}>
          {cover}
          <StatusBarScrim height={2 * top} />
        </View>
        <View style={[styles.content, { paddingBottom: footer ? SPACING.lg : bottomPadding }]}>
          {children}
        </View>
      </ScrollView>
      {footer ? <ScreenFooter>{footer}</ScreenFooter> : null}
    </View>
  );
}

const useStyles = createStyles(({ colors }) => ({
  screen: { flex: 1, backgroundColor: colors.background },
  controls: {
    position: 'absolute',
    zIndex: 1,
    left: 0,
    right: 0,
    flexDirection: 'row',
    justifyContent: 'space-between',
    paddingHorizontal: SPACING.lg,
    paddingBottom: SPACING.sm,
    pointerEvents: 'box-none',
  },
  opaqueControls: { backgroundColor: colors.background },
  content: {
    gap: SPACING.md,
    marginTop: -RADIUS.sheet,
    paddingTop: SPACING.lg + SPACING.xs,
    paddingHorizontal: SPACING.lg,
    borderTopLeftRadius: RADIUS.sheet,
    borderTopRightRadius: RADIUS.sheet,
    backgroundColor: colors.background,
  },
}));
