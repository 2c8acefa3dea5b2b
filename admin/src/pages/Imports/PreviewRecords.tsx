import { Group, Pagination, Text } from '@mantine/core';
import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { Action, ImportPreview } from '../../api/generated';
import { DistrictMap } from '../../components/DistrictMap/DistrictMap';
import { APPEARANCE_BY_ACTION } from '../../components/imports/appearance';
import { listActionCounts } from '../../components/imports/summary';
import { FilterChips } from '../../components/list/FilterChips';
import { PreviewTable } from './PreviewTable';

const PAGE_SIZE = 25;

/** The server counts a released record as missing. */
function matchesAction(item: { action: Action }, action: Action | undefined): boolean {
  return !action || (item.action === 'released' ? 'missing' : item.action) === action;
}

export function PreviewRecords({ preview }: { preview: ImportPreview }): ReactElement {
  const { t } = useTranslation(['imports', 'importResults', 'common']);
  const [action, setAction] = useState<Action>();
  const [page, setPage] = useState(1);
  const counts = listActionCounts(preview.summary);
  const rows = preview.rows.filter((row) => matchesAction(row, action));
  const totalCount = counts
    .filter((item) => matchesAction(item, action))
    .reduce((sum, { count }) => sum + count, 0);
  const pins = useMemo(
    () =>
      preview.pins
        .filter((pin) => matchesAction(pin, action))
        .map((pin, index) => ({
          id: String(index),
          lat: pin.lat,
          lng: pin.lng,
          label: pin.isApproximate ? t('preview.approximate', { title: pin.title }) : pin.title,
          ...APPEARANCE_BY_ACTION[pin.action],
        })),
    [preview.pins, action, t],
  );

  return (
    <>
      <FilterChips<Action | undefined>
        options={[
          { value: undefined, label: t('common:all') },
          ...counts.map(({ action: value, count }) => ({
            value,
            count,
            label: t(`importResults:actions.${value}`),
          })),
        ]}
        value={action}
        onChange={(value) => {
          setAction(value);
          setPage(1);
        }}
      />
      {pins.length > 0 && <DistrictMap label={t('preview.map')} pins={pins} height={320} />}
      {pins.length > 0 && preview.pins.some((pin) => pin.isApproximate) && (
        <Text size="sm" c="dimmed">
          {t('preview.approximateHint')}
        </Text>
      )}
      <PreviewTable
        rows={rows.slice((page - 1) * PAGE_SIZE, page * PAGE_SIZE)}
        detailLabels={preview.detailLabels}
      />
      <Group justify="space-between">
        <Pagination
          total={Math.ceil(rows.length / PAGE_SIZE)}
          value={page}
          onChange={setPage}
          withControls={false}
          hideWithOnePage
          getItemProps={(number) => ({ 'aria-label': t('preview.page', { number }) })}
        />
        {rows.length < totalCount && (
          <Text size="sm" c="dimmed">
            {t('preview.sample', { shownCount: rows.length, totalCount })}
          </Text>
        )}
      </Group>
    </>
  );
}
