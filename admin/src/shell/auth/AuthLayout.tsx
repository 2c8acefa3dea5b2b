import { Button, Center, Group, Paper, Stack, Text, Title } from '@mantine/core';
import { useDocumentTitle } from '@mantine/hooks';
import type { ReactElement, ReactNode } from 'react';

import { Brand } from '../Brand';
import { useLanguageToggle } from '../useLanguageToggle';

type Props = { title: string; text: string; children: ReactNode };

export function AuthLayout({ title, text, children }: Props): ReactElement {
  const languageToggle = useLanguageToggle();
  useDocumentTitle(`${title} · Tilia`);

  return (
    <Center component="main" mih="100dvh" p="md">
      <Paper p="xl" w={420} maw="100%" radius={24}>
        <Stack>
          <Group justify="space-between" mb="xs">
            <Brand />
            <Button variant="subtle" px="sm" {...languageToggle} />
          </Group>
          <div>
            <Title>{title}</Title>
            <Text c="dimmed">{text}</Text>
          </div>
          {children}
        </Stack>
      </Paper>
    </Center>
  );
}
