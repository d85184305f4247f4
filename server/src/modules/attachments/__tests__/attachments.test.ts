import { randomUUID } from 'node:crypto';

import { eq } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import {
  createAsset,
  createLocation,
  createSite,
  createUser,
  createWorkOrder,
} from '../../../../test/factories.js';
import { app, database, getJson, postForm, type TestClient } from '../../../../test/testServer.js';
import { workOrders } from '../../../database/schema/workOrders.js';

const JPEG = Buffer.from('ffd8ffe000104a46494600010100000100010000ffd9', 'hex');
const PNG = Buffer.from(
  'iVBORw0KGgoAAAANSUhEUgAAAAEAAAABCAAAAAA6fptVAAAACklEQVR4nGP4DwABAQEAsTj2FAAAAABJRU5ErkJggg==',
  'base64',
);
const MEGABYTE = 1024 * 1024;

function uploadFile(client: TestClient, fields: Record<string, string | File>) {
  const defaults = {
    file: new File([JPEG], 'seal.jpg'),
    ownerType: 'workorder',
    localId: randomUUID(),
  };
  return postForm(client, '/attachments', { ...defaults, ...fields });
}

function downloadFile({ token }: TestClient, remoteId: string) {
  return app.request(`/attachments/${remoteId}`, { headers: { Authorization: `Bearer ${token}` } });
}

async function createOwner(values: Parameters<typeof createWorkOrder>[0] = {}) {
  const technician = await createUser('technician');
  const { id } = await createWorkOrder(values);
  return {
    technician,
    ownerId: id,
    attachFile: (fields: Record<string, string | File> = {}) =>
      uploadFile(technician, { ownerId: id, ...fields }),
    getRecord: async () => (await getJson(technician, `/workorders/${id}`)).body,
  };
}

it('lists a photo on its work order, with its author, time and position', async () => {
  const { attachFile, getRecord } = await createOwner();

  const { body } = await attachFile({
    lat: '41.5',
    lon: '-91.25',
    createdAt: '2024-05-01T10:00:00Z',
  });

  expect((await getRecord()).attachments).toMatchObject([
    {
      remoteId: body.remoteId,
      category: 'photo',
      fileName: 'seal.jpg',
      byteCount: 22,
      lat: 41.5,
      lon: -91.25,
      createdByName: 'Robin Vale',
      createdAt: '2024-05-01T10:00:00.000Z',
    },
  ]);
});

it('lists a PNG with a signer as a signature', async () => {
  const { attachFile, getRecord } = await createOwner();

  await attachFile({ file: new File([PNG], 'signature.png'), signerName: 'Łucja Nowak' });

  expect((await getRecord()).attachments).toMatchObject([
    { category: 'signature', mime: 'image/png', signerName: 'Łucja Nowak' },
  ]);
});

it('returns the uploaded bytes', async () => {
  const { technician, attachFile } = await createOwner();
  const { body } = await attachFile();

  const response = await downloadFile(technician, body.remoteId);

  expect(response.headers.get('Content-Type')).toBe('image/jpeg');
  expect(Buffer.from(await response.arrayBuffer())).toEqual(JPEG);
});

it('changes the recordVersion of the owner', async () => {
  const { attachFile, getRecord } = await createOwner();
  const before = await getRecord();

  await attachFile();

  expect((await getRecord()).recordVersion).not.toBe(before.recordVersion);
});

it('leaves the rowstamp of the owner', async () => {
  const { attachFile, getRecord } = await createOwner();

  await attachFile();

  expect((await getRecord()).rowstamp).toBe('1');
});

it('stores one attachment when a localId is sent twice at once', async () => {
  const { attachFile, getRecord } = await createOwner();
  const localId = randomUUID();

  const [first, second] = await Promise.all([attachFile({ localId }), attachFile({ localId })]);

  expect(second.body).toEqual(first.body);
  expect((await getRecord()).attachments).toHaveLength(1);
});

it('refuses a different file under a used localId', async () => {
  const { attachFile } = await createOwner();
  const localId = randomUUID();
  await attachFile({ localId });

  const response = await attachFile({ localId, file: new File([PNG], 'other.png') });

  expect(response).toMatchObject({ status: 409, body: { code: 'payloadMismatch' } });
});

it('takes the type from the content', async () => {
  const { attachFile, getRecord } = await createOwner();

  await attachFile({ file: new File([PNG], 'page.html', { type: 'text/html' }) });

  expect((await getRecord()).attachments).toMatchObject([
    { mime: 'image/png', fileName: 'page.png' },
  ]);
});

