import type { StaticScreenProps } from '@react-navigation/native';
import { useInfiniteQuery, useQuery } from '@tanstack/react-query';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { getNewsItemOptions } from '../../api/generated/@tanstack/react-query.gen';
import { createNewsListOptions } from '../../api/newsQueries';
import { AppText } from '../../components/AppText';
import { Badge } from '../../components/Badge';
import { ListGroup } from '../../components/Card';
import { CoverImage } from '../../components/CoverImage';
import { CoverScreen } from '../../components/CoverScreen';
import { openExternalUrl, shareText } from '../../components/deviceActions';
import { useNow } from '../../components/hooks/useNow';
import { HtmlBody } from '../../components/HtmlBody';
import { IconButton } from '../../components/IconButton';
import { ListRow } from '../../components/ListRow';
import { NEWS_ARTWORK } from '../../components/NewsRow';
import { OfflineBanner } from '../../components/OfflineBanner';
import { getAvailableData, QueryFallback, withListFallback } from '../../components/QueryBoundary';
import { Screen } from '../../components/Screen';
import { ScreenTitle } from '../../components/ScreenTitle';
import { DetailSkeleton } from '../../components/Skeleton';
import { formatDateTime } from '../../utils/dateFormat';

export function NewsDetailScreen({ route }: StaticScreenProps<{ id: string }>): ReactElement {
  const { t } = useTranslation();
  const now = useNow();
  const { id } = route.params;
  const newsItemQuery = withListFallback(
    useQuery(getNewsItemOptions({ path: { news_id: id } })),
    useInfiniteQuery(createNewsListOptions()),
    id,
  );
  const newsItem = getAvailableData(newsItemQuery);

  if (!newsItem) {
    return (
      <Screen title={t('news.title')}>
        <QueryFallback query={newsItemQuery} skeleton={<DetailSkeleton />} />
      </Screen>
    );
  }

  const { title, source, sourceUrl } = newsItem;
  return (
    <CoverScreen
      cover={
        <CoverImage
          artwork={NEWS_ARTWORK[source]}
          imageUrl={newsItem.imageUrl}
          description={newsItem.imageDescription}
          iconSize={68}
          style={StyleSheet.absoluteFill}
        />
      }
      actions={
        <IconButton
          icon="share-outline"
          label={t('common.share')}
          onPress={() => shareText(title, sourceUrl ?? `tilia://news/${id}`)}
        />
      }
    >
      <OfflineBanner query={newsItemQuery} />
      <Badge title={t(`news.sources.${source}`)} icon={NEWS_ARTWORK[source].icon} />
      <ScreenTitle title={title} variant="screenTitle" />
      <AppText variant="secondary" color="foregroundMuted">
        {formatDateTime(newsItem.publishedAt, now, 'long')}
      </AppText>
      {newsItem.body !== '' && <HtmlBody html={newsItem.body} />}
      {sourceUrl && (
        <ListGroup>
          <ListRow
            role="link"
            icon="open-outline"
            title={t('news.readAtSource')}
            subtitle={sourceUrl.split('/')[2]}
            onPress={() => openExternalUrl(sourceUrl)}
          />
        </ListGroup>
      )}
    </CoverScreen>
  );
}
