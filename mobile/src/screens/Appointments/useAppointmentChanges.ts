import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../api/errors';
import type { AppointmentRead } from '../../api/generated';
import { cancelAppointmentMutation } from '../../api/generated/@tanstack/react-query.gen';
import { cacheAppointment, reloadAppointments, useDepartments } from '../../api/officeQueries';
import { callPhoneNumber } from '../../components/deviceActions';
import { confirmAction } from '../../components/Dialog';
import { showErrorToast, showSuccessToast } from '../../components/Toast';
import { useIsOnline } from '../../storage/connectionStore';
import { isPastChangeDeadline } from './appointmentRules';
import { formatSlot } from './appointmentText';

type AppointmentChanges = {
  requestMove: () => Promise<void>;
  requestCancellation: () => Promise<void>;
  isCancelling: boolean;
};

export function useAppointmentChanges(appointment: AppointmentRead): AppointmentChanges {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const { id, counter, start } = appointment;
  const phone = useDepartments().data?.find(
    (department) => department.id === counter.departmentId,
  )?.phone;

  const cancellation = useMutation({
    ...cancelAppointmentMutation(),
    onSuccess: async (cancelledAppointment) => {
      await cacheAppointment(cancelledAppointment);
      showSuccessToast(t('appointments.cancellation.success'));
    },
    onError: (error) => {
      showErrorToast(getErrorMessage(error));
      reloadAppointments();
    },
  });

  /** Explains why the appointment cannot be changed now, and offers a call instead. */
  async function checkCanChange(): Promise<boolean> {
    const isTooLate = isPastChangeDeadline(appointment, new Date());
    if (isOnline && !isTooLate) return true;
    const shouldCall = await confirmAction({
      title: t(isTooLate ? 'appointments.blocked.tooLateTitle' : 'common.offline'),
      message: t(isTooLate ? 'appointments.blocked.tooLate' : 'appointments.blocked.offline'),
      confirmTitle: phone && t('appointments.blocked.call'),
      cancelTitle: t('common.close'),
    });
    if (shouldCall && phone) callPhoneNumber(phone);
    return false;
  }

  async function requestMove(): Promise<void> {
    if (await checkCanChange()) navigation.navigate('MoveAppointment', { id });
  }

  async function requestCancellation(): Promise<void> {
    if (!(await checkCanChange())) return;
    const isConfirmed = await confirmAction({
      title: t('appointments.cancellation.title'),
      message: t('appointments.cancellation.message', {
        counter: counter.name,
        time: formatSlot(start, 'long'),
      }),
      confirmTitle: t('appointments.cancellation.confirm'),
      cancelTitle: t('appointments.cancellation.keep'),
      isDestructive: true,
    });
    if (isConfirmed) cancellation.mutate({ path: { appointment_id: id } });
  }

  return { requestMove, requestCancellation, isCancelling: cancellation.isPending };
}
