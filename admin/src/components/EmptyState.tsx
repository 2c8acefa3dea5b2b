import { Paper, Stack, Text, Title } from '@mantine/core';
import type { ReactElement, ReactNode } from 'react';
import type { IconType } from 'react-icons';

import type { Tone } from '../theme/tokens';
import { IconTile } from './IconTile';

type Props = { icon: IconType; tone?: Tone; title: string; text?: string; action?: ReactNode };

export function EmptyState({ icon, tone, title, text, action }: Props): ReactElement {
  return (
    <Paper px="lg" py={56}>
      <Stack align="center" ta="center" gap="xs">
        <IconTile icon={icon} tone={tone} size={72} />
        <Title order={2} mt="xs">
          {title}
        </Title>
        {text && (
          <Text c="dimmed" maw={420} mb="xs">
            {text}
          </Text>
        )}
        {action}
      </Stack>
    </Paper>
  );
}
