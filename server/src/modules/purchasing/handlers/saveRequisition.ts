import { z } from '@hono/zod-openapi';
import { eq } from 'drizzle-orm';
import { round, sumBy } from 'es-toolkit';

import { insertRows } from '../../../database/queries.js';
import { requisitionLines, requisitions } from '../../../database/schema/purchasing.js';
import { codeSchema, createTextSchema, dateSchema, idSchema } from '../../../http/schemas.js';
import { calculateValue } from '../../inventory/calculateValue.js';
import { itemLock } from '../../inventory/handlers/locks.js';
import { quantitySchema } from '../../inventory/handlers/payloads.js';
import { defineHandler, rowstampSchema, type BatchContext } from '../../sync/handler.js';
import type { LockRequest } from '../../sync/LockedRows.js';
import { workOrderLock } from '../../workOrders/handlers/workOrderLock.js';
import { requisitionRecordType as recordType } from '../requisitions.js';
import { assertDraft, getUnchangedRequisition, requisitionLock } from './requisitionLock.js';

const MAX_LINE_COUNT = 100;

const lineSchema = z.object({
  itemnum: codeSchema,
  qty: quantitySchema,
  requiredDate: dateSchema,
});

const contentSchema = z.object({
  prId: idSchema,
  description: createTextSchema(200).trim().min(1),
  status: z.enum(['draft', 'WAPPR']).describe('WAPPR also submits the requisition'),
  lines: z.array(lineSchema).min(1).max(MAX_LINE_COUNT),
  woId: idSchema
    .nullish()
    .describe('The work order that needs the items. An update that omits it keeps it'),
});

type Content = z.infer<typeof contentSchema>;
type LineRow = typeof requisitionLines.$inferSelect;

function getContentLocks({ lines, woId }: Content): LockRequest[] {
  return [
    ...lines.map(({ itemnum }) => ({ lock: itemLock, key: itemnum })),
    ...(woId ? [{ lock: workOrderLock, key: woId }] : []),
  ];
}

async function buildLineRows(context: BatchContext, { prId, lines }: Content): Promise<LineRow[]> {
  const lineRows: LineRow[] = [];
  for (const [index, line] of lines.entries()) {
    const { siteId, description, issueUnit, unitCost } = await context.rows.get(
      itemLock,
      line.itemnum,
    );
    lineRows.push({ ...line, prId, lineNum: index + 1, siteId, description, issueUnit, unitCost });
  }
  return lineRows;
}

function calculateTotal(lines: LineRow[]): number {
  const total = sumBy(lines, ({ qty, unitCost }) => calculateValue(qty, unitCost) ?? 0);
  return round(total, 2);
}

export const createRequisitionHandler = defineHandler({
  kind: 'requisition.create',
  grant: 'requisitions.create',
  payloadSchema: contentSchema.extend({
    temporaryPrnum: codeSchema
      .optional()
      .describe('Shown on the device until the server numbers it'),
  }),
  getLocks: getContentLocks,
  async apply(context, { payload, occurredAt }) {
    const { prId, description, status, woId = null } = payload;
    const { siteId, username } = context.user;
    if (woId) await context.rows.get(workOrderLock, woId);
    const lineRows = await buildLineRows(context, payload);

    await context.insertRow(requisitions, {
      id: prId,
      siteId,
      description,
      status,
      woId,
      total: calculateTotal(lineRows),
      requestedBy: username,
      requestedAt: occurredAt,
      changedBy: username,
      changedAt: occurredAt,
    });
    await insertRows(context.database, requisitionLines, lineRows);
    return [{ recordType, id: prId, status }];
  },
});

export const updateRequisitionHandler = defineHandler({
  kind: 'requisition.update',
  grant: 'requisitions.create',
  payloadSchema: contentSchema.extend({ rowstamp: rowstampSchema }),
  getLocks: (payload) => [
    { lock: requisitionLock, key: payload.prId },
    ...getContentLocks(payload),
  ],
  async apply(context, { payload, occurredAt }) {
    const { prId, description, status, woId } = payload;
    assertDraft(await getUnchangedRequisition(context, payload));
    if (woId) await context.rows.get(workOrderLock, woId);
    const lineRows = await buildLineRows(context, payload);

    const newRowstamp = await context.rows.editFields(
      requisitionLock,
      prId,
      { description, status, woId, total: calculateTotal(lineRows) },
      occurredAt,
    );
    await context.database.delete(requisitionLines).where(eq(requisitionLines.prId, prId));
    await insertRows(context.database, requisitionLines, lineRows);
    return [{ recordType, id: prId, rowstamp: newRowstamp, status }];
  },
});
