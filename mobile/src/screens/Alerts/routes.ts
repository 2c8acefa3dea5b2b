import { AlertDetailScreen } from './AlertDetailScreen';

export const alertsScreens = {
  AlertDetail: { screen: AlertDetailScreen, linking: 'alerts/:id' },
};
