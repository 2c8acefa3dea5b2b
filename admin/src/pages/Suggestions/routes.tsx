import { IoBulbOutline } from 'react-icons/io5';

import { countNewSuggestions } from '../../api/generated';
import type { Area } from '../../shell/area';
import { SuggestionsPage } from './SuggestionsPage';

export const area: Area = {
  path: 'suggestions',
  namespace: 'suggestions',
  icon: IoBulbOutline,
  group: 'residents',
  order: 40,
  roles: ['clerk'],
  fetchCount: async () => (await countNewSuggestions()).data,
  routes: [{ index: true, Component: SuggestionsPage }],
};
