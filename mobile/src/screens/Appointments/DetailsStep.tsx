import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage, getProblem } from '../../api/errors';
import type { AppointmentRead, CounterRead } from '../../api/generated';
import { bookAppointmentMutation } from '../../api/generated/@tanstack/react-query.gen';
import { cacheAppointment, reloadAppointments } from '../../api/officeQueries';
import { Button } from '../../components/Button';
import { ListGroup } from '../../components/Card';
import { announceFirstError, showSubmitError } from '../../components/forms';
import { FormTextField } from '../../components/FormTextField';
import { ListRow } from '../../components/ListRow';
import { OfflineFormBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { useIsOnline } from '../../storage/connectionStore';
import { capitalizeText } from '../../utils/dateFormat';
import { formatSlot } from './appointmentText';
import { type DetailsForm, MAX_MATTER_LENGTH } from './useDetailsForm';

/** True when another time could succeed. */
function isSlotError(error: unknown): boolean {
  const problem = getProblem(error);
  if (!problem) return false;
  return (
    ['slot_conflict', 'appointment_overlap'].includes(problem.code) || 'start' in problem.errors
  );
}

type DetailsStepProps = {
  counter: CounterRead;
  start: string;
  form: DetailsForm;
  onChangeSlot: (refusalMessage?: string) => void;
  onBooked: (appointment: AppointmentRead) => void;
};

export function DetailsStep({
  counter,
  start,
  form,
  onChangeSlot,
  onBooked,
}: DetailsStepProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  // One key for every attempt at this slot, so that a retry after a lost response books nothing new.
  const [idempotencyKey] = useState(randomUUID);

  const booking = useMutation({
    ...bookAppointmentMutation(),
    onSuccess: async (appointment) => {
      await cacheAppointment(appointment);
      onBooked(appointment);
    },
    onError: (error) => {
      if (isSlotError(error)) return onChangeSlot(getErrorMessage(error));
      showSubmitError(error, form);
      // Without an answer, the booking may exist.
      if (!getProblem(error)) reloadAppointments();
    },
  });

  const submitBooking = form.handleSubmit(
    (details) =>
      booking.mutate({
        body: { ...details, counterId: counter.id, start },
        headers: { 'Idempotency-Key': idempotencyKey },
      }),
    announceFirstError,
  );

  return (
    <Screen
      title={t('appointments.details.title')}
      footer={
        <Button
          title={t('appointments.details.submit')}
          disabled={!isOnline}
          isBusy={booking.isPending}
          onPress={submitBooking}
        />
      }
    >
      <OfflineFormBanner />
      <ListGroup>
        <ListRow
          icon="calendar"
          title={capitalizeText(formatSlot(start, 'short'))}
          subtitle={counter.name}
          actionTitle={t('common.change')}
          onPress={onChangeSlot}
        />
      </ListGroup>
      <FormTextField
        control={form.control}
        name="name"
        label={t('appointments.details.name')}
        autoComplete="name"
        autoCapitalize="words"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('contact')}
      />
      <FormTextField
        control={form.control}
        name="contact"
        label={t('appointments.details.contact')}
        hint={t('appointments.details.contactHint')}
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
        keyboardType="email-address"
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('matter')}
      />
      <FormTextField
        control={form.control}
        name="matter"
        label={t('appointments.details.matter')}
        multiline
        characterLimit={MAX_MATTER_LENGTH}
      />
    </Screen>
  );
}
