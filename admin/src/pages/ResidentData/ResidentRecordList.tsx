import { Button, Group, Stack, Title } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconType } from 'react-icons';
import {
  IoChatbubble,
  IoConstruct,
  IoDownloadOutline,
  IoSearch,
  IoTime,
  IoTrashOutline,
} from 'react-icons/io5';

import { eraseResidentRecords, type ResidentRecords } from '../../api/generated';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { EmptyState } from '../../components/EmptyState';
import { ListRow, RowList } from '../../components/list/ListRow';
import { showSuccess } from '../../components/toasts';
import { useDistrictTime } from '../../hooks/useDistrictTime';

type RecordSummary = { id: string; title: string; details: string };
type GroupProps = { title: string; icon: IconType; summaries: RecordSummary[] };

function RecordGroup({ title, icon, summaries }: GroupProps): ReactElement | null {
  if (summaries.length === 0) return null;
  return (
    <Stack gap="xs">
      <Title order={3} size="md" c="dimmed">
        {title}
      </Title>
      <RowList>
        {summaries.map((summary) => (
          <ListRow key={summary.id} icon={icon} title={summary.title} subtitle={summary.details} />
        ))}
      </RowList>
    </Stack>
  );
}

type Props = { contact: string; records: ResidentRecords; onErased: () => void };

export function ResidentRecordList({ contact, records, onErased }: Props): ReactElement {
  const { t } = useTranslation('residentData');
  const { formatDateTime } = useDistrictTime();
  const [isConfirming, confirmation] = useDisclosure();
  const { appointments, reports, suggestions } = records;

  if (appointments.length + reports.length + suggestions.length === 0) {
    return (
      <EmptyState icon={IoSearch} title={t('emptyTitle')} text={t('emptyText', { contact })} />
    );
  }

  async function eraseRecords(): Promise<void> {
    await eraseResidentRecords({ body: { contact } });
    showSuccess(t('erased'));
    onErased();
  }

  const exportJson = JSON.stringify({ contact, ...records }, null, 2);

  return (
    <Stack>
      <Group justify="space-between">
        <Title order={2}>{t('resultTitle', { contact })}</Title>
        <Group gap="xs">
          <Button
            component="a"
            href={`data:application/json;charset=utf-8,${encodeURIComponent(exportJson)}`}
            download="resident-records.json"
            variant="default"
            leftSection={<IoDownloadOutline aria-hidden />}
          >
            {t('export')}
          </Button>
          <Button
            color="red"
            variant="light"
            leftSection={<IoTrashOutline aria-hidden />}
            onClick={confirmation.open}
          >
            {t('erase')}
          </Button>
        </Group>
      </Group>
      <RecordGroup
        title={t('appointments', { total: appointments.length })}
        icon={IoTime}
        summaries={appointments.map((appointment) => ({
          id: appointment.id,
          title: `${appointment.name} · ${appointment.counter.name}`,
          details: `${appointment.code} · ${formatDateTime(appointment.start)}`,
        }))}
      />
      <RecordGroup
        title={t('reports', { total: reports.length })}
        icon={IoConstruct}
        summaries={reports.map((report) => ({
          id: report.id,
          title: report.description,
          details: `${report.id} · ${formatDateTime(report.createdAt)}`,
        }))}
      />
      <RecordGroup
        title={t('suggestions', { total: suggestions.length })}
        icon={IoChatbubble}
        summaries={suggestions.map((suggestion) => ({
          id: suggestion.id,
          title: suggestion.text,
          details: formatDateTime(suggestion.createdAt),
        }))}
      />
      {isConfirming && (
        <ConfirmDialog
          title={t('confirmTitle', { contact })}
          confirmLabel={t('erase')}
          isDestructive
          onConfirm={eraseRecords}
          onClose={confirmation.close}
        >
          {t('confirmText')}
        </ConfirmDialog>
      )}
    </Stack>
  );
}
