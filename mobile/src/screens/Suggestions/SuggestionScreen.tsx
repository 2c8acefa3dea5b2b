import { zodResolver } from '@hookform/resolvers/zod';
import { useNavigation } from '@react-navigation/native';
import { useMutation } from '@tanstack/react-query';
import { randomUUID } from 'expo-crypto';
import { type ReactElement, useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { createSuggestionMutation } from '../../api/generated/@tanstack/react-query.gen';
import { zSuggestionWrite } from '../../api/generated/zod.gen';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { announceFirstError, showSubmitError } from '../../components/forms';
import { FormTextField } from '../../components/FormTextField';
import { useDiscardConfirmation } from '../../components/hooks/useDiscardConfirmation';
import { OfflineFormBanner } from '../../components/OfflineBanner';
import { Screen } from '../../components/Screen';
import { showSuccessToast } from '../../components/Toast';
import { useIsOnline } from '../../storage/connectionStore';

const formSchema = z.object({
  text: z.string().trim().pipe(zSuggestionWrite.shape.text),
  email: z
    .string()
    .trim()
    .transform((email): string | null | undefined => email || null)
    .pipe(zSuggestionWrite.shape.email),
});

export function SuggestionScreen(): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const form = useForm({
    resolver: zodResolver(formSchema),
    defaultValues: { text: '', email: '' },
  });
  const { mutate, variables, isPending, isSuccess } = useMutation({
    ...createSuggestionMutation(),
    onSuccess: () => showSuccessToast(t('suggestions.sent')),
    onError: (error) => showSubmitError(error, form),
  });

  useDiscardConfirmation(form.formState.isDirty && !isSuccess);
  // After the render that lifts the discard confirmation.
  useEffect(() => {
    if (isSuccess) navigation.goBack();
  }, [isSuccess, navigation]);

  const sendSuggestion = (body: z.output<typeof formSchema>): void => {
    // A retry keeps its key. Edited text gets a new one, or the server would answer with the old.
    const isRetry = JSON.stringify(variables?.body) === JSON.stringify(body);
    mutate({ body, headers: isRetry ? variables?.headers : { 'Idempotency-Key': randomUUID() } });
  };

  return (
    <Screen
      title={t('suggestions.title')}
      footer={
        <Button
          title={t('suggestions.send')}
          disabled={!isOnline}
          isBusy={isPending}
          onPress={form.handleSubmit(sendSuggestion, announceFirstError)}
        />
      }
    >
      <OfflineFormBanner />
      <AppText color="foregroundMuted">{t('suggestions.introduction')}</AppText>
      <FormTextField
        control={form.control}
        name="text"
        label={t('suggestions.text')}
        multiline
        characterLimit={zSuggestionWrite.shape.text.maxLength ?? undefined}
      />
      <FormTextField
        control={form.control}
        name="email"
        label={t('suggestions.email')}
        hint={t('suggestions.emailHint')}
        inputMode="email"
        autoComplete="email"
        autoCapitalize="none"
        autoCorrect={false}
      />
      <Banner
        icon="construct"
        tone="info"
        title={t('suggestions.faultTitle')}
        message={t('suggestions.faultMessage')}
        onPress={() => navigation.navigate('ReportForm')}
      />
    </Screen>
  );
}
