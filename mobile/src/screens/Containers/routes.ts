import { ContainersScreen } from './ContainersScreen';

export const containersScreens = {
  Containers: { screen: ContainersScreen, linking: 'containers' },
};
