import { useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useStreets } from '../../api/streets';
import type { Position } from '../../utils/distance';
import { formatCoordinates } from '../../utils/positionFormat';
import { findNearestStreet } from '../../utils/streets';

/** Returns "Near Lipová", or the coordinates where no street is near. */
export function useNearestStreetText({ lat, lng }: Position): string {
  const { t } = useTranslation();
  const streets = useStreets().data;
  const street = useMemo(() => findNearestStreet(streets ?? [], { lat, lng }), [streets, lat, lng]);
  return street
    ? t('locationPicker.near', { street: street.name })
    : formatCoordinates({ lat, lng });
}
