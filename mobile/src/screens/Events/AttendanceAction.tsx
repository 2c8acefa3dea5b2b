import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { EventRead } from '../../api/generated';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { showErrorToast, showSuccessToast } from '../../components/Toast';
import { addDiaryEntry, useDiaryEntry } from '../../storage/diaryStore';
import { formatTime } from '../../utils/dateFormat';
import { getDistrictDay } from '../../utils/districtTime';
import { hasEventStarted } from '../../utils/eventTime';

export function AttendanceAction({ event, now }: { event: EventRead; now: Date }): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const isInDiary = useDiaryEntry(event.id) !== undefined;
  const isEnabled = isInDiary || (hasEventStarted(event, now) && !event.isCancelled);

  const openEntry = (): void => {
    if (!isInDiary) {
      addDiaryEntry(event).then(
        () => showSuccessToast(t('diary.added')),
        () => showErrorToast(t('common.saveFailed')),
      );
    }
    navigation.navigate('DiaryEntry', { eventId: event.id });
  };

  const getHint = (): string | undefined => {
    if (isInDiary) return t('events.inDiary');
    if (isEnabled || event.isCancelled) return undefined;
    return getDistrictDay(event.startsAt) === getDistrictDay(now)
      ? t('events.availableFromTime', { time: formatTime(event.startsAt) })
      : t('events.availableFromStart');
  };
  const hint = getHint();

  return (
    <>
      <Button
        title={t('events.attended')}
        icon={isInDiary ? 'checkmark-circle' : 'checkmark-circle-outline'}
        variant={isInDiary ? 'secondary' : 'primary'}
        disabled={!isEnabled}
        onPress={openEntry}
      />
      {hint && (
        <AppText variant="secondary" color="foregroundMuted" isCentered>
          {hint}
        </AppText>
      )}
    </>
  );
}
