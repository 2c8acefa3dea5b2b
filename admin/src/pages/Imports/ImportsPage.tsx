import { Box, SimpleGrid, Stack, Text, Title } from '@mantine/core';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IoTime } from 'react-icons/io5';

import { type ImportRunRead, listImportRuns } from '../../api/generated';
import { zKindName } from '../../api/generated/zod.gen';
import { DetailPanel, PanelHeader } from '../../components/DetailPanel';
import { EmptyState } from '../../components/EmptyState';
import { APPEARANCE_BY_KIND } from '../../components/imports/appearance';
import { SummaryBadges, SummaryDetails } from '../../components/imports/ImportSummary';
import { ListRow, RowList } from '../../components/list/ListRow';
import { PagedList } from '../../components/list/PagedList';
import { Page } from '../../components/Page';
import { useDistrictTime } from '../../hooks/useDistrictTime';

const KIND_COLUMNS = [zKindName.options.slice(0, 5), zKindName.options.slice(5)];

export function ImportsPage(): ReactElement {
  const { t } = useTranslation(['imports', 'importResults']);
  const { formatDateTime } = useDistrictTime();
  const [selectedRun, setSelectedRun] = useState<ImportRunRead>();

  function describeRun({ kind, createdAt, staffName }: ImportRunRead): string {
    const author = staffName ?? t('history.commandLine');
    return `${t(`importResults:kinds.${kind}`)} · ${formatDateTime(createdAt)} · ${author}`;
  }

  const panel = selectedRun && (
    <DetailPanel key={selectedRun.id}>
      <Stack gap="sm">
        <PanelHeader title={selectedRun.fileName} onClose={() => setSelectedRun(undefined)} />
        <Text size="sm" c="dimmed">
          {describeRun(selectedRun)}
        </Text>
        <Text size="sm" c="dimmed">
          {t('mapping.source')}: {selectedRun.source}
        </Text>
        <SummaryDetails summary={selectedRun.summary} />
      </Stack>
    </DetailPanel>
  );

  return (
    <Page title={t('title')} subtitle={t('subtitle')} panel={panel}>
      <SimpleGrid type="container" cols={{ base: 1, '600px': 2 }} spacing="sm">
        {KIND_COLUMNS.map((kinds) => (
          <RowList key={kinds[0]}>
            {kinds.map((kind) => (
              <ListRow
                key={kind}
                to={kind}
                title={t(`importResults:kinds.${kind}`)}
                subtitle={t(`kindHints.${kind}`)}
                {...APPEARANCE_BY_KIND[kind]}
              />
            ))}
          </RowList>
        ))}
      </SimpleGrid>
      <Title order={2} mt="xs">
        {t('history.title')}
      </Title>
      <PagedList
        queryKey={['importRuns']}
        fetchPage={(cursor) => listImportRuns({ query: { cursor } })}
        emptyState={
          <EmptyState icon={IoTime} title={t('history.emptyTitle')} text={t('history.emptyText')} />
        }
        renderRow={(run) => (
          <ListRow
            title={run.fileName}
            subtitle={describeRun(run)}
            isSelected={run.id === selectedRun?.id}
            onClick={() => setSelectedRun(run)}
            {...APPEARANCE_BY_KIND[run.kind]}
          >
            {!selectedRun && (
              <Box visibleFrom="md">
                <SummaryBadges summary={run.summary} />
              </Box>
            )}
          </ListRow>
        )}
      />
    </Page>
  );
}
