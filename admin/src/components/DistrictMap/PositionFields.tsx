import { NumberInput, SimpleGrid, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { FormFields } from '../form/useSchemaForm';
import { DistrictMap } from './DistrictMap';
import type { MapPin, Position } from './mapPin';

/** Six decimal places are about 0.1 m. */
const COORDINATE_PRECISION = 6;
const PIN_ID = 'position';

type Props = Pick<MapPin, 'icon' | 'tone'> & { form: FormFields; onPick?: () => void };

function isInRange(value: unknown, limit: number): value is number {
  return typeof value === 'number' && Math.abs(value) <= limit;
}

/** Edits the form's `lat` and `lng`, on a map or as numbers. */
export function PositionFields({ form, icon, tone, onPick }: Props): ReactElement {
  const { t } = useTranslation('map');
  const inputProps = { lat: form.getInputProps('lat'), lng: form.getInputProps('lng') };
  const [lat, lng]: unknown[] = [inputProps.lat.value, inputProps.lng.value];
  const pins =
    isInRange(lat, 90) && isInRange(lng, 180)
      ? [{ id: PIN_ID, label: t('pickedPosition'), lat, lng, icon, tone }]
      : [];

  function applyPosition(position: Position): void {
    inputProps.lat.onChange(Number(position.lat.toFixed(COORDINATE_PRECISION)));
    inputProps.lng.onChange(Number(position.lng.toFixed(COORDINATE_PRECISION)));
    onPick?.();
  }

  return (
    <>
      <DistrictMap
        label={t('position')}
        height={320}
        pins={pins}
        selectedPinId={PIN_ID}
        onPickPosition={applyPosition}
      />
      <Text size="sm" c="dimmed">
        {t('pickHint')}
      </Text>
      <SimpleGrid cols={2} spacing="sm">
        {(['lat', 'lng'] as const).map((field) => (
          <NumberInput
            key={field}
            label={t(field)}
            hideControls
            {...inputProps[field]}
            value={inputProps[field].value ?? ''}
          />
        ))}
      </SimpleGrid>
    </>
  );
}
