import { IoShieldOutline } from 'react-icons/io5';

import type { Area } from '../../shell/area';
import { OfficerEditPage } from './OfficerEditPage';
import { OfficerListPage } from './OfficerListPage';

export const area: Area = {
  path: 'officers',
  namespace: 'officers',
  icon: IoShieldOutline,
  group: 'district',
  order: 30,
  roles: ['editor'],
  routes: [
    { index: true, Component: OfficerListPage },
    { path: 'new', Component: OfficerEditPage },
    { path: ':id', Component: OfficerEditPage },
  ],
};
