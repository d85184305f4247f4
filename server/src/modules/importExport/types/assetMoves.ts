import { randomUUID } from 'node:crypto';

import { insertRows } from '../../../database/queries.js';
import { assetMoves, locations } from '../../../database/schema/assets.js';
import { recordHistory } from '../../../database/schema/sync.js';
import { assetRecordType } from '../../assets/assetRecords.js';
import type { AssetRow } from '../../assets/handlers/locks.js';
import { moveAssetHandler } from '../../assets/handlers/moveAsset.js';
import { groupByParent } from '../../records/recordType.js';
import { loadSiteRows } from '../bulkQueries.js';
import type { ImportContext, SiteContext } from '../context.js';
import type { Cascade, Change, RowRules, StoredRecords } from '../importType.js';
import { locationReference } from './references.js';

type AssetChange = Change<AssetRow>;
type Move = AssetChange & { row: { location: string }; storedRow: AssetRow };

function isMove(change: AssetChange): change is Move {
  const { row, storedRow } = change;
  return storedRow !== undefined && row.location !== null && row.location !== storedRow.location;
}

/** Returns a move for each descendant that the file omits. A listed one is where its row says. */
function listDescendantMoves(
  { report }: ImportContext,
  moves: Move[],
  omittedRows: AssetRow[],
): AssetChange[] {
  const childrenByAssetnum = groupByParent(
    omittedRows.map((storedRow) => ({ parentId: storedRow.parentAssetnum ?? '', storedRow })),
  );

  function listChildMoves({ line, row: { assetnum, location } }: AssetChange): AssetChange[] {
    return (childrenByAssetnum.get(assetnum) ?? []).flatMap(({ storedRow }) => {
      const row = { ...storedRow, location };
      const childMove = { line, values: {}, row, storedRow, changedFields: ['location'] };
      return [childMove, ...listChildMoves(childMove)];
    });
  }

  for (const { line } of moves.filter(({ row }) => childrenByAssetnum.has(row.assetnum))) {
    report.addNotice('The child assets that the file does not list move along.', line);
  }
  return moves.flatMap(listChildMoves);
}

/** Children move with their parent, and a child that moves alone is detached from it. */
function expandMoves(
  context: ImportContext,
  changes: AssetChange[],
  { storedRows, isOmitted }: StoredRecords<AssetRow>,
): AssetChange[] {
  const moves = changes.filter(isMove);
  if (moves.length === 0) return changes;

  const omittedRows = storedRows.filter(isOmitted);
  const allChanges = [...changes, ...listDescendantMoves(context, moves, omittedRows)];
  const finalRows = [...storedRows, ...allChanges.map(({ row }) => row)];
  const locationsByAssetnum = new Map(finalRows.map((row) => [row.assetnum, row.location]));
  const isLeavingParent = ({ values, row, storedRow }: Move): boolean =>
    storedRow.location !== null &&
    row.parentAssetnum !== null &&
    values.parentAssetnum === undefined &&
    locationsByAssetnum.get(row.parentAssetnum) !== row.location;

  return allChanges.map((change) => {
    if (!isMove(change) || !isLeavingParent(change)) return change;
    context.report.addNotice('The asset moves without its parent, so it is detached.', change.line);
    return {
      ...change,
      row: { ...change.row, parentAssetnum: null },
      changedFields: [...change.changedFields, 'parentAssetnum'],
    };
  });
}

export const moveCascade: Cascade<AssetRow> = {
  isCascading: ({ row, storedRow }) =>
    storedRow !== undefined && row.location !== storedRow.location,
  expandChanges: expandMoves,
};

export async function createMoveRules(context: SiteContext): Promise<RowRules<AssetRow>> {
  const locationRows = await loadSiteRows(context, locations, ['location', 'status']);
  const statusesByLocation = new Map(locationRows.map((row) => [row.location, row.status]));
  return {
    checkRow(change, addProblem) {
      if (isMove(change) && statusesByLocation.get(change.row.location) === 'DECOMMISSIONED') {
        addProblem(
          'location',
          `${change.row.location} is decommissioned, so assets cannot move there.`,
        );
      }
    },
  };
}

export async function saveMoveHistory(context: SiteContext, changes: AssetChange[]): Promise<void> {
  const moves = changes.filter(isMove);
  const locationsByCode = await context.loadReferencedRecords(locationReference);
  const localId = randomUUID();
  const at = new Date().toISOString();

  await insertRows(
    context.database,
    assetMoves,
    moves.map(({ row, storedRow }) => ({
      assetId: row.id,
      localId,
      fromLocation: storedRow.location,
      fromDescription: locationsByCode.get(storedRow.location)?.name,
      toLocation: row.location,
      toDescription: locationsByCode.get(row.location)?.name ?? row.location,
    })),
  );
  await insertRows(
    context.database,
    recordHistory,
    moves.map(({ row }) => ({
      recordType: assetRecordType.name,
      recordId: row.id,
      localId,
      kind: moveAssetHandler.kind,
      at,
    })),
  );
}
