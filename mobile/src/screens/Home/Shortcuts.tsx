import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { AppText } from '../../components/AppText';
import { TouchableCard } from '../../components/Card';
import { Icon } from '../../components/Icon';
import { createStyles, SPACING } from '../../theme';

export function Shortcuts(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const openWasteMap = (): void =>
    navigation.navigate('Tabs', { screen: 'Map', params: { layer: 'collection_point' } });

  const shortcuts = [
    { name: 'report', icon: 'construct', onPress: () => navigation.navigate('ReportForm') },
    { name: 'book', icon: 'time', onPress: () => navigation.navigate('BookCounter') },
    { name: 'waste', icon: 'trash', onPress: openWasteMap },
    { name: 'notices', icon: 'document-text', onPress: () => navigation.navigate('Notices') },
  ] as const;

  return (
    <View style={styles.shortcuts}>
      {shortcuts.map(({ name, icon, onPress }) => (
        <TouchableCard
          key={name}
          label={t(`home.shortcuts.${name}.label`)}
          onPress={onPress}
          style={styles.shortcut}
        >
          <Icon name={icon} size={24} color="primary" />
          <AppText variant="secondary" style={styles.title}>
            {t(`home.shortcuts.${name}.title`)}
          </AppText>
        </TouchableCard>
      ))}
    </View>
  );
}

const useStyles = createStyles(({ isLargeText, typography }) => ({
  shortcuts: { flexDirection: isLargeText ? 'column' : 'row', gap: SPACING.sm },
  shortcut: {
    alignItems: 'center',
    paddingVertical: SPACING.md,
    ...(isLargeText
      ? { flexDirection: 'row', gap: SPACING.md, paddingHorizontal: SPACING.lg }
      : { flexGrow: 1, minWidth: 60, gap: SPACING.xs, flexBasis: 0 }),
  },
  title: { fontFamily: typography.control.fontFamily },
}));
