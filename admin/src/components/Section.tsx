import { Group, Paper, Stack, Title } from '@mantine/core';
import type { ReactElement, ReactNode } from 'react';

type Props = { title?: string; actions?: ReactNode; children: ReactNode };

export function Section({ title, actions, children }: Props): ReactElement {
  return (
    <Paper component="section" p={20}>
      <Stack gap="sm">
        {title && (
          <Group justify="space-between">
            <Title order={2}>{title}</Title>
            {actions}
          </Group>
        )}
        {children}
      </Stack>
    </Paper>
  );
}
