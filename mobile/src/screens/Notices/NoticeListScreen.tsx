import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useDepartments } from '../../api/officeQueries';
import type { NoticeRead } from '../../api/generated';
import { useVisibleNotices } from '../../api/noticeQueries';
import { ChipGroup } from '../../components/Chip';
import { EmptyState, NoMatchesState } from '../../components/EmptyState';
import { GroupedList } from '../../components/GroupedList';
import { useResultAnnouncement } from '../../components/hooks/accessibility';
import { useNow } from '../../components/hooks/useNow';
import { ListReplacement } from '../../components/ListHeader';
import { ListRow } from '../../components/ListRow';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { SearchField } from '../../components/SearchField';
import { DateTile } from '../../components/Tiles';
import { useTheme } from '../../theme';
import { capitalizeText, formatDay } from '../../utils/dateFormat';
import { type Day, getDistrictDay, shiftDay } from '../../utils/districtTime';
import { buildSearchIndex, queryIndex } from '../../utils/searchIndex';
import { joinDetails, joinLines, joinSpokenParts } from '../../utils/text';

const RECENT_DAY_COUNT = 7;
const MAX_ROW_TITLE_LENGTH = 140;

function shortenTitle(title: string): string {
  return title.length > MAX_ROW_TITLE_LENGTH
    ? `${title.slice(0, MAX_ROW_TITLE_LENGTH).trimEnd()}…`
    : title;
}

type NoticeRowProps = { notice: NoticeRead; departmentName?: string; today: Day };

function NoticeRow({ notice, departmentName, today }: NoticeRowProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isLargeText } = useTheme();
  const isThisYear = (day: Day): boolean => day.slice(0, 4) === today.slice(0, 4);
  const formatDate = (day: Day): string =>
    formatDay(day, isThisYear(day) ? 'dayMonth' : 'withYear');
  const posting = t('notices.postedOn', { date: formatDate(notice.postedAt) });
  const removal = notice.removeAt && t('notices.until', { date: formatDate(notice.removeAt) });
  // The date tile has no year, and does not fit beside large text.
  const isPostingInText = isLargeText || !isThisYear(notice.postedAt);
  const period = joinDetails(isPostingInText && posting, removal);

  return (
    <ListRow
      title={shortenTitle(notice.title)}
      subtitle={joinLines(departmentName, capitalizeText(period))}
      label={joinSpokenParts(notice.title, departmentName, posting, removal)}
      leading={!isLargeText && <DateTile day={notice.postedAt} caption="monthShort" />}
      onPress={() => navigation.navigate('NoticeDetail', { id: notice.id })}
    />
  );
}

type NoticeListProps = { notices: NoticeRead[]; today: Day; onRefresh: () => Promise<unknown> };

function NoticeList({ notices, today, onRefresh }: NoticeListProps): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const [departmentId, setDepartmentId] = useState<string>();
  const departments = useDepartments().data ?? [];
  const departmentOptions = departments
    .filter(({ id }) => notices.some((notice) => notice.departmentId === id))
    .map(({ id, name }) => ({ value: id, title: name }));

  const searchIndex = useMemo(
    () =>
      buildSearchIndex(notices, (notice) => [
        notice.title,
        notice.referenceNumber,
        ...notice.attachments.map(({ name }) => name),
      ]),
    [notices],
  );
  const matches = (query ? queryIndex(searchIndex, query) : notices).filter(
    (notice) => !departmentId || notice.departmentId === departmentId,
  );
  useResultAnnouncement(query || departmentId ? matches.length : undefined);

  if (notices.length === 0) {
    return (
      <ListReplacement>
        <EmptyState
          artwork={{ icon: 'reader', palette: 'blue' }}
          title={t('notices.emptyTitle')}
          message={t('notices.emptyMessage')}
          action={{ title: t('notices.checkAgain'), onPress: onRefresh }}
        />
      </ListReplacement>
    );
  }

  const recentLimit = shiftDay(today, -RECENT_DAY_COUNT);
  const clearFilters = (): void => {
    setQuery('');
    setDepartmentId(undefined);
  };

  return (
    <GroupedList
      sections={[
        {
          title: t('notices.recent'),
          items: matches.filter(({ postedAt }) => postedAt > recentLimit),
        },
        {
          title: t('notices.earlier'),
          items: matches.filter(({ postedAt }) => postedAt <= recentLimit),
        },
      ]}
      getKey={(notice) => notice.id}
      renderRow={(notice) => (
        <NoticeRow
          notice={notice}
          departmentName={departments.find(({ id }) => id === notice.departmentId)?.name}
          today={today}
        />
      )}
      header={
        <>
          <SearchField label={t('notices.search')} value={query} onChangeText={setQuery} />
          {departmentOptions.length > 0 && (
            <ChipGroup
              label={t('notices.department')}
              options={[{ value: undefined, title: t('common.all') }, ...departmentOptions]}
              value={departmentId}
              onChange={setDepartmentId}
            />
          )}
        </>
      }
      emptyState={<NoMatchesState onClearFilters={clearFilters} />}
      onRefresh={onRefresh}
    />
  );
}

export function NoticeListScreen(): ReactElement {
  const { t } = useTranslation();
  const today = getDistrictDay(useNow());
  const noticesQuery = useVisibleNotices(today);

  return (
    <Screen title={t('notices.title')} isScrollable={false}>
      <QueryBoundary query={noticesQuery}>
        {(notices) => (
          <NoticeList notices={notices} today={today} onRefresh={noticesQuery.refetch} />
        )}
      </QueryBoundary>
    </Screen>
  );
}
