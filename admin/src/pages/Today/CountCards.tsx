import { Group, Paper, SimpleGrid, Text } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import type { IconType } from 'react-icons';
import { IoAlarm, IoConstruct, IoStar, IoTime } from 'react-icons/io5';
import { Link } from 'react-router';

import type { TodayRead } from '../../api/generated';
import { hasRole, useSession } from '../../api/session';
import { IconTile } from '../../components/IconTile';
import type { Tone } from '../../theme/tokens';
import classes from './Today.module.css';

type CardProps = { to: string; label: string; count: number; icon: IconType; tone: Tone };

function CountCard({ to, label, count, icon, tone }: CardProps): ReactElement {
  return (
    <Paper component={Link} to={to} p={20} className={classes.countCard}>
      <Group wrap="nowrap" gap="sm">
        <IconTile icon={icon} tone={count > 0 ? tone : 'gray'} size={52} />
        <div>
          <Text fz={28} fw={600} lh={1.15}>
            {count}
          </Text>
          <Text size="sm" c="dimmed">
            {label}
          </Text>
        </div>
      </Group>
    </Paper>
  );
}

export function CountCards({ today }: { today: TodayRead }): ReactElement {
  const { t } = useTranslation('today');
  const { account } = useSession();

  return (
    <SimpleGrid minColWidth={220} autoFlow="auto-fit">
      <CountCard
        to="/reports?queue=new"
        label={t('newReports')}
        count={today.reportCounts.new}
        icon={IoConstruct}
        tone="blue"
      />
      <CountCard
        to="/reports?queue=overdue"
        label={t('overdueReports')}
        count={today.reportCounts.overdue}
        icon={IoAlarm}
        tone="red"
      />
      {hasRole(account, ['clerk']) && (
        <CountCard
          to="/appointments"
          label={t('appointments')}
          count={today.appointmentCount}
          icon={IoTime}
          tone="green"
        />
      )}
      {hasRole(account, ['editor']) && (
        <CountCard
          to="/shared-places"
          label={t('pendingPlaces')}
          count={today.pendingPlaceCount}
          icon={IoStar}
          tone="violet"
        />
      )}
    </SimpleGrid>
  );
}
