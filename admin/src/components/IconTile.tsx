import { ThemeIcon } from '@mantine/core';
import type { ReactElement } from 'react';
import type { IconType } from 'react-icons';

import type { Tone } from '../theme/tokens';

type Props = { icon: IconType; tone?: Tone; size?: number };

export function IconTile({ icon: Icon, tone = 'green', size = 44 }: Props): ReactElement {
  return (
    <ThemeIcon variant="light" color={tone} size={size} radius={size / 3} aria-hidden>
      <Icon size={size / 2} />
    </ThemeIcon>
  );
}
