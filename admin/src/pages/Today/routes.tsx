import { IoSpeedometerOutline } from 'react-icons/io5';

import type { Area } from '../../shell/area';
import { TodayPage } from './TodayPage';

export const area: Area = {
  path: 'today',
  namespace: 'today',
  icon: IoSpeedometerOutline,
  order: 0,
  roles: ['editor', 'clerk'],
  routes: [{ index: true, Component: TodayPage }],
};
