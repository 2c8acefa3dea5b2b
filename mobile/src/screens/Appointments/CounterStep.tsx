import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { CounterRead } from '../../api/generated';
import { useCounters, useDepartments } from '../../api/officeQueries';
import { EmptyState } from '../../components/EmptyState';
import { GroupedList } from '../../components/GroupedList';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { CounterRow } from './CounterRow';

type CounterStepProps = {
  /** This department's counters are listed first. */
  departmentId?: string;
  onSelect: (counter: CounterRead) => void;
};

export function CounterStep({ departmentId, onSelect }: CounterStepProps): ReactElement {
  const { t } = useTranslation();
  const countersQuery = useCounters();
  const department = useDepartments().data?.find(({ id }) => id === departmentId);

  return (
    <Screen title={t('appointments.book')} isScrollable={false}>
      <QueryBoundary query={countersQuery}>
        {(counters) => (
          <GroupedList
            sections={[
              {
                title: department?.name,
                items: counters.filter((counter) => counter.departmentId === departmentId),
              },
              {
                title: t(
                  departmentId ? 'appointments.counters.other' : 'appointments.counters.question',
                ),
                items: counters.filter((counter) => counter.departmentId !== departmentId),
              },
            ]}
            getKey={(counter) => counter.id}
            renderRow={(counter) => (
              <CounterRow counter={counter} onPress={() => onSelect(counter)} />
            )}
            emptyState={
              <EmptyState
                artwork={{ icon: 'business', palette: 'blue' }}
                title={t('appointments.counters.emptyTitle')}
                message={t('appointments.counters.emptyMessage')}
              />
            }
            onRefresh={countersQuery.refetch}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
