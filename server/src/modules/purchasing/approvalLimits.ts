import { and, eq, sql } from 'drizzle-orm';

import { groupGrants, securityGroups, userGroups } from '../../database/schema/security.js';
import { hashJson } from '../../hash.js';
import type { UserContext } from '../auth/sessionUser.js';
import type { RecordType } from '../records/recordType.js';
import { approvalLimitSchema, purchasingAppSchema, type ApprovalLimit } from './schemas.js';

/**
 * Returns the user's limit in each application where they may approve: the highest among their
 * groups that grant the approval. A group without that grant cannot lift the limit.
 */
export async function loadApprovalLimits({
  database,
  user,
}: UserContext): Promise<ApprovalLimit[]> {
  const limits: ApprovalLimit[] = [];
  for (const id of purchasingAppSchema.options) {
    const [highest] = await database
      .select({ amount: securityGroups.approvalLimit })
      .from(userGroups)
      .innerJoin(securityGroups, eq(securityGroups.groupId, userGroups.groupId))
      .innerJoin(groupGrants, eq(groupGrants.groupId, userGroups.groupId))
      .where(and(eq(userGroups.userId, user.id), eq(groupGrants.grant, `${id}.approve`)))
      .orderBy(sql`${securityGroups.approvalLimit} desc nulls first`)
      .limit(1);
    if (highest) limits.push({ id, ...highest, recordVersion: hashJson([id, highest]) });
  }
  return limits;
}

export const approvalLimitRecordType: RecordType<ApprovalLimit> = {
  name: 'approvalLimit',
  schema: approvalLimitSchema,
  grant: ['requisitions.approve', 'purchaseorders.approve'],
  loadRecords: async (context, ids) =>
    (await loadApprovalLimits(context)).filter(({ id }) => ids.includes(id)),
};
