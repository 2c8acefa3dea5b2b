import { type ReactElement, type ReactNode, useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useSettingsStore } from '../storage/settingsStore';
import { ListGroup } from './Card';
import type { Artwork } from './CoverImage';
import { EmptyState } from './EmptyState';
import { ListRow } from './ListRow';
import { StreetRow } from './SavedStreetRow';
import { StreetPicker } from './StreetPicker';
import { showSuccessToast } from './Toast';

type StreetScopeProps = {
  /** Viewed at first instead of the saved street. */
  initialStreet?: string;
  /** Shown until there is a street. */
  prompt: { artwork: Artwork; message: string };
  children: (streetName: string, isSaved: boolean) => ReactNode;
};

/**
 * Content about one street: the saved one at first. The first choice becomes the saved street;
 * a later one is only viewed until the user saves it.
 */
export function StreetScope({ initialStreet, prompt, children }: StreetScopeProps): ReactElement {
  const { t } = useTranslation();
  const savedStreet = useSettingsStore((settings) => settings.savedStreet);
  const [viewedStreet, setViewedStreet] = useState(initialStreet);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const streetName = viewedStreet ?? savedStreet;
  const isSaved = streetName === savedStreet;

  const saveStreet = (name: string): void => {
    useSettingsStore.setState({ savedStreet: name });
    setViewedStreet(undefined);
    showSuccessToast(t('streets.saved', { street: name }));
  };

  return (
    <>
      {streetName === null ? (
        <EmptyState
          {...prompt}
          title={t('streets.promptTitle')}
          action={{ title: t('streets.choose'), onPress: () => setIsPickerOpen(true) }}
        />
      ) : (
        <>
          <ListGroup>
            <StreetRow
              streetName={streetName}
              isSaved={isSaved}
              caption={t(isSaved ? 'streets.myStreet' : 'streets.otherStreet')}
              onChange={setViewedStreet}
            />
            {!isSaved && (
              <ListRow
                icon="home"
                title={t('streets.save')}
                trailing={false}
                onPress={() => saveStreet(streetName)}
              />
            )}
          </ListGroup>
          {children(streetName, isSaved)}
        </>
      )}
      <StreetPicker
        isOpen={isPickerOpen}
        onSelect={({ name }) => saveStreet(name)}
        onClose={() => setIsPickerOpen(false)}
      />
    </>
  );
}
