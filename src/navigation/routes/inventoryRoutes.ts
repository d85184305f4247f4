import type { RouteScreens } from '../types';

export type InventoryParamList = Record<never, never>;

export const inventoryRoutes: RouteScreens<InventoryParamList> = {};
