import type { Locator, Page } from '@playwright/test';
import { invariant } from 'es-toolkit';

import type { ApiUser } from '../support/apiUser';
import { getButton, openTab } from './navigation';
import { logLabor, openWorkOrder, startWork } from './workOrders';

export function getWaitingList(page: Page): Locator {
  return page.getByRole('list', { name: 'Waiting changes' });
}

/** Sends the queue from any tab, without waiting for the result. */
export async function tapSync(page: Page): Promise<void> {
  await openTab(page, 'Sync');
  await getButton(page, /^Sync [\d,]+ changes?$/).click();
}

/** Starts from any tab and returns to the work order list. */
export async function logLaborOn(page: Page, wonum: string, hours: string): Promise<void> {
  await openWorkOrder(page, wonum);
  await logLabor(page, hours);
  await getButton(page, 'Back').click();
}

/** Starts from any tab and returns to the work order list. */
export async function startWorkOn(page: Page, wonum: string): Promise<void> {
  await openWorkOrder(page, wonum);
  await startWork(page);
  await getButton(page, 'Back').click();
}

/** After this the server rejects labor on `wonum`. */
export async function cancelWorkOrder(
  { client, sendChanges }: ApiUser,
  wonum: string,
): Promise<void> {
  const list = await client.GET('/workorders', { params: { query: { search: wonum } } });
  const woId = list.data?.items[0]?.id;
  invariant(woId, `No work order matches wonum ${wonum}`);
  const detail = await client.GET('/workorders/{id}', { params: { path: { id: woId } } });
  invariant(detail.data, `GET /workorders/${woId} failed`);
  const { rowstamp } = detail.data;
  await sendChanges({ kind: 'workOrder.changeStatus', payload: { woId, rowstamp, status: 'CAN' } });
}
