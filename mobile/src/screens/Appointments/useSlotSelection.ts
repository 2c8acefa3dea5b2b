import { useQuery, type UseQueryResult } from '@tanstack/react-query';
import { useState } from 'react';

import type { BookingDayRead, SlotRead } from '../../api/generated';
import {
  listBookingDaysOptions,
  listSlotsOptions,
} from '../../api/generated/@tanstack/react-query.gen';
import { selectItems } from '../../api/pagination';
import { type Day, getDistrictDay } from '../../utils/districtTime';

// Other residents take slots at any moment, so availability is polled and never kept.
const LIVE_QUERY = {
  meta: { isTransient: true },
  staleTime: 0,
  gcTime: 0,
  refetchInterval: 30_000,
};

export type SlotSelection = {
  daysQuery: UseQueryResult<BookingDayRead[], unknown>;
  slotsQuery: UseQueryResult<SlotRead[], unknown>;
  /** The chosen day while it has a free slot, otherwise the first day that has one. */
  day: Day | undefined;
  /** The chosen start, while it is free. */
  start: string | undefined;
  selectDay: (day: Day) => void;
  selectStart: (start: string) => void;
};

export function useSlotSelection(counterId: string, initialStart?: string): SlotSelection {
  const [chosenDay, setChosenDay] = useState(initialStart && getDistrictDay(initialStart));
  const [chosenStart, setChosenStart] = useState(initialStart);

  const daysQuery = useQuery({
    ...listBookingDaysOptions({ query: { counterId } }),
    ...LIVE_QUERY,
    select: selectItems,
  });
  const freeDays = daysQuery.data?.filter(({ freeCount }) => freeCount > 0) ?? [];
  const day = (freeDays.find((freeDay) => freeDay.day === chosenDay) ?? freeDays[0])?.day;

  const slotsQuery = useQuery({
    ...listSlotsOptions({ query: { counterId, day: day ?? '' } }),
    ...LIVE_QUERY,
    select: selectItems,
    enabled: day !== undefined,
  });

  return {
    daysQuery,
    slotsQuery,
    day,
    start: slotsQuery.data?.find((slot) => slot.free && slot.start === chosenStart)?.start,
    selectDay: setChosenDay,
    selectStart(start) {
      setChosenDay(getDistrictDay(start));
      setChosenStart(start);
    },
  };
}
