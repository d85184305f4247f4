import { and, eq } from 'drizzle-orm';
import { sumBy, uniqBy } from 'es-toolkit';

import { users } from '../../../database/schema/security.js';
import { laborEntries, workOrders } from '../../../database/schema/workOrders.js';
import { formatNumber } from '../../../formatNumbers.js';
import { buildPeriodCondition } from '../conditions.js';
import type { Block, Cell, Column } from '../content.js';
import { buildCountFigure, formatHours } from '../format.js';
import { createPeriodParameter, personParameter } from '../parameters.js';
import type { ReportContext, ReportDefinition } from '../reportDefinition.js';
import { assertRowLimit, groupRows } from '../rows.js';
import type { ReportQuery } from '../schemas.js';

interface LaborRow {
  username: string;
  displayName: string;
  craft: string | null;
  startAt: string;
  hours: number;
  wonum: string;
  description: string;
  assetDescription: string | null;
}

const SUMMARY_COLUMNS: Column[] = [
  { title: 'Person', width: 32 },
  { title: 'Craft', width: 28 },
  { title: 'Work orders', width: 14, align: 'right' },
  { title: 'Entries', width: 13, align: 'right' },
  { title: 'Hours', width: 13, align: 'right' },
];

const ENTRY_COLUMNS: Column[] = [
  { title: 'Started', width: 18 },
  { title: 'Work order', width: 13 },
  { title: 'Description', width: 33 },
  { title: 'Asset', width: 25 },
  { title: 'Hours', width: 11, align: 'right' },
];

async function loadLabor(
  { database, user }: ReportContext,
  { period, person }: ReportQuery,
): Promise<LaborRow[]> {
  const { username, displayName, craft } = users;
  const { startAt, hours } = laborEntries;
  const { wonum, description, assetDescription } = workOrders;
  const rows = database
    .select({ username, displayName, craft, startAt, hours, wonum, description, assetDescription })
    .from(laborEntries)
    .innerJoin(users, eq(username, laborEntries.laborCode))
    .innerJoin(workOrders, eq(workOrders.id, laborEntries.woId))
    .where(
      and(
        eq(workOrders.siteId, user.siteId),
        buildPeriodCondition(user, startAt, period),
        person ? eq(username, person) : undefined,
      ),
    );
  await assertRowLimit(database, rows, 'Choose a shorter period or one person.');
  return rows.orderBy(displayName, username, startAt, laborEntries.sequence);
}

function formatTotalHours(rows: LaborRow[]): string {
  return formatHours(sumBy(rows, ({ hours }) => hours));
}

function countWorkOrders(rows: LaborRow[]): number {
  return uniqBy(rows, ({ wonum }) => wonum).length;
}

function buildTotalCells(rows: LaborRow[]): Cell[] {
  return [formatNumber(countWorkOrders(rows)), formatNumber(rows.length), formatTotalHours(rows)];
}

function buildBlocks({ formatter }: ReportContext, rows: LaborRow[]): Block[] {
  if (rows.length === 0) return [];
  const groups = groupRows(rows, ({ username }) => username);
  const figures = [
    { label: 'Hours', value: formatTotalHours(rows) },
    buildCountFigure('People', groups.length),
    buildCountFigure('Work orders', countWorkOrders(rows)),
  ];
  const summary: Block = {
    type: 'table',
    title: 'Summary',
    columns: SUMMARY_COLUMNS,
    rows: groups.map((group) => [group[0].displayName, group[0].craft, ...buildTotalCells(group)]),
    totals: ['Total', '', ...buildTotalCells(rows)],
  };
  const tables = groups.map((group): Block => ({
    type: 'table',
    title: group[0].displayName,
    columns: ENTRY_COLUMNS,
    rows: group.map((row) => [
      formatter.formatDateTime(row.startAt),
      row.wonum,
      row.description,
      row.assetDescription,
      formatHours(row.hours),
    ]),
    totals: ['Total', '', '', '', formatTotalHours(group)],
  }));
  return [{ type: 'figures', figures }, summary, ...tables];
}

export const laborReport: ReportDefinition = {
  reportId: 'labor',
  name: 'Labor by person',
  description: 'Hours logged, job by job',
  app: 'workorders',
  grant: 'reports.workOrders',
  parameters: [createPeriodParameter(7), personParameter],
  loadContent: async (context, query) => ({
    blocks: buildBlocks(context, await loadLabor(context, query)),
  }),
};
