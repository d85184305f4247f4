import { randomUUID } from 'node:crypto';

import createClient, { type Client } from 'openapi-fetch';

import type { paths } from '../../src/api/generated';
import type { Change } from '../../src/domain/transactions/types';
import { getAccount, type Role } from './accounts';

/** A user on another device, who calls the API directly. */
export interface ApiUser {
  client: Client<paths>;
  /** Sends `changes` as one batch, and throws if the server rejects it. */
  sendChanges(...changes: Change[]): Promise<void>;
}

export async function createApiUser(baseUrl: string, role: Role): Promise<ApiUser> {
  const login = await createClient<paths>({ baseUrl }).POST('/auth/login', {
    body: getAccount(role),
  });
  if (!login.data)
    throw new Error(`Login failed for role "${role}": ${JSON.stringify(login.error)}`);
  const client = createClient<paths>({
    baseUrl,
    headers: { Authorization: `Bearer ${login.data.token}` },
  });

  return {
    client,
    async sendChanges(...changes) {
      const createdAt = new Date().toISOString();
      const transactions = changes.map((change) => ({
        ...change,
        localId: randomUUID(),
        createdAt,
      }));
      const { error } = await client.POST('/sync', {
        body: { batchId: randomUUID(), transactions },
      });
      if (error) throw new Error(`POST /sync failed for role "${role}": ${JSON.stringify(error)}`);
    },
  };
}
