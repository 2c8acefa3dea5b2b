import { IoPartlySunnyOutline } from 'react-icons/io5';

import type { Area } from '../../shell/area';
import { WeatherPage } from './WeatherPage';

export const area: Area = {
  path: 'weather',
  namespace: 'weather',
  icon: IoPartlySunnyOutline,
  group: 'district',
  order: 60,
  roles: ['editor'],
  routes: [{ index: true, Component: WeatherPage }],
};
