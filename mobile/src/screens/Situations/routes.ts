import { SituationCategoryScreen } from './SituationCategoryScreen';
import { SituationDetailScreen } from './SituationDetailScreen';
import { SituationsScreen } from './SituationsScreen';

export const situationsScreens = {
  Situations: { screen: SituationsScreen, linking: 'situations' },
  SituationCategory: { screen: SituationCategoryScreen, linking: 'situation-category' },
  SituationDetail: { screen: SituationDetailScreen, linking: 'situations/:id' },
};
