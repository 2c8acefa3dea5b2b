import { Button } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoBugOutline, IoCompassOutline, IoLockClosedOutline } from 'react-icons/io5';
import { Link, Outlet } from 'react-router';

import type { StaffRole } from '../api/generated';
import { hasRole, useSession } from '../api/session';
import { EmptyState } from '../components/EmptyState';
import { Page } from '../components/Page';

const ICONS = { notFound: IoCompassOutline, forbidden: IoLockClosedOutline, crashed: IoBugOutline };

export function RouteProblem({ kind }: { kind: keyof typeof ICONS }): ReactElement {
  const { t } = useTranslation();

  return (
    <Page title={t(`errors.pageTitles.${kind}`)}>
      <EmptyState
        icon={ICONS[kind]}
        tone="gray"
        title={t(`errors.${kind}`)}
        action={
          kind === 'crashed' ? (
            // A release removes the previous build's chunks, which an open tab still requests.
            <Button mt="xs" onClick={() => window.location.reload()}>
              {t('errors.reload')}
            </Button>
          ) : (
            <Button component={Link} to="/" mt="xs">
              {t('errors.goHome')}
            </Button>
          )
        }
      />
    </Page>
  );
}

export function RoleGate({ roles }: { roles: StaffRole[] }): ReactElement {
  const { account } = useSession();
  return hasRole(account, roles) ? <Outlet /> : <RouteProblem kind="forbidden" />;
}
