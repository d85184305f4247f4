import type { RouteScreens } from '../types';

export type InspectionParamList = Record<never, never>;

export const inspectionRoutes: RouteScreens<InspectionParamList> = {};
