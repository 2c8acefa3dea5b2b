import { createPersistedStore } from './createPersistedStore';

/** The documents that the user has ticked in each guide, by name: the office can reorder them. */
export const useChecklistStore = createPersistedStore<Record<string, string[] | undefined>>({
  name: 'checklists',
  version: 1,
  initialState: {},
});

export function toggleChecklistItem(situationId: string, documentName: string): void {
  const checkedNames = useChecklistStore.getState()[situationId] ?? [];
  useChecklistStore.setState({
    [situationId]: checkedNames.includes(documentName)
      ? checkedNames.filter((name) => name !== documentName)
      : [...checkedNames, documentName],
  });
}
