import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../api/errors';
import { moveAppointmentMutation } from '../../api/generated/@tanstack/react-query.gen';
import { cacheAppointment, reloadAppointments, useAppointments } from '../../api/officeQueries';
import { NotFoundState, QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { showSuccessToast } from '../../components/Toast';
import { formatSlot } from './appointmentText';
import { CounterRow } from './CounterRow';
import { type SlotRefusal, SlotStep } from './SlotStep';

export function MoveAppointmentScreen({ route }: StaticScreenProps<{ id: string }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const appointmentsQuery = useAppointments();
  const appointment = appointmentsQuery.data?.find(({ id }) => id === route.params.id);
  const [refusal, setRefusal] = useState<SlotRefusal>();

  const move = useMutation({
    ...moveAppointmentMutation(),
    onSuccess: async (movedAppointment) => {
      await cacheAppointment(movedAppointment);
      showSuccessToast(
        t('appointments.move.success', { time: formatSlot(movedAppointment.start, 'long') }),
      );
    },
    onError: (error, { body }) => {
      setRefusal({ start: body.start, message: getErrorMessage(error) });
      reloadAppointments();
    },
  });

  if (!appointment) {
    return (
      <Screen title={t('appointments.move.title')}>
        <QueryBoundary query={appointmentsQuery}>{() => <NotFoundState />}</QueryBoundary>
      </Screen>
    );
  }

  const { id, counter, start: currentStart } = appointment;
  return (
    <SlotStep
      // A refusal mounts the step anew, which reloads the slots and scrolls to the message.
      key={refusal?.start}
      title={t('appointments.move.title')}
      counter={counter}
      summaryRow={
        <CounterRow
          counter={counter}
          subtitle={t('appointments.move.current', { time: formatSlot(currentStart, 'short') })}
        />
      }
      initialStart={refusal?.start ?? currentStart}
      refusalMessage={refusal?.message}
      getSubmitTitle={(time) => t('appointments.move.submit', { time })}
      isSubmitting={move.isPending}
      onSubmit={(start) =>
        move.mutate(
          { path: { appointment_id: id }, body: { start } },
          { onSuccess: () => navigation.goBack() },
        )
      }
    />
  );
}
