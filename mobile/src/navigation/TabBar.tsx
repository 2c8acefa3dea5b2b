import type { BottomTabBarProps } from '@react-navigation/bottom-tabs';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Platform, View } from 'react-native';

import { AppText } from '../components/AppText';
import { Icon } from '../components/Icon';
import { Touchable } from '../components/Touchable';
import { createStyles, RADIUS, SPACING } from '../theme';

const TAB_ICONS = {
  Home: 'home',
  Events: 'calendar',
  Map: 'map',
  Services: 'grid',
  More: 'ellipsis-horizontal-circle',
} as const;

// VoiceOver does not announce the "tab" role of React Native.
const TAB_ROLE = Platform.OS === 'ios' ? 'button' : 'tab';

export function TabBar({ state, navigation, insets }: BottomTabBarProps): ReactElement {
  const { t } = useTranslation();
  const styles = useStyles();

  return (
    <View
      role="tablist"
      style={[styles.bar, { paddingBottom: Math.max(insets.bottom, SPACING.sm) }]}
    >
      {state.routes.map((route, index) => {
        const name = route.name as keyof typeof TAB_ICONS;
        const isSelected = index === state.index;
        const color = isSelected ? 'primary' : 'foregroundMuted';
        const title = t(`common.tabs.${name}`);
        const handlePress = (): void => {
          navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
          if (!isSelected) navigation.navigate(route.name);
        };

        return (
          <Touchable
            key={route.key}
            role={TAB_ROLE}
            label={title}
            aria-selected={isSelected}
            accessibilityShowsLargeContentViewer
            accessibilityLargeContentTitle={title}
            onPress={handlePress}
            style={styles.tab}
          >
            <View style={[styles.indicator, isSelected && styles.selectedIndicator]}>
              <Icon
                name={isSelected ? TAB_ICONS[name] : `${TAB_ICONS[name]}-outline`}
                size={23}
                color={color}
              />
            </View>
            <AppText variant="label" color={color} numberOfLines={1} style={styles.title}>
              {title}
            </AppText>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyles(({ colors, outline, isLargeText }) => ({
  bar: {
    flexDirection: 'row',
    paddingTop: SPACING.sm,
    borderTopWidth: 1,
    borderTopColor: colors.divider,
    backgroundColor: colors.card,
  },
  tab: { flex: 1, alignItems: 'center', gap: 2 },
  indicator: {
    width: 58,
    height: 32,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.field,
  },
  selectedIndicator: { backgroundColor: colors.primaryContainer, ...outline },
  // Five labels share the width; a long press shows a large one on iOS.
  title: { fontSize: isLargeText ? 14 : 12, lineHeight: 18 },
}));
