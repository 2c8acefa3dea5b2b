import {
  createListStates,
  createOfflineState,
  createPressState,
  createQueryStates,
  createSearchState,
} from './commonStates';
import type { Catalogue } from './types';

export const SERVICE_SCREENS: Catalogue = {
  Services: { content: { path: 'services' }, empty: { path: 'services', server: 'empty' } },
  Situations: {
    ...createListStates('situations'),
    results: createSearchState('situations', ({ situations }) => situations.search, 'card'),
  },
  SituationCategory: {
    content: { path: ({ situation }) => `situation-category?category=${situation.category}` },
  },
  SituationDetail: { content: { path: ({ situation }) => `situations/${situation.id}` } },
  Departments: createListStates('departments'),
  DepartmentDetail: { content: { path: ({ counter }) => `departments/${counter.departmentId}` } },
  Notices: createListStates('notices'),
  NoticeDetail: createQueryStates(({ notice }) => `notices/${notice.id}`),
  NoticeAttachment: {
    content: {
      path: ({ notice }) => `notices/${notice.id}/documents/${notice.attachments[0]?.documentId}`,
    },
  },
  DocumentText: createQueryStates(({ issue }) => `documents/${issue.document.id}/text`),
  Magazine: {
    ...createListStates('magazine'),
    'remove dialog': {
      path: 'magazine',
      async runSteps(app, { magazine }, { issue }) {
        const label = magazine.downloadLabel.replace(
          '{{number}}/{{year}}',
          `${issue.number}/${issue.year}`,
        );
        await app.pressControls(label, magazine.removeLabel);
      },
    },
  },
  MagazineIssue: {
    content: { path: ({ issue }) => `magazine/${issue.id}` },
    downloading: {
      path: 'magazine',
      async runSteps(app, { magazine }) {
        await app.setServer('pending');
        await app.page.getByRole('button', { name: magazine.read, exact: true }).click();
      },
    },
    offline: {
      path: 'magazine',
      async runSteps(app, { magazine }) {
        await app.disconnectDevice();
        await app.page.getByRole('button', { name: magazine.read, exact: true }).click();
      },
    },
  },
  Cleaning: {
    ...createQueryStates('cleaning'),
    'no street': { path: 'cleaning', settings: { savedStreet: null } },
    empty: { path: 'cleaning', server: 'empty', settings: { savedStreet: 'Lipová' } },
    'street sheet': createPressState('cleaning', () => ['Lipová']),
    'notifications denied': {
      path: 'cleaning',
      async runSteps(app, { cleaning }) {
        await app.denyPermissions();
        await app.pressControls(cleaning.alwaysRemind);
      },
    },
  },
  Containers: createListStates('containers'),
  Officer: {
    content: { path: 'officer' },
    offline: createOfflineState('officer'),
    empty: { path: 'officer', server: 'empty', settings: { savedStreet: 'Lipová' } },
  },
};
