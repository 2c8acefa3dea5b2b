import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, StyleSheet } from 'react-native';

import type { DocumentRead } from '../../api/generated';
import { useIsOnline } from '../../storage/connectionStore';
import { useDownloadProgress } from '../../storage/downloadStore';
import { SPACING } from '../../theme';
import { formatFileSize } from '../../utils/documentFormat';
import { AppText } from '../AppText';
import { TextButton } from '../Button';
import { Card } from '../Card';
import { EmptyState } from '../EmptyState';
import { useAnnouncement } from '../hooks/accessibility';
import { ProgressBar } from '../ProgressBar';
import { IconTile } from '../Tiles';

type DownloadingStateProps = { document: DocumentRead; onCancel: () => void };

export function DownloadingState({
  document,
  onCancel,
}: DownloadingStateProps): ReactElement | null {
  const { t } = useTranslation();
  const progress = useDownloadProgress(document.id);
  if (progress === undefined) return null;

  return (
    <ScrollView contentContainerStyle={styles.centered}>
      <Card style={styles.card}>
        <IconTile icon="arrow-down" />
        <AppText variant="heading" isCentered>
          {t('documents.downloading')}
        </AppText>
        <ProgressBar label={t('documents.downloading')} progress={progress} />
        <AppText variant="secondary" color="foregroundMuted" isCentered>
          {t('documents.progress', {
            percent: Math.round(progress * 100),
            size: formatFileSize(document.byteCount),
          })}
        </AppText>
        <TextButton title={t('documents.cancelDownload')} onPress={onCancel} />
      </Card>
    </ScrollView>
  );
}

type FailureStateProps = { isUnreadable: boolean; onRetry: () => void };

export function FailureState({ isUnreadable, onRetry }: FailureStateProps): ReactElement {
  const { t } = useTranslation();
  const downloadFailure = useIsOnline() ? 'interrupted' : 'offline';
  const failure = isUnreadable ? 'unreadable' : downloadFailure;
  const message = t(`documents.failures.${failure}.message`);
  useAnnouncement(message);

  return (
    <ScrollView contentContainerStyle={styles.centered}>
      <EmptyState
        artwork={{
          icon: failure === 'offline' ? 'cloud-offline' : 'alert-circle',
          palette: 'rust',
        }}
        title={t(`documents.failures.${failure}.title`)}
        message={message}
        action={{ title: t('common.tryAgain'), onPress: onRetry }}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  centered: { flexGrow: 1, justifyContent: 'center' },
  card: { alignItems: 'center', gap: SPACING.md, paddingTop: SPACING.xl },
});
