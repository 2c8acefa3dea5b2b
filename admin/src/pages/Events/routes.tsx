import { IoCalendarOutline } from 'react-icons/io5';

import type { Area } from '../../shell/area';
import { EventEditPage } from './EventEditPage';
import { EventListPage } from './EventListPage';

export const area: Area = {
  path: 'events',
  namespace: 'events',
  icon: IoCalendarOutline,
  group: 'publishing',
  order: 20,
  roles: ['editor'],
  routes: [
    { index: true, Component: EventListPage },
    { path: 'new', Component: EventEditPage },
    { path: ':id', Component: EventEditPage },
  ],
};
