import { ReportFormScreen } from '../../screens/reports/form/ReportFormScreen';
import { ReportsScreen } from '../../screens/reports/ReportsScreen';
import { ReportViewerScreen } from '../../screens/reports/ReportViewerScreen';
import type { RouteScreens } from '../types';

export type ReportParamList = {
  Reports: undefined;
  ReportForm: { reportId: string };
  ReportViewer: { savedReportId: string };
};

export const reportRoutes: RouteScreens<ReportParamList> = {
  Reports: ReportsScreen,
  ReportForm: ReportFormScreen,
  ReportViewer: ReportViewerScreen,
};
