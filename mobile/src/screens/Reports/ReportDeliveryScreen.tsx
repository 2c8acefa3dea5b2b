import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Button, TextButton } from '../../components/Button';
import { Card, ListGroup } from '../../components/Card';
import { confirmAction } from '../../components/Dialog';
import { playSuccessHaptic } from '../../components/haptics';
import { useNow } from '../../components/hooks/useNow';
import { ProgressBar } from '../../components/ProgressBar';
import { ResultHeader } from '../../components/ResultHeader';
import { Screen } from '../../components/Screen';
import {
  deleteLocalReport,
  type LocalReport,
  useLocalReportStore,
} from '../../storage/localReportStore';
import { requestNotificationPermission } from '../../sync/notificationPermission';
import { flushReportQueue, useUploadStore } from '../../sync/reportQueue';
import { useTheme } from '../../theme';
import { formatDateTime } from '../../utils/dateFormat';
import { joinSpokenParts, spellCharacters } from '../../utils/text';
import { STATUS_APPEARANCES } from './appearance';
import { LocalReportRow } from './ReportRows';

function SentReport({ id }: { id: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const { isLargeText } = useTheme();
  const idLabel = t('reports.delivery.reportId');
  useEffect(() => {
    playSuccessHaptic();
    void requestNotificationPermission();
  }, []);

  return (
    <Screen
      secondaryAction={
        <Button
          title={t('reports.delivery.viewProgress')}
          variant="secondary"
          onPress={() => navigation.dispatch(StackActions.replace('ReportDetail', { id }))}
        />
      }
      footer={<Button title={t('common.done')} onPress={navigation.goBack} />}
    >
      <ResultHeader
        icon="checkmark"
        tone="primary"
        title={t('reports.delivery.sentTitle')}
        message={t('reports.delivery.sentMessage')}
      />
      <Card accessible aria-label={joinSpokenParts(idLabel, spellCharacters(id.replace('-', ' ')))}>
        <AppText variant="secondary" color="foregroundMuted" isCentered>
          {idLabel}
        </AppText>
        <AppText variant={isLargeText ? 'title' : 'display'} isCentered selectable>
          {id}
        </AppText>
      </Card>
    </Screen>
  );
}

function QueuedReport({ report }: { report: LocalReport }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const { localId, retryAt, serverMessage } = report;
  const progress = useUploadStore(({ upload }) =>
    upload?.localId === localId ? upload.progress : undefined,
  );
  const status = progress === undefined ? 'queued' : 'sending';
  const isPostponed = retryAt > now.getTime();

  async function deleteReport(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('reports.delivery.deleteTitle'),
      message: t('reports.delivery.deleteMessage', { description: report.draft.description }),
      confirmTitle: t('common.delete'),
      isDestructive: true,
    });
    // A retry can deliver the report while the dialog is open.
    if (!isConfirmed || useUploadStore.getState().sentIdsByLocalId[localId]) return;
    navigation.goBack();
    await deleteLocalReport(localId);
  }

  return (
    <Screen
      secondaryAction={
        !isPostponed && (
          <Button
            title={t('reports.delivery.sendNow')}
            variant="secondary"
            isBusy={status === 'sending'}
            onPress={flushReportQueue}
          />
        )
      }
      footer={<Button title={t('common.done')} onPress={navigation.goBack} />}
    >
      <ResultHeader
        {...STATUS_APPEARANCES[status]}
        title={t(`reports.delivery.${status}Title`)}
        message={serverMessage ?? t(`reports.delivery.${status}Message`)}
      />
      {progress !== undefined && (
        <ProgressBar label={t('reports.delivery.progress')} progress={progress} />
      )}
      <ListGroup>
        <LocalReportRow report={report} />
      </ListGroup>
      {isPostponed && (
        <AppText variant="secondary" color="foregroundMuted" isCentered>
          {t('reports.delivery.retryAt', { time: formatDateTime(retryAt, now) })}
        </AppText>
      )}
      {status === 'queued' && (
        <TextButton
          title={t('reports.delivery.delete')}
          color="statusError"
          onPress={deleteReport}
        />
      )}
    </Screen>
  );
}

function RefusedReport({ report }: { report: LocalReport }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const editReport = (): void =>
    navigation.dispatch(StackActions.replace('ReportForm', { localId: report.localId }));

  return (
    <Screen
      secondaryAction={
        <Button title={t('common.close')} variant="secondary" onPress={navigation.goBack} />
      }
      footer={<Button title={t('reports.delivery.edit')} onPress={editReport} />}
    >
      <ResultHeader
        {...STATUS_APPEARANCES.refused}
        title={t('reports.delivery.refusedTitle')}
        message={report.serverMessage ?? ''}
      />
      <ListGroup>
        <LocalReportRow report={report} />
      </ListGroup>
    </Screen>
  );
}

/** Follows a submitted report from the queue to its ID. */
export function ReportDeliveryScreen({
  route,
}: StaticScreenProps<{ localId: string }>): ReactElement {
  const { t } = useTranslation();
  const { localId } = route.params;
  const sentId = useUploadStore(({ sentIdsByLocalId }) => sentIdsByLocalId[localId]);
  const report = useLocalReportStore(({ reports }) =>
    reports.find((candidate) => candidate.localId === localId),
  );

  if (sentId) return <SentReport id={sentId} />;
  if (report?.status === 'queued') return <QueuedReport report={report} />;
  if (report) return <RefusedReport report={report} />;
  // The report has just been deleted, and the screen is closing.
  return <Screen title={t('reports.list.title')}>{null}</Screen>;
}
