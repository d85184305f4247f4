import { createTextSchema } from '../../../http/schemas.js';
import { FORBIDDEN_MESSAGE } from '../../auth/grants.js';
import { BusinessRuleError } from '../../sync/errors.js';
import type { BatchContext } from '../../sync/handler.js';
import { loadApprovalLimits } from '../approvalLimits.js';
import type { PurchasingApp } from '../schemas.js';

export const reasonSchema = createTextSchema(2000)
  .trim()
  .nullish()
  .describe('Required to reject, and otherwise ignored');

interface DecidedDocument {
  app: PurchasingApp;
  /** `prnum` or `ponum`. */
  number: string;
  status: string;
  total: number;
}

interface Decision {
  status: string;
  reason?: string | null;
}

/** Throws unless the user may approve or reject `document`. Returns the reason of a rejection. */
export async function validateDecision(
  context: BatchContext,
  { app, number, status, total }: DecidedDocument,
  decision: Decision,
): Promise<string | null> {
  const limit = (await context.loadOnce(loadApprovalLimits)).find(({ id }) => id === app);
  if (!limit) throw new BusinessRuleError('forbidden', FORBIDDEN_MESSAGE);
  if (status !== 'WAPPR') {
    throw new BusinessRuleError('invalidTransition', `${number} is not waiting for approval.`);
  }
  if (limit.amount !== null && total > limit.amount) {
    const { currency } = context.user.site;
    const amount = limit.amount.toLocaleString('en', { style: 'currency', currency });
    throw new BusinessRuleError(
      'approvalLimitExceeded',
      `${number} is above your approval limit of ${amount}.`,
    );
  }
  if (decision.status !== 'CAN') return null;
  if (!decision.reason) {
    throw new BusinessRuleError('reasonRequired', `Give a reason for rejecting ${number}.`);
  }
  return decision.reason;
}
