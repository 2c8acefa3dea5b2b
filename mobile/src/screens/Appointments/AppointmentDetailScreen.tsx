import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { AppointmentRead } from '../../api/generated';
import { useAppointments } from '../../api/officeQueries';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ListGroup } from '../../components/Card';
import { useNow } from '../../components/hooks/useNow';
import { ListRow } from '../../components/ListRow';
import { NotFoundState, QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { DetailSkeleton } from '../../components/Skeleton';
import { addAppointmentToCalendar } from './addAppointmentToCalendar';
import { isActive } from './appointmentRules';
import { AppointmentTicket, BringCard } from './AppointmentTicket';
import { useAppointmentChanges } from './useAppointmentChanges';

type AppointmentProps = { appointment: AppointmentRead };

function OutcomeBanner({
  appointment: { status, cancellationReason },
}: AppointmentProps): ReactElement | null {
  const { t } = useTranslation();
  if (status === 'booked') return null;
  if (status === 'done')
    return (
      <Banner tone="primary" icon="checkmark-circle" title={t('appointments.outcomes.done')} />
    );

  return (
    <Banner
      tone="error"
      icon="close-circle"
      title={t(`appointments.outcomes.${cancellationReason ? 'cancelledByOffice' : 'cancelled'}`)}
      message={cancellationReason ?? undefined}
    />
  );
}

function MoveButton({ appointment }: AppointmentProps): ReactElement {
  const { t } = useTranslation();
  const { requestMove } = useAppointmentChanges(appointment);

  return (
    <Button icon="swap-horizontal" title={t('appointments.move.title')} onPress={requestMove} />
  );
}

function CancelButton({ appointment }: AppointmentProps): ReactElement {
  const { t } = useTranslation();
  const { requestCancellation, isCancelling } = useAppointmentChanges(appointment);

  return (
    <Button
      variant="destructive"
      title={t('appointments.cancellation.open')}
      isBusy={isCancelling}
      onPress={requestCancellation}
    />
  );
}

function AppointmentDetails({
  appointment,
  isBooked,
}: AppointmentProps & { isBooked: boolean }): ReactElement {
  const { t } = useTranslation();
  const { counter, name, contact, matter } = appointment;

  return (
    <>
      <OutcomeBanner appointment={appointment} />
      <AppointmentTicket appointment={appointment} />
      {isBooked && (
        <ListGroup>
          <ListRow
            icon="add-circle"
            title={t('common.addToCalendar')}
            onPress={() => addAppointmentToCalendar(appointment)}
          />
        </ListGroup>
      )}
      {isBooked && <BringCard text={counter.bringText} />}
      <ListGroup>
        <ListRow icon="person" tone="neutral" title={name} subtitle={contact} />
        {matter ? (
          <ListRow
            icon="chatbox"
            tone="neutral"
            title={t('appointments.matter')}
            subtitle={matter}
          />
        ) : null}
      </ListGroup>
      {isBooked && <CancelButton appointment={appointment} />}
    </>
  );
}

export function AppointmentDetailScreen({
  route,
}: StaticScreenProps<{ id: string }>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const appointmentsQuery = useAppointments();
  const appointment = appointmentsQuery.data?.find(({ id }) => id === route.params.id);
  const isBooked = appointment !== undefined && isActive(appointment, now);

  const footer = isBooked ? (
    <MoveButton appointment={appointment} />
  ) : (
    appointment && (
      <Button
        title={t('appointments.bookAgain')}
        onPress={() => navigation.navigate('BookCounter', { counterId: appointment.counterId })}
      />
    )
  );

  return (
    <Screen
      title={t('appointments.detailTitle')}
      onRefresh={appointmentsQuery.refetch}
      footer={footer}
    >
      <QueryBoundary query={appointmentsQuery} skeleton={<DetailSkeleton />}>
        {() =>
          appointment ? (
            <AppointmentDetails appointment={appointment} isBooked={isBooked} />
          ) : (
            <NotFoundState />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
