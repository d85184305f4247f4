import { randomUUID } from 'node:crypto';

import { workOrderSchema } from '../src/modules/workOrders/schemas.js';
import { buildTransaction } from './sync.js';
import { getJson, type TestClient } from './testServer.js';

export function buildStatusTransaction(
  workOrder: { id: string; rowstamp: number | string },
  status: string,
  payload: object = {},
) {
  const rowstamp = String(workOrder.rowstamp);
  return buildTransaction('workOrder.changeStatus', {
    woId: workOrder.id,
    rowstamp,
    status,
    ...payload,
  });
}

export function buildLaborTransaction(workOrder: { id: string }, payload: object = {}) {
  return buildTransaction('labor.create', {
    woId: workOrder.id,
    hours: 2,
    startAt: '2024-03-04T08:00:00.000Z',
    ...payload,
  });
}

/** Reads a work order through its route, and fails unless it matches the published schema. */
export async function getWorkOrder(client: TestClient, workOrder: { id: string }) {
  const { body } = await getJson(client, `/workorders/${workOrder.id}`);
  return workOrderSchema.strict().parse(body);
}

export async function getWorkOrderPage(client: TestClient, query: Record<string, string> = {}) {
  const { body } = await getJson(client, `/workorders?${new URLSearchParams(query).toString()}`);
  return { ...body, wonums: body.items.map(({ wonum }: { wonum: string }) => wonum) };
}

export function buildCreateTransaction(payload: object = {}) {
  return buildTransaction('workOrder.create', {
    woId: randomUUID(),
    description: 'Tighten guard',
    priority: 2,
    ...payload,
  });
}
