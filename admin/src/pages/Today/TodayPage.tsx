import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getTodayOptions } from '../../api/generated/@tanstack/react-query.gen';
import { POLL_INTERVAL_MS } from '../../api/polling';
import { hasRole, useSession } from '../../api/session';
import { Page } from '../../components/Page';
import { QueryBoundary } from '../../components/QueryBoundary';
import { useDistrictTime } from '../../hooks/useDistrictTime';
import { joinDetails } from '../../utils/joinDetails';
import { CallList } from '../Appointments/CallList';
import { CountCards } from './CountCards';
import { NextAppointments } from './NextAppointments';
import { ReportCharts } from './ReportCharts';
import { Warnings } from './Warnings';

export function TodayPage(): ReactElement {
  const { t } = useTranslation('today');
  const { account, district } = useSession();
  const { formatPattern, getToday } = useDistrictTime();
  const todayQuery = useQuery({ ...getTodayOptions(), refetchInterval: POLL_INTERVAL_MS });
  const isClerk = hasRole(account, ['clerk']);
  const date = formatPattern(getToday(), t('datePattern'));

  return (
    <Page title={t('title')} subtitle={joinDetails(district.name, date)}>
      <QueryBoundary query={todayQuery}>
        {(today) => (
          <>
            <CountCards today={today} />
            <Warnings today={today} />
            {isClerk && <CallList />}
            <ReportCharts trend={today.reportTrend} />
            {isClerk && <NextAppointments />}
          </>
        )}
      </QueryBoundary>
    </Page>
  );
}
