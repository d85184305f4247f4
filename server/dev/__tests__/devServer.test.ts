import { randomUUID } from 'node:crypto';
import { once } from 'node:events';

import { serve } from '@hono/node-server';
import { afterAll, afterEach, describe, expect, it } from 'vitest';

import { database, getJson, logger, mediaDirectory, postJson } from '../../test/testServer.js';
import { buildLaborTransaction, getWorkOrder, getWorkOrderPage } from '../../test/workOrders.js';
import { seedDemoData } from '../demo/seedDemoData.js';
import { createDevApp } from '../devApp.js';
import accounts from '../accounts.json' with { type: 'json' };

await seedDemoData(database, mediaDirectory);
const server = serve({
  fetch: createDevApp({ database, logger, mediaDirectory }).fetch,
  hostname: '127.0.0.1',
  port: 0,
});
await once(server, 'listening');
const serverUrl = `http://127.0.0.1:${(server.address() as { port: number }).port}`;
const dana = (await postJson(null, '/auth/login', accounts[0])).body;

afterEach(() => sendRequest('/dev/faults', { fault: null }));
afterAll(() => server.close());

function sendRequest(path: string, body?: object, signal?: AbortSignal) {
  const headers = { Authorization: `Bearer ${dana.token}`, 'Content-Type': 'application/json' };
  return fetch(serverUrl + path, {
    method: body ? 'POST' : 'GET',
    headers,
    body: JSON.stringify(body),
    signal,
  });
}

async function findWorkOrder(wonum: string) {
  const { items } = await getWorkOrderPage(dana, { search: wonum });
  return getWorkOrder(dana, items[0]);
}

describe('demo data', () => {
  it.each(accounts)('lets the $role sign in', async (account) => {
    expect((await sendRequest('/auth/login', account)).status).toBe(200);
  });

  it.each<Record<string, string>>([{}, { status: 'APPR,WMATL,INPRG' }])(
    'assigns the technician 300 work orders that match %j',
    async (filter) => {
      expect((await getWorkOrderPage(dana, { mine: 'true', ...filter })).totalCount).toBe(300);
    },
  );

  it('has 7 of them due today, 2 overdue and 3 waiting on parts', async () => {
    const response = await getJson(dana, '/portlets/technician.myWorkCounts');

    expect(response.body.payload.counts).toMatchObject([{ count: 7 }, { count: 2 }, { count: 3 }]);
  });
});

describe('faults', () => {
  it.each([
    ['unreachable', 'WO-1044', 0],
    ['dropResponse', 'WO-1045', 1],
  ])(
    '%s fails a sync, and leaves %s with %i labor entries',
    async (fault, wonum, expectedCount) => {
      const transactions = [buildLaborTransaction(await findWorkOrder(wonum))];
      await sendRequest('/dev/faults', { fault });

      await expect(sendRequest('/sync', { batchId: randomUUID(), transactions })).rejects.toThrow(
        'fetch failed',
      );

      expect((await findWorkOrder(wonum)).labor).toHaveLength(expectedCount);
    },
  );

  it('noResponse leaves the request to time out', async () => {
    await sendRequest('/dev/faults', { fault: 'noResponse' });

    await expect(sendRequest('/health', undefined, AbortSignal.timeout(300))).rejects.toThrow(
      'timeout',
    );
  });

  it('serverError answers a 500 that a browser may read', async () => {
    await sendRequest('/dev/faults', { fault: 'serverError' });

    const response = await sendRequest('/health');

    expect(response.status).toBe(500);
    expect(response.headers.get('Access-Control-Allow-Origin')).toBe('*');
  });

  it('captivePortal answers with HTML', async () => {
    await sendRequest('/dev/faults', { fault: 'captivePortal' });

    expect(await (await sendRequest('/health')).text()).toContain('<!doctype html>');
  });

  it('expiredToken lasts until the next login', async () => {
    await sendRequest('/dev/faults', { fault: 'expiredToken' });

    const responses = [
      await sendRequest('/reference'),
      await sendRequest('/auth/login', accounts[0]),
      await sendRequest('/reference'),
    ];

    expect(responses.map(({ status }) => status)).toEqual([401, 200, 200]);
  });

  it('affect only `count` requests under `pathPrefix`', async () => {
    await sendRequest('/dev/faults', { fault: 'serverError', pathPrefix: '/reference', count: 1 });

    const responses = [
      await sendRequest('/health'),
      await sendRequest('/reference'),
      await sendRequest('/reference'),
    ];

    expect(responses.map(({ status }) => status)).toEqual([200, 500, 200]);
  });
});

it('edits a work order as the supervisor', async () => {
  await sendRequest('/dev/edit-as-other-user', { wonum: 'WO-1038' });

  expect(await findWorkOrder('WO-1038')).toMatchObject({
    status: 'WMATL',
    changedByName: 'Sam Ruiz',
    rowstamp: expect.not.stringMatching(/^1$/),
  });
});
