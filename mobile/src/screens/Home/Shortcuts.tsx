import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { useColumnCount } from '../../components/hooks/useColumnCount';
import { OptionGrid, OptionTile } from '../../components/OptionTile';
import { SPACING, useTheme } from '../../theme';

const MIN_SHORTCUT_WIDTH = 72;

export function Shortcuts(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isLargeText } = useTheme();
  const columnCount = useColumnCount(MIN_SHORTCUT_WIDTH);
  const openWasteMap = (): void =>
    navigation.navigate('Tabs', { screen: 'Map', params: { layer: 'collection_point' } });

  const shortcuts = [
    { name: 'report', icon: 'construct', onPress: () => navigation.navigate('ReportForm') },
    { name: 'book', icon: 'time', onPress: () => navigation.navigate('BookCounter') },
    { name: 'waste', icon: 'trash', onPress: openWasteMap },
    { name: 'notices', icon: 'document-text', onPress: () => navigation.navigate('Notices') },
  ] as const;

  return (
    <OptionGrid>
      {shortcuts.map(({ name, icon, onPress }) => (
        <OptionTile
          key={name}
          icon={icon}
          title={t(`home.shortcuts.${name}.title`)}
          label={t(`home.shortcuts.${name}.label`)}
          onPress={onPress}
          style={
            !isLargeText &&
            (columnCount >= shortcuts.length ? styles.quarterWidth : styles.halfWidth)
          }
        />
      ))}
    </OptionGrid>
  );
}

const styles = StyleSheet.create({
  quarterWidth: {
    flexBasis: '20%',
    minWidth: MIN_SHORTCUT_WIDTH,
    paddingHorizontal: 0,
    paddingVertical: SPACING.md,
  },
  halfWidth: { flexBasis: '40%' },
});
