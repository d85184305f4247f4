import { z } from '@hono/zod-openapi';
import { and, eq } from 'drizzle-orm';

import { inspectionStops, routeQuestions } from '../../../database/schema/routes.js';
import { createTextSchema, idSchema } from '../../../http/schemas.js';
import type { RecordChange } from '../../sync/BatchHistory.js';
import { BusinessRuleError } from '../../sync/errors.js';
import { defineHandler, type BatchContext } from '../../sync/handler.js';
import { answerInputSchema, evaluateAnswers } from '../answerRules.js';
import { inspectionRecordType } from '../inspectionRecord.js';
import { questionFields } from '../routeRecord.js';
import { inspectionPayloadSchema, positionStampShape, seqSchema } from '../schemas.js';
import { getInspectionLocks, getOwnInspection } from './inspectionLock.js';

type StopResult = Pick<
  typeof inspectionStops.$inferSelect,
  'status' | 'recordedAt' | 'skipReason' | 'answers' | 'lat' | 'lon'
>;

/** Replaces any earlier result of the stop. */
async function saveStopResult(
  { database }: BatchContext,
  { inspectionId, seq }: { inspectionId: string; seq: number },
  result: StopResult,
): Promise<RecordChange[]> {
  const updatedRows = await database
    .update(inspectionStops)
    .set(result)
    .where(and(eq(inspectionStops.inspectionId, inspectionId), eq(inspectionStops.seq, seq)))
    .returning({ seq: inspectionStops.seq });
  if (updatedRows.length === 0) {
    throw new BusinessRuleError('notFound', 'This stop is no longer on the route.');
  }
  return [{ recordType: inspectionRecordType, id: inspectionId }];
}

export const completeStopHandler = defineHandler({
  kind: 'inspection.completeStop',
  grant: 'routes.perform',
  payloadSchema: inspectionPayloadSchema.extend({
    seq: seqSchema,
    answers: z.array(answerInputSchema).max(500),
    ...positionStampShape,
  }),
  getLocks: (payload) => getInspectionLocks(payload),
  async apply(context, { payload, occurredAt }) {
    const { siteId, routeId } = await getOwnInspection(context, payload.inspectionId);
    const questions = await context.database
      .select(questionFields)
      .from(routeQuestions)
      .where(
        and(
          eq(routeQuestions.siteId, siteId),
          eq(routeQuestions.routeId, routeId),
          eq(routeQuestions.seq, payload.seq),
        ),
      )
      .orderBy(routeQuestions.questionId);
    return saveStopResult(context, payload, {
      status: 'done',
      recordedAt: occurredAt,
      skipReason: null,
      answers: evaluateAnswers(questions, payload.answers),
      lat: payload.lat ?? null,
      lon: payload.lon ?? null,
    });
  },
});

export const skipStopHandler = defineHandler({
  kind: 'inspection.skipStop',
  grant: 'routes.perform',
  payloadSchema: z.object({
    inspectionId: idSchema,
    seq: seqSchema,
    reason: createTextSchema(500).regex(/\S/, 'A skipped stop needs a reason.'),
  }),
  getLocks: (payload) => getInspectionLocks(payload),
  async apply(context, { payload, occurredAt }) {
    await getOwnInspection(context, payload.inspectionId);
    return saveStopResult(context, payload, {
      status: 'skipped',
      recordedAt: occurredAt,
      skipReason: payload.reason,
      answers: [],
      lat: null,
      lon: null,
    });
  },
});
