import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { useCleaningSlots } from '../api/streets';
import { useSettingsStore } from '../storage/settingsStore';
import { formatCleaningWindow, getCleaningStart, listUpcomingSlots } from '../utils/cleaning';
import { formatClockTime, formatDay } from '../utils/dateFormat';
import { countDaysBetween, getDistrictDay } from '../utils/districtTime';
import { joinDetails } from '../utils/text';
import { Banner } from './Banner';
import { useNow } from './hooks/useNow';

const BANNER_DAY_COUNT = 7;
const RELATIVE_DAY_KEYS = ['cleaning.banner.today', 'cleaning.banner.tomorrow'] as const;

function NextCleaningBanner({ streetName }: { streetName: string }): ReactElement | null {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const now = useNow();
  const [slot] = listUpcomingSlots(useCleaningSlots().data ?? [], streetName, now);
  if (!slot) return null;
  const dayOffset = countDaysBetween(getDistrictDay(now), slot.date);
  if (dayOffset > BANNER_DAY_COUNT) return null;

  const relativeDayKey = RELATIVE_DAY_KEYS[dayOffset];
  const day = relativeDayKey ? t(relativeDayKey) : formatDay(slot.date, 'short');
  const deadline = slot.fromTime ? `${day} ${formatClockTime(slot.fromTime)}` : day;
  const hasStarted = getCleaningStart(slot) <= now;

  return (
    <Banner
      icon="car"
      title={hasStarted ? t('cleaning.banner.started') : t('cleaning.banner.title', { deadline })}
      message={joinDetails(
        t('cleaning.banner.message', { street: slot.street, window: formatCleaningWindow(slot) }),
        slot.streetSection,
      )}
      onPress={() => navigation.navigate('Cleaning')}
    />
  );
}

/** Shown while the saved street is cleaned within 7 days. */
export function CleaningBanner(): ReactElement | null {
  const savedStreet = useSettingsStore((settings) => settings.savedStreet);
  return savedStreet === null ? null : <NextCleaningBanner streetName={savedStreet} />;
}
