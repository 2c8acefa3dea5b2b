import { Alert } from '@mantine/core';
import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { IoWarning } from 'react-icons/io5';

import { getAdminWeather, updateWeather, type AdminWeatherRead } from '../../api/generated';
import { getAdminWeatherOptions } from '../../api/generated/@tanstack/react-query.gen';
import { EditForm, type Revision } from '../../components/form/EditForm';
import { Page } from '../../components/Page';
import { QueryBoundary } from '../../components/QueryBoundary';
import { useDistrictTime } from '../../hooks/useDistrictTime';
import { CurrentFields, DayFields, zForecast, type Forecast } from './ForecastFields';

function toRevision({ now, days, version }: AdminWeatherRead): Revision<Forecast> {
  // Without `updatedAt`, the server stamps the conditions with the time of the save.
  return { values: { now: now && { temp: now.temp, symbol: now.symbol }, days }, version };
}

export function WeatherPage(): ReactElement {
  const { t } = useTranslation('weather');
  const { formatDateTime } = useDistrictTime();
  const weatherQuery = useQuery({ ...getAdminWeatherOptions(), gcTime: 0 });
  const updatedAt = weatherQuery.data?.updatedAt;

  return (
    <Page
      title={t('title')}
      subtitle={updatedAt ? t('updatedAt', { time: formatDateTime(updatedAt) }) : undefined}
    >
      {weatherQuery.data?.isStale && (
        <Alert color="yellow" role="status" icon={<IoWarning size={20} aria-hidden />}>
          {t('stale')}
        </Alert>
      )}
      <QueryBoundary query={weatherQuery}>
        {(weather) => (
          <EditForm
            schema={zForecast}
            initialRevision={toRevision(weather)}
            saveRevision={async (values, version) =>
              toRevision((await updateWeather({ body: { ...values, version } })).data)
            }
            fetchRevision={async () => toRevision((await getAdminWeather()).data)}
          >
            {(form) => (
              <>
                <CurrentFields form={form} />
                <DayFields form={form} />
              </>
            )}
          </EditForm>
        )}
      </QueryBoundary>
    </Page>
  );
}
