import { Button, Group } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoCall, IoSearch } from 'react-icons/io5';
import { Link } from 'react-router';

import { searchAppointments } from '../../api/generated';
import { EmptyState } from '../../components/EmptyState';
import { PagedList } from '../../components/list/PagedList';
import { SearchField } from '../../components/list/SearchField';
import { Page } from '../../components/Page';
import { useSearchParameter } from '../../hooks/useSearchParameter';
import { AppointmentRow } from './AppointmentRow';
import { CallerBookingDialog } from './CallerBookingDialog';
import { CallList } from './CallList';
import { DaySchedule } from './DaySchedule';

export function AppointmentsPage(): ReactElement {
  const { t } = useTranslation('appointments');
  const [query, setQuery] = useSearchParameter('query');
  const [isBooking, bookingDialog] = useDisclosure();

  return (
    <Page
      title={t('title')}
      actions={
        <Group gap="xs">
          <SearchField label={t('search.label')} value={query} onChange={setQuery} />
          <Button component={Link} to="counters" variant="default">
            {t('counters.title')}
          </Button>
          <Button component={Link} to="closures" variant="default">
            {t('closures.title')}
          </Button>
          <Button leftSection={<IoCall aria-hidden />} onClick={bookingDialog.open}>
            {t('booking.title')}
          </Button>
        </Group>
      }
    >
      {query ? (
        <PagedList
          queryKey={['appointments', query]}
          fetchPage={(cursor) => searchAppointments({ query: { query, cursor } })}
          renderRow={(appointment) => (
            <AppointmentRow appointment={appointment} showsDay showsCounter />
          )}
          emptyState={
            <EmptyState
              icon={IoSearch}
              tone="gray"
              title={t('search.emptyTitle')}
              text={t('search.emptyText')}
            />
          }
        />
      ) : (
        <>
          <CallList />
          <DaySchedule />
        </>
      )}
      {isBooking && <CallerBookingDialog onClose={bookingDialog.close} />}
    </Page>
  );
}
