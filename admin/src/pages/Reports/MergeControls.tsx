import { Anchor } from '@mantine/core';
import { useMutation } from '@tanstack/react-query';
import { Fragment, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoCopyOutline, IoGitMergeOutline } from 'react-icons/io5';

import type { AdminReport } from '../../api/generated';
import { unmergeReportMutation } from '../../api/generated/@tanstack/react-query.gen';
import { MergeDialog } from './MergeDialog';
import { FactRow } from './ReportFacts';

function TextButton({ label, onClick }: { label: string; onClick: () => void }): ReactElement {
  return (
    <Anchor component="button" type="button" inherit fw={500} onClick={onClick}>
      {label}
    </Anchor>
  );
}

type Props = { report: AdminReport; onSelectReport: (reportId: string) => void };

export function MergeControls({ report, onSelectReport }: Props): ReactElement {
  const { t } = useTranslation('reports');
  const [isDialogOpen, setIsDialogOpen] = useState(false);
  const unmerging = useMutation(unmergeReportMutation());
  const { mergedIntoId, mergedReports } = report;
  const candidateCount = report.possibleDuplicates.length;

  return (
    <>
      {mergedIntoId && (
        <FactRow icon={IoGitMergeOutline}>
          {t('merging.mergedInto')}{' '}
          <TextButton label={mergedIntoId} onClick={() => onSelectReport(mergedIntoId)} />
          {' · '}
          <TextButton
            label={t('merging.undo')}
            onClick={() => unmerging.mutate({ path: { id: report.id } })}
          />
        </FactRow>
      )}
      {mergedReports.length > 0 && (
        <FactRow icon={IoGitMergeOutline}>
          {t('merging.duplicates')}
          {mergedReports.map(({ id }) => (
            <Fragment key={id}>
              {' '}
              <TextButton label={id} onClick={() => onSelectReport(id)} />
            </Fragment>
          ))}
        </FactRow>
      )}
      {report.nextStatuses.length > 0 && (
        <FactRow icon={IoCopyOutline}>
          {candidateCount > 0 && `${t('merging.possible', { count: candidateCount })} · `}
          <TextButton
            label={t(candidateCount > 0 ? 'merging.review' : 'merging.open')}
            onClick={() => setIsDialogOpen(true)}
          />
        </FactRow>
      )}
      {isDialogOpen && <MergeDialog report={report} onClose={() => setIsDialogOpen(false)} />}
    </>
  );
}
