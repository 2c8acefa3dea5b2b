import { ForecastScreen } from './ForecastScreen';
import { HomeScreen } from './HomeScreen';

export const homeTab = { Home: { screen: HomeScreen, linking: '' } };
export const homeScreens = { Forecast: { screen: ForecastScreen, linking: 'weather' } };
