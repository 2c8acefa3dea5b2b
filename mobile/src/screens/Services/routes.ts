import { ServicesScreen } from './ServicesScreen';

export const servicesTab = { Services: { screen: ServicesScreen, linking: 'services' } };
