import { IoConstructOutline } from 'react-icons/io5';

import { getReportCounts } from '../../api/generated';
import type { Area } from '../../shell/area';
import { ReplyTemplateEditPage, ReplyTemplateListPage } from './ReplyTemplatePages';
import { ReportQueuePage } from './ReportQueuePage';

export const area: Area = {
  path: 'reports',
  namespace: 'reports',
  icon: IoConstructOutline,
  group: 'residents',
  order: 10,
  roles: ['editor', 'clerk'],
  fetchCount: async () => (await getReportCounts()).data.new,
  routes: [
    { index: true, Component: ReportQueuePage },
    { path: 'templates', Component: ReplyTemplateListPage },
    { path: 'templates/new', Component: ReplyTemplateEditPage },
    { path: 'templates/:id', Component: ReplyTemplateEditPage },
  ],
};
