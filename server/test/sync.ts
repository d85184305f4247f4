import { randomUUID } from 'node:crypto';

import { postJson, type TestClient } from './testServer.js';

export function buildTransaction(kind: string, payload: Record<string, unknown>) {
  return { localId: randomUUID(), kind, payload, createdAt: new Date().toISOString() };
}

/** Sends one batch and returns the response body. */
export async function postSyncBatch(
  client: TestClient,
  transactions: object[],
  options: { batchId?: string; deviceId?: string } = {},
) {
  const response = await postJson(client, '/sync', {
    batchId: randomUUID(),
    transactions,
    ...options,
  });
  return response.body;
}
