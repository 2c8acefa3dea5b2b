import { type StaticScreenProps, useNavigation } from '@react-navigation/native';
import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card, ListGroup } from '../../components/Card';
import { confirmAction } from '../../components/Dialog';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { NotFoundState } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { TextField } from '../../components/TextField';
import { DateTile } from '../../components/Tiles';
import { showErrorToast, showSuccessToast } from '../../components/Toast';
import {
  deleteDiaryEntry,
  type DiaryEntry,
  updateDiaryEntry,
  useDiaryEntry,
} from '../../storage/diaryStore';
import { capitalizeText, formatDay } from '../../utils/dateFormat';
import { getDistrictDay } from '../../utils/districtTime';
import { RatingInput } from './Rating';

const MAX_NOTE_LENGTH = 2000;

/** Every change is saved as it is made, so leaving the screen loses nothing. */
function DiaryEntryForm({ entry }: { entry: DiaryEntry }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const [values, setValues] = useState({ note: entry.note, rating: entry.rating });
  const day = getDistrictDay(entry.eventDate);
  const showSaveError = (): void => showErrorToast(t('common.saveFailed'));

  const changeValues = (changes: Partial<typeof values>): void => {
    setValues({ ...values, ...changes });
    updateDiaryEntry(entry.id, changes).catch(showSaveError);
  };

  const finishEditing = (): void => {
    updateDiaryEntry(entry.id, values).then(() => {
      showSuccessToast(t('diary.saved'));
      navigation.goBack();
    }, showSaveError);
  };

  const confirmDeletion = async (): Promise<void> => {
    const isConfirmed = await confirmAction({
      title: t('diary.deleteTitle'),
      message: t('diary.deleteMessage', { title: entry.eventTitle }),
      confirmTitle: t('common.delete'),
      isDestructive: true,
    });
    if (!isConfirmed) return;
    navigation.goBack();
    deleteDiaryEntry(entry.id).then(() => showSuccessToast(t('diary.deleted')), showSaveError);
  };

  return (
    <Screen
      title={t('diary.entryTitle')}
      actions={
        <IconButton icon="trash-outline" label={t('diary.deleteEntry')} onPress={confirmDeletion} />
      }
      footer={<Button title={t('common.done')} onPress={finishEditing} />}
    >
      <ListGroup>
        <ListRow
          title={entry.eventTitle}
          subtitle={`${capitalizeText(formatDay(day, 'weekday'))} ${formatDay(day, 'withYear')}`}
          leading={<DateTile day={day} caption="monthShort" />}
        />
      </ListGroup>
      <Card>
        <AppText role="heading" variant="rowTitle" isCentered>
          {t('diary.ratingQuestion')}
        </AppText>
        <RatingInput rating={values.rating} onChange={(rating) => changeValues({ rating })} />
      </Card>
      <TextField
        multiline
        label={t('diary.note')}
        hint={t('diary.privacyHint')}
        maxLength={MAX_NOTE_LENGTH}
        characterLimit={MAX_NOTE_LENGTH}
        value={values.note ?? ''}
        onChangeText={(note) => changeValues({ note: note || null })}
      />
    </Screen>
  );
}

export function DiaryEntryScreen({ route }: StaticScreenProps<{ eventId: string }>): ReactElement {
  const { t } = useTranslation();
  const currentEntry = useDiaryEntry(route.params.eventId);
  // A deleted entry stays on screen while the screen slides away.
  const [initialEntry] = useState(currentEntry);
  const entry = currentEntry ?? initialEntry;

  return entry ? (
    <DiaryEntryForm key={entry.id} entry={entry} />
  ) : (
    <Screen title={t('diary.entryTitle')}>
      <NotFoundState />
    </Screen>
  );
}
