import { IoReceiptOutline } from 'react-icons/io5';

import type { Area } from '../../shell/area';
import { AuditPage } from './AuditPage';

export const area: Area = {
  path: 'audit',
  namespace: 'audit',
  icon: IoReceiptOutline,
  group: 'administration',
  order: 40,
  roles: [],
  routes: [{ index: true, Component: AuditPage }],
};
