import type { StaticScreenProps } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { DocumentViewer } from '../../components/documents/DocumentViewer';
import { getAvailableData, NotFoundState, QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { cancelDownload, downloadDocument } from '../../sync/documentDownloads';
import { useNotice } from './useNotice';

type Props = StaticScreenProps<{ id: string; documentId: string }>;

export function NoticeAttachmentScreen({ route }: Props): ReactElement {
  const { t } = useTranslation();
  const { id, documentId } = route.params;
  const noticeQuery = useNotice(id);
  const attachment = getAvailableData(noticeQuery)?.attachments.find(
    (candidate) => candidate.documentId === documentId,
  );
  const document = attachment?.document;

  // No other screen shows this download, so it must not go on using mobile data.
  useEffect(() => () => cancelDownload(documentId), [documentId]);

  if (!document) {
    return (
      <Screen title={t('notices.attachment')}>
        <QueryBoundary query={noticeQuery}>{() => <NotFoundState />}</QueryBoundary>
      </Screen>
    );
  }
  return (
    <DocumentViewer
      key={document.id}
      // A name can be several lines long, which would leave little room for the pages.
      title={t('notices.attachment')}
      sharedTitle={attachment.name}
      document={document}
      directory="cache"
      downloadFile={() => downloadDocument(document, 'cache')}
    />
  );
}
