import { IoTimeOutline } from 'react-icons/io5';

import { listCallList } from '../../api/generated';
import type { Area } from '../../shell/area';
import { AppointmentsPage } from './AppointmentsPage';
import { ClosureEditPage } from './ClosureEditPage';
import { ClosureListPage } from './ClosureListPage';
import { CounterEditPage } from './CounterEditPage';
import { CounterListPage } from './CounterListPage';

export const area: Area = {
  path: 'appointments',
  namespace: 'appointments',
  icon: IoTimeOutline,
  group: 'residents',
  order: 20,
  roles: ['clerk'],
  fetchCount: async () => (await listCallList()).data.items.length,
  routes: [
    { index: true, Component: AppointmentsPage },
    { path: 'counters', Component: CounterListPage },
    { path: 'counters/new', Component: CounterEditPage },
    { path: 'counters/:id', Component: CounterEditPage },
    { path: 'closures', Component: ClosureListPage },
    { path: 'closures/new', Component: ClosureEditPage },
    { path: 'closures/:id', Component: ClosureEditPage },
  ],
};
