import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { version } from '../../../package.json';
import { AppIcon } from '../../components/AppIcon';
import { AppText } from '../../components/AppText';
import { Card, ListGroup } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { useDistrictStore } from '../../storage/districtStore';
import { SPACING } from '../../theme';
import { OfficeEmailRow } from './OfficeEmailRow';

export function AboutScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { name, officeEmail } = useDistrictStore();

  return (
    <Screen title={t('about.title')}>
      <Card style={styles.identity}>
        <AppIcon size={88} />
        <AppText role="heading" variant="screenTitle">
          Tilia
        </AppText>
        <AppText isCentered>{t('about.description', { district: name })}</AppText>
        <AppText variant="secondary" color="foregroundMuted">
          {t('about.version', { version })}
        </AppText>
      </Card>
      <ListGroup>
        <ListRow
          icon="shield-checkmark"
          title={t('about.privacy.title')}
          subtitle={t('about.privacy.subtitle')}
          onPress={() => navigation.navigate('Privacy')}
        />
        <ListRow
          icon="accessibility"
          title={t('about.accessibility.title')}
          subtitle={t('about.accessibility.subtitle')}
          onPress={() => navigation.navigate('Accessibility')}
        />
        {officeEmail && <OfficeEmailRow address={officeEmail} />}
      </ListGroup>
      <AppText variant="secondary" color="foregroundMuted" isCentered>
        {t('about.credits')}
      </AppText>
    </Screen>
  );
}

const styles = StyleSheet.create({
  identity: { alignItems: 'center', paddingVertical: SPACING.xl },
});
