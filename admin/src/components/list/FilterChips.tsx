import { Button, Group } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

type Props<Value> = {
  label?: string;
  options: { value: Value; label: string; count?: number }[];
  value: Value;
  onChange: (value: Value) => void;
};

export function FilterChips<Value extends string | undefined>(props: Props<Value>): ReactElement {
  const { t } = useTranslation();

  return (
    <Group gap="xs" role="group" aria-label={props.label ?? t('filter')}>
      {props.options.map(({ value, label, count }) => (
        <Button
          key={value ?? ''}
          variant={value === props.value ? 'filled' : 'default'}
          bd="none"
          px={14}
          aria-pressed={value === props.value}
          onClick={() => props.onChange(value)}
        >
          {count === undefined ? label : `${label} ${count}`}
        </Button>
      ))}
    </Group>
  );
}
