import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { NewsItemRead, NewsSource } from '../api/generated';
import { RADIUS, useTheme } from '../theme';
import { formatTimeAgo } from '../utils/dateFormat';
import { joinDetails } from '../utils/text';
import { type Artwork, CoverImage } from './CoverImage';
import { ListRow } from './ListRow';

export const NEWS_ARTWORK: Record<NewsSource, Artwork> = {
  district: { icon: 'leaf', palette: 'green' },
  organisation: { icon: 'people', palette: 'rust' },
  other: { icon: 'newspaper', palette: 'blue' },
};

type NewsRowProps = {
  newsItem: Pick<NewsItemRead, 'id' | 'title' | 'source' | 'publishedAt' | 'thumbnailUrl'>;
  now: Date;
};

export function NewsRow({ newsItem, now }: NewsRowProps): ReactElement {
  const { t } = useTranslation();
  const { isLargeText } = useTheme();
  const navigation = useNavigation();
  const { id, title, source, publishedAt, thumbnailUrl } = newsItem;

  return (
    <ListRow
      title={title}
      subtitle={joinDetails(t(`news.sources.${source}`), formatTimeAgo(publishedAt, now))}
      leading={
        !isLargeText && (
          <CoverImage
            artwork={NEWS_ARTWORK[source]}
            imageUrl={thumbnailUrl}
            iconSize={22}
            style={styles.thumbnail}
          />
        )
      }
      trailing={false}
      onPress={() => navigation.navigate('NewsDetail', { id })}
    />
  );
}

const styles = StyleSheet.create({
  thumbnail: { width: 60, height: 60, borderRadius: RADIUS.tile },
});
