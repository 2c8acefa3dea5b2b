import { StackActions, type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useRef, useState } from 'react';
import { useController } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { Keyboard } from 'react-native';
import type { KeyboardAwareScrollViewRef } from 'react-native-keyboard-controller';

import { zReportUpload } from '../../api/generated/zod.gen';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { confirmAction } from '../../components/Dialog';
import { announceFirstError } from '../../components/forms';
import { FormTextField } from '../../components/FormTextField';
import { IconButton } from '../../components/IconButton';
import { LocationPicker } from '../../components/LocationPicker';
import { PhotoPicker } from '../../components/PhotoPicker';
import { Screen } from '../../components/Screen';
import { showErrorToast, showSuccessToast } from '../../components/Toast';
import { useIsOnline } from '../../storage/connectionStore';
import {
  deleteLocalReport,
  type ReportDraft,
  saveReportDraft,
  useLocalReportStore,
} from '../../storage/localReportStore';
import { requestNotificationPermission } from '../../sync/notificationPermission';
import { enqueueReport } from '../../sync/reportQueue';
import { CATEGORY_ICONS } from './appearance';
import { CategoryGrid } from './CategoryGrid';
import { NearbyReports } from './NearbyReports';
import { ScrollTarget } from './ScrollTarget';
import { useReportForm } from './useReportForm';

const MAX_PHOTO_COUNT = 3;

type ReportFormScreenProps = StaticScreenProps<{ localId?: string } | undefined>;

export function ReportFormScreen({ route }: ReportFormScreenProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const scrollRef = useRef<KeyboardAwareScrollViewRef>(null);
  const { form, localId } = useReportForm(route.params?.localId);
  const { control, formState } = form;
  const { ref: categoryRef, ...category } = useController({ control, name: 'category' }).field;
  const photoPaths = useController({ control, name: 'photoPaths' }).field;
  const { ref: locationRef, ...location } = useController({ control, name: 'location' }).field;
  const [isPreparingPhoto, setIsPreparingPhoto] = useState(false);
  // `undefined` until there is a draft.
  const serverMessage = useLocalReportStore(
    ({ reports }) => reports.find((report) => report.localId === localId)?.serverMessage,
  );

  async function submitReport(draft: ReportDraft): Promise<void> {
    saveReportDraft(localId, draft);
    try {
      await enqueueReport(localId);
    } catch {
      return showErrorToast(t('common.saveFailed'));
    }
    Keyboard.dismiss();
    navigation.dispatch(StackActions.replace('ReportDelivery', { localId }));
  }

  function changePhotoPaths(paths: string[]): void {
    photoPaths.onChange(paths);
    // Compression can end after the user has left, when the form no longer saves its changes.
    if (!navigation.isFocused())
      saveReportDraft(localId, { ...form.getValues(), photoPaths: paths });
  }

  function scrollToOffset(offset: number): void {
    scrollRef.current?.scrollTo({ y: offset });
  }

  function confirmDiscard(message: string): Promise<boolean> {
    return confirmAction({
      title: t('reports.form.discardTitle'),
      message,
      confirmTitle: t('common.discard'),
      cancelTitle: t('common.keepEditing'),
      isDestructive: true,
    });
  }

  async function discardDraft(): Promise<void> {
    if (!(await confirmDiscard(t('reports.form.discardMessage')))) return;
    navigation.goBack();
    await deleteLocalReport(localId);
  }

  async function openFollowedReport(id: string): Promise<void> {
    const hasOwnContent = form.getValues('description') !== '' || photoPaths.value.length > 0;
    if (hasOwnContent && !(await confirmDiscard(t('reports.nearby.discardMessage')))) return;
    showSuccessToast(t('reports.nearby.followed'));
    navigation.dispatch(StackActions.replace('ReportDetail', { id }));
    void requestNotificationPermission();
    await deleteLocalReport(localId);
  }

  return (
    <Screen
      title={t('reports.form.title')}
      scrollRef={scrollRef}
      actions={
        serverMessage !== undefined &&
        !isPreparingPhoto && (
          <IconButton
            icon="trash-outline"
            label={t('reports.form.discard')}
            onPress={discardDraft}
          />
        )
      }
      footer={
        <Button
          title={t('reports.form.submit')}
          isBusy={formState.isSubmitting || isPreparingPhoto}
          onPress={form.handleSubmit(submitReport, announceFirstError)}
        />
      }
    >
      {serverMessage ? (
        <Banner
          icon="alert-circle"
          tone="error"
          title={t('reports.delivery.refusedTitle')}
          message={serverMessage}
        />
      ) : null}
      {!isOnline && <Banner icon="cloud-offline" message={t('reports.form.offline')} />}
      <ScrollTarget ref={categoryRef} onFocus={scrollToOffset}>
        <CategoryGrid
          value={category.value}
          onChange={category.onChange}
          error={formState.errors.category?.message}
        />
      </ScrollTarget>
      <PhotoPicker
        photoPaths={photoPaths.value}
        maxCount={MAX_PHOTO_COUNT}
        onChange={changePhotoPaths}
        onBusyChange={setIsPreparingPhoto}
        onBeforePick={useLocalReportStore.waitUntilSaved}
      />
      <ScrollTarget ref={locationRef} onFocus={scrollToOffset}>
        <LocationPicker
          value={location.value}
          onChange={location.onChange}
          pinIcon={CATEGORY_ICONS[category.value ?? 'other']}
          error={formState.errors.location?.message}
        />
      </ScrollTarget>
      {category.value && location.value?.position && !isPreparingPhoto && (
        <NearbyReports
          category={category.value}
          position={location.value.position}
          onFollow={openFollowedReport}
        />
      )}
      <FormTextField
        control={control}
        name="description"
        label={t('reports.form.description')}
        multiline
        characterLimit={zReportUpload.shape.description.maxLength ?? undefined}
      />
      <FormTextField
        control={control}
        name="contact"
        label={t('reports.form.contact')}
        hint={t('reports.form.contactHint')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
    </Screen>
  );
}
