import { ActionIcon, Group, Text, Title } from '@mantine/core';
import { useDocumentTitle } from '@mantine/hooks';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { IoChevronBack } from 'react-icons/io5';
import { Link } from 'react-router';

import classes from './Page.module.css';

type Props = {
  title: string;
  subtitle?: string;
  backTo?: string;
  actions?: ReactNode;
  /** A `DetailPanel`, beside the content. */
  panel?: ReactNode;
  children: ReactNode;
};

export function Page({ title, subtitle, backTo, actions, panel, children }: Props): ReactElement {
  const { t } = useTranslation();
  useDocumentTitle(`${title} · Tilia`);

  return (
    <div className={classes.page}>
      <div className={classes.content}>
        <Group justify="space-between" gap="sm">
          <Group gap="sm" wrap="nowrap" miw={0} flex="1 1 12rem">
            {backTo && (
              <ActionIcon
                component={Link}
                to={backTo}
                relative="path"
                variant="default"
                radius="xl"
                size={40}
                aria-label={t('actions.back')}
              >
                <IoChevronBack size={20} aria-hidden />
              </ActionIcon>
            )}
            <div style={{ minWidth: 0 }}>
              <Title lineClamp={2}>{title}</Title>
              {subtitle && <Text c="dimmed">{subtitle}</Text>}
            </div>
          </Group>
          <Group gap="xs">{actions}</Group>
        </Group>
        {children}
      </div>
      {panel}
    </div>
  );
}
