import { Button, NativeSelect, Stack, Text, Textarea } from '@mantine/core';
import { useMutation, useQuery } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { changeReportStatus, type AdminReport, type ReportStatus } from '../../api/generated';
import {
  assignReportDepartmentMutation,
  getAdminReportQueryKey,
  listReplyTemplatesOptions,
} from '../../api/generated/@tanstack/react-query.gen';
import { zReplyTemplateWrite } from '../../api/generated/zod.gen';
import { queryClient } from '../../api/queryClient';
import { ConfirmDialog } from '../../components/ConfirmDialog';
import { DepartmentSelect } from '../../components/form/DepartmentSelect';
import { showSuccess } from '../../components/toasts';

function storeReport(report: AdminReport): void {
  queryClient.setQueryData(getAdminReportQueryKey({ path: { id: report.id } }), report);
}

function DepartmentAssignment({ report }: { report: AdminReport }): ReactElement {
  const assignment = useMutation({
    ...assignReportDepartmentMutation(),
    // Arrow keys change a closed select once per press; the requests must arrive in that order.
    scope: { id: 'reportDepartment' },
    onSuccess: storeReport,
  });
  const { departmentId } = assignment.isPending ? assignment.variables.body : report;

  return (
    <DepartmentSelect
      value={departmentId ?? ''}
      onChange={(event) =>
        assignment.mutate({
          path: { id: report.id },
          body: { departmentId: event.currentTarget.value || null },
        })
      }
    />
  );
}

type Props = { report: AdminReport; note: string; onNoteChange: (note: string) => void };

export function ReplyForm({ report, note, onNoteChange }: Props): ReactElement {
  const { t } = useTranslation('reports');
  const templates = useQuery(listReplyTemplatesOptions()).data?.items ?? [];
  const [isRejecting, setIsRejecting] = useState(false);
  const forwardStatus = report.nextStatuses.find(
    (status) => status !== 'rejected' && status !== 'sent',
  );

  async function sendStatus(status: ReportStatus): Promise<void> {
    const { data } = await changeReportStatus({ path: { id: report.id }, body: { status, note } });
    storeReport(data);
    onNoteChange('');
    setIsRejecting(false);
    showSuccess(t('reply.done', { id: report.id, status: t(`statuses.${status}`) }));
  }
  const statusChange = useMutation({ mutationFn: sendStatus });

  return (
    <Stack gap="sm">
      <DepartmentAssignment report={report} />
      <NativeSelect
        label={t('reply.template')}
        data={[
          { value: '', label: t('reply.noTemplate') },
          ...templates.map(({ id, title }) => ({ value: id, label: title })),
        ]}
        value={templates.find(({ text }) => text === note)?.id ?? ''}
        onChange={(event) =>
          onNoteChange(templates.find(({ id }) => id === event.currentTarget.value)?.text ?? '')
        }
      />
      <Textarea
        label={t('reply.note')}
        placeholder={t('reply.notePlaceholder')}
        maxLength={zReplyTemplateWrite.shape.text.maxLength ?? undefined}
        value={note}
        onChange={(event) => onNoteChange(event.currentTarget.value)}
      />
      {forwardStatus && (
        <Button
          size="md"
          fz="sm"
          radius="md"
          loading={statusChange.isPending}
          onClick={(event) => {
            // The button then offers the next status, which a double click must not choose.
            if (event.detail < 2) statusChange.mutate(forwardStatus);
          }}
        >
          {t(`reply.${forwardStatus}`)}
        </Button>
      )}
      {report.nextStatuses.includes('rejected') && (
        <Button variant="subtle" color="red" radius="md" onClick={() => setIsRejecting(true)}>
          {t('reply.rejected')}
        </Button>
      )}
      {isRejecting && (
        <ConfirmDialog
          title={t('reply.rejectTitle', { id: report.id })}
          confirmLabel={t('reply.rejected')}
          isDestructive
          onConfirm={() => sendStatus('rejected')}
          onClose={() => setIsRejecting(false)}
        >
          <Text style={{ whiteSpace: 'pre-line' }}>{note.trim() || t('reply.noReason')}</Text>
        </ConfirmDialog>
      )}
    </Stack>
  );
}
