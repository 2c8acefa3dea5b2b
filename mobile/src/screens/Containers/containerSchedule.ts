import type { PlaceRead } from '../../api/generated';
import { type Day, getDistrictDay } from '../../utils/districtTime';

export type ContainerDay = { day: Day; containers: PlaceRead[] };

export function getStartTime({ validFrom }: PlaceRead): number {
  return validFrom ? Date.parse(validFrom) : 0;
}

/** Groups containers by their first day, and those already in place under today. */
export function groupContainersByDay(containers: PlaceRead[], now: Date): ContainerDay[] {
  const containersByDay = new Map<Day, PlaceRead[]>();
  // The sort is stable, so containers with one start keep the server's order by street.
  const sortedContainers = [...containers].sort((a, b) => getStartTime(a) - getStartTime(b));
  for (const container of sortedContainers) {
    const day = getDistrictDay(Math.max(getStartTime(container), now.getTime()));
    containersByDay.set(day, [...(containersByDay.get(day) ?? []), container]);
  }
  return [...containersByDay].map(([day, dayContainers]) => ({ day, containers: dayContainers }));
}
