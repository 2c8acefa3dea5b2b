import { MyDataScreen } from './MyDataScreen';

export const myDataScreens = {
  MyData: { screen: MyDataScreen, linking: 'my-data' },
};
