import { Button } from '@mantine/core';
import type { ReactElement } from 'react';
import { IoAdd } from 'react-icons/io5';
import { Link } from 'react-router';

/** Opens the route `new` below the current one. */
export function CreateButton({ label }: { label: string }): ReactElement {
  return (
    <Button component={Link} to="new" leftSection={<IoAdd size={18} aria-hidden />}>
      {label}
    </Button>
  );
}
