import { Badge } from '@mantine/core';
import type { ReactElement } from 'react';
import type { IconType } from 'react-icons';

import type { Tone } from '../theme/tokens';

type Props = { label: string; tone: Tone; icon: IconType };

export function StatusBadge({ label, tone, icon: Icon }: Props): ReactElement {
  return (
    <Badge
      variant="light"
      color={tone}
      size="lg"
      tt="none"
      fw={500}
      lts={0}
      px={10}
      flex="none"
      leftSection={<Icon size={14} aria-hidden />}
      style={{ cursor: 'inherit' }}
    >
      {label}
    </Badge>
  );
}
