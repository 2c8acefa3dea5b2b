import { IoCloudUploadOutline } from 'react-icons/io5';

import { zKindName } from '../../api/generated/zod.gen';
import type { Area } from '../../shell/area';
import { ImportsPage } from './ImportsPage';
import { WizardPage } from './WizardPage';

export const area: Area = {
  path: 'imports',
  namespace: 'imports',
  icon: IoCloudUploadOutline,
  group: 'district',
  order: 70,
  roles: ['editor'],
  routes: [
    { index: true, Component: ImportsPage },
    ...zKindName.options.map((kind) => ({
      path: kind,
      element: <WizardPage key={kind} kind={kind} />,
    })),
  ],
};
