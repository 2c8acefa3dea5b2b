import { NewsDetailScreen } from './NewsDetailScreen';
import { NewsListScreen } from './NewsListScreen';

export const newsScreens = {
  NewsList: { screen: NewsListScreen, linking: 'news' },
  NewsDetail: { screen: NewsDetailScreen, linking: 'news/:id' },
};
