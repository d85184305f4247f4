import { FakeServer } from '../../../../dev/fakeServer/FakeServer';
import { buildProfile, FAKE_PASSWORD } from '../../../../dev/fakeServer/fixtures/profile';
import { createErrorResponse } from '../../../../dev/fakeServer/responses';
import { getLogMessages, getQueuedLocalId } from '../../../../dev/testing/deviceState';
import { createOfflineDevice, createSignedInDevice } from '../../../../dev/testing/signedInDevice';
import { addPhoto, getUploads, queueWorkOrderWithPhoto } from '../../../../dev/testing/uploads';

const UPLOAD_REQUEST = 'POST /attachments';
const SIXTEEN_DAYS_MS = 16 * 24 * 3_600_000;

let server: FakeServer;

beforeEach(() => {
  jest.useFakeTimers({ doNotFake: ['nextTick', 'setImmediate', 'queueMicrotask'] });
  server = new FakeServer();
});

afterEach(() => {
  jest.useRealTimers();
});

function advanceTime(durationMs = 100) {
  return jest.advanceTimersByTimeAsync(durationMs);
}

it('uploads a photo by itself', async () => {
  const device = await createSignedInDevice(server);

  await addPhoto(device);
  await advanceTime();

  expect(getUploads(device)).toMatchObject([{ uploadState: 'done' }]);
});

it('logs an upload', async () => {
  const device = await createSignedInDevice(server);

  await addPhoto(device);
  await advanceTime();

  expect(getLogMessages(device)).toContain('Photo for WO-1042 uploaded.');
});

it('retries three times with backoff, then fails', async () => {
  const device = await createSignedInDevice(server);
  server.injectFault({ fault: 'serverError', request: UPLOAD_REQUEST });
  const requestCounts = [];

  await addPhoto(device);
  for (const durationMs of [1_900, 4_000, 8_000, 60_000]) {
    await advanceTime(durationMs);
    requestCounts.push(server.countRequests(UPLOAD_REQUEST));
  }

  expect(requestCounts).toEqual([1, 2, 3, 4]);
  expect(getUploads(device)).toMatchObject([{ uploadState: 'failed' }]);
});

it('sends the next photo while one waits for its retry', async () => {
  const device = await createSignedInDevice(server);
  server.injectFault({ fault: 'serverError', request: UPLOAD_REQUEST, count: 1 });

  await addPhoto(device);
  await addPhoto(device);
  await advanceTime();

  expect(getUploads(device)).toMatchObject([{ uploadState: 'pending' }, { uploadState: 'done' }]);
});

it.each(['unreachable', 'noResponse', 'captivePortal'] as const)(
  'uses no retry during the fault %s, and uploads after it',
  async (fault) => {
    const device = await createSignedInDevice(server);
    server.injectFault({ fault });
    await addPhoto(device);
    await advanceTime(300_000);

    server.clearFaults();
    await advanceTime(20_000);

    expect(getUploads(device)).toMatchObject([{ uploadState: 'done', failureCount: 0 }]);
  },
);

it("fails at once with the server's reason when the server refuses the file", async () => {
  const device = await createSignedInDevice(server);
  server.routes[UPLOAD_REQUEST] = () => createErrorResponse(403, 'forbidden', 'Not permitted.');

  await addPhoto(device);
  await advanceTime();

  expect(getUploads(device)).toMatchObject([{ uploadState: 'failed', error: 'Not permitted.' }]);
});

it('waits for a new sign-in when the session has expired', async () => {
  const device = await createSignedInDevice(server);
  await advanceTime();
  server.expireTokens();
  await addPhoto(device);
  await advanceTime(60_000);

  await device.services.auth.signIn('dana', FAKE_PASSWORD);
  await advanceTime();

  expect(getUploads(device)).toMatchObject([{ uploadState: 'done', failureCount: 0 }]);
});

it('resumes an upload that was in flight when the app was killed', async () => {
  const device = await createOfflineDevice(server);
  await addPhoto(device);
  await device.user.uploads.updateUpload(getUploads(device)[0]!.localId, {
    uploadState: 'uploading',
  });

  await device.restartApp();

  expect(getUploads(device)).toMatchObject([{ uploadState: 'pending' }]);
});

it('keeps a photo through a restart and a new download of the offline data', async () => {
  const device = await createOfflineDevice(server);
  await addPhoto(device);
  server.injectFault({ fault: 'serverError', request: UPLOAD_REQUEST, count: 1 });

  await device.restartApp();
  await device.user.offlineData.removeDownloadedData();
  await device.user.offlineData.prepareDatasets(['workorders']);
  await advanceTime(3_000);

  expect(getUploads(device)).toMatchObject([{ uploadState: 'done' }]);
});

it('holds the photo of a work order created offline until that has synced', async () => {
  const device = await createOfflineDevice(server);
  await queueWorkOrderWithPhoto(device);
  const woId = getUploads(device)[0]!.ownerId;
  await device.user.sync.saveChanges([{ kind: 'note.create', payload: { woId, text: 'Drips' } }]);
  device.user.connection.dispatchEvent('workOfflineEnded');
  await advanceTime(30_000);
  expect(server.countRequests(UPLOAD_REQUEST)).toBe(0);

  await device.user.sync.syncQueue();
  await advanceTime();

  expect(server.records.findRows({ type: 'workOrder', conditions: [], orderBy: [] })).toHaveLength(
    1,
  );
  expect(getUploads(device)).toMatchObject([{ uploadState: 'done' }]);
});

it('deletes only the photos of a work order that is discarded', async () => {
  const device = await createOfflineDevice(server);
  await queueWorkOrderWithPhoto(device);
  await addPhoto(device);

  await device.user.uploader.discardChangeWithUploads(getQueuedLocalId(device, 0));

  expect(getUploads(device)).toMatchObject([{ ownerLabel: 'WO-1042' }]);
});

describe("a user's unsent photo, after another user signs in", () => {
  async function switchUserWithUnsentPhoto() {
    const { user } = buildProfile();
    server.profiles.push(buildProfile({ user: { ...user, id: 'second-user', username: 'lee' } }));
    const device = await createOfflineDevice(server);
    await addPhoto(device);
    await device.services.auth.signOut();
    await device.services.auth.signIn('lee', FAKE_PASSWORD);
    await advanceTime();
    return device;
  }

  it('is not listed', async () => {
    expect(getUploads(await switchUserWithUnsentPhoto())).toEqual([]);
  });

  it('is not sent', async () => {
    await switchUserWithUnsentPhoto();

    expect(server.countRequests(UPLOAD_REQUEST)).toBe(0);
  });

  it('uploads when its author signs in again', async () => {
    const device = await switchUserWithUnsentPhoto();

    await device.services.auth.signOut();
    await device.services.auth.signIn('dana', FAKE_PASSWORD);
    await advanceTime();

    expect(getUploads(device)).toMatchObject([{ uploadState: 'done' }]);
  });
});

it('removes an uploaded photo after two weeks', async () => {
  const device = await createSignedInDevice(server);
  await addPhoto(device);
  await advanceTime();
  device.clockOffsetMs = SIXTEEN_DAYS_MS;

  await device.restartApp();

  expect(getUploads(device)).toEqual([]);
});

it('keeps an unsent photo after two weeks', async () => {
  const device = await createOfflineDevice(server);
  await addPhoto(device);
  device.clockOffsetMs = SIXTEEN_DAYS_MS;

  await device.restartApp();

  expect(getUploads(device)).toMatchObject([{ uploadState: 'pending' }]);
});
