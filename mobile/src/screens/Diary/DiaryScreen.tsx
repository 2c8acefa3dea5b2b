import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { EmptyState } from '../../components/EmptyState';
import { GroupedList, type ListSection } from '../../components/GroupedList';
import { ListRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { DateTile } from '../../components/Tiles';
import { type DiaryEntry, useDiaryStore } from '../../storage/diaryStore';
import { formatDay } from '../../utils/dateFormat';
import { getDistrictDay } from '../../utils/districtTime';
import { joinSpokenParts } from '../../utils/text';
import { RatingStars } from './Rating';

function groupByYear(entries: DiaryEntry[]): ListSection<DiaryEntry>[] {
  const getYear = (entry: DiaryEntry): string => getDistrictDay(entry.eventDate).slice(0, 4);
  const sortedEntries = [...entries].sort(
    (a, b) => Date.parse(b.eventDate) - Date.parse(a.eventDate),
  );
  return [...new Set(sortedEntries.map(getYear))].map((year) => ({
    title: year,
    items: sortedEntries.filter((entry) => getYear(entry) === year),
  }));
}

function DiaryRow({ entry }: { entry: DiaryEntry }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { eventId, eventTitle, rating, note } = entry;
  const day = getDistrictDay(entry.eventDate);
  const spokenRating = rating !== null && t('diary.stars', { count: rating });

  return (
    <ListRow
      title={eventTitle}
      label={joinSpokenParts(eventTitle, formatDay(day, 'withYear'), spokenRating, note)}
      leading={<DateTile day={day} caption="monthShort" />}
      onPress={() => navigation.navigate('DiaryEntry', { eventId })}
    >
      {rating !== null && <RatingStars rating={rating} />}
      {note ? (
        <AppText variant="secondary" color="foregroundMuted" numberOfLines={3}>
          {note}
        </AppText>
      ) : null}
    </ListRow>
  );
}

export function DiaryScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const entries = useDiaryStore((diary) => diary.entries);

  return (
    <Screen title={t('diary.title')} isScrollable={entries.length === 0}>
      {entries.length === 0 ? (
        <EmptyState
          artwork={{ icon: 'book', palette: 'purple' }}
          title={t('diary.emptyTitle')}
          message={t('diary.emptyMessage')}
          action={{
            title: t('diary.browseEvents'),
            onPress: () => navigation.navigate('Tabs', { screen: 'Events' }, { pop: true }),
          }}
        />
      ) : (
        <GroupedList
          sections={groupByYear(entries)}
          getKey={(entry) => entry.id}
          renderRow={(entry) => <DiaryRow entry={entry} />}
        />
      )}
    </Screen>
  );
}
