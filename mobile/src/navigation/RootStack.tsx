import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { StaticParamList } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { aboutScreens } from '../screens/About/routes';
import { alertsScreens } from '../screens/Alerts/routes';
import { appointmentsScreens } from '../screens/Appointments/routes';
import { cleaningScreens } from '../screens/Cleaning/routes';
import { containersScreens } from '../screens/Containers/routes';
import { departmentsScreens } from '../screens/Departments/routes';
import { diaryScreens } from '../screens/Diary/routes';
import { documentsScreens } from '../screens/Documents/routes';
import { eventsScreens, eventsTab } from '../screens/Events/routes';
import { homeScreens, homeTab } from '../screens/Home/routes';
import { inboxScreens } from '../screens/Inbox/routes';
import { magazineScreens } from '../screens/Magazine/routes';
import { mapScreens, mapTab } from '../screens/Map/routes';
import { moreScreens, moreTab } from '../screens/More/routes';
import { myDataScreens } from '../screens/MyData/routes';
import { newsScreens } from '../screens/News/routes';
import { noticesScreens } from '../screens/Notices/routes';
import { officersScreens } from '../screens/Officers/routes';
import { reportsScreens } from '../screens/Reports/routes';
import { searchScreens } from '../screens/Search/routes';
import { servicesTab } from '../screens/Services/routes';
import { sharedPlacesScreens } from '../screens/SharedPlaces/routes';
import { situationsScreens } from '../screens/Situations/routes';
import { sosScreens } from '../screens/Sos/routes';
import { suggestionsScreens } from '../screens/Suggestions/routes';
import { welcomeScreens } from '../screens/Welcome/routes';
import { DeepLinkHandler } from './deepLinks';
import { TabBar } from './TabBar';

const Tabs = createBottomTabNavigator({
  tabBar: (props) => <TabBar {...props} />,
  screenOptions: { headerShown: false },
  screens: { ...homeTab, ...eventsTab, ...mapTab, ...servicesTab, ...moreTab },
});

/** Each area's `routes.ts` names its screens and their deep links. */
export const RootStack = createNativeStackNavigator({
  screenOptions: { headerShown: false },
  layout: ({ children }) => (
    <>
      {children}
      <DeepLinkHandler />
    </>
  ),
  screens: {
    // First, so that it is the initial screen while its `if` condition holds.
    ...welcomeScreens,
    Tabs,
    ...aboutScreens,
    ...alertsScreens,
    ...appointmentsScreens,
    ...cleaningScreens,
    ...containersScreens,
    ...departmentsScreens,
    ...diaryScreens,
    ...documentsScreens,
    ...eventsScreens,
    ...homeScreens,
    ...inboxScreens,
    ...magazineScreens,
    ...mapScreens,
    ...moreScreens,
    ...myDataScreens,
    ...newsScreens,
    ...noticesScreens,
    ...officersScreens,
    ...reportsScreens,
    ...searchScreens,
    ...sharedPlacesScreens,
    ...situationsScreens,
    ...sosScreens,
    ...suggestionsScreens,
  },
});

export type RootStackParamList = StaticParamList<typeof RootStack>;

declare global {
  // eslint-disable-next-line @typescript-eslint/no-namespace -- React Navigation's extension point.
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends RootStackParamList {}
  }
}
