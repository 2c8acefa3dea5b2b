import { Paper, Table, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { PreviewRow } from '../../api/generated';
import { APPEARANCE_BY_ACTION } from '../../components/imports/appearance';
import { StatusBadge } from '../../components/StatusBadge';
import { useDistrictTime } from '../../hooks/useDistrictTime';
import { useValueLabel } from './useValueLabel';

const ISO_DATE = /^\d{4}-\d\d-\d\d$/;
const ISO_INSTANT = /^\d{4}-\d\d-\d\dT\d\d:\d\d[+-]\d\d:\d\d$/;

type Props = { rows: PreviewRow[]; detailLabels: string[] };

export function PreviewTable({ rows, detailLabels }: Props): ReactElement {
  const { t } = useTranslation(['imports', 'importResults']);
  const { formatDate, formatDateTime } = useDistrictTime();
  const getValueLabel = useValueLabel();

  function formatValue(text: string): string {
    if (ISO_DATE.test(text)) return formatDate(text);
    if (ISO_INSTANT.test(text)) return formatDateTime(text);
    return text.split(', ').map(getValueLabel).join(', ');
  }

  return (
    <Paper px="xs" py={4}>
      <Table.ScrollContainer
        minWidth={720}
        type="native"
        tabIndex={0}
        role="region"
        aria-label={t('preview.table')}
      >
        <Table verticalSpacing="sm" borderColor="var(--divider)">
          <Table.Thead c="dimmed">
            <Table.Tr>
              <Table.Th w={64}>{t('preview.row')}</Table.Th>
              <Table.Th w={170}>{t('preview.result')}</Table.Th>
              <Table.Th>{t('preview.record')}</Table.Th>
              {detailLabels.map((label) => (
                <Table.Th key={label}>{label}</Table.Th>
              ))}
            </Table.Tr>
          </Table.Thead>
          <Table.Tbody>
            {rows.map((row, index) => (
              <Table.Tr key={index}>
                <Table.Td c="dimmed">{row.rowNumber}</Table.Td>
                <Table.Td>
                  <StatusBadge
                    label={t(`importResults:actions.${row.action}`)}
                    {...APPEARANCE_BY_ACTION[row.action]}
                  />
                </Table.Td>
                <Table.Td colSpan={row.message ? detailLabels.length + 1 : 1}>
                  <Text size="sm" fw={500}>
                    {ISO_DATE.test(row.title) ? formatDate(row.title) : row.title}
                  </Text>
                  {row.message && (
                    <Text size="sm" c="red">
                      {row.column ? `${row.column}: ${row.message}` : row.message}
                    </Text>
                  )}
                  {row.changedFields.length > 0 && (
                    <Text size="xs" c="dimmed">
                      {t('preview.changedFields', { fields: row.changedFields.join(', ') })}
                    </Text>
                  )}
                </Table.Td>
                {row.details.map((text, detailIndex) => (
                  <Table.Td key={detailLabels[detailIndex]}>{formatValue(text)}</Table.Td>
                ))}
              </Table.Tr>
            ))}
          </Table.Tbody>
        </Table>
      </Table.ScrollContainer>
    </Paper>
  );
}
