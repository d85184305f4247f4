import { and } from 'drizzle-orm';
import { sumBy } from 'es-toolkit';

import { workOrders } from '../../../database/schema/workOrders.js';
import { formatCount } from '../../../formatNumbers.js';
import { getSiteDate } from '../../../siteDates.js';
import { buildWorkOrderCondition, summaryFields } from '../../workOrders/list.js';
import type { WorkOrderSummary } from '../../workOrders/schemas.js';
import { OPEN_STATUSES } from '../../workOrders/statusRules.js';
import { STATUS_LABELS } from '../../workOrders/workflow.js';
import { buildLocationTreeCondition } from '../conditions.js';
import type { Block, Cell, Column } from '../content.js';
import {
  buildCountFigure,
  formatHours,
  formatPriority,
  joinDetails,
  PRIORITY_NAMES,
} from '../format.js';
import { locationParameter, personParameter } from '../parameters.js';
import type { ReportContext, ReportDefinition } from '../reportDefinition.js';
import { assertRowLimit, groupRows } from '../rows.js';
import type { ReportQuery } from '../schemas.js';

const COLUMNS: Column[] = [
  { title: 'Work order', width: 12 },
  { title: 'Description', width: 32 },
  { title: 'Status', width: 18 },
  { title: 'Assigned to', width: 15 },
  { title: 'Due', width: 13 },
  { title: 'Est. hours', width: 11, align: 'right' },
];

async function loadOpenWork(
  { database, user }: ReportContext,
  { priority, person, location, overdueOnly }: ReportQuery,
): Promise<WorkOrderSummary[]> {
  const isSelected = buildWorkOrderCondition(user, {
    status: OPEN_STATUSES,
    priority: priority ? [priority] : undefined,
    assignedTo: person,
    dueTo: overdueOnly ? getSiteDate(user.site, -1) : undefined,
  });
  const rows = database
    .select(summaryFields)
    .from(workOrders)
    .where(and(isSelected, buildLocationTreeCondition(user, workOrders.location, location)));
  await assertRowLimit(database, rows, 'Choose a priority, a person or a location.');
  return rows.orderBy(workOrders.priority, workOrders.dueDate, workOrders.wonum);
}

function formatTotalHours(rows: WorkOrderSummary[]): string {
  return formatHours(sumBy(rows, ({ estimatedHours }) => estimatedHours ?? 0));
}

function buildBlocks({ user, formatter }: ReportContext, rows: WorkOrderSummary[]): Block[] {
  if (rows.length === 0) return [];
  const today = getSiteDate(user.site);
  const isOverdue = ({ dueDate }: WorkOrderSummary): boolean => dueDate !== null && dueDate < today;

  function buildRow(row: WorkOrderSummary): Cell[] {
    const dueText = row.dueDate ? formatter.formatDate(row.dueDate) : '–';
    return [
      row.wonum,
      {
        text: row.description,
        detail: joinDetails(row.assetnum, row.assetDescription ?? row.locationDescription),
      },
      STATUS_LABELS[row.status],
      row.assignedToName ?? { text: 'Unassigned', tone: 'warning' },
      isOverdue(row) ? { text: dueText, detail: 'Overdue', tone: 'danger' } : dueText,
      row.estimatedHours === null ? '–' : formatHours(row.estimatedHours),
    ];
  }

  const figures = [
    buildCountFigure('Open work orders', rows.length),
    buildCountFigure('Overdue', rows.filter(isOverdue).length, 'danger'),
    buildCountFigure('Unassigned', rows.filter(({ assignedTo }) => !assignedTo).length, 'warning'),
    { label: 'Estimated hours', value: formatTotalHours(rows) },
  ];
  const tables = groupRows(rows, ({ priority }) => priority).map((group): Block => ({
    type: 'table',
    title: formatPriority(group[0].priority),
    columns: COLUMNS,
    rows: group.map(buildRow),
    totals: ['Total', formatCount(group.length, 'work order'), '', '', '', formatTotalHours(group)],
  }));
  return [{ type: 'figures', figures }, ...tables];
}

export const backlogReport: ReportDefinition = {
  reportId: 'backlog',
  name: 'Work backlog',
  description: 'Open work by priority and due date',
  app: 'workorders',
  grant: 'reports.workOrders',
  parameters: [
    {
      name: 'priority',
      type: 'choice',
      label: 'Priority',
      placeholder: 'All priorities',
      loadOptions: () =>
        PRIORITY_NAMES.map((_name, index) => ({
          value: String(index + 1),
          label: formatPriority(index + 1),
        })),
    },
    { ...personParameter, label: 'Assigned to' },
    locationParameter,
    { name: 'overdueOnly', type: 'flag', label: 'Overdue only' },
  ],
  loadContent: async (context, query) => ({
    blocks: buildBlocks(context, await loadOpenWork(context, query)),
  }),
};
