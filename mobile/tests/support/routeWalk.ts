// How to reach each route on the demo seed.
import type { ComponentType } from 'react';

import * as api from '../../src/api/generated';
import { RootStack } from '../../src/navigation/RootStack';
import { addDiaryEntry } from '../../src/storage/diaryStore';
import {
  EMPTY_DRAFT,
  saveReportDraft,
  updateLocalReport,
} from '../../src/storage/localReportStore';
import { pressControl } from './appHarness';

export type Visit = {
  path: string | (() => Promise<string>);
  /** Each opens a further state of the screen, such as a sheet or the next step. */
  steps?: (() => Promise<void>)[];
};

type Navigator = { config: { screens: Record<string, Navigator | { screen: ComponentType }> } };
type ListResponse<Item> = Promise<{ data: { items: Item[] } }>;

/** Returns each route's component by name, with the tabs in place of their navigator. */
export function listRoutes(
  navigator = RootStack as unknown as Navigator,
): [string, ComponentType][] {
  return Object.entries(navigator.config.screens).flatMap(([name, route]) =>
    'config' in route ? listRoutes(route) : [[name, route.screen]],
  );
}

async function findItem<Item>(
  response: ListResponse<Item>,
  isMatch: (item: Item) => unknown = () => true,
): Promise<Item> {
  const item = (await response).data.items.find(isMatch);
  if (!item) throw new Error('The demo seed has no matching item');
  return item;
}

function createItemPath(prefix: string, listItems: () => ListResponse<{ id: string }>) {
  return async () => `${prefix}/${(await findItem(listItems())).id}`;
}

function createPressSteps(...names: (string | RegExp)[]) {
  return names.map((name) => () => pressControl(name));
}

async function getBookedAppointmentPath() {
  const { id } = await findItem(api.listAppointments(), ({ status }) => status === 'booked');
  return `appointments/${id}`;
}

async function getAttachmentPath() {
  const notice = await findItem(api.listNotices(), ({ attachments }) => attachments[0]?.document);
  return `notices/${notice.id}/documents/${notice.attachments[0]?.documentId}`;
}

async function createDiaryEntryPath() {
  const event = await findItem(api.listPastEvents());
  await addDiaryEntry(event);
  return `diary/${event.id}`;
}

async function createQueuedReportPath() {
  saveReportDraft('queued', { ...EMPTY_DRAFT, category: 'bench', description: 'A loose plank' });
  updateLocalReport('queued', { status: 'queued', retryAt: Date.now() + 3_600_000 });
  return 'report-delivery/queued';
}

/** In the order of the walk: a list follows the visit that creates its local record. */
export const VISITS_BY_ROUTE: Record<string, Visit> = {
  Welcome: { path: 'welcome', steps: createPressSteps(/^Lipová/, 'Close') },
  Home: { path: '' },
  Events: { path: 'events', steps: createPressSteps(/^Dates/, 'Close') },
  Map: { path: 'map', steps: createPressSteps('Layers and filters', 'Close', 'Show the map') },
  Services: { path: 'services' },
  More: { path: 'more' },
  About: { path: 'about' },
  Accessibility: { path: 'accessibility' },
  AlertDetail: { path: async () => `alerts/${(await api.getHome()).data.alerts?.[0]?.id}` },
  AppointmentDetail: { path: getBookedAppointmentPath },
  Appointments: { path: 'appointments' },
  BookCounter: {
    path: async () => `book?counterId=${(await findItem(api.listCounters())).id}`,
    steps: createPressSteps(/^First free/, /^Continue with/),
  },
  Cleaning: { path: 'cleaning' },
  Containers: { path: 'containers' },
  DepartmentDetail: { path: createItemPath('departments', api.listDepartments) },
  Departments: { path: 'departments' },
  DiaryEntry: { path: createDiaryEntryPath, steps: createPressSteps('Delete entry', 'Cancel') },
  Diary: { path: 'diary' },
  DisplaySettings: { path: 'display' },
  DocumentText: {
    path: async () => `documents/${(await findItem(api.listMagazineIssues())).document.id}/text`,
  },
  EventDetail: { path: createItemPath('events', api.listEvents) },
  Forecast: { path: 'weather' },
  Inbox: { path: 'inbox' },
  MagazineIssue: { path: createItemPath('magazine', api.listMagazineIssues) },
  Magazine: { path: 'magazine' },
  MoveAppointment: { path: async () => `${await getBookedAppointmentPath()}/move` },
  MyData: { path: 'my-data' },
  MyPlaces: { path: 'my-places' },
  NewsDetail: { path: createItemPath('news', api.listNews) },
  NewsList: { path: 'news' },
  NoticeAttachment: { path: getAttachmentPath },
  NoticeDetail: { path: createItemPath('notices', api.listNotices) },
  Notices: { path: 'notices' },
  NotificationSettings: { path: 'notification-settings' },
  Officer: { path: 'officer' },
  PastEvents: { path: 'past-events' },
  PlaceDetail: { path: createItemPath('places', api.listPlaces) },
  Privacy: { path: 'privacy' },
  ReportDelivery: { path: createQueuedReportPath },
  MyReports: { path: 'reports' },
  ReportDetail: { path: createItemPath('reports', api.listOwnReports) },
  ReportForm: {
    path: 'report-fault',
    steps: createPressSteps('Take photo', 'Pick on the map', 'Use this position'),
  },
  Search: { path: 'search' },
  SharePlace: { path: 'share-place', steps: createPressSteps('Type an address') },
  SituationCategory: {
    path: async () => {
      const { category } = await findItem(api.listSituations());
      return `situation-category?category=${encodeURIComponent(category)}`;
    },
  },
  SituationDetail: { path: createItemPath('situations', api.listSituations) },
  Situations: { path: 'situations' },
  Sos: { path: 'sos' },
  Suggestion: { path: 'suggestion' },
};
