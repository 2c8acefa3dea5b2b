import { IoMapOutline } from 'react-icons/io5';

import type { Area } from '../../shell/area';
import { PlaceEditPage } from './PlaceEditPage';
import { PlaceListPage } from './PlaceListPage';

export const area: Area = {
  path: 'places',
  namespace: 'places',
  icon: IoMapOutline,
  group: 'district',
  order: 10,
  roles: ['editor'],
  routes: [
    { index: true, Component: PlaceListPage },
    { path: 'new', Component: PlaceEditPage },
    { path: ':id', Component: PlaceEditPage },
  ],
};
