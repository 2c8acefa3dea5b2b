import { TextInput, type TextInputProps } from '@mantine/core';
import { useState, type ReactElement } from 'react';

import { useDistrictTime } from '../../hooks/useDistrictTime';

const MIN_DAY = '1900-01-01';
const DAY_INPUT = { type: 'date', max: '2200-12-31' };
const DATE_TIME_INPUT = { type: 'datetime-local', max: '2200-12-31T23:59' };

type Props = Omit<TextInputProps, 'value' | 'onChange' | 'type'> & {
  /** An ISO 8601 instant, or the empty string. */
  value?: string;
  onChange: (instant: string) => void;
  /** With `HH:mm`, the input asks only for the day. */
  fixedTime?: string;
};

/** Edits an instant in the district's time zone, whatever the browser's is. */
export function DateTimeInput(props: Props): ReactElement {
  const { value, onChange, onBlur, fixedTime, ...inputProps } = props;
  const { formatPattern, toInstant, toLocalTime } = useDistrictTime();
  // A half-typed year (0020) or a time in a daylight-saving gap does not survive a round trip.
  const [typedText, setTypedText] = useState<string>();
  const storedText = value && (fixedTime ? formatPattern(value, 'yyyy-MM-dd') : toLocalTime(value));

  return (
    <TextInput
      {...inputProps}
      {...(fixedTime ? DAY_INPUT : DATE_TIME_INPUT)}
      value={typedText ?? storedText ?? ''}
      onChange={({ currentTarget: { value: text } }) => {
        setTypedText(text);
        onChange(text < MIN_DAY ? '' : toInstant(fixedTime ? `${text}T${fixedTime}` : text));
      }}
      onBlur={(event) => {
        setTypedText(undefined);
        onBlur?.(event);
      }}
    />
  );
}
