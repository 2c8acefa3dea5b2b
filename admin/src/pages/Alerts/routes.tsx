import { IoWarningOutline } from 'react-icons/io5';

import type { Area } from '../../shell/area';
import { AlertEditPage } from './AlertEditPage';
import { AlertListPage } from './AlertListPage';

export const area: Area = {
  path: 'alerts',
  namespace: 'alerts',
  icon: IoWarningOutline,
  group: 'publishing',
  order: 40,
  roles: ['editor'],
  routes: [
    { index: true, Component: AlertListPage },
    { path: 'new', Component: AlertEditPage },
    { path: ':id', Component: AlertEditPage },
  ],
};
