import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import type { AppointmentRead } from '../../api/generated';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { playSuccessHaptic } from '../../components/haptics';
import { Icon } from '../../components/Icon';
import { Screen } from '../../components/Screen';
import { ScreenTitle } from '../../components/ScreenTitle';
import { requestNotificationPermission } from '../../sync/notificationPermission';
import { createStyles, RADIUS, SPACING, useTheme } from '../../theme';
import { addAppointmentToCalendar } from './addAppointmentToCalendar';
import { AppointmentTicket, BringCard } from './AppointmentTicket';

export function ConfirmationStep({ appointment }: { appointment: AppointmentRead }): ReactElement {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const styles = useStyles();
  const navigation = useNavigation();
  const hasEmail = appointment.contact.includes('@');

  useEffect(() => {
    playSuccessHaptic();
    // With the permission, the reminder reconciler schedules the evening before by itself.
    void requestNotificationPermission();
  }, []);

  // In large text, a footer with two buttons would cover the booking code.
  const calendarButton = (
    <Button
      variant="secondary"
      icon="calendar-outline"
      title={t('common.addToCalendar')}
      onPress={() => addAppointmentToCalendar(appointment)}
    />
  );

  return (
    <Screen
      footer={
        <>
          {!isLargeText && calendarButton}
          <Button
            title={t('common.done')}
            onPress={() => navigation.dispatch(StackActions.popTo('Appointments'))}
          />
        </>
      }
    >
      <View style={styles.header}>
        {!isLargeText && (
          <Animated.View entering={ZoomIn} style={styles.tick}>
            <Icon name="checkmark" size={44} color="primary" />
          </Animated.View>
        )}
        <ScreenTitle title={t('appointments.confirmation.title')} isCentered />
        <AppText variant="secondary" color="foregroundMuted" isCentered>
          {t(hasEmail ? 'appointments.confirmation.mailed' : 'appointments.confirmation.saved')}
        </AppText>
      </View>
      <AppointmentTicket appointment={appointment} />
      {isLargeText && calendarButton}
      <BringCard text={appointment.counter.bringText} />
    </Screen>
  );
}

const useStyles = createStyles(({ colors, outline }) => ({
  header: {
    alignItems: 'center',
    gap: SPACING.sm,
    paddingTop: SPACING.xl,
    paddingBottom: SPACING.md,
  },
  tick: {
    width: 84,
    height: 84,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.full,
    backgroundColor: colors.primaryContainer,
    ...outline,
  },
}));
