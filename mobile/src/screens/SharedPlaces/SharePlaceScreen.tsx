import { zodResolver } from '@hookform/resolvers/zod';
import { StackActions, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { zSharedPlaceForm } from '../../api/generated/zod.gen';
import { useStreets } from '../../api/streets';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { announceFirstError, showSubmitError } from '../../components/forms';
import { FormTextField } from '../../components/FormTextField';
import { LocationPicker } from '../../components/LocationPicker';
import { OfflineFormBanner } from '../../components/OfflineBanner';
import { PhotoPicker } from '../../components/PhotoPicker';
import { Screen } from '../../components/Screen';
import { showErrorToast, showSuccessToast } from '../../components/Toast';
import { useIsOnline } from '../../storage/connectionStore';
import {
  clearSharedPlaceDraft,
  editSharedPlaceDraft,
  useSharedPlaceDraftStore,
} from '../../storage/sharedPlaceDraftStore';
import { resolveLocationFields } from './locationFields';
import { sendSharedPlace } from './sharedPlaceRequests';

const TEXT_SCHEMA = zSharedPlaceForm.pick({ name: true, description: true });

export function SharePlaceScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const streets = useStreets().data ?? [];
  const photoPaths = useSharedPlaceDraftStore((draft) => draft.photoPaths);
  const location = useSharedPlaceDraftStore((draft) => draft.location);
  const [locationError, setLocationError] = useState<string>();
  const [isPreparingPhoto, setIsPreparingPhoto] = useState(false);
  const { name, description } = useSharedPlaceDraftStore.getState();
  const form = useForm({
    resolver: zodResolver(TEXT_SCHEMA),
    defaultValues: { name, description },
  });

  const submitForm = form.handleSubmit(async (texts) => {
    const locationFields = location && resolveLocationFields(location, streets);
    if (!locationFields) {
      const message = t(location ? 'sharedPlaces.streetRequired' : 'sharedPlaces.locationRequired');
      setLocationError(message);
      return showErrorToast(message);
    }
    try {
      await sendSharedPlace({ ...texts, ...locationFields });
    } catch (error) {
      return showSubmitError(error, form);
    }
    clearSharedPlaceDraft();
    showSuccessToast(t('sharedPlaces.sent'));
    if (navigation.isFocused()) navigation.dispatch(StackActions.popTo('MyPlaces'));
  }, announceFirstError);

  return (
    <Screen
      title={t('sharedPlaces.shareTitle')}
      footer={
        <Button
          title={t('sharedPlaces.send')}
          disabled={!isOnline}
          isBusy={form.formState.isSubmitting || isPreparingPhoto}
          onPress={submitForm}
        />
      }
    >
      <OfflineFormBanner />
      <AppText color="foregroundMuted">{t('sharedPlaces.intro')}</AppText>
      <FormTextField
        control={form.control}
        name="name"
        label={t('sharedPlaces.name')}
        returnKeyType="next"
        submitBehavior="submit"
        onSubmitEditing={() => form.setFocus('description')}
        onChangeText={(text) => editSharedPlaceDraft({ name: text })}
      />
      <FormTextField
        control={form.control}
        name="description"
        label={t('sharedPlaces.description')}
        multiline
        characterLimit={TEXT_SCHEMA.shape.description.maxLength ?? undefined}
        onChangeText={(text) => editSharedPlaceDraft({ description: text })}
      />
      <PhotoPicker
        maxCount={1}
        onBusyChange={setIsPreparingPhoto}
        photoPaths={photoPaths}
        onChange={(paths) => editSharedPlaceDraft({ photoPaths: paths })}
      />
      <LocationPicker
        pinIcon="star"
        value={location}
        error={locationError}
        onChange={(pickedLocation) => {
          setLocationError(undefined);
          editSharedPlaceDraft({ location: pickedLocation });
        }}
      />
    </Screen>
  );
}
