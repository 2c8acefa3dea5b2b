import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { AppointmentRead } from '../../api/generated';
import { useAppointments } from '../../api/officeQueries';
import { Badge } from '../../components/Badge';
import { Button } from '../../components/Button';
import { EmptyState } from '../../components/EmptyState';
import { GroupedList } from '../../components/GroupedList';
import { useNow } from '../../components/hooks/useNow';
import { ListRow } from '../../components/ListRow';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { ListSkeleton } from '../../components/Skeleton';
import { DateTile } from '../../components/Tiles';
import { SPACING, useTheme } from '../../theme';
import { formatDateTime } from '../../utils/dateFormat';
import { getDistrictDay } from '../../utils/districtTime';
import { joinDetails, joinSpokenParts } from '../../utils/text';
import { isActive, splitAppointments } from './appointmentRules';
import { formatRoom } from './appointmentText';

const BADGES = {
  done: { tone: 'primary', icon: 'checkmark-circle' },
  cancelled: { tone: 'neutral', icon: 'close-circle' },
  cancelledByOffice: { tone: 'error', icon: 'alert-circle' },
} as const;

function AppointmentRow({
  appointment,
  now,
}: {
  appointment: AppointmentRead;
  now: Date;
}): ReactElement {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const navigation = useNavigation();
  const { id, counter, start, status, cancellationReason } = appointment;
  const outcome = cancellationReason ? 'cancelledByOffice' : status !== 'booked' && status;
  const outcomeTitle = outcome && t(`appointments.outcomes.${outcome}`);

  return (
    <ListRow
      leading={!isLargeText && <DateTile day={getDistrictDay(start)} caption="monthShort" />}
      title={counter.name}
      subtitle={joinDetails(
        formatDateTime(start, now),
        isActive(appointment, now) && formatRoom(counter),
      )}
      label={joinSpokenParts(counter.name, formatDateTime(start, now, 'long'), outcomeTitle)}
      onPress={() => navigation.navigate('AppointmentDetail', { id })}
    >
      {outcome && outcomeTitle ? (
        <View style={styles.badge}>
          <Badge title={outcomeTitle} {...BADGES[outcome]} />
        </View>
      ) : null}
    </ListRow>
  );
}

export function AppointmentListScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const appointmentsQuery = useAppointments();
  const { upcoming, past } = splitAppointments(appointmentsQuery.data ?? [], now);

  return (
    <Screen
      title={t('appointments.title')}
      isScrollable={false}
      footer={
        <Button
          icon="add"
          title={t('appointments.book')}
          onPress={() => navigation.navigate('BookCounter')}
        />
      }
    >
      <QueryBoundary query={appointmentsQuery} skeleton={<ListSkeleton rowCount={3} />}>
        {() => (
          <GroupedList
            sections={[
              { title: t('appointments.upcoming'), items: upcoming },
              { title: t('appointments.past'), items: past },
            ]}
            getKey={(appointment) => appointment.id}
            renderRow={(appointment) => <AppointmentRow appointment={appointment} now={now} />}
            emptyState={
              <EmptyState
                artwork={{ icon: 'time', palette: 'green' }}
                title={t('appointments.emptyTitle')}
                message={t('appointments.emptyMessage')}
              />
            }
            onRefresh={appointmentsQuery.refetch}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}

const styles = StyleSheet.create({ badge: { marginTop: SPACING.xs } });
