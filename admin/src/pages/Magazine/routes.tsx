import { IoBookOutline } from 'react-icons/io5';

import type { Area } from '../../shell/area';
import { MagazineEditPage } from './MagazineEditPage';
import { MagazineListPage } from './MagazineListPage';

export const area: Area = {
  path: 'magazine',
  namespace: 'magazine',
  icon: IoBookOutline,
  group: 'publishing',
  order: 50,
  roles: ['editor'],
  routes: [
    { index: true, Component: MagazineListPage },
    { path: 'new', Component: MagazineEditPage },
    { path: ':id', Component: MagazineEditPage },
  ],
};
