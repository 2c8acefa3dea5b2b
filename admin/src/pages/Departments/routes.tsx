import { IoBusinessOutline } from 'react-icons/io5';

import type { Area } from '../../shell/area';
import { DepartmentEditPage } from './DepartmentEditPage';
import { DepartmentListPage } from './DepartmentListPage';

export const area: Area = {
  path: 'departments',
  namespace: 'departments',
  icon: IoBusinessOutline,
  group: 'district',
  order: 40,
  roles: ['editor'],
  routes: [
    { index: true, Component: DepartmentListPage },
    { path: 'new', Component: DepartmentEditPage },
    { path: ':id', Component: DepartmentEditPage },
  ],
};
