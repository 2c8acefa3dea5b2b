import { type ReactElement, useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { StreetRead } from '../api/generated';
import { useStreets } from '../api/streets';
import { buildSearchIndex, queryIndex } from '../utils/searchIndex';
import { TextButton } from './Button';
import { EmptyState, NoMatchesState } from './EmptyState';
import { GroupedList } from './GroupedList';
import { useResultAnnouncement } from './hooks/accessibility';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { NearestStreetRow } from './NearestStreetRow';
import { QueryBoundary } from './QueryBoundary';
import { SearchField } from './SearchField';
import { Sheet } from './Sheet';

type StreetPickerProps = {
  isOpen: boolean;
  selectedName?: string | null;
  /** `onClose` follows. */
  onSelect: (street: StreetRead) => void;
  /** Offers to remove the selected street. `onClose` follows. */
  onClear?: () => void;
  onClose: () => void;
};

type StreetListProps = Pick<StreetPickerProps, 'selectedName' | 'onSelect' | 'onClear'>;

function getStreetKey(street: StreetRead): string {
  return street.id;
}

function SearchableStreets({
  streets,
  selectedName,
  onSelect,
  onClear,
}: StreetListProps & { streets: StreetRead[] }): ReactElement {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const index = useMemo(() => buildSearchIndex(streets, ({ name }) => [name]), [streets]);
  const matches = useMemo(() => queryIndex(index, query), [index, query]);
  useResultAnnouncement(query ? matches.length : undefined);

  if (streets.length === 0) {
    return (
      <EmptyState
        artwork={{ icon: 'trail-sign', palette: 'green' }}
        title={t('streets.emptyTitle')}
        message={t('streets.emptyMessage')}
      />
    );
  }
  const shortcuts = (
    <>
      {streets.some(({ geometry }) => geometry) && (
        <NearestStreetRow streets={streets} onFound={onSelect} />
      )}
      {onClear && selectedName ? (
        <TextButton title={t('streets.forget')} onPress={onClear} />
      ) : null}
    </>
  );

  return (
    <>
      <SearchField label={t('streets.search')} value={query} onChangeText={setQuery} />
      <GroupedList
        sections={[{ items: matches }]}
        getKey={getStreetKey}
        header={query === '' && shortcuts}
        emptyState={<NoMatchesState onClearFilters={() => setQuery('')} />}
        renderRow={(street) => (
          <ListRow
            title={street.name}
            isAlwaysInline
            aria-selected={street.name === selectedName}
            trailing={street.name === selectedName && <Icon name="checkmark" color="primary" />}
            onPress={() => onSelect(street)}
            style={styles.row}
          />
        )}
      />
    </>
  );
}

function StreetList(props: StreetListProps): ReactElement {
  return (
    <QueryBoundary query={useStreets()}>
      {(streets) => <SearchableStreets streets={streets} {...props} />}
    </QueryBoundary>
  );
}

/** A sheet that finds a street by name or by the device's position, offline too. */
export function StreetPicker({
  isOpen,
  selectedName,
  onSelect,
  onClear,
  onClose,
}: StreetPickerProps): ReactElement {
  const { t } = useTranslation();

  const selectStreet = (street: StreetRead): void => {
    onSelect(street);
    onClose();
  };

  const clearStreet = (): void => {
    onClear?.();
    onClose();
  };

  return (
    <Sheet title={t('streets.choose')} isOpen={isOpen} onClose={onClose} isScrollable={false}>
      <StreetList
        selectedName={selectedName}
        onSelect={selectStreet}
        onClear={onClear && clearStreet}
      />
    </Sheet>
  );
}

const styles = StyleSheet.create({ row: { minHeight: 52 } });
