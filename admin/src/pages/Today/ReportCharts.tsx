import { SimpleGrid } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ReportTrend } from '../../api/generated';
import { DailyBarChart } from './DailyBarChart';

const HOURS_PER_DAY = 24;

function convertHoursToDays(hours: number | null): number | null {
  return hours === null ? null : hours / HOURS_PER_DAY;
}

function sumValues(values: number[]): number {
  return values.reduce((total, value) => total + value, 0);
}

export function ReportCharts({ trend }: { trend: ReportTrend }): ReactElement {
  const { t } = useTranslation('today');
  const days = trend.days.map(({ day }) => day);
  const received = trend.days.map((day) => day.receivedCount);
  const resolved = trend.days.map((day) => day.resolvedCount);

  return (
    <SimpleGrid cols={{ md: 2 }}>
      <DailyBarChart
        title={t('reportChart')}
        days={days}
        series={[
          { label: t('received'), fill: 'outlined', values: received, total: sumValues(received) },
          { label: t('resolved'), fill: 'filled', values: resolved, total: sumValues(resolved) },
        ]}
      />
      <DailyBarChart
        title={t('resolutionChart')}
        days={days}
        series={[
          {
            label: t('medianDays'),
            fill: 'filled',
            values: trend.days.map((day) => convertHoursToDays(day.medianResolutionHours)),
            total: convertHoursToDays(trend.medianResolutionHours),
          },
        ]}
      />
    </SimpleGrid>
  );
}
