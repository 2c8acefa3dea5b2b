import { IoTrailSignOutline } from 'react-icons/io5';

import type { Area } from '../../shell/area';
import { SituationEditPage } from './SituationEditPage';
import { SituationListPage } from './SituationListPage';

export const area: Area = {
  path: 'situations',
  namespace: 'situations',
  icon: IoTrailSignOutline,
  group: 'district',
  order: 50,
  roles: ['editor'],
  routes: [
    { index: true, Component: SituationListPage },
    { path: 'new', Component: SituationEditPage },
    { path: ':id', Component: SituationEditPage },
  ],
};
