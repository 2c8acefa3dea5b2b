import { Burger, Button, Group } from '@mantine/core';
import { useDisclosure } from '@mantine/hooks';
import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Outlet, ScrollRestoration } from 'react-router';

import { AccountMenu } from './AccountMenu';
import type { Area } from './area';
import { Brand } from './Brand';
import classes from './Shell.module.css';
import { SidebarNavigation } from './SidebarNavigation';

export function Shell({ areas }: { areas: Area[] }): ReactElement {
  const { t } = useTranslation('shell');
  const [isExpanded, { toggle, close }] = useDisclosure();
  const mainRef = useRef<HTMLElement>(null);

  function focusContent(): void {
    close();
    mainRef.current?.focus({ preventScroll: true });
  }

  return (
    <div className={classes.shell}>
      <aside className={classes.sidebar} data-expanded={isExpanded || undefined}>
        <Button className={classes.skipLink} onClick={focusContent}>
          {t('skipToContent')}
        </Button>
        <Group justify="space-between" px="lg" pt={22} pb="sm">
          <Brand />
          <Burger
            hiddenFrom="sm"
            opened={isExpanded}
            onClick={toggle}
            aria-label={t('menu')}
            aria-expanded={isExpanded}
          />
        </Group>
        <SidebarNavigation areas={areas} onNavigate={focusContent} />
        <AccountMenu />
      </aside>
      <main ref={mainRef} tabIndex={-1} className={classes.main}>
        <Outlet />
      </main>
      <ScrollRestoration />
    </div>
  );
}
