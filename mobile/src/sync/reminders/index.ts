export type { ReminderTarget } from './reminderPlan';
export { createCleaningTarget, createContainerTarget } from './reminderTargets';
