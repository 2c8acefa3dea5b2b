import { useNavigation } from '@react-navigation/native';
import { useMutation, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getErrorMessage } from '../../api/errors';
import { exportInstallOptions } from '../../api/generated/@tanstack/react-query.gen';
import { Banner } from '../../components/Banner';
import { Button, TextButton } from '../../components/Button';
import { confirmAction } from '../../components/Dialog';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { ListSkeleton } from '../../components/Skeleton';
import { showErrorToast, showSuccessToast } from '../../components/Toast';
import { useIsOnline } from '../../storage/connectionStore';
import { erasePersonalData, exportPersonalData } from '../../sync/personalData';
import { DeviceRecordCounts, OfficeRecordCounts } from './RecordCounts';

function OfficeRecords(): ReactElement {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { data, error, refetch } = useQuery({
    ...exportInstallOptions(),
    staleTime: 0,
    meta: { isTransient: true },
  });

  if (!isOnline) {
    return (
      <Banner icon="cloud-offline" title={t('common.offline')} message={t('myData.offline')} />
    );
  }
  if (error) {
    return (
      <Banner
        icon="alert-circle"
        tone="error"
        message={getErrorMessage(error)}
        actionTitle={t('common.tryAgain')}
        onPress={refetch}
      />
    );
  }
  return data ? <OfficeRecordCounts records={data} /> : <ListSkeleton />;
}

export function MyDataScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const showError = (error: unknown): void => showErrorToast(getErrorMessage(error));
  const exportMutation = useMutation({ mutationFn: exportPersonalData, onError: showError });
  const eraseMutation = useMutation({
    mutationFn: erasePersonalData,
    onSuccess: () => showSuccessToast(t('myData.erased')),
    onError: showError,
  });

  async function handleErase(): Promise<void> {
    const isConfirmed = await confirmAction({
      title: t('myData.confirmTitle'),
      message: t('myData.confirmMessage'),
      confirmTitle: t('myData.confirmAction'),
      isDestructive: true,
    });
    if (isConfirmed) eraseMutation.mutate();
  }

  return (
    <Screen title={t('myData.title')}>
      <SectionHeader title={t('myData.deviceTitle')} />
      <DeviceRecordCounts />
      <SectionHeader title={t('myData.officeTitle')} />
      <OfficeRecords />
      <Button
        title={t('myData.export')}
        icon="download-outline"
        disabled={!isOnline || eraseMutation.isPending}
        isBusy={exportMutation.isPending}
        onPress={exportMutation.mutate}
      />
      <Button
        title={t('myData.erase')}
        icon="trash-outline"
        variant="destructive"
        disabled={!isOnline}
        isBusy={eraseMutation.isPending}
        onPress={handleErase}
      />
      <TextButton title={t('myData.privacy')} onPress={() => navigation.navigate('Privacy')} />
    </Screen>
  );
}
