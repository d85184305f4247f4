import { and, eq } from 'drizzle-orm';
import { sumBy } from 'es-toolkit';

import { isAnyOf } from '../../../database/queries.js';
import { items } from '../../../database/schema/inventory.js';
import { formatNumber } from '../../../formatNumbers.js';
import { calculateValue } from '../../inventory/calculateValue.js';
import type { WorkOrder } from '../../workOrders/schemas.js';
import type { Cell, Figure, TableBlock } from '../content.js';
import { formatHours, joinDetails } from '../format.js';
import type { ReportContext } from '../reportDefinition.js';

interface Section {
  /** The table's total, for the top of the report. */
  figure: Figure;
  table: TableBlock;
}

const SAFETY_CELLS: Record<WorkOrder['safetyItems'][number]['type'], Cell> = {
  hazard: { text: 'Hazard', tone: 'danger' },
  precaution: { text: 'Precaution', tone: 'info' },
  lockout: { text: 'Lockout', tone: 'warning' },
};

export function buildSafetyTable({ safetyItems }: WorkOrder): TableBlock {
  return {
    type: 'table',
    title: 'Safety plan',
    columns: [
      { title: 'Type', width: 15 },
      { title: 'Instruction', width: 85 },
    ],
    rows: safetyItems.map(({ type, text }) => [SAFETY_CELLS[type], text]),
  };
}

export function buildTaskSection({ tasks }: WorkOrder): Section {
  const doneCount = tasks.filter(({ status }) => status === 'COMP').length;
  return {
    figure: {
      label: 'Tasks done',
      value: tasks.length > 0 ? `${doneCount} of ${tasks.length}` : '–',
    },
    table: {
      type: 'table',
      title: 'Tasks',
      columns: [
        { title: 'Step', width: 7 },
        { title: 'Task', width: 81 },
        { title: 'Status', width: 12, align: 'right' },
      ],
      rows: tasks.map(({ description, status }, index) => [
        String(index + 1),
        description,
        status === 'COMP' ? { text: '✓ Done', tone: 'success' } : { text: 'Open', tone: 'muted' },
      ]),
    },
  };
}

export function buildLaborSection({ formatter }: ReportContext, { labor }: WorkOrder): Section {
  const totalHours = formatHours(sumBy(labor, ({ hours }) => hours));
  return {
    figure: { label: 'Labor hours', value: totalHours },
    table: {
      type: 'table',
      title: 'Labor',
      columns: [
        { title: 'Person', width: 52 },
        { title: 'Started', width: 30 },
        { title: 'Hours', width: 18, align: 'right' },
      ],
      rows: labor.map(({ laborName, startAt, hours }) => [
        laborName,
        formatter.formatDateTime(startAt),
        formatHours(hours),
      ]),
      totals: ['Total', '', totalHours],
    },
  };
}

export async function loadMaterialSection(
  { database, user, formatter: { formatMoney } }: ReportContext,
  { materials }: WorkOrder,
): Promise<Section> {
  const itemnums = materials.map(({ itemnum }) => itemnum);
  const costs = await database
    .select({ itemnum: items.itemnum, unitCost: items.unitCost })
    .from(items)
    .where(and(eq(items.siteId, user.siteId), isAnyOf(items.itemnum, itemnums)));
  const lines = materials.map((material) => {
    const unitCost = costs.find(({ itemnum }) => itemnum === material.itemnum)?.unitCost ?? null;
    const usedQty = material.qty - material.returnedQty;
    return { ...material, unitCost, usedQty, cost: calculateValue(usedQty, unitCost) };
  });
  const totalCost = formatMoney(sumBy(lines, ({ cost }) => cost ?? 0));
  return {
    figure: { label: 'Materials', value: totalCost },
    table: {
      type: 'table',
      title: 'Materials',
      subtitle: 'Issued less returned, at current unit costs',
      columns: [
        { title: 'Item', width: 52 },
        { title: 'Used', width: 15, align: 'right' },
        { title: 'Unit cost', width: 15, align: 'right' },
        { title: 'Cost', width: 18, align: 'right' },
      ],
      rows: lines.map(
        ({ description, itemnum, returnedQty, usedQty, issueUnit, unitCost, cost }) => [
          {
            text: description,
            detail: joinDetails(
              itemnum,
              returnedQty > 0 && `${formatNumber(returnedQty)} returned`,
            ),
          },
          `${formatNumber(usedQty)} ${issueUnit}`,
          formatMoney(unitCost),
          formatMoney(cost),
        ],
      ),
      totals: ['Total', '', '', totalCost],
    },
  };
}
