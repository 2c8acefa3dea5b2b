import type * as sdk from '../../api/generated/sdk.gen';
import { getHomeOptions } from '../../api/generated/@tanstack/react-query.gen';
import { refreshQuery, reloadQueries } from '../../api/queryClient';
import type { PushMessage } from '../../platform/push';
import { getPathArea, isEmergency } from '../../utils/pushMessages';

const OPERATIONS_BY_AREA: Partial<Record<string, (keyof typeof sdk)[]>> = {
  news: ['getHome', 'listNews'],
  events: ['getHome', 'listEvents'],
  notices: ['listNotices'],
  cleaning: ['listCleaningSlots'],
  reports: ['listOwnReports', 'listFollowedReports', 'getOwnReport'],
  appointments: ['listAppointments'],
  'my-places': ['listOwnSharedPlaces', 'listPlaces'],
};

/** Never rejects: a screen whose query could not be refreshed says so itself. */
export async function refreshAffectedQueries(messages: PushMessage[]): Promise<void> {
  const areas = messages.map(getPathArea);
  const operations = new Set(areas.flatMap((area) => OPERATIONS_BY_AREA[area] ?? []));
  await Promise.allSettled([
    // Unmounted queries too: reminders and the offline cache are built from them.
    ...Array.from(operations, (operation) => reloadQueries([{ _id: operation }])),
    // Loaded even in a background run, so that the alert opens if the network fails afterwards.
    messages.some(isEmergency) && refreshQuery(getHomeOptions()),
  ]);
}
