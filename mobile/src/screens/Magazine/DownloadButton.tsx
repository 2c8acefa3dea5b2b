import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { confirmAction } from '../../components/Dialog';
import { IconButton } from '../../components/IconButton';
import { showErrorToast, showSuccessToast } from '../../components/Toast';
import { useIsOnline } from '../../storage/connectionStore';
import { cancelDownload, DownloadCancelledError } from '../../sync/documentDownloads';
import { downloadIssue, removeIssue } from '../../sync/magazineDownloads';
import { formatFileSize } from '../../utils/documentFormat';
import type { Issue } from './issues';

type DownloadButtonProps = { issue: Issue; isDownloading: boolean };

/** Downloads, cancels or removes, according to the issue's state. */
export function DownloadButton({ issue, isDownloading }: DownloadButtonProps): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const values = {
    number: issue.number,
    year: issue.year,
    size: formatFileSize(issue.document.byteCount),
  };

  const handleDownload = async (): Promise<void> => {
    try {
      await downloadIssue(issue);
      showSuccessToast(t('magazine.downloadFinished', values));
    } catch (error) {
      if (error instanceof DownloadCancelledError) return;
      showErrorToast(t(`documents.failures.${isOnline ? 'interrupted' : 'offline'}.message`));
    }
  };

  const handleRemove = async (): Promise<void> => {
    const isConfirmed = await confirmAction({
      title: t('magazine.removeTitle', values),
      message: t('magazine.removeMessage', values),
      confirmTitle: t('magazine.remove'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    removeIssue(issue.id);
    showSuccessToast(t('magazine.removed'));
  };

  if (isDownloading) {
    return (
      <IconButton
        icon="close"
        label={t('magazine.cancelLabel', values)}
        onPress={() => cancelDownload(issue.document.id)}
      />
    );
  }
  return issue.isDownloaded ? (
    <IconButton
      icon="trash-outline"
      label={t('magazine.removeLabel', values)}
      onPress={handleRemove}
    />
  ) : (
    <IconButton
      icon="download-outline"
      label={t('magazine.downloadLabel', values)}
      onPress={handleDownload}
    />
  );
}
