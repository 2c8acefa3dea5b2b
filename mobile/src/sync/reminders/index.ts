export { requestNotificationPermission as requestReminderPermission } from '../notificationPermission';
export type { ReminderTarget } from './reminderPlan';
export { createCleaningTarget, createContainerTarget } from './reminderTargets';
