import { Alert, Group, List, Stack, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoWarning } from 'react-icons/io5';

import type { Action, ImportSummary } from '../../api/generated';
import { joinDetails } from '../../utils/joinDetails';
import { StatusBadge } from '../StatusBadge';
import { APPEARANCE_BY_ACTION } from './appearance';
import { listActionCounts } from './summary';

type Props = { summary: ImportSummary };

export function SummaryBadges({ summary }: Props): ReactElement {
  const { t, i18n } = useTranslation('importResults');
  const getLabel = (action: Action): string =>
    action === 'rejected' ? t('skipped') : t(`actions.${action}`);

  return (
    <Group gap={6}>
      {listActionCounts(summary).map(({ action, count }) => (
        <StatusBadge
          key={action}
          label={`${getLabel(action)} ${count.toLocaleString(i18n.language)}`}
          {...APPEARANCE_BY_ACTION[action]}
        />
      ))}
    </Group>
  );
}

export function SummaryWarnings({ summary }: Props): ReactElement {
  return (
    <>
      {summary.warnings?.map((warning) => (
        <Alert key={warning} color="yellow" icon={<IoWarning size={20} aria-hidden />}>
          {warning}
        </Alert>
      ))}
    </>
  );
}

/** What a finished import did, with the rows that it skipped. */
export function SummaryDetails({ summary }: Props): ReactElement {
  const { t } = useTranslation('importResults');
  const unlistedCount = (summary.rejectedCount ?? 0) - summary.rejectedRows.length;

  return (
    <Stack gap="sm">
      <SummaryBadges summary={summary} />
      <SummaryWarnings summary={summary} />
      {summary.rejectedRows.length > 0 && (
        <List listStyleType="none" p={0} spacing="sm" aria-label={t('skippedRows')}>
          {summary.rejectedRows.map(({ rowNumber, column, message }) => (
            <List.Item key={rowNumber}>
              <Text component="span" display="block" size="sm" fw={500}>
                {joinDetails(t('row', { rowNumber }), column)}
              </Text>
              <Text component="span" size="sm" c="dimmed" style={{ overflowWrap: 'anywhere' }}>
                {message}
              </Text>
            </List.Item>
          ))}
        </List>
      )}
      {unlistedCount > 0 && (
        <Text size="sm" c="dimmed">
          {t('unlistedRows', { rowCount: unlistedCount })}
        </Text>
      )}
    </Stack>
  );
}
