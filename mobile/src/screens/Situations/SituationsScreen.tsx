import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { LifeSituationRead } from '../../api/generated';
import { useSituations } from '../../api/situationQueries';
import { ListGroup } from '../../components/Card';
import { EmptyState, NoMatchesState } from '../../components/EmptyState';
import { useResultAnnouncement } from '../../components/hooks/accessibility';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { buildSearchIndex, queryIndex } from '../../utils/searchIndex';
import { CategoryGrid } from './CategoryGrid';
import { SituationRow } from './SituationRow';

function SituationBrowser({ situations }: { situations: LifeSituationRead[] }): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const searchIndex = useMemo(
    () =>
      buildSearchIndex(situations, (item) => [
        item.title,
        item.category,
        item.summary,
        ...item.steps,
      ]),
    [situations],
  );
  const matches = query.trim() ? queryIndex(searchIndex, query) : undefined;
  useResultAnnouncement(matches?.length);

  return (
    <>
      <SearchField label={t('situations.search')} value={query} onChangeText={setQuery} />
      {!matches && <CategoryGrid situations={situations} />}
      {matches?.length === 0 && <NoMatchesState onClearFilters={() => setQuery('')} />}
      {matches && matches.length > 0 && (
        <ListGroup>
          {matches.map((situation) => (
            <SituationRow key={situation.id} situation={situation} />
          ))}
        </ListGroup>
      )}
    </>
  );
}

export function SituationsScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const situationsQuery = useSituations();

  return (
    <Screen title={t('situations.title')} onRefresh={situationsQuery.refetch}>
      <QueryBoundary query={situationsQuery}>
        {(situations) =>
          situations.length > 0 ? (
            <SituationBrowser situations={situations} />
          ) : (
            <EmptyState
              artwork={{ icon: 'trail-sign', palette: 'blue' }}
              title={t('situations.emptyTitle')}
              message={t('situations.emptyMessage')}
              action={{
                title: t('situations.showDepartments'),
                onPress: () => navigation.navigate('Departments'),
              }}
            />
          )
        }
      </QueryBoundary>
    </Screen>
  );
}
