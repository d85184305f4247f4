import type { AssetFilter, LocationFilter } from '../../domain/assets/listQuery';
import { AssetDetailScreen } from '../../screens/assets/detail/AssetDetailScreen';
import { LocationDetailScreen } from '../../screens/assets/detail/LocationDetailScreen';
import type { DetailTabKey } from '../../screens/assets/detail/TabbedDetail';
import {
  AssetsScreen,
  FilteredAssetsScreen,
  FilteredLocationsScreen,
} from '../../screens/assets/list/AssetsScreen';
import type { RouteScreens } from '../types';

export type AssetParamList = {
  Assets: undefined;
  FilteredAssets: { title: string; filter: AssetFilter };
  FilteredLocations: { title: string; filter: LocationFilter };
  AssetDetail: { assetnum: string; tab?: DetailTabKey };
  LocationDetail: { location: string; tab?: DetailTabKey };
};

export const assetRoutes: RouteScreens<AssetParamList> = {
  Assets: AssetsScreen,
  FilteredAssets: FilteredAssetsScreen,
  FilteredLocations: FilteredLocationsScreen,
  AssetDetail: AssetDetailScreen,
  LocationDetail: LocationDetailScreen,
};
