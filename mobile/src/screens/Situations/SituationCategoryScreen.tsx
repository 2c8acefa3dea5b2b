import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { useSituations } from '../../api/situationQueries';
import { GroupedList } from '../../components/GroupedList';
import { NotFoundState, QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { SituationRow } from './SituationRow';

export function SituationCategoryScreen({
  route,
}: StaticScreenProps<{ category: string }>): ReactElement {
  const { category } = route.params;
  const situationsQuery = useSituations();

  return (
    <Screen title={category} isScrollable={false}>
      <QueryBoundary query={situationsQuery}>
        {(situations) => (
          <GroupedList
            sections={[
              { items: situations.filter((situation) => situation.category === category) },
            ]}
            getKey={(situation) => situation.id}
            renderRow={(situation) => <SituationRow situation={situation} />}
            emptyState={<NotFoundState />}
            onRefresh={situationsQuery.refetch}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
