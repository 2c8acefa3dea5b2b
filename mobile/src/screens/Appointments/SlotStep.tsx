import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import type { BookingDayRead, CounterSummary } from '../../api/generated';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ListGroup } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { playErrorHaptic } from '../../components/haptics';
import { useAnnouncement } from '../../components/hooks/accessibility';
import { useNow } from '../../components/hooks/useNow';
import { QueryFallback } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { useIsOnline } from '../../storage/connectionStore';
import { probeUnreachableServer } from '../../sync/monitorConnection';
import { capitalizeText, formatDay } from '../../utils/dateFormat';
import { formatCompactSlot, formatSlot } from './appointmentText';
import { BringCard } from './AppointmentTicket';
import { DayStrip } from './DayStrip';
import { TimeGrid, TimeGridSkeleton } from './TimeGrid';
import { type SlotSelection, useSlotSelection } from './useSlotSelection';

// Longer than the title's focus delay, whose speech would otherwise cut the message off.
const REFUSAL_ANNOUNCEMENT_DELAY_MS = 1000;

export type SlotRefusal = { start: string; message: string };

function SlotPicker({
  bookingDays,
  selection,
}: {
  bookingDays: BookingDayRead[];
  selection: SlotSelection;
}): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const { day, start, slotsQuery, selectDay, selectStart } = selection;
  const firstFreeStart = bookingDays.find(({ freeCount }) => freeCount > 0)?.firstFreeStart;

  if (!day || !firstFreeStart) {
    return (
      <EmptyState
        artwork={{ icon: 'calendar', palette: 'blue' }}
        title={t('appointments.slots.emptyTitle')}
        message={t('appointments.slots.emptyMessage')}
      />
    );
  }
  return (
    <>
      <SectionHeader
        title={capitalizeText(formatDay(day, 'month'))}
        action={{
          title: t('appointments.slots.firstFree', {
            time: formatCompactSlot(firstFreeStart, now),
          }),
          onPress: () => selectStart(firstFreeStart),
        }}
      />
      <DayStrip bookingDays={bookingDays} selectedDay={day} onSelect={selectDay} />
      {slotsQuery.data ? (
        <TimeGrid slots={slotsQuery.data} selectedStart={start} onSelect={selectStart} />
      ) : (
        <QueryFallback query={slotsQuery} skeleton={<TimeGridSkeleton />} />
      )}
    </>
  );
}

type SlotStepProps = {
  title: string;
  counter: CounterSummary;
  /** The `CounterRow` above the days. */
  summaryRow: ReactElement;
  /** Opens on this start's day, and selects the start if it is free. */
  initialStart?: string;
  /** Why the server refused the previous choice. */
  refusalMessage?: string;
  getSubmitTitle: (time: string) => string;
  isSubmitting?: boolean;
  onSubmit: (start: string) => void;
};

/** The choice of a day and a time, for a new booking or a move. */
export function SlotStep({
  title,
  counter,
  summaryRow,
  initialStart,
  refusalMessage,
  getSubmitTitle,
  isSubmitting,
  onSubmit,
}: SlotStepProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const selection = useSlotSelection(counter.id, initialStart);
  const { daysQuery, slotsQuery, day, start } = selection;

  useAnnouncement(refusalMessage, REFUSAL_ANNOUNCEMENT_DELAY_MS);
  useEffect(() => {
    if (refusalMessage) playErrorHaptic();
  }, [refusalMessage]);

  return (
    <Screen
      title={title}
      onRefresh={() => Promise.all([daysQuery.refetch(), day && slotsQuery.refetch()])}
      footer={
        <Button
          title={
            start ? getSubmitTitle(formatSlot(start, 'short')) : t('appointments.slots.chooseTime')
          }
          disabled={!start || !isOnline}
          isBusy={isSubmitting}
          onPress={() => start && onSubmit(start)}
        />
      }
    >
      {!isOnline && (
        <Banner
          icon="cloud-offline"
          title={t('common.offline')}
          message={t('appointments.slots.offline')}
          actionTitle={t('common.retry')}
          onPress={probeUnreachableServer}
        />
      )}
      {isOnline && refusalMessage ? (
        <Banner tone="error" icon="alert-circle" title={refusalMessage} />
      ) : null}
      <ListGroup>{summaryRow}</ListGroup>
      {daysQuery.data ? (
        <SlotPicker bookingDays={daysQuery.data} selection={selection} />
      ) : (
        isOnline && <QueryFallback query={daysQuery} skeleton={<TimeGridSkeleton />} />
      )}
      <BringCard text={counter.bringText} />
    </Screen>
  );
}
