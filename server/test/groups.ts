import { randomUUID } from 'node:crypto';

import { groupGrants, securityGroups } from '../src/database/schema/security.js';
import type { Grant } from '../src/modules/auth/grants.js';
import { database } from './testServer.js';

/** Creates a security group, and returns its `groupId`. */
export async function createGroup(grants: Grant[], approvalLimit: number | null = null) {
  const groupId = `group-${randomUUID().slice(0, 8)}`;
  await database.insert(securityGroups).values({ groupId, name: groupId, approvalLimit });
  await database.insert(groupGrants).values(grants.map((grant) => ({ groupId, grant })));
  return groupId;
}
