import { and, eq, inArray, isNotNull, type SQL } from 'drizzle-orm';

import { definePreparedQuery } from '../../database/preparedQuery.js';
import { buildSearchCondition, isAnyOf } from '../../database/queries.js';
import { assetMoves, assets, buildAssetSearchText } from '../../database/schema/assets.js';
import { fetchPage, type Page, type SortOrder } from '../../http/paging.js';
import { loadAttachments } from '../attachments/loadAttachments.js';
import type { SessionUser, UserContext } from '../auth/sessionUser.js';
import { loadHistory } from '../records/history.js';
import { defineChildLoader, type RecordType } from '../records/recordType.js';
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

const loadMoves = defineChildLoader((database, assetIds) => {
  const { assetId, localId, fromLocation, fromDescription, toLocation, toDescription } = assetMoves;
  return database
    .select({
      parentId: assetId,
      localId,
      fromLocation,
      fromDescription,
      toLocation,
      toDescription,
    })
    .from(assetMoves)
    .where(isAnyOf(assetId, assetIds))
    .orderBy(assetMoves.sequence);
});

const selectAssets = definePreparedQuery(
  ['siteId', 'versionSalt', 'assetnums'],
  (database, { siteId, versionSalt, assetnums }) =>
    database
      .select({
        ...summaryFields,
        ...selectVersionFields(assets, { versionSalt }),
        rowId: assets.id,
        manufacturer: assets.manufacturer,
        model: assets.model,
        attributes: assets.attributes,
      })
      .from(assets)
      .where(and(eq(assets.siteId, siteId), isAnyOf(assets.assetnum, assetnums))),
);

async function loadAssets(context: UserContext, assetnums: string[]): Promise<Asset[]> {
  const { database, user } = context;
  const rows = await selectAssets(database, { ...user, assetnums });
  const rowIds = rows.map(({ rowId }) => rowId);
  const moves = await loadMoves(database, rowIds);
  const history = await loadHistory<AuditOutcome>(database, assetRecordType.name, rowIds);
  const attachments = await loadAttachments(context, 'asset', assetnums);

  return rows.map(({ rowId, ...row }) => ({
    ...row,
    moves: moves.get(rowId) ?? [],
    history: history.get(rowId) ?? [],
    attachments: attachments.get(row.assetnum) ?? [],
  }));
}

export const assetRecordType: RecordType<Asset> = {
  name: 'asset',
  schema: assetSchema,
  grant: 'assets.read',
  loadRecords: loadAssets,
};
