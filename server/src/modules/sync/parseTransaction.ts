import type { z } from '@hono/zod-openapi';

import { describeValidationError } from '../../http/schemas.js';
import { transactionHandlers } from '../registry.js';
import { BusinessRuleError } from './errors.js';
import type { TransactionHandler } from './handler.js';
import { transactionHeaderSchema, type UncheckedTransaction } from './schemas.js';

export interface ParsedTransaction extends z.infer<typeof transactionHeaderSchema> {
  handler: TransactionHandler;
  payload: unknown;
}

/** Returns an error rather than throwing it, because an earlier item may be the first to fail. */
export function parseTransaction(
  transaction: UncheckedTransaction,
): ParsedTransaction | BusinessRuleError {
  const header = transactionHeaderSchema.safeParse(transaction);
  if (!header.success) {
    return new BusinessRuleError('invalidPayload', describeValidationError(header.error));
  }
  const { kind } = header.data;
  const handler = transactionHandlers.find((candidate) => candidate.kind === kind);
  if (!handler) {
    return new BusinessRuleError(
      'unknownKind',
      `The server does not support this kind of change (${kind}).`,
    );
  }
  const payload = handler.payloadSchema.safeParse(transaction.payload);
  if (!payload.success) {
    return new BusinessRuleError('invalidPayload', describeValidationError(payload.error));
  }
  return { ...header.data, handler, payload: payload.data };
}
