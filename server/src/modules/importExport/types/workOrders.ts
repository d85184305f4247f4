import { eq } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';
import { pick } from 'es-toolkit';

import { assets, locations } from '../../../database/schema/assets.js';
import { workOrders, workOrderStatus } from '../../../database/schema/workOrders.js';
import { hasActuals } from '../../workOrders/record.js';
import { FINAL_STATUSES } from '../../workOrders/statusRules.js';
import type { SiteContext } from '../context.js';
import type { Change } from '../importType.js';
import { defineTableType } from '../tableType.js';
import { checkCoordinates, getChangeStamp, selectHasAppStatus } from './commonRules.js';
import { workOrderReference } from './references.js';
import { workOrderFields } from './workOrderFields.js';

type WorkOrderRow = typeof workOrders.$inferSelect & { hasActuals: boolean; hasAppStatus: boolean };

/** In the order in which work advances. */
const STATUSES = workOrderStatus.enumValues;

function applyStatusRules(
  row: WorkOrderRow,
  storedRow: WorkOrderRow | undefined,
  addNotice: (message: string) => void,
): WorkOrderRow {
  // An old file must not reopen the work that the crew has done since.
  if (
    storedRow?.hasAppStatus &&
    STATUSES.indexOf(row.status) < STATUSES.indexOf(storedRow.status)
  ) {
    addNotice('The status stays, because the work has advanced in the app.');
    return { ...row, ...pick(storedRow, ['status', 'startedAt', 'finishedAt']) };
  }
  if (row.finishedAt && row.status !== 'COMP' && row.status !== 'CLOSE') {
    addNotice('finishedAt is left empty, because the status is not COMP or CLOSE.');
    return { ...row, finishedAt: null };
  }
  return row;
}

async function loadPositions(
  { database, getSite }: SiteContext,
  table: typeof assets | typeof locations,
  code: PgColumn,
): Promise<Map<unknown, Pick<WorkOrderRow, 'location' | 'lat' | 'lon'>>> {
  const rows = await database
    .select({ code, location: table.location, lat: table.lat, lon: table.lon })
    .from(table)
    .where(eq(table.siteId, getSite().siteId));
  return new Map(rows.map((row) => [row.code, row]));
}

/**
 * Returns a function that gives a new work order its asset's location and position, as the app
 * does. A stored one keeps what it inherited, so that repeating an import changes nothing.
 */
async function createLocationResolver(
  context: SiteContext,
): Promise<(row: WorkOrderRow, storedRow?: WorkOrderRow) => WorkOrderRow> {
  const assetsByCode = await loadPositions(context, assets, assets.assetnum);
  const locationsByCode = await loadPositions(context, locations, locations.location);

  return (row, storedRow) => {
    const result = { ...row };
    const asset = assetsByCode.get(row.assetnum);
    if (asset && (!storedRow || storedRow.location === asset.location)) {
      result.location ??= asset.location;
    }
    const origin = asset && asset.lat !== null ? asset : locationsByCode.get(result.location);
    const isInherited =
      !storedRow || (storedRow.lat === origin?.lat && storedRow.lon === origin.lon);
    const canInherit = origin && isInherited && row.lat === null && row.lon === null;
    return canInherit ? { ...result, lat: origin.lat, lon: origin.lon } : result;
  };
}

/**
 * Whether the row describes another job than the one to which the app gave its `wonum`. An export,
 * edited or not, shows by its `reportedAt` that it is the same job.
 */
function isNumberCollision({ values, storedRow, changedFields }: Change<WorkOrderRow>): boolean {
  if (!storedRow?.reportedBy || values.reportedAt === storedRow.reportedAt) return false;
  return ['description', 'assetnum', 'reportedAt'].some((name) => changedFields.includes(name));
}

function isStillFinal({ row, storedRow }: Change): boolean {
  return FINAL_STATUSES.some((status) => status === storedRow?.status && status === row.status);
}

export const workOrdersType = defineTableType<WorkOrderRow>({
  name: 'workorders',
  description: 'Open work orders and history',
  table: workOrders,
  fields: workOrderFields,
  idColumns: [
    { fieldName: 'parentWonum', columnName: 'parentWoId', reference: workOrderReference },
  ],
  extraSelection: { hasActuals, hasAppStatus: selectHasAppStatus(workOrders.id) },
  // The `changedAt` of a closed work order decides which notes and labor may still sync.
  getExtraValues: (change) => (isStillFinal(change) ? {} : getChangeStamp()),

  async createRowAdjuster(context) {
    const resolveLocation = await createLocationResolver(context);
    return {
      adjustRow: ({ line, row, storedRow }) =>
        applyStatusRules(resolveLocation(row, storedRow), storedRow, (message) =>
          context.report.addNotice(message, line),
        ),
    };
  },

  checkRow(change, addProblem) {
    const { row, storedRow, changedFields } = change;
    checkCoordinates(change, addProblem);
    if (isNumberCollision(change)) {
      addProblem(
        'wonum',
        `${row.wonum} was created in the app as "${storedRow?.description}". Give this row another number, or edit an export to change that work order.`,
      );
    }
    if (row.status === 'CAN' && row.hasActuals && changedFields.includes('status')) {
      addProblem(
        'status',
        `${row.wonum} has labor or materials, so it cannot be cancelled. Close it.`,
      );
    }
    if (row.startedAt && row.finishedAt && row.finishedAt < row.startedAt) {
      addProblem(
        'finishedAt',
        `${row.finishedAt} is before the start, ${row.startedAt}. Correct one.`,
      );
    }
    if (row.dueTime && !row.dueDate && changedFields.includes('dueTime')) {
      addProblem('dueTime', `"${row.dueTime}" needs a dueDate.`);
    }
  },
});
