import type { RouteScreens } from '../types';

export type ReportParamList = Record<never, never>;

export const reportRoutes: RouteScreens<ReportParamList> = {};
