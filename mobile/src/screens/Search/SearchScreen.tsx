import type { TFunction } from 'i18next';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChipGroup } from '../../components/Chip';
import { EmptyState } from '../../components/EmptyState';
import { GroupedList, type ListSection } from '../../components/GroupedList';
import { useResultAnnouncement } from '../../components/hooks/accessibility';
import { useNow } from '../../components/hooks/useNow';
import { ListRow } from '../../components/ListRow';
import { OfflineBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { ListSkeleton } from '../../components/Skeleton';
import { useTheme } from '../../theme';
import { joinSpokenParts } from '../../utils/text';
import { APP_SCREENS } from './appScreens';
import { type ResultKind, ResultRow } from './ResultRows';
import { type MatchesByKind, useSearchResults } from './useSearchResults';

const PREVIEW_ROW_COUNT = 3;
const SINGLE_KIND_PREVIEW_ROW_COUNT = 50;
const SUGGESTION_COUNT = 6;

/** Without an item, the row leads to all matches of its kind. */
type Row = { kind: ResultKind; item?: MatchesByKind[ResultKind][number] };

function getRowKey({ kind, item }: Row): string {
  return `${kind}:${item?.id ?? 'all'}`;
}

function listRows(kind: ResultKind, items: MatchesByKind[ResultKind], limit: number): Row[] {
  // The link to all matches never stands in for a single row.
  const isTruncated = items.length > limit + 1;
  const rows = (isTruncated ? items.slice(0, limit) : items).map((item) => ({ kind, item }));
  return isTruncated ? [...rows, { kind }] : rows;
}

function listMatchingKinds(matchesByKind: MatchesByKind): ResultKind[] {
  const kinds = Object.keys(matchesByKind) as ResultKind[];
  return kinds.filter((kind) => matchesByKind[kind].length > 0);
}

function listSuggestions(t: TFunction): ListSection<Row>[] {
  const items = listRows('screens', APP_SCREENS.slice(0, SUGGESTION_COUNT), Infinity);
  return [{ title: t('search.suggestions'), items }];
}

function listResultSections(
  matchesByKind: MatchesByKind,
  selectedKind: ResultKind | undefined,
  t: TFunction,
): ListSection<Row>[] {
  const kinds = selectedKind ? [selectedKind] : listMatchingKinds(matchesByKind);
  const previewRowCount = kinds.length > 1 ? PREVIEW_ROW_COUNT : SINGLE_KIND_PREVIEW_ROW_COUNT;
  return kinds.map((kind) => ({
    title: t(`search.kinds.${kind}`),
    items: listRows(kind, matchesByKind[kind], selectedKind ? Infinity : previewRowCount),
  }));
}

export function SearchScreen(): ReactElement {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const now = useNow();
  const [typedQuery, setTypedQuery] = useState('');
  const [chosenKind, setChosenKind] = useState<ResultKind>();
  const query = typedQuery.trim();
  const { matchesByKind, isLoading, cachedQuery } = useSearchResults(query, now);

  const countMatches = (kind: ResultKind): number => matchesByKind[kind].length;
  const kinds = listMatchingKinds(matchesByKind);
  const selectedKind = chosenKind && countMatches(chosenKind) > 0 ? chosenKind : undefined;
  const visibleKinds = selectedKind ? [selectedKind] : kinds;
  const matchCount = visibleKinds.reduce((sum, kind) => sum + countMatches(kind), 0);
  useResultAnnouncement(query === '' || isLoading ? undefined : matchCount);

  const sections = useMemo(
    () => (query === '' ? listSuggestions(t) : listResultSections(matchesByKind, selectedKind, t)),
    [query, matchesByKind, selectedKind, t],
  );

  const changeQuery = (text: string): void => {
    setTypedQuery(text);
    if (text === '') setChosenKind(undefined);
  };

  const renderRow = ({ kind, item }: Row): ReactElement => {
    if (item) return <ResultRow kind={kind} item={item} now={now} />;
    const title = t('search.showAll', { total: countMatches(kind) });
    const label = joinSpokenParts(title, t(`search.kinds.${kind}`));
    return <ListRow title={title} label={label} onPress={() => setChosenKind(kind)} />;
  };

  const kindFilter = kinds.length > 1 && (
    <ChipGroup
      label={t('search.kindFilter')}
      options={[
        { value: undefined, title: t('common.all') },
        ...kinds.map((value) => ({ value, title: t(`search.kinds.${value}`) })),
      ]}
      value={selectedKind}
      onChange={setChosenKind}
    />
  );
  // In large text these scroll away, or they and the keyboard would cover every result.
  const filterAndStatus = (
    <>
      {kindFilter}
      <OfflineBanner query={cachedQuery} />
    </>
  );
  const noMatchesState = (
    <EmptyState
      artwork={{ icon: 'search', palette: 'blue' }}
      title={t('common.noMatchesTitle')}
      message={t('search.noMatchesMessage')}
      action={{ title: t('common.clearSearch'), onPress: () => changeQuery('') }}
    />
  );

  return (
    <Screen title={t('search.title')} isScrollable={false} isHeaderAlwaysPinned>
      <SearchField
        autoFocus
        label={t('search.field')}
        value={typedQuery}
        onChangeText={changeQuery}
      />
      {!isLargeText && filterAndStatus}
      <GroupedList
        key={selectedKind}
        header={isLargeText && filterAndStatus}
        sections={sections}
        getKey={getRowKey}
        renderRow={renderRow}
        emptyState={isLoading ? <ListSkeleton rowCount={3} /> : noMatchesState}
      />
    </Screen>
  );
}