it.each(['<html>Not a photo</html>', ''])(
  'refuses the content "%s" named as a photo',
  async (content) => {
    const { attachFile } = await createOwner();

    const response = await attachFile({
      file: new File([content], 'seal.jpg', { type: 'image/jpeg' }),
    });

    expect(response).toMatchObject({ status: 415, body: { code: 'unsupportedFileType' } });
  },
);

it.each([
  [25 * MEGABYTE, 200],
  [25 * MEGABYTE + 1, 413],
  [27 * MEGABYTE, 413],
])('answers a file of %i bytes with %i', async (byteCount, expectedStatus) => {
  const { attachFile } = await createOwner();

  const response = await attachFile({
    file: new File([Buffer.concat([JPEG], byteCount)], 'large.jpg'),
  });

  expect(response.status).toBe(expectedStatus);
});

it.each([
  ['../../seal.jpg', 'attachment; filename="seal.jpg"'],
  ['two\r\nlines.jpg', 'attachment; filename="twolines.jpg"'],
  ['Łożysko.jpg', `attachment; filename="?o?ysko.jpg"; filename*=UTF-8''%C5%81o%C5%BCysko.jpg`],
])('sends the name %j safely in the header', async (fileName, expectedHeader) => {
  const { technician, attachFile } = await createOwner();
  const { body } = await attachFile({ file: new File([JPEG], fileName) });

  const response = await downloadFile(technician, body.remoteId);

  expect(response.headers.get('Content-Disposition')).toBe(expectedHeader);
});

it.each<Record<string, string>>([{ lat: '91' }, { lon: '' }, { localId: '7' }, { file: 'text' }])(
  'refuses the field %j',
  async (fields) => {
    const { attachFile } = await createOwner();

    expect((await attachFile(fields)).status).toBe(400);
  },
);

it('dates a photo from a fast clock at the time of the server', async () => {
  const { attachFile, getRecord } = await createOwner();

  await attachFile({ createdAt: '2999-01-01T00:00:00Z' });

  const [{ createdAt }] = (await getRecord()).attachments;
  expect(Date.parse(createdAt)).toBeLessThanOrEqual(Date.now());
});

describe.each(['CLOSE', 'CAN'] as const)('a work order in %s', (status) => {
  const changedAt = '2024-05-01T12:00:00Z';

  it('accepts a photo that was taken earlier', async () => {
    const { attachFile } = await createOwner({ status, changedAt });

    expect((await attachFile({ createdAt: '2024-05-01T13:59:00+02:00' })).status).toBe(200);
  });

  it('refuses a photo that was taken later', async () => {
    const { attachFile } = await createOwner({ status, changedAt });

    const response = await attachFile({ createdAt: '2024-05-01T12:01:00Z' });

    expect(response).toMatchObject({ status: 422, body: { code: 'invalidStatus' } });
  });

  it('confirms the resend of a photo that it already has', async () => {
    const { ownerId, attachFile } = await createOwner();
    const localId = randomUUID();
    const { body } = await attachFile({ localId });
    await database.update(workOrders).set({ status, changedAt }).where(eq(workOrders.id, ownerId));

    expect((await attachFile({ localId })).body).toEqual(body);
  });
});

it('lets an auditor photograph an asset', async () => {
  const { assetnum } = await createAsset();

  const response = await uploadFile(await createUser('auditor'), {
    ownerType: 'asset',
    ownerId: assetnum,
  });

  expect(response.status).toBe(200);
});

it('lets an auditor photograph a location', async () => {
  const { location } = await createLocation();

  const response = await uploadFile(await createUser('auditor'), {
    ownerType: 'location',
    ownerId: location,
  });

  expect(response.status).toBe(200);
});

it('answers 404 for a work order ID that is not a UUID', async () => {
  const { attachFile } = await createOwner();

  expect((await attachFile({ ownerId: 'WO-1042' })).status).toBe(404);
});

describe.each([
  ['a user without the grants of the owner', 403, () => createUser('auditor')],
  [
    'a user of another site',
    404,
    async () => createUser('supervisor', { siteId: (await createSite()).siteId }),
  ],
])('%s', (_description, expectedStatus, createClient) => {
  it(`gets ${expectedStatus} for an upload`, async () => {
    const { ownerId } = await createOwner();

    expect((await uploadFile(await createClient(), { ownerId })).status).toBe(expectedStatus);
  });

  it(`gets ${expectedStatus} for a download`, async () => {
    const { attachFile } = await createOwner();
    const { body } = await attachFile();

    expect((await downloadFile(await createClient(), body.remoteId)).status).toBe(expectedStatus);
  });
});
