import { NativeSelect, type NativeSelectProps } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { listAdminDepartmentsOptions } from '../../api/generated/@tanstack/react-query.gen';
import { getErrorMessage } from '../../api/problems';

/** Chooses an optional department. The empty string stands for none. */
export function DepartmentSelect(props: NativeSelectProps): ReactElement {
  const { t } = useTranslation('fields');
  const { data, error } = useQuery(listAdminDepartmentsOptions());
  const options = data?.items.map(({ id, name }) => ({ value: id, label: name })) ?? [];

  return (
    <NativeSelect
      label={t('department')}
      data={[{ value: '', label: t('noDepartment') }, ...options]}
      disabled={!data}
      {...props}
      error={props.error ?? (error && getErrorMessage(error))}
    />
  );
}
