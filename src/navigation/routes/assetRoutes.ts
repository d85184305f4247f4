import type { RouteScreens } from '../types';

export type AssetParamList = Record<never, never>;

export const assetRoutes: RouteScreens<AssetParamList> = {};
