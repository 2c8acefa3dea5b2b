import { ActionIcon, Button, Group, NativeSelect, Popover, Stack, Tooltip } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoChatboxEllipsesOutline, IoCheckboxOutline, IoOptionsOutline } from 'react-icons/io5';
import { Link } from 'react-router';

import {
  getReportCountsOptions,
  listAdminDepartmentsOptions,
} from '../../api/generated/@tanstack/react-query.gen';
import { zReportCategory, zReportQueue } from '../../api/generated/zod.gen';
import { POLL_INTERVAL_MS } from '../../api/polling';
import { FilterChips } from '../../components/list/FilterChips';
import type { ReportFilter } from './useReportFilter';

const ICON_BUTTON_PROPS = { variant: 'default', radius: 'xl', size: 36, bd: 'none' } as const;

type FilterProps = { filter: ReportFilter; onChange: (change: ReportFilter) => void };

function FilterPopover({ filter, onChange }: FilterProps): ReactElement {
  const { t } = useTranslation(['reports', 'common']);
  const departments = useQuery(listAdminDepartmentsOptions()).data?.items ?? [];
  const activeCount = [filter.category, filter.departmentId].filter(Boolean).length;

  return (
    <Popover position="bottom-end" width={300} radius="lg" shadow="md" trapFocus returnFocus>
      <Popover.Target>
        <Button
          variant={activeCount ? 'light' : 'default'}
          bd="none"
          px={14}
          leftSection={<IoOptionsOutline size={18} aria-hidden />}
        >
          {activeCount ? `${t('filters')} ${activeCount}` : t('filters')}
        </Button>
      </Popover.Target>
      <Popover.Dropdown p="sm" bg="var(--card)">
        <Stack gap="xs">
          <NativeSelect
            label={t('category')}
            data={[
              { value: '', label: t('common:all') },
              ...zReportCategory.options.map((value) => ({
                value,
                label: t(`categories.${value}`),
              })),
            ]}
            value={filter.category ?? ''}
            onChange={(event) =>
              onChange({ category: zReportCategory.safeParse(event.currentTarget.value).data })
            }
          />
          <NativeSelect
            label={t('department')}
            data={[
              { value: '', label: t('common:all') },
              ...departments.map(({ id, name }) => ({ value: id, label: name })),
            ]}
            value={filter.departmentId ?? ''}
            onChange={(event) => onChange({ departmentId: event.currentTarget.value })}
          />
        </Stack>
      </Popover.Dropdown>
    </Popover>
  );
}

export function QueueToolbar(props: FilterProps & { onSelectSpam: () => void }): ReactElement {
  const { filter, onChange, onSelectSpam } = props;
  const { t } = useTranslation('reports');
  const counts = useQuery({ ...getReportCountsOptions(), refetchInterval: POLL_INTERVAL_MS }).data;
  const countsByQueue = { ...counts, in_progress: counts?.inProgress, closed: undefined };

  return (
    <Group justify="space-between" gap="xs">
      <FilterChips
        options={zReportQueue.options.map((value) => ({
          value,
          label: t(`queues.${value}`),
          count: countsByQueue[value],
        }))}
        value={filter.queue}
        onChange={(queue) => onChange({ queue, query: undefined })}
      />
      <Group gap="xs">
        <FilterPopover filter={filter} onChange={onChange} />
        <Tooltip label={t('spam.start')}>
          <ActionIcon {...ICON_BUTTON_PROPS} aria-label={t('spam.start')} onClick={onSelectSpam}>
            <IoCheckboxOutline size={18} aria-hidden />
          </ActionIcon>
        </Tooltip>
        <Tooltip label={t('templates.title')}>
          <ActionIcon
            {...ICON_BUTTON_PROPS}
            component={Link}
            to="templates"
            aria-label={t('templates.title')}
          >
            <IoChatboxEllipsesOutline size={18} aria-hidden />
          </ActionIcon>
        </Tooltip>
      </Group>
    </Group>
  );
}
