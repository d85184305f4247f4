import { capitalize, invariant } from 'es-toolkit';

import { getRecord } from '../../records/recordType.js';
import { loadFailureCodes } from '../../reference/failureCodes.js';
import { workOrderRecordType } from '../../workOrders/record.js';
import type { WorkOrder } from '../../workOrders/schemas.js';
import { STATUS_LABELS } from '../../workOrders/workflow.js';
import type { Block, Fact, Paragraph } from '../content.js';
import { formatHours, formatPriority, joinDetails, type SiteFormatter } from '../format.js';
import type { ReportContext, ReportDefinition } from '../reportDefinition.js';
import { loadImageBlocks } from './workOrderImages.js';
import {
  buildLaborSection,
  buildSafetyTable,
  buildTaskSection,
  loadMaterialSection,
} from './workOrderTables.js';

const WORK_TYPE_LABELS: Record<WorkOrder['workType'], string> = {
  CM: 'Corrective',
  PM: 'Preventive',
  EM: 'Emergency',
  PDM: 'Predictive',
  INSP: 'Inspection',
};

function buildFacts({ formatDate, formatDateTime }: SiteFormatter, workOrder: WorkOrder): Fact[] {
  const { dueDate, dueTime, startedAt, finishedAt, estimatedHours } = workOrder;
  return [
    ['Asset', joinDetails(workOrder.assetnum, workOrder.assetDescription)],
    ['Location', workOrder.locationDescription],
    ['Priority', formatPriority(workOrder.priority)],
    ['Work type', WORK_TYPE_LABELS[workOrder.workType]],
    ['Reported', formatDateTime(workOrder.reportedAt)],
    ['Due', dueDate && [formatDate(dueDate), dueTime].filter(Boolean).join(', ')],
    ['Started', startedAt && formatDateTime(startedAt)],
    ['Finished', finishedAt && formatDateTime(finishedAt)],
    ['Assigned to', workOrder.assignedToName ?? 'Unassigned'],
    ['Estimated hours', estimatedHours === null ? null : formatHours(estimatedHours)],
    ['Follow-up to', workOrder.parentWonum],
  ];
}

async function loadFailureFacts(
  context: ReportContext,
  { failureReport }: WorkOrder,
): Promise<Fact[]> {
  const failureCodes = await loadFailureCodes(context);
  return (['problem', 'cause', 'remedy'] as const).map((type) => {
    const code = failureReport[`${type}Code`];
    const match = failureCodes.find((row) => row.type === type && row.code === code);
    return [capitalize(type), match?.description ?? code];
  });
}

function buildNotes({ formatDateTime }: SiteFormatter, { history }: WorkOrder): Paragraph[] {
  return history.flatMap(({ kind, memo, userName, at, status }) => {
    if (!memo || (kind !== 'note.create' && kind !== 'workOrder.changeStatus')) return [];
    const caption = joinDetails(userName, formatDateTime(at), status && STATUS_LABELS[status]);
    return { caption, text: memo };
  });
}

async function loadBlocks(context: ReportContext, workOrder: WorkOrder): Promise<Block[]> {
  const { status, longDescription } = workOrder;
  const statusFigure = { label: 'Status', value: STATUS_LABELS[status] };
  const tasks = buildTaskSection(workOrder);
  const labor = buildLaborSection(context, workOrder);
  const materials = await loadMaterialSection(context, workOrder);
  return [
    { type: 'figures', figures: [statusFigure, tasks.figure, labor.figure, materials.figure] },
    { type: 'facts', title: 'Overview', facts: buildFacts(context.formatter, workOrder) },
    {
      type: 'paragraphs',
      title: 'Details',
      paragraphs: longDescription ? [{ text: longDescription }] : [],
    },
    tasks.table,
    buildSafetyTable(workOrder),
    labor.table,
    materials.table,
    { type: 'facts', title: 'Failure report', facts: await loadFailureFacts(context, workOrder) },
    { type: 'paragraphs', title: 'Notes', paragraphs: buildNotes(context.formatter, workOrder) },
    ...(await loadImageBlocks(context, workOrder.id)),
  ];
}

export const workOrderReport: ReportDefinition = {
  reportId: 'workOrder',
  name: 'Work order report',
  description: 'One job, from tasks to signature',
  app: 'workorders',
  grant: 'reports.workOrders',
  parameters: [{ name: 'woId', type: 'workOrder', label: 'Work order', isRequired: true }],
  loadContent: async (context, { woId }) => {
    invariant(woId, 'The required parameter woId has no value');
    const workOrder = await getRecord(context, workOrderRecordType, woId);
    return {
      title: joinDetails(workOrder.wonum, workOrder.description),
      blocks: await loadBlocks(context, workOrder),
    };
  },
};
