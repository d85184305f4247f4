import { FakeServer } from '../../../../dev/fakeServer/FakeServer';
import { buildAttachment } from '../../../../dev/fakeServer/fixtures/attachments';
import { buildWorkOrder } from '../../../../dev/fakeServer/fixtures/workOrders';
import { createPreparedDevice, createSignedInDevice } from '../../../../dev/testing/signedInDevice';
import type { TestDevice } from '../../../../dev/testing/TestDevice';
import { INCLUDES_DOCUMENTS_KEY } from '../OfflineDocuments';

const manual = buildAttachment({ fileName: 'Pump manual.pdf' });
const drawing = buildAttachment({ fileName: 'Drawing.pdf' });
const photo = buildAttachment({ fileName: 'photo.jpg', category: 'photo' });

let server: FakeServer;

beforeEach(() => {
  server = new FakeServer();
  server.records.putRecords('workOrder', buildWorkOrder({ attachments: [manual, drawing, photo] }));
});

async function getDownloadedNames(device: TestDevice) {
  await device.user.offlineDocuments.waitForTasks();
  return device.user.downloadedFiles.store.getState().files.map(({ fileName }) => fileName);
}

it('downloads a file once, however often it is opened', async () => {
  const { downloadedFiles } = (await createSignedInDevice(server)).user;

  await Promise.all([downloadedFiles.ensureFile(manual), downloadedFiles.ensureFile(manual)]);
  await downloadedFiles.ensureFile(manual);

  expect(server.countRequests(`GET /attachments/${manual.remoteId}`)).toBe(1);
});

it('does not store a truncated download', async () => {
  const device = await createSignedInDevice(server);
  server.routes['GET /attachments/{remoteId}'] = () => new Response('%PD');

  await expect(device.user.downloadedFiles.ensureFile(manual)).rejects.toThrow('Received 3 bytes');

  expect(await getDownloadedNames(device)).toEqual([]);
});

it('leaves documents out of the offline data by default', async () => {
  expect(await getDownloadedNames(await createPreparedDevice(server))).toEqual([]);
});

it('downloads the included documents with the offline data', async () => {
  const device = await createSignedInDevice(server);
  await device.user.storedValues.setValue(INCLUDES_DOCUMENTS_KEY, true);

  await device.user.offlineData.prepareDatasets(['workorders']);

  expect(await getDownloadedNames(device)).toEqual(['Pump manual.pdf', 'Drawing.pdf']);
});

it('downloads the other documents when one fails', async () => {
  const device = await createPreparedDevice(server);
  server.injectFault({ fault: 'serverError', request: `GET /attachments/${manual.remoteId}` });

  await device.user.storedValues.setValue(INCLUDES_DOCUMENTS_KEY, true);

  expect(await getDownloadedNames(device)).toEqual(['Drawing.pdf']);
});

it('deletes the downloaded files with the offline data', async () => {
  const device = await createPreparedDevice(server);
  const path = await device.user.downloadedFiles.ensureFile(manual);

  await device.user.offlineData.removeDownloadedData();

  expect(await getDownloadedNames(device)).toEqual([]);
  expect(await device.adapters.files.hasFile(path)).toBe(false);
});
