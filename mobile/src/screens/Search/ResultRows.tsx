import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type {
  DepartmentRead,
  EventRead,
  LifeSituationRead,
  NoticeRead,
  PlaceRead,
} from '../../api/generated';
import { EVENT_APPEARANCE } from '../../components/eventAppearance';
import { ListRow } from '../../components/ListRow';
import { NewsRow } from '../../components/NewsRow';
import { PLACE_APPEARANCES } from '../../components/places/placeAppearance';
import { formatPlaceKind, formatPlaceWindow } from '../../components/places/placeText';
import { formatDay } from '../../utils/dateFormat';
import { formatEventStart } from '../../utils/eventTime';
import { joinDetails, joinLines, joinSpokenParts } from '../../utils/text';
import type { AppScreen } from './appScreens';
import type { MatchesByKind } from './useSearchResults';

export type ResultKind = keyof MatchesByKind;

type RowProps<Item> = { item: Item; now: Date };

function AppScreenRow({ item }: RowProps<AppScreen>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  return (
    <ListRow
      icon={item.icon}
      tone={item.tone}
      title={t(`search.screens.${item.id}.title`)}
      onPress={() => item.openScreen(navigation)}
    />
  );
}

function GuideRow({ item }: RowProps<LifeSituationRead>): ReactElement {
  const navigation = useNavigation();
  return (
    <ListRow
      icon="trail-sign"
      tone="info"
      title={item.title}
      subtitle={item.category}
      onPress={() => navigation.navigate('SituationDetail', { id: item.id })}
    />
  );
}

function DepartmentRow({ item }: RowProps<DepartmentRead>): ReactElement {
  const navigation = useNavigation();
  return (
    <ListRow
      icon="business"
      tone="info"
      title={item.name}
      subtitle={item.phone}
      onPress={() => navigation.navigate('DepartmentDetail', { id: item.id })}
    />
  );
}

/** Spells out the date, which the Events tab leaves to its section headings. */
function EventRow({ item, now }: RowProps<EventRead>): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { icon, tone } = EVENT_APPEARANCE[item.category];
  return (
    <ListRow
      icon={icon}
      tone={tone}
      title={item.title}
      subtitle={joinDetails(
        item.isCancelled && t('events.cancelled'),
        formatEventStart(item, now),
        item.venueName,
      )}
      onPress={() => navigation.navigate('EventDetail', { id: item.id })}
    />
  );
}

function PlaceRow({ item, now }: RowProps<PlaceRead>): ReactElement {
  const navigation = useNavigation();
  const summary = formatPlaceKind(item);
  const placementWindow = formatPlaceWindow(item, now);
  return (
    <ListRow
      {...PLACE_APPEARANCES[item.type]}
      title={item.name}
      subtitle={joinLines(summary, placementWindow)}
      label={joinSpokenParts(item.name, summary, placementWindow)}
      onPress={() => navigation.navigate('PlaceDetail', { id: item.id })}
    />
  );
}

function NoticeRow({ item }: RowProps<NoticeRead>): ReactElement {
  const navigation = useNavigation();
  return (
    <ListRow
      icon="reader"
      tone="info"
      title={item.title}
      subtitle={joinDetails(formatDay(item.postedAt, 'withYear'), item.referenceNumber)}
      onPress={() => navigation.navigate('NoticeDetail', { id: item.id })}
    />
  );
}

const ROWS_BY_KIND: {
  [Kind in ResultKind]: (props: RowProps<MatchesByKind[Kind][number]>) => ReactElement;
} = {
  screens: AppScreenRow,
  guides: GuideRow,
  departments: DepartmentRow,
  events: EventRow,
  places: PlaceRow,
  news: ({ item, now }) => <NewsRow newsItem={item} now={now} />,
  notices: NoticeRow,
};

export function ResultRow<Kind extends ResultKind>({
  kind,
  ...rowProps
}: RowProps<MatchesByKind[Kind][number]> & { kind: Kind }): ReactElement {
  const Row: (props: typeof rowProps) => ReactElement = ROWS_BY_KIND[kind];
  return <Row {...rowProps} />;
}
