import { TextInput } from '@mantine/core';
import { useDebouncedCallback } from '@mantine/hooks';
import { useState, type ReactElement } from 'react';
import { IoSearch } from 'react-icons/io5';

const DEBOUNCE_MS = 250;
const MAX_QUERY_LENGTH = 300;

type Props = { label: string; value: string | undefined; onChange: (value: string) => void };

export function SearchField({ label, value = '', onChange }: Props): ReactElement {
  // Holds the text while the field has focus, since `value` lags behind by the debounce.
  const [typedText, setTypedText] = useState<string>();
  const reportChange = useDebouncedCallback(onChange, DEBOUNCE_MS);

  return (
    <TextInput
      type="search"
      aria-label={label}
      placeholder={label}
      maxLength={MAX_QUERY_LENGTH}
      leftSection={<IoSearch size={16} color="var(--foreground)" aria-hidden />}
      radius="xl"
      w={220}
      styles={{ input: { background: 'var(--card)' } }}
      value={typedText ?? value}
      onChange={(event) => {
        setTypedText(event.currentTarget.value);
        reportChange(event.currentTarget.value);
      }}
      onBlur={() => {
        reportChange.flush();
        setTypedText(undefined);
      }}
    />
  );
}
