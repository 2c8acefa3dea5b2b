import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { OptionGrid, OptionTile } from '../../components/OptionTile';
import { SPACING, useTheme } from '../../theme';

export function Shortcuts(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isLargeText } = useTheme();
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
          style={!isLargeText && styles.shortcut}
        />
      ))}
    </OptionGrid>
  );
}

// Sized by their titles, so that all four fit one line at 125 % text.
const styles = StyleSheet.create({
  shortcut: { flexBasis: 'auto', minWidth: '22%', paddingVertical: SPACING.md },
});
