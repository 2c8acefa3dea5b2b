import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { emergencyContacts, utilityContacts } from '../../../district.json';
import { AppText } from '../../components/AppText';
import { TouchableCard } from '../../components/Card';
import { callPhoneNumber } from '../../components/deviceActions';
import { Icon, type IconName } from '../../components/Icon';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { IconTile } from '../../components/Tiles';
import { getLanguage } from '../../i18n';
import { createStyles, RADIUS, SPACING, type Tone, useTheme } from '../../theme';
import { spellCharacters } from '../../utils/text';

type ContactCardProps = { contact: (typeof emergencyContacts)[number]; tone: Tone };

function ContactCard({ contact, tone }: ContactCardProps): ReactElement {
  const { t } = useTranslation();
  const { isLargeText, isHighContrast } = useTheme();
  const styles = useStyles();
  const name = contact.name[getLanguage()];

  return (
    <TouchableCard
      label={t('sos.callLabel', { name, phone: spellCharacters(contact.phone) })}
      onPress={() => callPhoneNumber(contact.phone)}
      style={styles.card}
    >
      {!isLargeText && <IconTile icon={contact.icon as IconName} tone={tone} />}
      <View style={styles.texts}>
        <AppText variant="title" color={isHighContrast ? 'primary' : 'foreground'}>
          {contact.phone}
        </AppText>
        <AppText color="foregroundMuted">{name}</AppText>
      </View>
      <View style={styles.callButton}>
        <Icon name="call" size={22} color="onPrimary" />
      </View>
    </TouchableCard>
  );
}

export function SosScreen(): ReactElement {
  const { t } = useTranslation();

  return (
    <Screen title={t('sos.title')}>
      {emergencyContacts.map((contact) => (
        <ContactCard key={contact.phone} contact={contact} tone="error" />
      ))}
      <SectionHeader title={t('sos.utilities')} />
      {utilityContacts.map((contact) => (
        <ContactCard key={contact.phone} contact={contact} tone="warning" />
      ))}
    </Screen>
  );
}

const useStyles = createStyles(({ colors, isLargeText }) => ({
  card: {
    flexDirection: 'row',
    alignItems: isLargeText ? 'flex-start' : 'center',
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
  },
  texts: { flex: 1 },
  callButton: {
    width: 48,
    height: 48,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: colors.primary,
  },
}));
