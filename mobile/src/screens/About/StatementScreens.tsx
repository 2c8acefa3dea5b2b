import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card, ListGroup } from '../../components/Card';
import type { IconName } from '../../components/Icon';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { IconTile } from '../../components/Tiles';
import { useDistrictStore } from '../../storage/districtStore';
import { SPACING, useTheme } from '../../theme';
import { OfficeEmailRow } from './OfficeEmailRow';

const PRIVACY_SECTIONS = [
  { key: 'account', icon: 'finger-print' },
  { key: 'phone', icon: 'phone-portrait' },
  { key: 'office', icon: 'business' },
  { key: 'permissions', icon: 'location' },
  { key: 'retention', icon: 'hourglass' },
  { key: 'rights', icon: 'hand-left' },
] as const;

const ACCESSIBILITY_SECTIONS = [
  { key: 'screenReader', icon: 'ear' },
  { key: 'display', icon: 'text' },
  { key: 'map', icon: 'map' },
  { key: 'limits', icon: 'alert-circle' },
] as const;

type StatementCardProps = { icon: IconName; title: string; text: string };

function StatementCard({ icon, title, text }: StatementCardProps): ReactElement {
  const { isLargeText } = useTheme();

  return (
    <Card>
      <View style={styles.heading}>
        {!isLargeText && <IconTile icon={icon} />}
        <AppText role="heading" variant="rowTitle">
          {title}
        </AppText>
      </View>
      <AppText color="foregroundMuted">{text}</AppText>
    </Card>
  );
}

export function PrivacyScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const officeEmail = useDistrictStore((district) => district.officeEmail);

  return (
    <Screen title={t('about.privacy.title')}>
      {PRIVACY_SECTIONS.map(({ key, icon }) => (
        <StatementCard
          key={key}
          icon={icon}
          {...t(`about.privacy.sections.${key}`, { returnObjects: true })}
        />
      ))}
      <ListGroup>
        <ListRow
          icon="folder-open"
          title={t('myData.title')}
          subtitle={t('myData.subtitle')}
          onPress={() => navigation.navigate('MyData')}
        />
        {officeEmail && <OfficeEmailRow address={officeEmail} />}
      </ListGroup>
    </Screen>
  );
}

export function AccessibilityScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const officeEmail = useDistrictStore((district) => district.officeEmail);

  return (
    <Screen title={t('about.accessibility.title')}>
      {ACCESSIBILITY_SECTIONS.map(({ key, icon }) => (
        <StatementCard
          key={key}
          icon={icon}
          {...t(`about.accessibility.sections.${key}`, { returnObjects: true })}
        />
      ))}
      <ListGroup>
        <ListRow
          icon="chatbubble"
          title={t('about.accessibility.reportBarrier')}
          subtitle={t('about.accessibility.reportBarrierHint')}
          onPress={() => navigation.navigate('Suggestion')}
        />
        {officeEmail && <OfficeEmailRow address={officeEmail} />}
      </ListGroup>
    </Screen>
  );
}

const styles = StyleSheet.create({
  heading: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
});
