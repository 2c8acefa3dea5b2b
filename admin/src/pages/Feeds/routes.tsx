import { IoSyncOutline } from 'react-icons/io5';

import type { Area } from '../../shell/area';
import { FeedEditPage } from './FeedEditPage';
import { FeedListPage } from './FeedListPage';

export const area: Area = {
  path: 'feeds',
  namespace: 'feeds',
  icon: IoSyncOutline,
  group: 'administration',
  order: 25,
  roles: [],
  routes: [
    { index: true, Component: FeedListPage },
    { path: 'new', Component: FeedEditPage },
    { path: ':id', Component: FeedEditPage },
  ],
};
