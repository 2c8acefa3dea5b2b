import { DepartmentDetailScreen } from './DepartmentDetailScreen';
import { DepartmentListScreen } from './DepartmentListScreen';

export const departmentsScreens = {
  Departments: { screen: DepartmentListScreen, linking: 'departments' },
  DepartmentDetail: { screen: DepartmentDetailScreen, linking: 'departments/:id' },
};
