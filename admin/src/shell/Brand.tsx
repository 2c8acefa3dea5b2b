import { Group, Text } from '@mantine/core';
import type { ReactElement } from 'react';

import logoUrl from '../theme/logo.svg';

export function Brand(): ReactElement {
  return (
    <Group gap={10}>
      <img src={logoUrl} alt="" width={34} height={34} />
      <Text size="xl" fw={600}>
        Tilia
      </Text>
    </Group>
  );
}
