import { IoCarOutline } from 'react-icons/io5';

import type { Area } from '../../shell/area';
import { CleaningEditPage } from './CleaningEditPage';
import { CleaningListPage } from './CleaningListPage';

export const area: Area = {
  path: 'cleaning',
  namespace: 'cleaning',
  icon: IoCarOutline,
  group: 'district',
  order: 20,
  roles: ['editor'],
  routes: [
    { index: true, Component: CleaningListPage },
    { path: 'new', Component: CleaningEditPage },
    { path: ':id', Component: CleaningEditPage },
  ],
};
