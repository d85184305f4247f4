import { compact } from 'es-toolkit/array/compact';

import type { Schemas } from '../../api/types';
import { buildComparison, buildIn } from '../records/conditions';
import type { RecordQueryOf } from '../records/recordQuery';
import type { OperatingStatus } from './types';

/** The parameters of `GET /assets`. */
export interface AssetFilter {
  status?: OperatingStatus[];
  location?: string;
  parentAssetnum?: string;
  missing?: boolean;
  search?: string;
}

/** The parameters of `GET /locations`. */
export interface LocationFilter {
  status?: OperatingStatus[];
  parentLocation?: string;
  root?: boolean;
  hasAssets?: boolean;
  auditDueBy?: string;
  search?: string;
  sort?: Schemas['LocationSort'];
}

export function buildAssetQuery(filter: AssetFilter): RecordQueryOf<'asset'> {
  return {
    type: 'asset',
    conditions: compact([
      buildIn('status', filter.status),
      buildComparison('location', 'equals', filter.location),
      buildComparison('parentAssetnum', 'equals', filter.parentAssetnum),
      filter.missing && ({ field: 'missingSince', operator: 'isNotNull' } as const),
    ]),
    search: filter.search,
    orderBy: [],
  };
}

export function buildLocationQuery(filter: LocationFilter): RecordQueryOf<'location'> {
  return {
    type: 'location',
    conditions: compact([
      buildIn('status', filter.status),
      buildComparison('parentLocation', 'equals', filter.parentLocation),
      filter.root && ({ field: 'parentLocation', operator: 'isNull' } as const),
      filter.hasAssets && buildComparison('assetCount', 'atLeast', 1),
      buildComparison('auditDueDate', 'atMost', filter.auditDueBy),
    ]),
    search: filter.search,
    orderBy: filter.sort === 'auditDue' ? [{ field: 'auditDueDate' }] : [],
  };
}

function parseStatuses(text: string | undefined): OperatingStatus[] | undefined {
  return text?.split(',') as OperatingStatus[] | undefined;
}

/** Reads a filter from query parameters, such as the `filter` of a portlet's link. */
export function parseAssetFilter({
  status,
  missing,
  ...texts
}: Record<string, string>): AssetFilter {
  return { ...texts, status: parseStatuses(status), missing: missing === 'true' };
}

export function parseLocationFilter(parameters: Record<string, string>): LocationFilter {
  const { status, root, hasAssets, ...texts } = parameters;
  return {
    ...texts,
    status: parseStatuses(status),
    root: root === 'true',
    hasAssets: hasAssets === 'true',
  };
}
