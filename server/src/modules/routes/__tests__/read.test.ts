import { eq } from 'drizzle-orm';
import { range } from 'es-toolkit';
import { expect, it } from 'vitest';

import { createSite, createUser, testSite } from '../../../../test/factories.js';
import { buildReadingTransaction, createMeter } from '../../../../test/meters.js';
import { createRoute, startInspection } from '../../../../test/routes.js';
import { postSyncBatch } from '../../../../test/sync.js';
import { database, getJson } from '../../../../test/testServer.js';
import { assets } from '../../../database/schema/assets.js';
import { meters } from '../../../database/schema/meters.js';
import { inspections, routeStops } from '../../../database/schema/routes.js';

it('finds a route by search, with its stops and questions', async () => {
  await createRoute([{ text: 'Guard is secure' }]);

  const { body } = await getJson(await createUser('technician'), '/routes?search=PUMP+rt-1');

  expect(body.items).toMatchObject([
    { routeId: 'RT-1', stops: [{ assetnum: 'P-1', questions: [{ text: 'Guard is secure' }] }] },
  ]);
});

it('renews the recordVersion of a route when the asset at a stop is renamed', async () => {
  await createRoute();
  const technician = await createUser('technician');
  const before = await getJson(technician, '/routes/RT-1');

  await database
    .update(assets)
    .set({ description: 'Spare' })
    .where(eq(assets.siteId, testSite.siteId));

  const after = await getJson(technician, '/routes/RT-1');
  expect(after.body.recordVersion).not.toBe(before.body.recordVersion);
});

it('renews the recordVersion of an inspection when a meter that it read is renamed', async () => {
  await createRoute();
  const meter = await createMeter({ assetnum: 'P-1' });
  const { technician, inspectionId } = await startInspection();
  await postSyncBatch(technician, [
    buildReadingTransaction(meter, { value: '12', inspectionId, seq: 1 }),
  ]);
  const before = await getJson(technician, `/inspections/${inspectionId}`);

  await database.update(meters).set({ description: 'Motor hours' }).where(eq(meters.id, meter.id));

  const after = await getJson(technician, `/inspections/${inspectionId}`);
  expect(after.body.recordVersion).not.toBe(before.body.recordVersion);
});

it('keeps the results of a stop that is removed from the route', async () => {
  await createRoute([{ text: 'Guard is secure' }]);
  const { technician, inspectionId, postChange } = await startInspection();
  await postChange('inspection.completeStop', { answers: [{ questionId: 1, value: 'pass' }] });

  await database.delete(routeStops).where(eq(routeStops.siteId, testSite.siteId));

  const { body } = await getJson(technician, `/inspections/${inspectionId}`);
  expect(body.stops).toMatchObject([{ answers: [{ text: 'Guard is secure', value: 'pass' }] }]);
});

it("lists one user's unfinished inspections", async () => {
  await createRoute();
  await startInspection();
  const { technician, inspectionId } = await startInspection();

  const { body } = await getJson(
    technician,
    `/inspections?unfinished=true&performedBy=${technician.username}`,
  );

  expect(body.items).toMatchObject([{ id: inspectionId }]);
});

it("downloads a route with its 10 latest inspections and the user's unfinished one", async () => {
  await createRoute();
  const technician = await createUser('technician');
  await database.insert(inspections).values(
    range(1, 14).map((day) => ({
      siteId: testSite.siteId,
      routeId: 'RT-1',
      routeDescription: 'Pump round',
      performedBy: technician.username,
      startedAt: `2024-03-${day}`,
      finishedAt: day === 1 ? null : `2024-03-${day}`,
    })),
  );

  expect((await getJson(technician, '/offline/routes')).body.recordCount).toBe(12);
});

it.each(['/routes', '/inspections', '/offline/routes'])(
  'answers 403 to an auditor on %s',
  async (path) => {
    expect((await getJson(await createUser('auditor'), path)).status).toBe(403);
  },
);

it('answers 404 for a route of another site', async () => {
  await createRoute();
  const supervisor = await createUser('supervisor', { siteId: (await createSite()).siteId });

  expect((await getJson(supervisor, '/routes/RT-1')).status).toBe(404);
});

it('answers 404 for an inspection of another site', async () => {
  await createRoute();
  const { inspectionId } = await startInspection();
  const supervisor = await createUser('supervisor', { siteId: (await createSite()).siteId });

  expect((await getJson(supervisor, `/inspections/${inspectionId}`)).status).toBe(404);
});
