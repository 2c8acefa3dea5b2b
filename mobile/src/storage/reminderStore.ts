import { createPersistedStore } from './createPersistedStore';

const MAX_CHOICE_COUNT = 500;

/** A reminder that was handed to the system. Times are epoch milliseconds. */
export type ReminderRecord = {
  /** `<kind>:<entity ID>`, which is also the ID of the local notification. */
  id: string;
  startsAt: number;
  remindsAt: number;
  title: string;
  body: string;
  /** The deep link that a tap opens. */
  path: string;
};

export type ReminderState = {
  /** The reminders that the user has turned on or off one by one, oldest first. */
  choicesById: Record<string, boolean>;
  isAlwaysOnForSavedStreet: boolean;
  /** Written only by the reconciler. */
  records: ReminderRecord[];
};

export const useReminderStore = createPersistedStore<ReminderState>({
  name: 'reminders',
  version: 1,
  initialState: { choicesById: {}, isAlwaysOnForSavedStreet: false, records: [] },
});

export function setReminderChoice(id: string, isOn: boolean): void {
  const choices = Object.entries({ ...useReminderStore.getState().choicesById, [id]: isOn });
  useReminderStore.setState({ choicesById: Object.fromEntries(choices.slice(-MAX_CHOICE_COUNT)) });
}

/** Also forgets the dates that were turned off, so that "always" starts with every date. */
export function setAlwaysOnForSavedStreet(isAlwaysOnForSavedStreet: boolean): void {
  const choices = Object.entries(useReminderStore.getState().choicesById);
  const choicesById = Object.fromEntries(choices.filter(([, isOn]) => isOn));
  useReminderStore.setState({ isAlwaysOnForSavedStreet, choicesById });
}
