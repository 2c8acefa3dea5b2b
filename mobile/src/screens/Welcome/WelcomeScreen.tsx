import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppIcon } from '../../components/AppIcon';
import { AppText } from '../../components/AppText';
import { Button, TextButton } from '../../components/Button';
import { ListGroup } from '../../components/Card';
import { TopicSwitches } from '../../components/notifications/TopicSwitches';
import { SavedStreetRow } from '../../components/SavedStreetRow';
import { Screen } from '../../components/Screen';
import { ScreenTitle } from '../../components/ScreenTitle';
import { SectionHeader } from '../../components/SectionHeader';
import { useDistrictStore } from '../../storage/districtStore';
import { useSettingsStore } from '../../storage/settingsStore';
import { requestNotificationPermission } from '../../sync/notificationPermission';
import { SPACING } from '../../theme';

function leaveWelcome(): void {
  useSettingsStore.setState({ hasCompletedWelcome: true });
}

/** The one moment of the first run that asks for a permission: the user has just chosen topics. */
function confirmChoices(): void {
  leaveWelcome();
  if (useSettingsStore.getState().topics.length === 0) return;
  void requestNotificationPermission();
}

export function WelcomeScreen(): ReactElement {
  const { t } = useTranslation();
  const districtName = useDistrictStore((district) => district.name);

  return (
    <Screen footer={<Button title={t('welcome.continue')} onPress={confirmChoices} />}>
      <View style={styles.topRow}>
        <AppIcon size={56} />
        <TextButton title={t('welcome.skip')} onPress={leaveWelcome} />
      </View>
      <View style={styles.introduction}>
        <ScreenTitle title={t('welcome.title', { district: districtName })} />
        <AppText color="foregroundMuted">{t('welcome.message')}</AppText>
      </View>
      <ListGroup>
        <SavedStreetRow />
      </ListGroup>
      <SectionHeader title={t('welcome.topicsTitle')} />
      <TopicSwitches />
    </Screen>
  );
}

const styles = StyleSheet.create({
  topRow: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'space-between',
    marginTop: SPACING.sm,
  },
  introduction: { gap: SPACING.xs, marginVertical: SPACING.xs },
});
