import { IoDocumentTextOutline } from 'react-icons/io5';

import type { Area } from '../../shell/area';
import { NoticeEditPage } from './NoticeEditPage';
import { NoticeListPage } from './NoticeListPage';

export const area: Area = {
  path: 'notices',
  namespace: 'notices',
  icon: IoDocumentTextOutline,
  group: 'publishing',
  order: 30,
  roles: ['editor'],
  routes: [
    { index: true, Component: NoticeListPage },
    { path: 'new', Component: NoticeEditPage },
    { path: ':id', Component: NoticeEditPage },
  ],
};
