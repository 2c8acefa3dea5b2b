import type { ReminderRecord } from '../../storage/reminderStore';
import { createDistrictInstant, getDistrictDay, shiftDay } from '../../utils/districtTime';

/** iOS keeps only 64 pending notifications. Later ones are scheduled as earlier ones fire. */
export const MAX_PENDING_REMINDER_COUNT = 60;

const HOUR_MS = 3_600_000;

/** Something that the user can be reminded of. */
export type ReminderTarget = Omit<ReminderRecord, 'remindsAt'>;

/** Returns 18:00 the evening before, then the times that are still useful once that has passed. */
function listReminderTimes(startsAt: number): number[] {
  const previousDay = shiftDay(getDistrictDay(startsAt), -1);
  return [
    createDistrictInstant(previousDay, '18:00').getTime(),
    createDistrictInstant(previousDay, '21:00').getTime(),
    startsAt - HOUR_MS,
  ];
}

/**
 * Returns when to remind of `target`, or undefined when it is too late. While the start is
 * unchanged, a recorded time stands even after it has passed, so that nobody is reminded twice.
 */
export function getReminderTime(
  target: ReminderTarget,
  records: readonly ReminderRecord[],
  now: number,
): number | undefined {
  const record = records.find(({ id }) => id === target.id);
  if (record?.startsAt === target.startsAt) return record.remindsAt;
  return listReminderTimes(target.startsAt).find((time) => time > now);
}

/** Returns the records of the reminders that are due, followed by the next pending ones. */
export function planReminders(
  targets: readonly ReminderTarget[],
  previousRecords: readonly ReminderRecord[],
  now: number,
): ReminderRecord[] {
  const records = targets.flatMap((target) => {
    const remindsAt = getReminderTime(target, previousRecords, now);
    return remindsAt === undefined ? [] : [{ ...target, remindsAt }];
  });
  records.sort((first, second) => first.remindsAt - second.remindsAt);
  const dueCount = records.filter(({ remindsAt }) => remindsAt <= now).length;
  return records.slice(0, dueCount + MAX_PENDING_REMINDER_COUNT);
}
