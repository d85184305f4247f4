import type { RouteScreens } from '../types';

export type ScanParamList = Record<never, never>;

export const scanRoutes: RouteScreens<ScanParamList> = {};
