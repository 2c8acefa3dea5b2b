import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { type ReactElement, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import type { DocumentRead } from '../../api/generated';
import { getPlatformAdapters } from '../../platform';
import type { DownloadDirectory } from '../../platform/downloads';
import {
  cancelDownload,
  deleteDocument,
  DownloadCancelledError,
  getDocumentFile,
} from '../../sync/documentDownloads';
import { Button } from '../Button';
import { IconButton } from '../IconButton';
import { Screen } from '../Screen';
import { showErrorToast } from '../Toast';
import { DownloadingState, FailureState } from './DownloadStates';
import { PdfPages } from './PdfPages';

type DocumentViewerProps = {
  title: string;
  /** The name that a recipient sees; the title by default. */
  sharedTitle?: string;
  document: DocumentRead;
  directory: DownloadDirectory;
  /** Resolves when the document is in `directory`. */
  downloadFile: () => Promise<void>;
};

/** A screen that downloads and shows a PDF. Give it the document's ID as its `key`. */
export function DocumentViewer({
  title,
  sharedTitle = title,
  document,
  directory,
  downloadFile,
}: DocumentViewerProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { downloads } = getPlatformAdapters();
  const [isUnreadable, setIsUnreadable] = useState(false);
  const { mutate: startDownload, isSuccess, error } = useMutation({ mutationFn: downloadFile });
  const hasFailed = error !== null && !(error instanceof DownloadCancelledError);
  const file = getDocumentFile(document, directory);

  useEffect(() => startDownload(), [startDownload]);

  const handleRetry = (): void => {
    if (isUnreadable) deleteDocument(document, directory);
    setIsUnreadable(false);
    startDownload();
  };

  const handleCancel = (): void => {
    navigation.goBack();
    cancelDownload(document.id);
  };

  const handleShare = (): void => {
    downloads.sharePdf(file, sharedTitle).catch(() => showErrorToast(t('documents.shareFailed')));
  };

  const renderContent = (): ReactElement => {
    if (hasFailed || isUnreadable) {
      return <FailureState isUnreadable={isUnreadable} onRetry={handleRetry} />;
    }
    if (!isSuccess) return <DownloadingState document={document} onCancel={handleCancel} />;
    return (
      <PdfPages
        uri={downloads.getFileUri(file)}
        pageCount={document.pageCount}
        onError={() => setIsUnreadable(true)}
      />
    );
  };

  return (
    <Screen
      title={title}
      isScrollable={false}
      isHeaderAlwaysPinned
      actions={
        isSuccess && (
          <IconButton icon="share-outline" label={t('common.share')} onPress={handleShare} />
        )
      }
      footer={
        <Button
          title={t('documents.readAsText')}
          icon="text"
          variant="secondary"
          onPress={() => navigation.navigate('DocumentText', { id: document.id })}
        />
      }
    >
      {renderContent()}
    </Screen>
  );
}
