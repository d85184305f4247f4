import { eq } from 'drizzle-orm';
import { range } from 'es-toolkit';
import { expect, it } from 'vitest';

import { createUser, createWorkOrder } from '../../../../test/factories.js';
import { database, getJson } from '../../../../test/testServer.js';
import { workOrders } from '../../../database/schema/workOrders.js';

const MANIFEST_PATH = '/offline/workorders';

async function createManifest() {
  const technician = await createUser('technician');
  await Promise.all(range(5).map(() => createWorkOrder({ assignedTo: technician.username })));
  const { body } = await getJson(technician, MANIFEST_PATH);
  return { technician, original: body, entry: body.manifest[0] };
}

it.each([
  ['changes', { priority: 1 }],
  ['leaves the data set', { assignedTo: null }],
])('changes only the checksum of its bucket when a record %s', async (_name, values) => {
  const { technician, original, entry } = await createManifest();

  await database.update(workOrders).set(values).where(eq(workOrders.id, entry.id));

  const { checksums } = (await getJson(technician, MANIFEST_PATH)).body;
  const changedBuckets = range(1024).filter(
    (index) => checksums[index] !== original.checksums[index],
  );
  expect(changedBuckets).toEqual([entry.bucket]);
});

it('lists the entries of the requested buckets only', async () => {
  const { technician, original, entry } = await createManifest();

  const response = await getJson(technician, `${MANIFEST_PATH}?buckets=${entry.bucket}`);

  expect(response.body.manifest).toEqual(
    original.manifest.filter(({ bucket }: { bucket: number }) => bucket === entry.bucket),
  );
});

it('returns the count and checksums without entries for an empty list of buckets', async () => {
  const { technician, original } = await createManifest();

  const response = await getJson(technician, `${MANIFEST_PATH}?buckets=`);

  expect(response.body).toEqual({ recordCount: 5, checksums: original.checksums, manifest: [] });
});

it('lists a computed record in its bucket', async () => {
  const technician = await createUser('technician');
  const [entry] = (await getJson(technician, '/offline/reference')).body.manifest;

  const response = await getJson(technician, `/offline/reference?buckets=${entry.bucket}`);

  expect(response.body.manifest).toEqual([entry]);
});

it.each(['1024', '-1', '1.5', 'first'])('refuses the bucket "%s"', async (bucket) => {
  const response = await getJson(
    await createUser('technician'),
    `${MANIFEST_PATH}?buckets=${bucket}`,
  );

  expect(response.status).toBe(400);
});
