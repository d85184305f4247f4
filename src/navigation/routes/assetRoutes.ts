import type { AssetFilter, LocationFilter } from '../../domain/assets/listQuery';
import { AssetDetailScreen } from '../../screens/assets/detail/AssetDetailScreen';
import { LocationDetailScreen } from '../../screens/assets/detail/LocationDetailScreen';
import type { DetailTabKey } from '../../screens/assets/detail/TabbedDetail';
import { AssetFormScreen } from '../../screens/assets/forms/AssetFormScreen';
import { LocationFormScreen } from '../../screens/assets/forms/LocationFormScreen';
import { MoveAssetScreen } from '../../screens/assets/forms/MoveAssetScreen';
import { AssetsScreen } from '../../screens/assets/list/AssetsScreen';
import { FilteredAssetsScreen } from '../../screens/assets/list/FilteredAssetsScreen';
import { FilteredLocationsScreen } from '../../screens/assets/list/FilteredLocationsScreen';
import { AuditScreen } from '../../screens/audits/AuditScreen';
import { AuditsScreen } from '../../screens/audits/AuditsScreen';
import { AuditSummaryScreen } from '../../screens/audits/AuditSummaryScreen';
import { FinishAuditScreen } from '../../screens/audits/FinishAuditScreen';
import { PastAuditsScreen } from '../../screens/audits/PastAuditsScreen';
import { MapScreen } from '../../screens/map/MapScreen';
import type { RouteScreens } from '../types';

/** The row that a two-pane list opens with. */
type ListParams = { initialSelectedId?: string };

/** With `localId`, a form edits that queued change. */
export type AssetParamList = {
  Assets: undefined;
  FilteredAssets: ListParams & { title: string; filter: AssetFilter };
  FilteredLocations: ListParams & { title: string; filter: LocationFilter };
  AssetDetail: { assetnum: string; tab?: DetailTabKey };
  LocationDetail: { location: string; tab?: DetailTabKey };
  AssetForm: { assetnum: string; localId?: string };
  MoveAsset: { assetnum: string; localId?: string };
  LocationForm: { location: string; localId?: string };
  Audits: undefined;
  Audit: { location: string };
  FinishAudit: { location: string; localId?: string };
  PastAudits: ListParams & { location: string };
  AuditSummary: ListParams & { auditId: string };
  Map: undefined;
};

export const assetRoutes: RouteScreens<AssetParamList> = {
  Assets: AssetsScreen,
  FilteredAssets: FilteredAssetsScreen,
  FilteredLocations: FilteredLocationsScreen,
  AssetDetail: AssetDetailScreen,
  LocationDetail: LocationDetailScreen,
  AssetForm: AssetFormScreen,
  MoveAsset: MoveAssetScreen,
  LocationForm: LocationFormScreen,
  Audits: AuditsScreen,
  Audit: AuditScreen,
  FinishAudit: FinishAuditScreen,
  PastAudits: PastAuditsScreen,
  AuditSummary: AuditSummaryScreen,
  Map: MapScreen,
};
