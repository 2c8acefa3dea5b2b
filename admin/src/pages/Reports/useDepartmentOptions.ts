import { useQuery } from '@tanstack/react-query';

import { listAssignableDepartmentsOptions } from '../../api/generated/@tanstack/react-query.gen';

/** Options for a select, led by one with `emptyLabel` that stands for no department. */
export function useDepartmentOptions(emptyLabel: string): { value: string; label: string }[] {
  const departments = useQuery(listAssignableDepartmentsOptions()).data?.items ?? [];
  return [
    { value: '', label: emptyLabel },
    ...departments.map(({ id, name }) => ({ value: id, label: name })),
  ];
}
