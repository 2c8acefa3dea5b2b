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

const MAX_SHORT_NUMBER_LENGTH = 4;

type ContactCardProps = { contact: (typeof emergencyContacts)[number]; tone: Tone };

function ContactCard({ contact, tone }: ContactCardProps): ReactElement {
  const { t } = useTranslation();
  const { isLargeText, isHighContrast } = useTheme();
  const styles = useStyles();
  const name = contact.name[getLanguage()];
  const largeTextVariant = contact.phone.length > MAX_SHORT_NUMBER_LENGTH ? 'rowTitle' : 'display';
  const nameText = <AppText color="foregroundMuted">{name}</AppText>;

  return (
    <TouchableCard
      label={t('sos.callLabel', { name, phone: spellCharacters(contact.phone) })}
      onPress={() => callPhoneNumber(contact.phone)}
      style={styles.card}
    >
      <View style={styles.row}>
        {!isLargeText && <IconTile icon={contact.icon as IconName} tone={tone} />}
        <View style={styles.texts}>
          <AppText
            variant={isLargeText ? largeTextVariant : 'title'}
            color={isHighContrast ? 'primary' : 'foreground'}
            style={styles.phone}
          >
            {contact.phone}
          </AppText>
          {!isLargeText && nameText}
        </View>
        <View style={styles.callButton}>
          <Icon name="call" size={22} color="onPrimary" />
        </View>
      </View>
      {isLargeText && nameText}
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

const useStyles = createStyles(({ colors, typography }) => ({
  card: { paddingHorizontal: SPACING.lg, paddingVertical: SPACING.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  phone: { fontFamily: typography.title.fontFamily },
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
