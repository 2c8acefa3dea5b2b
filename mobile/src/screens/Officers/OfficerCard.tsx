import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { OfficerAreaRead } from '../../api/generated';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { callPhoneNumber } from '../../components/deviceActions';
import { type IconName } from '../../components/Icon';
import { IconLine } from '../../components/IconLine';
import { IconTile } from '../../components/Tiles';
import { SPACING, useTheme } from '../../theme';
import { spellCharacters } from '../../utils/text';

type DetailProps = { icon: IconName; title: string; text: string };

function Detail({ icon, title, text }: DetailProps): ReactElement {
  return (
    <IconLine accessible icon={icon}>
      <AppText variant="secondary" color="foregroundMuted">
        {title}
      </AppText>
      <AppText>{text}</AppText>
    </IconLine>
  );
}

export function OfficerCard({ area }: { area: OfficerAreaRead }): ReactElement {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const { name, officerRole, phone, hours, streets } = area;

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        {!isLargeText && <IconTile icon="shield" tone="info" />}
        <View style={styles.texts}>
          <AppText role="heading" variant="heading">
            {officerRole}
          </AppText>
          {name ? (
            <AppText variant="secondary" color="foregroundMuted">
              {t('officers.area', { name })}
            </AppText>
          ) : null}
        </View>
      </View>
      <Button
        icon="call"
        title={t('officers.call', { phone })}
        label={t('officers.call', { phone: spellCharacters(phone) })}
        onPress={() => callPhoneNumber(phone)}
      />
      {hours ? <Detail icon="time-outline" title={t('officers.hours')} text={hours} /> : null}
      <Detail icon="map-outline" title={t('officers.streets')} text={streets.join(', ')} />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.lg },
  header: { flexDirection: 'row', alignItems: 'center', gap: SPACING.md },
  texts: { flex: 1, gap: 2 },
});
