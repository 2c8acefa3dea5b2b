import { TextInput, type TextInputProps } from '@mantine/core';
import { useState, type ReactElement } from 'react';

import { useDistrictTime } from '../../hooks/useDistrictTime';

const MIN_LOCAL_TIME = '1900-01-01T00:00';
const MAX_LOCAL_TIME = '2200-12-31T23:59';

type Props = Omit<TextInputProps, 'value' | 'onChange' | 'type'> & {
  /** An ISO 8601 instant, or the empty string. */
  value?: string;
  onChange: (instant: string) => void;
};

/** Edits an instant in the district's time zone, whatever the browser's is. */
export function DateTimeInput({ value, onChange, onBlur, ...inputProps }: Props): ReactElement {
  const { toInstant, toLocalTime } = useDistrictTime();
  // A half-typed year (0020) or a time in a daylight-saving gap does not survive a round trip.
  const [typedTime, setTypedTime] = useState<string>();

  return (
    <TextInput
      {...inputProps}
      type="datetime-local"
      min={MIN_LOCAL_TIME}
      max={MAX_LOCAL_TIME}
      value={typedTime ?? (value ? toLocalTime(value) : '')}
      onChange={({ currentTarget: { value: localTime } }) => {
        setTypedTime(localTime);
        onChange(localTime >= MIN_LOCAL_TIME ? toInstant(localTime) : '');
      }}
      onBlur={(event) => {
        setTypedTime(undefined);
        onBlur?.(event);
      }}
    />
  );
}
