import { Button, Checkbox, Text } from '@mantine/core';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoDownloadOutline } from 'react-icons/io5';

import { listAdminReports, type QueuedReport } from '../../api/generated';
import { DetailPanel } from '../../components/DetailPanel';
import { UnsavedChangesGuard } from '../../components/form/UnsavedChangesGuard';
import { PagedList } from '../../components/list/PagedList';
import { SearchField } from '../../components/list/SearchField';
import { Page } from '../../components/Page';
import { QueueEmptyState } from './QueueEmptyState';
import { QueueMap } from './QueueMap';
import { QueueToolbar } from './QueueToolbar';
import { ReportPanel } from './ReportPanel';
import { ReportRow } from './ReportRow';
import { SpamBar } from './SpamBar';
import { convertToSearchParams, useReportFilter } from './useReportFilter';
import { useSelectedReport } from './useSelectedReport';

function isRejectable({ status, mergedIntoId }: QueuedReport): boolean {
  return !mergedIntoId && (status === 'sent' || status === 'accepted');
}

export function ReportQueuePage(): ReactElement {
  const { t, i18n } = useTranslation('reports');
  const [filter, changeFilter] = useReportFilter();
  const { selectedId, isSelectedByUser, selectReport } = useSelectedReport(filter);
  // Held here, so that looking at another report does not discard a typed note.
  const [notesById, setNotesById] = useState<Record<string, string>>({});
  // `null` while the list shows no checkboxes.
  const [spamIds, setSpamIds] = useState<string[] | null>(null);
  const exportParameters = convertToSearchParams({ ...filter, language: i18n.language });

  function renderSpamCheckbox(report: QueuedReport, checkedIds: string[]): ReactElement {
    const otherIds = checkedIds.filter((id) => id !== report.id);
    return (
      <Checkbox
        aria-label={t('spam.select', { id: report.id })}
        disabled={!isRejectable(report)}
        checked={checkedIds.includes(report.id)}
        onChange={(event) =>
          setSpamIds(event.currentTarget.checked ? [...otherIds, report.id] : otherIds)
        }
      />
    );
  }

  return (
    <Page
      title={t('title')}
      actions={
        <>
          <SearchField
            label={t('search')}
            value={filter.query}
            onChange={(query) => changeFilter({ query })}
          />
          <Button
            component="a"
            href={`/api/v1/admin/reports/export?${exportParameters}`}
            download
            variant="default"
            bd="none"
            leftSection={<IoDownloadOutline size={18} aria-hidden />}
          >
            {t('export')}
          </Button>
        </>
      }
      panel={
        selectedId && (
          <DetailPanel key={selectedId} autoFocus={isSelectedByUser}>
            <ReportPanel
              reportId={selectedId}
              note={notesById[selectedId] ?? ''}
              onNoteChange={(note) => setNotesById((notes) => ({ ...notes, [selectedId]: note }))}
              onSelectReport={selectReport}
            />
          </DetailPanel>
        )
      }
    >
      <QueueToolbar filter={filter} onChange={changeFilter} onSelectSpam={() => setSpamIds([])} />
      {filter.queue === 'overdue' && <Text c="dimmed">{t('overdueHint')}</Text>}
      <QueueMap filter={filter} selectedId={selectedId} onSelect={selectReport} />
      {spamIds && <SpamBar reportIds={spamIds} onClose={() => setSpamIds(null)} />}
      <PagedList
        queryKey={['reports', filter]}
        fetchPage={(cursor) => listAdminReports({ query: { ...filter, cursor } })}
        emptyState={<QueueEmptyState />}
        renderRow={(report) => (
          <ReportRow
            report={report}
            isSelected={report.id === selectedId}
            onClick={() => selectReport(report.id)}
            leading={spamIds && renderSpamCheckbox(report, spamIds)}
          />
        )}
      />
      <UnsavedChangesGuard isDirty={Object.values(notesById).some(Boolean)} />
    </Page>
  );
}
