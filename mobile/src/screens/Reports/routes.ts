import { MyReportsScreen } from './MyReportsScreen';
import { ReportDeliveryScreen } from './ReportDeliveryScreen';
import { ReportDetailScreen } from './ReportDetailScreen';
import { ReportFormScreen } from './ReportFormScreen';

export const reportsScreens = {
  ReportForm: { screen: ReportFormScreen, linking: 'report-fault' },
  ReportDelivery: { screen: ReportDeliveryScreen, linking: 'report-delivery/:localId' },
  MyReports: { screen: MyReportsScreen, linking: 'reports' },
  ReportDetail: { screen: ReportDetailScreen, linking: 'reports/:id' },
};
