import type { EventCategory, EventRead } from '../../api/generated';
import { type DayRange, getEventDays } from '../../utils/eventTime';

export type EventFilters = { query: string; category?: EventCategory; dayRange?: DayRange };

export const NO_FILTERS: EventFilters = { query: '' };

export function hasActiveFilters({ query, category, dayRange }: EventFilters): boolean {
  return Boolean(query.trim() || category || dayRange);
}

/** A date range matches any event that overlaps it. The search index applies `query`. */
export function matchesFilters(
  event: EventRead,
  { category, dayRange }: Omit<EventFilters, 'query'>,
): boolean {
  if (category && event.category !== category) return false;
  if (!dayRange) return true;
  const { firstDay, lastDay } = getEventDays(event);
  return firstDay <= dayRange.lastDay && lastDay >= dayRange.firstDay;
}
