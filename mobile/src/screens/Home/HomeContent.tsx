import { useNavigation } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { useTranslation } from 'react-i18next';

import type { HomeRead } from '../../api/generated';
import { AlertBanners } from '../../components/AlertBanners';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Card, ListGroup } from '../../components/Card';
import { CleaningBanner } from '../../components/CleaningBanner';
import { ErrorBoundary } from '../../components/ErrorBoundary';
import { NewsRow } from '../../components/NewsRow';
import { SectionHeader } from '../../components/SectionHeader';
import { hasEventEnded } from '../../utils/eventTime';
import { NextEvents } from './NextEvents';
import { Shortcuts } from './Shortcuts';
import { WeatherCard } from './WeatherCard';

type HomeContentProps = { home: HomeRead; now: Date; onRetry: () => void };

function EmptySection({ message }: { message: string }): ReactElement {
  return (
    <Card>
      <AppText color="foregroundMuted">{message}</AppText>
    </Card>
  );
}

export function HomeContent({ home, now, onRetry }: HomeContentProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useNavigation();
  const currentEvents = home.events?.filter((event) => !hasEventEnded(event, now)) ?? null;

  /** A section that the server could not load, or that crashes, leaves the others on screen. */
  function renderSection<Data>(
    data: Data | null,
    renderData: (data: Data) => ReactNode,
    message = t('home.sectionFailed'),
  ): ReactElement {
    const failure = (
      <Banner
        icon="alert-circle"
        tone="neutral"
        message={message}
        actionTitle={t('common.retry')}
        onPress={onRetry}
      />
    );
    return data === null ? (
      failure
    ) : (
      <ErrorBoundary fallback={failure}>{renderData(data)}</ErrorBoundary>
    );
  }

  return (
    <>
      {renderSection(
        home.alerts,
        (alerts) => (
          <AlertBanners alerts={alerts} />
        ),
        t('home.alertsFailed'),
      )}
      {renderSection(
        home.weather,
        (weather) =>
          weather.updatedAt && (
            <WeatherCard
              weather={weather}
              now={now}
              onPress={() => navigation.navigate('Forecast')}
            />
          ),
      )}
      <ErrorBoundary fallback={null}>
        <CleaningBanner />
      </ErrorBoundary>
      <Shortcuts />
      <SectionHeader
        title={t('home.nextEvents')}
        action={{
          title: t('home.allEvents'),
          onPress: () => navigation.navigate('Tabs', { screen: 'Events' }),
        }}
      />
      {renderSection(currentEvents, (events) =>
        events.length > 0 ? (
          <NextEvents events={events} now={now} />
        ) : (
          <EmptySection message={t('home.noEvents')} />
        ),
      )}
      <SectionHeader
        title={t('news.title')}
        action={{ title: t('home.allNews'), onPress: () => navigation.navigate('NewsList') }}
      />
      {renderSection(home.news, (newsItems) =>
        newsItems.length > 0 ? (
          <ListGroup>
            {newsItems.map((newsItem) => (
              <NewsRow key={newsItem.id} newsItem={newsItem} now={now} />
            ))}
          </ListGroup>
        ) : (
          <EmptySection message={t('home.noNews')} />
        ),
      )}
    </>
  );
}
