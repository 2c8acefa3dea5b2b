import { Button, Text, Textarea } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useMutation } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoCheckmarkCircle, IoCloseCircle, IoPerson } from 'react-icons/io5';

import { cancelAppointmentWithReason, type AdminAppointmentRead } from '../../api/generated';
import { markAppointmentDoneMutation } from '../../api/generated/@tanstack/react-query.gen';
import { zOfficeCancellation } from '../../api/generated/zod.gen';
import { FormDialog } from '../../components/form/FormDialog';
import { ListRow } from '../../components/list/ListRow';
import { StatusBadge } from '../../components/StatusBadge';
import { useDistrictTime } from '../../hooks/useDistrictTime';
import { formatContact } from '../../utils/formatContact';
import { joinDetails } from '../../utils/joinDetails';
import { formatBookingCode } from './formatBookingCode';

const BADGE_STYLES = {
  done: { tone: 'green', icon: IoCheckmarkCircle },
  cancelled: { tone: 'red', icon: IoCloseCircle },
} as const;

type Props = { appointment: AdminAppointmentRead };

function BookedActions({ appointment }: Props): ReactElement {
  const { t } = useTranslation('appointments');
  const { formatDateTime, formatPattern, getToday } = useDistrictTime();
  const [isCancelling, cancellationDialog] = useDisclosure();
  const markDone = useMutation(markAppointmentDoneMutation());
  const { id, name, counter, start } = appointment;

  return (
    <>
      {formatPattern(start, 'yyyy-MM-dd') <= getToday() && (
        <Button
          variant="light"
          aria-label={`${t('markDone')}: ${name}`}
          loading={markDone.isPending}
          onClick={() => markDone.mutate({ path: { id } })}
        >
          {t('markDone')}
        </Button>
      )}
      <Button
        variant="subtle"
        color="red"
        aria-label={`${t('cancellation.open')}: ${name}`}
        onClick={cancellationDialog.open}
      >
        {t('cancellation.open')}
      </Button>
      {isCancelling && (
        <FormDialog
          title={t('cancellation.title', { name })}
          schema={zOfficeCancellation}
          initialValues={{ reason: '' }}
          onSubmit={(body) => cancelAppointmentWithReason({ path: { id }, body })}
          submitLabel={t('cancellation.submit')}
          successMessage={t('cancellation.success')}
          onClose={cancellationDialog.close}
        >
          {(form) => (
            <>
              <Text>{joinDetails(counter.name, formatDateTime(start))}</Text>
              <Textarea
                data-autofocus
                label={t('fields.reason')}
                description={t('cancellation.hint')}
                {...form.getInputProps('reason')}
              />
            </>
          )}
        </FormDialog>
      )}
    </>
  );
}

export function AppointmentRow({
  appointment,
  showsDay,
  showsCounter,
}: Props & { showsDay?: boolean; showsCounter?: boolean }): ReactElement {
  const { t } = useTranslation('appointments');
  const { formatDateTime, formatTime } = useDistrictTime();
  const { code, name, contact, matter, counter, start, status, cancellationReason } = appointment;

  return (
    <ListRow
      icon={IoPerson}
      tone={status === 'booked' ? 'blue' : 'gray'}
      title={joinDetails(showsDay ? formatDateTime(start) : formatTime(start), name || t('erased'))}
      subtitle={joinDetails(
        formatBookingCode(code),
        showsCounter && counter.name,
        formatContact(contact),
        cancellationReason ?? matter,
      )}
    >
      {status === 'booked' ? (
        <BookedActions appointment={appointment} />
      ) : (
        <StatusBadge label={t(`statuses.${status}`)} {...BADGE_STYLES[status]} />
      )}
    </ListRow>
  );
}
