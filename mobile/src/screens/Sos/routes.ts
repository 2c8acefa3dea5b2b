import { SosScreen } from './SosScreen';

export const sosScreens = { Sos: { screen: SosScreen, linking: 'sos' } };
