import { Text } from '@mantine/core';
import { skipToken, useQuery } from '@tanstack/react-query';
import { useEffect, useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { NavLink, useLocation } from 'react-router';

import { POLL_INTERVAL_MS } from '../api/polling';
import { hasRole, useSession } from '../api/session';
import { SIDEBAR_GROUPS, type Area } from './area';
import classes from './Shell.module.css';

function SidebarLink({ area, onClick }: { area: Area; onClick: () => void }): ReactElement {
  const { t } = useTranslation(area.namespace);
  const { data: count } = useQuery({
    queryKey: ['sidebarCount', area.path],
    queryFn: area.fetchCount ?? skipToken,
    refetchInterval: POLL_INTERVAL_MS,
  });

  return (
    <NavLink to={`/${area.path}`} className={classes.link} onClick={onClick}>
      <area.icon size={19} aria-hidden />
      <Text span inherit flex={1} truncate>
        {t('title')}
      </Text>
      {Boolean(count) && (
        <Text span inherit fw={500}>
          {count}
        </Text>
      )}
    </NavLink>
  );
}

type Props = { areas: Area[]; onNavigate: () => void };

export function SidebarNavigation({ areas, onNavigate }: Props): ReactElement {
  const { t } = useTranslation('shell');
  const { account } = useSession();
  const permittedAreas = areas.filter((area) => hasRole(account, area.roles));
  const areaPath = useLocation().pathname.split('/')[1];
  const navigationRef = useRef<HTMLElement>(null);

  // An administrator's menu is taller than a laptop's screen.
  useEffect(() => {
    navigationRef.current?.querySelector('[aria-current]')?.scrollIntoView({ block: 'nearest' });
  }, [areaPath]);

  function renderLinks(group: Area['group']): ReactElement[] {
    return permittedAreas
      .filter((area) => area.group === group)
      .map((area) => <SidebarLink key={area.path} area={area} onClick={onNavigate} />);
  }

  return (
    <nav ref={navigationRef} className={classes.navigation} aria-label={t('menu')}>
      {renderLinks(undefined)}
      {SIDEBAR_GROUPS.filter((group) => permittedAreas.some((area) => area.group === group)).map(
        (group) => (
          <div key={group} role="group" aria-label={t(`groups.${group}`)}>
            <Text size="xs" fw={500} c="dimmed" px="sm" mt="sm" mb={2} aria-hidden>
              {t(`groups.${group}`)}
            </Text>
            {renderLinks(group)}
          </div>
        ),
      )}
    </nav>
  );
}
