// The text by which each kind of content is found.
import i18next from 'i18next';

import type {
  DepartmentRead,
  EventRead,
  LifeSituationRead,
  NewsItemRead,
  NoticeRead,
} from '../../api/generated';
import { buildSearchIndex, type SearchIndex } from '../../utils/searchIndex';
import type { AppScreen } from './appScreens';

export function indexScreens(screens: AppScreen[]): SearchIndex<AppScreen> {
  return buildSearchIndex(screens, ({ id }) => [
    i18next.t(`search.screens.${id}.title`),
    i18next.t(`search.screens.${id}.keywords`),
  ]);
}

export function indexGuides(guides: LifeSituationRead[]): SearchIndex<LifeSituationRead> {
  return buildSearchIndex(guides, ({ title, category, summary }) => [title, category, summary]);
}

export function indexDepartments(departments: DepartmentRead[]): SearchIndex<DepartmentRead> {
  return buildSearchIndex(departments, ({ name, agenda }) => [name, agenda]);
}

export function indexEvents(events: EventRead[]): SearchIndex<EventRead> {
  return buildSearchIndex(events, ({ title, venueName }) => [title, venueName]);
}

export function indexNews(news: NewsItemRead[]): SearchIndex<NewsItemRead> {
  return buildSearchIndex(news, ({ title }) => [title]);
}

export function indexNotices(notices: NoticeRead[]): SearchIndex<NoticeRead> {
  return buildSearchIndex(notices, ({ title, referenceNumber }) => [title, referenceNumber]);
}
