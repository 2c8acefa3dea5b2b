import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppointments } from '../../api/officeQueries';
import { useActiveReportCount } from '../../api/reportQueries';
import { AppText } from '../../components/AppText';
import { TouchableCard } from '../../components/Card';
import { useNow } from '../../components/hooks/useNow';
import { Icon, type IconName } from '../../components/Icon';
import { createStyles, SPACING } from '../../theme';
import { joinSpokenParts } from '../../utils/text';
import { describeNextAppointment } from './subtitles';

type ServiceCardProps = {
  icon: IconName;
  title: string;
  subtitle: string;
  isPrimary?: boolean;
  onPress: () => void;
};

function ServiceCard({
  icon,
  title,
  subtitle,
  isPrimary,
  onPress,
}: ServiceCardProps): ReactElement {
  const styles = useStyles();

  return (
    <TouchableCard
      label={joinSpokenParts(title, subtitle)}
      onPress={onPress}
      style={[styles.card, isPrimary && styles.primaryCard]}
    >
      <Icon name={icon} size={28} color={isPrimary ? 'onPrimary' : 'primary'} />
      <View>
        <AppText variant="rowTitle" color={isPrimary ? 'onPrimary' : 'foreground'}>
          {title}
        </AppText>
        <AppText variant="secondary" color={isPrimary ? 'onPrimary' : 'foregroundMuted'}>
          {subtitle}
        </AppText>
      </View>
    </TouchableCard>
  );
}

export function FeaturedServices(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const styles = useStyles();
  const now = useNow();
  const reportCount = useActiveReportCount();
  const appointments = useAppointments().data ?? [];

  return (
    <View style={styles.cards}>
      <ServiceCard
        isPrimary
        icon="construct"
        title={t('services.report')}
        subtitle={
          reportCount > 0
            ? t('services.activeReports', { count: reportCount })
            : t('services.reportHint')
        }
        onPress={() => navigation.navigate('ReportForm')}
      />
      <ServiceCard
        icon="time"
        title={t('services.appointments')}
        subtitle={describeNextAppointment(appointments, now) ?? t('services.appointmentsHint')}
        onPress={() => navigation.navigate('Appointments')}
      />
    </View>
  );
}

const useStyles = createStyles(({ colors, isLargeText }) => ({
  cards: { flexDirection: isLargeText ? 'column' : 'row', gap: SPACING.md },
  card: { gap: SPACING.md - 2, padding: SPACING.lg, ...(!isLargeText && { flex: 1 }) },
  primaryCard: { backgroundColor: colors.primary },
}));
