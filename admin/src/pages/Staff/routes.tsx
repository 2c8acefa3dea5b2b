import { IoPeopleOutline } from 'react-icons/io5';

import type { Area } from '../../shell/area';
import { StaffEditPage } from './StaffEditPage';
import { StaffListPage } from './StaffListPage';

export const area: Area = {
  path: 'staff',
  namespace: 'staff',
  icon: IoPeopleOutline,
  group: 'administration',
  order: 10,
  roles: [],
  routes: [
    { index: true, Component: StaffListPage },
    { path: 'new', Component: StaffEditPage },
    { path: ':id', Component: StaffEditPage },
  ],
};
