import { IoGitMergeOutline } from 'react-icons/io5';

import type { Area } from '../../shell/area';
import { StreetEditPage } from './StreetEditPage';
import { StreetListPage } from './StreetListPage';

export const area: Area = {
  path: 'streets',
  namespace: 'streets',
  icon: IoGitMergeOutline,
  group: 'district',
  order: 25,
  roles: ['editor'],
  routes: [
    { index: true, Component: StreetListPage },
    { path: 'new', Component: StreetEditPage },
    { path: ':id', Component: StreetEditPage },
  ],
};
