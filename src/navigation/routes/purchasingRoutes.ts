import type { RouteScreens } from '../types';

export type PurchasingParamList = Record<never, never>;

export const purchasingRoutes: RouteScreens<PurchasingParamList> = {};
