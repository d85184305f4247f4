import { and, eq, inArray, isNotNull, type SQL } from 'drizzle-orm';

import { selectChildRows } from '../../database/jsonRows.js';
import { buildSearchCondition } from '../../database/queries.js';
import { assetMoves, assets, buildAssetSearchText } from '../../database/schema/assets.js';
import { fetchPage, type Page, type SortOrder } from '../../http/paging.js';
import { selectAttachments } from '../attachments/selectAttachments.js';
import type { SessionUser, UserContext } from '../auth/sessionUser.js';
import { selectHistory } from '../records/history.js';
import { defineRecordLoader } from '../records/recordLoader.js';
import type { TableRecordType } from '../records/recordType.js';
import { selectVersionFields } from '../records/versionFields.js';
import {
  assetSchema,
  type Asset,
  type AssetQuery,
  type AssetSummary,
  type AuditOutcome,
} from './schemas.js';
import { selectLocationDescription, selectSummaryFields } from './sharedFields.js';

const sortOrder: SortOrder = { keys: [assets.assetnum], direction: 'asc' };

const summaryFields = {
  id: assets.assetnum,
  assetnum: assets.assetnum,
  ...selectSummaryFields(assets),
  location: assets.location,
  locationDescription: selectLocationDescription(assets, assets.location),
  parentAssetnum: assets.parentAssetnum,
  serialNumber: assets.serialNumber,
  classification: assets.classification,
  missingSince: assets.missingSince,
};

export function buildAssetCondition(user: SessionUser, query: AssetQuery): SQL | undefined {
  return and(
    eq(assets.siteId, user.siteId),
    query.status && inArray(assets.status, query.status),
    query.location ? eq(assets.location, query.location) : undefined,
    query.parentAssetnum ? eq(assets.parentAssetnum, query.parentAssetnum) : undefined,
    query.missing ? isNotNull(assets.missingSince) : undefined,
    buildSearchCondition(buildAssetSearchText(assets), query.search),
  );
}

export function listAssets(
  { database, user }: UserContext,
  query: AssetQuery,
): Promise<Page<AssetSummary>> {
  const where = buildAssetCondition(user, query);
  return fetchPage(database, { table: assets, fields: summaryFields, where, sortOrder }, query);
}

const moves = selectChildRows({
  fields: {
    localId: assetMoves.localId,
    fromLocation: assetMoves.fromLocation,
    fromDescription: assetMoves.fromDescription,
    toLocation: assetMoves.toLocation,
    toDescription: assetMoves.toDescription,
  },
  from: assetMoves,
  where: eq(assetMoves.assetId, assets.id),
  orderBy: [assetMoves.sequence],
});

export const assetRecordType: TableRecordType<Asset> = {
  name: 'asset',
  schema: assetSchema,
  grant: 'assets.read',
  ...defineRecordLoader({
    table: assets,
    fields: {
      ...summaryFields,
      ...selectVersionFields(assets),
      manufacturer: assets.manufacturer,
      model: assets.model,
      attributes: assets.attributes,
      moves,
      history: selectHistory<AuditOutcome>('asset', assets.id),
      attachments: selectAttachments('asset'),
    },
  }),
};
