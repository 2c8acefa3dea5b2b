import {
  type ComboboxItem,
  MultiSelect,
  type MultiSelectProps,
  type OptionsFilter,
  Select,
  type SelectProps,
} from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { listStreetNamesOptions } from '../../api/generated/@tanstack/react-query.gen';

const MAX_OPTION_COUNT = 50;

function removeCaseAndDiacritics(text: string): string {
  return text.normalize('NFKD').replace(/\p{M}/gu, '').toLowerCase();
}

const filterStreetOptions: OptionsFilter = ({ options, search }) => {
  const query = removeCaseAndDiacritics(search.trim());
  return (options as ComboboxItem[])
    .filter(({ label }) => removeCaseAndDiacritics(label).includes(query))
    .slice(0, MAX_OPTION_COUNT);
};

function useStreetOptionProps() {
  const { t } = useTranslation('streets');
  const { data, isPending, isError } = useQuery(listStreetNamesOptions());
  const unavailableText = isError ? t('select.loadError') : t('select.noMatch');

  return {
    data: data?.items,
    searchable: true,
    selectFirstOptionOnChange: true,
    filter: filterStreetOptions,
    nothingFoundMessage: isPending ? t('select.loading') : unavailableText,
  };
}

/** Chooses one street, by name. */
export function StreetSelect(props: SelectProps): ReactElement {
  return <Select allowDeselect={false} {...useStreetOptionProps()} {...props} />;
}

/** Chooses any number of streets, by name. */
export function StreetMultiSelect(props: MultiSelectProps): ReactElement {
  return <MultiSelect hidePickedOptions {...useStreetOptionProps()} {...props} />;
}
