import { MagazineIssueScreen } from './MagazineIssueScreen';
import { MagazineScreen } from './MagazineScreen';

export const magazineScreens = {
  Magazine: { screen: MagazineScreen, linking: 'magazine' },
  MagazineIssue: { screen: MagazineIssueScreen, linking: 'magazine/:id' },
};
