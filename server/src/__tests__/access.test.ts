import { difference, uniq } from 'es-toolkit';
import { beforeEach, describe, expect, it } from 'vitest';

import { PUBLIC_ROUTES, ROUTE_CASES } from '../../test/api/routeCases.js';
import { sendRequest } from '../../test/api/sendRequest.js';
import { createSiteRecords, SITE_DATA_PATTERN } from '../../test/api/siteRecords.js';
import { TRANSACTION_CASES } from '../../test/api/transactionCases.js';
import { applyAndRollBack } from '../../test/applyAndRollBack.js';
import { createSite, createUser } from '../../test/factories.js';
import { createGroup } from '../../test/groups.js';
import { buildTransaction, postSyncBatch } from '../../test/sync.js';
import { app } from '../../test/testServer.js';
import { GRANTS, type Grant } from '../modules/auth/grants.js';
import { transactionHandlers } from '../modules/registry.js';

const PASSWORD_CHANGE_ROUTES = ['POST /auth/password', 'POST /auth/logout'];

let supervisor: Awaited<ReturnType<typeof createSiteRecords>>;

beforeEach(async () => {
  supervisor = await createSiteRecords();
});

async function createUserWithout(grants: Grant[]) {
  return createUser(await createGroup(difference(GRANTS, grants)), { siteId: supervisor.siteId });
}

async function createOtherSiteSupervisor() {
  return createUser('supervisor', { siteId: (await createSite()).siteId });
}

describe('routes', () => {
  const privateCases = ROUTE_CASES.filter(({ route }) => !PUBLIC_ROUTES.includes(route));

  it('are all listed in ROUTE_CASES', () => {
    const routes = app.routes
      .filter(({ method }) => method !== 'ALL')
      .map(({ method, path }) => `${method} ${path.replace(/:(\w+)/g, '{$1}')}`);

    expect(ROUTE_CASES.map(({ route }) => route).sort()).toEqual(uniq(routes).sort());
  });

  it.each(privateCases)('$route refuses a request without a token', async ({ route, input }) => {
    expect((await sendRequest(null, route, input)).status).toBe(401);
  });

  it.each(privateCases.filter(({ route }) => !PASSWORD_CHANGE_ROUTES.includes(route)))(
    '$route refuses a user with a temporary password',
    async ({ route, input }) => {
      const user = await createUser('supervisor', { mustChangePassword: true });

      expect(await sendRequest(user, route, input)).toEqual({
        status: 403,
        text: expect.stringContaining('passwordChangeRequired'),
      });
    },
  );

  it.each(ROUTE_CASES.filter(({ grants }) => grants.length > 0))(
    '$route refuses a user without $grants',
    async ({ route, grants, input }) => {
      expect((await sendRequest(await createUserWithout(grants), route, input)).status).toBe(403);
    },
  );

  it.each(ROUTE_CASES.filter(({ otherSite }) => otherSite === 'notFound'))(
    '$route finds a record only from its own site',
    async ({ route, input }) => {
      expect((await sendRequest(await createOtherSiteSupervisor(), route, input)).status).toBe(404);
      expect((await sendRequest(supervisor, route, input)).status).toBe(200);
    },
  );

  it.each(ROUTE_CASES.filter(({ otherSite }) => otherSite === 'filtered'))(
    "$route shows a site's data only to that site",
    async ({ route, input }) => {
      expect(await sendRequest(await createOtherSiteSupervisor(), route, input)).toEqual({
        status: 200,
        text: expect.not.stringMatching(SITE_DATA_PATTERN),
      });
      expect((await sendRequest(supervisor, route, input)).text).toMatch(SITE_DATA_PATTERN);
    },
  );
});

describe('transaction kinds', () => {
  it('are all listed in TRANSACTION_CASES', () => {
    expect(TRANSACTION_CASES.map(({ kind }) => kind).sort()).toEqual(
      transactionHandlers.map(({ kind }) => kind).sort(),
    );
  });

  describe.each(TRANSACTION_CASES)('$kind', ({ kind, grant, payload }) => {
    const transactions = [buildTransaction(kind, payload)];

    it("is applied for the site's supervisor", async () => {
      expect(await applyAndRollBack(supervisor, transactions)).not.toHaveProperty('firstError');
    });

    it('is refused without a token', async () => {
      const json = { batchId: crypto.randomUUID(), transactions };

      expect((await sendRequest(null, 'POST /sync', { json })).status).toBe(401);
    });

    it(`is refused without ${grant}`, async () => {
      const response = await postSyncBatch(await createUserWithout([grant]), transactions);

      expect(response.firstError.code).toBe('forbidden');
    });

    it('finds no record from another site', async () => {
      const response = await postSyncBatch(await createOtherSiteSupervisor(), transactions);

      expect(response.firstError).toMatchObject({ code: 'notFound', currentRecord: null });
    });
  });
});
