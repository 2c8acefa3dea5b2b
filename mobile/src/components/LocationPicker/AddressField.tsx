import { type ReactElement, useMemo } from 'react';
import { useTranslation } from 'react-i18next';

import { useStreets } from '../../api/streets';
import { buildSearchIndex, queryIndex } from '../../utils/searchIndex';
import { findStreetInAddress } from '../../utils/streets';
import { Chip, ChipRow } from '../Chip';
import { TextField } from '../TextField';

const MAX_ADDRESS_LENGTH = 300;
const MAX_SUGGESTION_COUNT = 5;

type AddressFieldProps = {
  address: string;
  onChange: (address: string) => void;
  autoFocus: boolean;
  error?: string;
};

/** Suggests the district's streets, and accepts any detail after one. */
export function AddressField({
  address,
  onChange,
  ...fieldProps
}: AddressFieldProps): ReactElement {
  const { t } = useTranslation();
  const streets = useStreets().data;
  const index = useMemo(() => buildSearchIndex(streets ?? [], ({ name }) => [name]), [streets]);
  const matchedStreet = findStreetInAddress(streets ?? [], address);
  const isTyping = address.trim() !== '' && !matchedStreet;
  const suggestions = isTyping ? queryIndex(index, address).slice(0, MAX_SUGGESTION_COUNT) : [];

  function getHint(): string {
    if (matchedStreet) return t('locationPicker.matchedStreet', { street: matchedStreet.name });
    const isUnknown = isTyping && index.length > 0 && suggestions.length === 0;
    return t(isUnknown ? 'locationPicker.unknownStreet' : 'locationPicker.addressHint');
  }

  return (
    <>
      {/* Above the field, where the keyboard cannot cover them. */}
      {suggestions.length > 0 && (
        <ChipRow>
          {suggestions.map(({ id, name }) => (
            <Chip
              key={id}
              icon="location-outline"
              title={name}
              onPress={() => onChange(`${name} `)}
            />
          ))}
        </ChipRow>
      )}
      <TextField
        label={t('locationPicker.address')}
        hint={getHint()}
        value={address}
        onChangeText={onChange}
        maxLength={MAX_ADDRESS_LENGTH}
        autoCorrect={false}
        {...fieldProps}
      />
    </>
  );
}
