import { IoSettingsOutline } from 'react-icons/io5';

import type { Area } from '../../shell/area';
import { SettingsPage } from './SettingsPage';

export const area: Area = {
  path: 'settings',
  namespace: 'settings',
  icon: IoSettingsOutline,
  group: 'administration',
  order: 20,
  roles: [],
  routes: [{ index: true, Component: SettingsPage }],
};
