import { useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { WeatherDayRead, WeatherRead } from '../../api/generated';
import { getHomeOptions } from '../../api/generated/@tanstack/react-query.gen';
import { AppText } from '../../components/AppText';
import { ListGroup } from '../../components/Card';
import { EmptyState } from '../../components/EmptyState';
import { useNow } from '../../components/hooks/useNow';
import { ListRow } from '../../components/ListRow';
import { QueryBoundary } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { SectionHeader } from '../../components/SectionHeader';
import { getLanguage } from '../../i18n';
import { formatRelativeDay, formatUpdateTime } from '../../utils/dateFormat';
import { getDistrictDay } from '../../utils/districtTime';
import { joinDetails, joinSpokenParts } from '../../utils/text';
import { describeWeatherDay, formatTemperature, WEATHER_ICONS } from './weather';
import { WeatherCard } from './WeatherCard';

function ForecastRow({ day, now }: { day: WeatherDayRead; now: Date }): ReactElement {
  const { t } = useTranslation();
  const amount = day.precipMm.toLocaleString(getLanguage(), { maximumFractionDigits: 1 });
  const isDry = day.precipMm === 0;

  return (
    <ListRow
      icon={WEATHER_ICONS[day.symbol]}
      tone={isDry ? 'warning' : 'info'}
      title={formatRelativeDay(day.date, now, 'weekday')}
      subtitle={joinDetails(
        t(`weather.symbols.${day.symbol}`),
        t(isDry ? 'weather.noPrecipitation' : 'weather.precipitation', { amount }),
      )}
      label={joinSpokenParts(
        describeWeatherDay(day, now),
        t(isDry ? 'weather.noPrecipitation' : 'weather.spokenPrecipitation', { amount }),
      )}
      trailing={
        <AppText variant="heading">
          {formatTemperature(day.tempMax)}{' '}
          <AppText color="foregroundMuted">{formatTemperature(day.tempMin)}</AppText>
        </AppText>
      }
    />
  );
}

function Forecast({ weather }: { weather: WeatherRead | null }): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  if (!weather?.updatedAt) {
    return (
      <EmptyState
        artwork={{ icon: 'partly-sunny', palette: 'blue' }}
        title={t('weather.emptyTitle')}
        message={t('weather.emptyMessage')}
      />
    );
  }
  const days = weather.days.filter((day) => day.date >= getDistrictDay(now));

  return (
    <>
      {/* The rows below have the days, unless the card would be empty without them. */}
      <WeatherCard weather={weather.now ? { ...weather, days: [] } : weather} now={now} />
      {days.length > 0 && (
        <>
          <SectionHeader title={t('weather.nextDays')} />
          <ListGroup>
            {days.map((day) => (
              <ForecastRow key={day.date} day={day} now={now} />
            ))}
          </ListGroup>
        </>
      )}
      <AppText variant="secondary" color="foregroundMuted" isCentered>
        {t('weather.updated', { time: formatUpdateTime(weather.updatedAt, now) })}
      </AppText>
    </>
  );
}

export function ForecastScreen(): ReactElement {
  const { t } = useTranslation();
  const homeQuery = useQuery(getHomeOptions());

  return (
    <Screen title={t('weather.title')} onRefresh={homeQuery.refetch}>
      <QueryBoundary query={homeQuery}>
        {(home) => <Forecast weather={home.weather} />}
      </QueryBoundary>
    </Screen>
  );
}
