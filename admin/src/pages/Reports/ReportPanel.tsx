import { Anchor, Image, SimpleGrid, Stack, Text } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { AdminReport } from '../../api/generated';
import { getAdminReportOptions } from '../../api/generated/@tanstack/react-query.gen';
import { PanelHeader } from '../../components/DetailPanel';
import { QueryBoundary } from '../../components/QueryBoundary';
import { MergeControls } from './MergeControls';
import { ReplyForm } from './ReplyForm';
import { ReportFacts } from './ReportFacts';
import { ReportHistory } from './ReportHistory';
import { ReportStatusBadge } from './ReportStatusBadge';

const PHOTO_HEIGHTS_BY_COUNT = [0, 190, 150, 112];

function ReportPhotos({ report }: { report: AdminReport }): ReactElement {
  const { t } = useTranslation('reports');
  const photoCount = report.photoUrls.length;

  return (
    <SimpleGrid cols={photoCount} spacing="xs">
      {report.photoUrls.map((url, index) => (
        <Anchor key={url} href={url} target="_blank" rel="noreferrer">
          <Image
            src={report.thumbnailUrls[index]}
            alt={t('photo', { number: index + 1 })}
            h={PHOTO_HEIGHTS_BY_COUNT[photoCount]}
            radius="md"
          />
        </Anchor>
      ))}
    </SimpleGrid>
  );
}

type Props = {
  reportId: string;
  note: string;
  onNoteChange: (note: string) => void;
  onSelectReport: (reportId: string) => void;
};

export function ReportPanel({ reportId, note, onNoteChange, onSelectReport }: Props): ReactElement {
  const reportQuery = useQuery(getAdminReportOptions({ path: { id: reportId } }));

  return (
    <QueryBoundary query={reportQuery}>
      {(report) => (
        <Stack gap="sm">
          <PanelHeader title={report.id} badge={<ReportStatusBadge status={report.status} />} />
          {report.photoUrls.length > 0 && <ReportPhotos report={report} />}
          <Text size="lg" lh={1.4} style={{ whiteSpace: 'pre-line', overflowWrap: 'anywhere' }}>
            {report.description}
          </Text>
          <Stack gap={6}>
            <ReportFacts report={report} />
            <MergeControls report={report} onSelectReport={onSelectReport} />
          </Stack>
          {report.nextStatuses.length > 0 && (
            <ReplyForm report={report} note={note} onNoteChange={onNoteChange} />
          )}
          <ReportHistory history={report.history} />
        </Stack>
      )}
    </QueryBoundary>
  );
}
