import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { DocumentViewer } from '../../components/documents/DocumentViewer';
import { NotFoundState, QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { downloadIssue } from '../../sync/magazineDownloads';
import { useIssues } from './useIssues';

export function MagazineIssueScreen({ route }: StaticScreenProps<{ id: string }>): ReactElement {
  const { t } = useTranslation();
  const issuesQuery = useIssues();
  const issue = issuesQuery.data?.find(({ id }) => id === route.params.id);

  if (!issue) {
    return (
      <Screen title={t('magazine.title')}>
        <QueryBoundary query={issuesQuery}>{() => <NotFoundState />}</QueryBoundary>
      </Screen>
    );
  }
  return (
    <DocumentViewer
      key={issue.document.id}
      title={t('magazine.issue', { number: issue.number, year: issue.year })}
      sharedTitle={`${t('magazine.title')} ${issue.number}/${issue.year}`}
      document={issue.document}
      directory="permanent"
      downloadFile={() => downloadIssue(issue)}
    />
  );
}
