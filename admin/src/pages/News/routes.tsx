import { IoNewspaperOutline } from 'react-icons/io5';

import type { Area } from '../../shell/area';
import { NewsEditPage } from './NewsEditPage';
import { NewsListPage } from './NewsListPage';

export const area: Area = {
  path: 'news',
  namespace: 'news',
  icon: IoNewspaperOutline,
  group: 'publishing',
  order: 10,
  roles: ['editor'],
  routes: [
    { index: true, Component: NewsListPage },
    { path: 'new', Component: NewsEditPage },
    { path: ':id', Component: NewsEditPage },
  ],
};
