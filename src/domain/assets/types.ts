import type { Schemas } from '../../api/types';

export type Asset = Schemas['Asset'];
export type AssetSummary = Schemas['AssetSummary'];
export type Location = Schemas['Location'];
export type LocationSummary = Schemas['LocationSummary'];
export type Classification = Schemas['Classification'];
export type OperatingStatus = Schemas['OperatingStatus'];
