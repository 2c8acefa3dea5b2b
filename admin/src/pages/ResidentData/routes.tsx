import { IoShieldCheckmarkOutline } from 'react-icons/io5';

import type { Area } from '../../shell/area';
import { ResidentDataPage } from './ResidentDataPage';

export const area: Area = {
  path: 'resident-data',
  namespace: 'residentData',
  icon: IoShieldCheckmarkOutline,
  group: 'administration',
  order: 30,
  roles: [],
  routes: [{ index: true, Component: ResidentDataPage }],
};
