import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';

import { confirmAction } from '../Dialog';

/** Asks before the user leaves a form whose text would be lost. */
export function useDiscardConfirmation(hasUnsavedChanges: boolean): void {
  const { t } = useTranslation();
  const navigation = useNavigation();

  usePreventRemove(hasUnsavedChanges, async ({ data }) => {
    const isConfirmed = await confirmAction({
      title: t('common.discardTitle'),
      message: t('common.discardMessage'),
      confirmTitle: t('common.discard'),
      cancelTitle: t('common.keepEditing'),
      isDestructive: true,
    });
    if (isConfirmed) navigation.dispatch(data.action);
  });
}
