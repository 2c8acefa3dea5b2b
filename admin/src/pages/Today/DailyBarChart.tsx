import { Group, Text, VisuallyHidden } from '@mantine/core';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Section } from '../../components/Section';
import { useDistrictTime } from '../../hooks/useDistrictTime';
import classes from './Today.module.css';

type Series = {
  label: string;
  fill: 'filled' | 'outlined';
  /** One a day. Null where the day has no value. */
  values: (number | null)[];
  /** The figure for the whole period. */
  total: number | null;
};

type Props = { title: string; days: string[]; series: Series[] };

function useValueFormatter(): (value: number | null | undefined) => string {
  const { language } = useTranslation().i18n;
  return (value) => value?.toLocaleString(language, { maximumFractionDigits: 1 }) ?? '–';
}

/** The chart's data for screen readers. */
function DataTable({ title, days, series }: Props): ReactElement {
  const { t } = useTranslation('today');
  const { formatDate } = useDistrictTime();
  const formatValue = useValueFormatter();

  return (
    <VisuallyHidden component="div">
      <table aria-label={title}>
        <thead>
          <tr>
            {[t('day'), ...series.map(({ label }) => label)].map((label) => (
              <th key={label}>{label}</th>
            ))}
          </tr>
        </thead>
        <tbody>
          {days.map((day, index) => (
            <tr key={day}>
              <th scope="row">{formatDate(day)}</th>
              {series.map(({ label, values }) => (
                <td key={label}>{formatValue(values[index])}</td>
              ))}
            </tr>
          ))}
        </tbody>
      </table>
    </VisuallyHidden>
  );
}

export function DailyBarChart({ title, days, series }: Props): ReactElement {
  const { formatDate } = useDistrictTime();
  const formatValue = useValueFormatter();
  const maxValue = Math.max(1, ...series.flatMap(({ values }) => values.map(Number)));
  // An even maximum gives the middle grid line a whole number.
  const axisMax = Math.ceil(maxValue / 2) * 2;

  function describeDay(day: string, index: number): string {
    const lines = series.map(({ label, values }) => `${label}: ${formatValue(values[index])}`);
    return [formatDate(day), ...lines].join('\n');
  }

  return (
    <Section title={title}>
      <Group gap="lg" mb="xs">
        {series.map(({ label, fill, total }) => (
          <Group key={label} gap={6}>
            <span className={`${classes.swatch} ${classes[fill]}`} />
            <Text size="sm" c="dimmed">
              {label}
            </Text>
            <Text fw={600}>{formatValue(total)}</Text>
          </Group>
        ))}
      </Group>
      <div className={classes.chart} aria-hidden>
        <div className={classes.valueAxis}>
          {[axisMax, axisMax / 2, 0].map((value) => (
            <span key={value}>{value}</span>
          ))}
        </div>
        <div className={classes.plot}>
          {days.map((day, index) => (
            <div key={day} className={classes.day} title={describeDay(day, index)}>
              {series.map(({ label, fill, values }) => (
                <div
                  key={label}
                  className={`${classes.bar} ${classes[fill]}`}
                  style={{ height: `${((values[index] ?? 0) / axisMax) * 100}%` }}
                />
              ))}
            </div>
          ))}
        </div>
        <div className={classes.dayAxis}>
          {[days[0], days.at(-1)].map((day) => day && <span key={day}>{formatDate(day)}</span>)}
        </div>
      </div>
      <DataTable title={title} days={days} series={series} />
    </Section>
  );
}
