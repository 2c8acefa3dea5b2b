import type * as api from '../../mobile/src/api/generated/types.gen';
import { DEMO_INSTALL_ID } from '../support/fixtures';

export type DemoRecords = Awaited<ReturnType<typeof fetchDemoRecords>>;

/** Picks records of the demo seed by their properties, because its IDs and dates vary. */
export async function fetchDemoRecords(apiUrl: string) {
  async function findItem<Item>(path: string, isMatch = (_item: Item): unknown => true) {
    const headers = { 'X-Install-Id': DEMO_INSTALL_ID };
    const response = await fetch(`${apiUrl}/api/v1/${path}`, { headers });
    const item = ((await response.json()) as { items: Item[] }).items.find(isMatch);
    if (!item) throw new Error(`GET /${path} has no item that matches ${isMatch}`);
    return item;
  }
  const isFuture = (time: string): boolean => Date.parse(time) > Date.now();

  return {
    alert: await findItem<api.AlertRead>('alerts'),
    newsItem: await findItem<api.NewsItemRead>('news', (item) => item.imageUrl),
    event: await findItem<api.EventRead>('events', (event) => isFuture(event.startsAt)),
    cancelledEvent: await findItem<api.EventRead>('events', (event) => event.isCancelled),
    pastEvent: await findItem<api.EventRead>('events/past', (event) => !event.isCancelled),
    collectionPoint: await findItem<api.PlaceRead>(
      'places',
      ({ type, name }) => type === 'collection_point' && name.startsWith('Lipová'),
    ),
    container: await findItem<api.PlaceRead>('places', ({ type }) => type === 'large_container'),
    interestingPlace: await findItem<api.PlaceRead>('places', (place) => place.photoUrl),
    counter: await findItem<api.CounterRead>('counters', (counter) => counter.icon === 'id_card'),
    appointment: await findItem<api.AppointmentRead>('appointments', ({ start }) =>
      isFuture(start),
    ),
    pastAppointment: await findItem<api.AppointmentRead>(
      'appointments',
      ({ start }) => !isFuture(start),
    ),
    notice: await findItem<api.NoticeRead>(
      'notices',
      ({ attachments }) => attachments[0]?.document,
    ),
    situation: await findItem<api.LifeSituationRead>('situations', (item) => item.departmentId),
    issue: await findItem<api.MagazineIssueRead>('magazine'),
    report: await findItem<api.ReportRead>(
      'reports',
      (report) => report.status === 'in_progress' && report.photoUrls[0],
    ),
    followedReport: await findItem<api.PublicReport>('reports/followed'),
  };
}
