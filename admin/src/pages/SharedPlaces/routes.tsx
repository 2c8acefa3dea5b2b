import { IoStarOutline } from 'react-icons/io5';

import { countPendingSharedPlaces } from '../../api/generated';
import type { Area } from '../../shell/area';
import { SharedPlaceListPage } from './SharedPlaceListPage';

export const area: Area = {
  path: 'shared-places',
  namespace: 'sharedPlaces',
  icon: IoStarOutline,
  group: 'residents',
  order: 30,
  roles: ['editor'],
  fetchCount: async () => (await countPendingSharedPlaces()).data,
  routes: [{ index: true, Component: SharedPlaceListPage }],
};
