import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useSession } from '../api/session';
import { createDistrictTime, type DistrictTime } from '../utils/districtTime';

export function useDistrictTime(): DistrictTime {
  const { timeZone } = useSession().district;
  const { language } = useTranslation().i18n;
  return useMemo(() => createDistrictTime(timeZone, language), [timeZone, language]);
}
