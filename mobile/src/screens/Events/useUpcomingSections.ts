import { useMemo } from 'react';

import type { EventRead } from '../../api/generated';
import { getDistrictDay } from '../../utils/districtTime';
import { hasEventEnded } from '../../utils/eventTime';
import type { ListSection } from '../../utils/listSections';
import { buildSearchIndex, queryIndex } from '../../utils/searchIndex';
import { type EventFilters, matchesFilters } from './eventFilters';
import { groupUpcomingEvents } from './eventSections';

/** Groups before it searches, so that a keystroke does no date arithmetic. */
export function useUpcomingSections(
  events: EventRead[],
  { query, category, dayRange }: EventFilters,
  now: Date,
): ListSection<EventRead>[] {
  const index = useMemo(
    () => buildSearchIndex(events, (event) => [event.title, event.venueName]),
    [events],
  );
  const sections = useMemo(() => {
    const upcomingEvents = events.filter(
      (event) => !hasEventEnded(event, now) && matchesFilters(event, { category, dayRange }),
    );
    return groupUpcomingEvents(upcomingEvents, getDistrictDay(now));
  }, [events, category, dayRange, now]);

  return useMemo(() => {
    const matches = new Set(queryIndex(index, query));
    return sections.map(({ title, items }) => ({
      title,
      items: items.filter((event) => matches.has(event)),
    }));
  }, [sections, index, query]);
}
