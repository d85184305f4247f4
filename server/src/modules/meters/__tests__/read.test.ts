import { range } from 'es-toolkit';
import { expect, it } from 'vitest';

import {
  createAsset,
  createSite,
  createUser,
  createWorkOrder,
} from '../../../../test/factories.js';
import { createMeter, createReading } from '../../../../test/meters.js';
import { createRoute } from '../../../../test/routes.js';
import { getJson, type TestClient } from '../../../../test/testServer.js';

async function listDownloadedMeters(client: TestClient, dataset: string) {
  const { body } = await getJson(client, `/offline/${dataset}`);
  return body.manifest.filter(({ type }: { type: string }) => type === 'meter');
}

it('lists the meters of one asset', async () => {
  const meter = await createMeter();
  await createMeter();

  const { body } = await getJson(await createUser('auditor'), `/meters?assetnum=${meter.assetnum}`);

  expect(body).toMatchObject({ totalCount: 1, items: [{ id: meter.meterKey, lastReading: null }] });
});

it('finds a meter whose assetnum has a slash', async () => {
  await createAsset({ assetnum: 'P/1' });
  await createMeter({ assetnum: 'P/1' });

  const { body } = await getJson(await createUser('auditor'), '/meters/P%2F1%3ARUNHOURS');

  expect(body.id).toBe('P/1:RUNHOURS');
});

it('includes only the 30 latest readings', async () => {
  const meter = await createMeter();
  for (const day of range(1, 32)) {
    await createReading(meter, { value: String(day), readAt: `2024-03-${day}` });
  }

  const { body } = await getJson(await createUser('auditor'), `/meters/${meter.meterKey}`);

  expect(body.readings).toMatchObject(range(2, 32).map((day) => ({ value: String(day) })));
});

it('answers 403 to a clerk', async () => {
  expect((await getJson(await createUser('clerk'), '/meters')).status).toBe(403);
});

it('answers 404 for a meter of another site', async () => {
  const meter = await createMeter({ siteId: (await createSite()).siteId });

  expect((await getJson(await createUser('auditor'), `/meters/${meter.meterKey}`)).status).toBe(
    404,
  );
});

it("downloads the meters of the user's work with the workorders data set", async () => {
  const technician = await createUser('technician');
  const [meter, otherMeter] = [await createMeter(), await createMeter()];
  await createWorkOrder({ assetnum: meter.assetnum, assignedTo: technician.username });
  await createWorkOrder({ assetnum: otherMeter.assetnum });

  expect(await listDownloadedMeters(technician, 'workorders')).toMatchObject([
    { id: meter.meterKey },
  ]);
});

it('downloads the meters at route stops with the routes data set', async () => {
  await createRoute();
  await createMeter({ assetnum: 'P-1' });
  await createMeter();

  const entries = await listDownloadedMeters(await createUser('technician'), 'routes');

  expect(entries).toMatchObject([{ id: 'P-1:RUNHOURS' }]);
});

it('renews the recordVersion in the assets data set after a reading', async () => {
  const auditor = await createUser('auditor');
  const meter = await createMeter();
  const [before] = await listDownloadedMeters(auditor, 'assets');

  await createReading(meter, { value: '1', readAt: '2024-03-04' });

  const [after] = await listDownloadedMeters(auditor, 'assets');
  expect(after.recordVersion).not.toBe(before.recordVersion);
});
