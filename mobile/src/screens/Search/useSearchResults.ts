import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import type {
  DepartmentRead,
  EventRead,
  LifeSituationRead,
  NewsItemRead,
  NoticeRead,
  PlaceRead,
} from '../../api/generated';
import { listEventsOptions, listNewsOptions } from '../../api/generated/@tanstack/react-query.gen';
import { createNewsListOptions } from '../../api/newsQueries';
import { useVisibleNotices } from '../../api/noticeQueries';
import { useDepartments } from '../../api/officeQueries';
import { selectItems } from '../../api/pagination';
import { useActivePlaces } from '../../api/placeQueries';
import { useSituations } from '../../api/situationQueries';
import { useDebouncedValue } from '../../components/hooks/useDebouncedValue';
import type { CachedQuery } from '../../components/OfflineBanner';
import { indexPlaces } from '../../components/places/placeSearch';
import { useIsOnline } from '../../storage/connectionStore';
import { getDistrictDay } from '../../utils/districtTime';
import { hasEventEnded } from '../../utils/eventTime';
import { queryIndex, type SearchIndex } from '../../utils/searchIndex';
import { splitSearchWords } from '../../utils/searchText';
import { APP_SCREENS, type AppScreen } from './appScreens';
import {
  indexDepartments,
  indexEvents,
  indexGuides,
  indexNews,
  indexNotices,
  indexScreens,
} from './searchIndexes';

const SERVER_NEWS_LIMIT = 50;

/** In the order of the groups on screen. */
export type MatchesByKind = {
  screens: AppScreen[];
  guides: LifeSituationRead[];
  departments: DepartmentRead[];
  events: EventRead[];
  places: PlaceRead[];
  news: NewsItemRead[];
  notices: NoticeRead[];
};

type SearchResults = {
  matchesByKind: MatchesByKind;
  /** More matches can still arrive. */
  isLoading: boolean;
  /** Stands for the age of the cached lists. */
  cachedQuery: CachedQuery;
};

/** Indexes `items` once, so that a keystroke only scans. `buildIndex` must be a stable function. */
function useMatches<Item>(
  items: Item[] | undefined,
  buildIndex: (items: Item[]) => SearchIndex<Item>,
  query: string,
): Item[] {
  const index = useMemo(() => buildIndex(items ?? []), [items, buildIndex]);
  return useMemo(() => (query === '' ? [] : queryIndex(index, query)), [index, query]);
}

/** The device has only the newest news; online, the server adds older matches. */
function useNewsMatches(query: string): { matches: NewsItemRead[]; isLoading: boolean } {
  const isOnline = useIsOnline();
  const debouncedQuery = useDebouncedValue(query);
  const cachedNews = useInfiniteQuery(createNewsListOptions()).data;
  const serverQuery = useQuery({
    ...listNewsOptions({ query: { query: debouncedQuery, limit: SERVER_NEWS_LIMIT } }),
    select: selectItems,
    enabled: isOnline && debouncedQuery !== '',
    placeholderData: (previousPage) => previousPage,
    meta: { isTransient: true },
    gcTime: 0,
  });
  const serverNews = serverQuery.data;
  const news = useMemo(() => {
    const entries = [...(cachedNews ?? []), ...(serverNews ?? [])].map(
      (item) => [item.id, item] as const,
    );
    return [...new Map(entries).values()];
  }, [cachedNews, serverNews]);

  return {
    matches: useMatches(news, indexNews, query),
    isLoading: isOnline && (query !== debouncedQuery || serverQuery.isFetching),
  };
}

export function useSearchResults(typedQuery: string, now: Date): SearchResults {
  const query = splitSearchWords(typedQuery).join(' ');
  const guidesQuery = useSituations();
  const departmentsQuery = useDepartments();
  const eventsQuery = useQuery({ ...listEventsOptions(), select: selectItems });
  const placesQuery = useActivePlaces();
  const noticesQuery = useVisibleNotices(getDistrictDay(now));
  const listQueries = [guidesQuery, departmentsQuery, eventsQuery, placesQuery, noticesQuery];

  const screens = useMatches(APP_SCREENS, indexScreens, query);
  const guides = useMatches(guidesQuery.data, indexGuides, query);
  const departments = useMatches(departmentsQuery.data, indexDepartments, query);
  const allEvents = useMatches(eventsQuery.data, indexEvents, query);
  const places = useMatches(placesQuery.data, indexPlaces, query);
  const { matches: news, isLoading: isLoadingNews } = useNewsMatches(query);
  const notices = useMatches(noticesQuery.data, indexNotices, query);

  const matchesByKind = useMemo(() => {
    const events = allEvents.filter((event) => !hasEventEnded(event, now));
    return { screens, guides, departments, events, places, news, notices };
  }, [screens, guides, departments, allEvents, places, news, notices, now]);

  return {
    matchesByKind,
    isLoading: isLoadingNews || listQueries.some(({ data, isError }) => !data && !isError),
    cachedQuery: {
      dataUpdatedAt: Math.max(...listQueries.map(({ dataUpdatedAt }) => dataUpdatedAt)),
      isError: listQueries.some(({ isError }) => isError),
      refetch: () => listQueries.forEach(({ refetch }) => refetch()),
    },
  };
}
