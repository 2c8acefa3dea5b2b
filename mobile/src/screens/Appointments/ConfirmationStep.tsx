import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import type { AppointmentRead } from '../../api/generated';
import { Button } from '../../components/Button';
import { playSuccessHaptic } from '../../components/haptics';
import { ResultHeader } from '../../components/ResultHeader';
import { Screen } from '../../components/Screen';
import { requestNotificationPermission } from '../../sync/notificationPermission';
import { addAppointmentToCalendar } from './addAppointmentToCalendar';
import { AppointmentTicket, BringCard } from './AppointmentTicket';

export function ConfirmationStep({ appointment }: { appointment: AppointmentRead }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const hasEmail = appointment.contact.includes('@');

  useEffect(() => {
    playSuccessHaptic();
    // With the permission, the reminder reconciler schedules the evening before by itself.
    void requestNotificationPermission();
  }, []);

  return (
    <Screen
      secondaryAction={
        <Button
          variant="secondary"
          icon="calendar-outline"
          title={t('common.addToCalendar')}
          onPress={() => addAppointmentToCalendar(appointment)}
        />
      }
      footer={
        <Button
          title={t('common.done')}
          onPress={() => navigation.dispatch(StackActions.popTo('Appointments'))}
        />
      }
    >
      <ResultHeader
        icon="checkmark"
        tone="primary"
        title={t('appointments.confirmation.title')}
        message={t(
          hasEmail ? 'appointments.confirmation.mailed' : 'appointments.confirmation.saved',
        )}
      />
      <AppointmentTicket appointment={appointment} />
      <BringCard text={appointment.counter.bringText} />
    </Screen>
  );
}
