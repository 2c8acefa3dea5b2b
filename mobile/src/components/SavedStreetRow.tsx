import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useStreets } from '../api/streets';
import { useSettingsStore } from '../storage/settingsStore';
import { ListRow } from './ListRow';
import { StreetPicker } from './StreetPicker';

type StreetRowProps = {
  streetName: string | null;
  /** What the street is to the user. */
  caption: string;
  isSaved: boolean;
  onChange: (streetName: string) => void;
  onClear?: () => void;
};

/** A row of a `ListGroup` that shows a street and opens the picker. */
export function StreetRow({
  streetName,
  caption,
  isSaved,
  onChange,
  onClear,
}: StreetRowProps): ReactElement {
  const { t } = useTranslation();
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const streets = useStreets().data;
  // The office has renamed or removed it.
  const isUnlisted = streetName !== null && streets?.every(({ name }) => name !== streetName);

  return (
    <>
      <ListRow
        icon={isSaved ? 'home' : 'trail-sign'}
        tone={isUnlisted ? 'warning' : 'primary'}
        title={streetName ?? t('streets.myStreet')}
        subtitle={isUnlisted ? t('streets.unlisted') : caption}
        actionTitle={t(streetName === null ? 'streets.chooseShort' : 'common.change')}
        onPress={() => setIsPickerOpen(true)}
      />
      <StreetPicker
        isOpen={isPickerOpen}
        selectedName={streetName}
        onSelect={({ name }) => onChange(name)}
        onClear={onClear}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}

export function SavedStreetRow(): ReactElement {
  const { t } = useTranslation();
  const savedStreet = useSettingsStore((settings) => settings.savedStreet);

  return (
    <StreetRow
      isSaved
      streetName={savedStreet}
      caption={t(savedStreet === null ? 'streets.purpose' : 'streets.myStreet')}
      onChange={(streetName) => useSettingsStore.setState({ savedStreet: streetName })}
      onClear={() => useSettingsStore.setState({ savedStreet: null })}
    />
  );
}
