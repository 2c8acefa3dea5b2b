import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { DepartmentRead } from '../../api/generated';
import { useDepartments } from '../../api/officeQueries';
import { AppText } from '../../components/AppText';
import { EmptyState, NoMatchesState } from '../../components/EmptyState';
import { GroupedList } from '../../components/GroupedList';
import { useResultAnnouncement } from '../../components/hooks/accessibility';
import { ListRow } from '../../components/ListRow';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { buildSearchIndex, queryIndex } from '../../utils/searchIndex';
import { joinSpokenParts } from '../../utils/text';

function DepartmentRow({
  department: { id, name, agenda },
}: {
  department: DepartmentRead;
}): ReactElement {
  const navigation = useNavigation();

  return (
    <ListRow
      icon="business"
      tone="info"
      title={name}
      label={joinSpokenParts(name, agenda)}
      onPress={() => navigation.navigate('DepartmentDetail', { id })}
    >
      {agenda ? (
        <AppText variant="secondary" color="foregroundMuted" numberOfLines={2}>
          {agenda}
        </AppText>
      ) : null}
    </ListRow>
  );
}

export function DepartmentListScreen(): ReactElement {
  const { t } = useTranslation();
  const departmentsQuery = useDepartments();
  const [searchText, setSearchText] = useState('');
  const searchIndex = useMemo(
    () => buildSearchIndex(departmentsQuery.data ?? [], ({ name, agenda }) => [name, agenda]),
    [departmentsQuery.data],
  );
  const matches = searchText.trim() ? queryIndex(searchIndex, searchText) : undefined;
  useResultAnnouncement(matches?.length);

  const emptyState = departmentsQuery.data?.length ? (
    <NoMatchesState onClearFilters={() => setSearchText('')} />
  ) : (
    <EmptyState
      artwork={{ icon: 'business', palette: 'blue' }}
      title={t('departments.emptyTitle')}
      message={t('departments.emptyMessage')}
    />
  );

  return (
    <Screen title={t('departments.title')} isScrollable={false}>
      <QueryBoundary query={departmentsQuery}>
        {(departments) => (
          <GroupedList
            sections={[{ items: matches ?? departments }]}
            getKey={(department) => department.id}
            renderRow={(department) => <DepartmentRow department={department} />}
            header={
              departments.length > 0 && (
                <SearchField
                  label={t('departments.search')}
                  value={searchText}
                  onChangeText={setSearchText}
                />
              )
            }
            emptyState={emptyState}
            onRefresh={departmentsQuery.refetch}
          />
        )}
      </QueryBoundary>
    </Screen>
  );
}
