import { FakeServer } from '../../../../dev/fakeServer/FakeServer';
import { buildProfile, FAKE_PASSWORD } from '../../../../dev/fakeServer/fixtures/profile';
import { createSignedInDevice } from '../../../../dev/testing/signedInDevice';
import { ConnectionError } from '../../../api/errors';
import { deleteSavedReport, runReport, SAVED_REPORTS_KEY } from '../savedReports';

const REQUEST = { reportId: 'backlog', name: 'Work backlog', summary: '', query: {} };

it('deletes the oldest report when the 31st is saved', async () => {
  const { user, adapters } = await createSignedInDevice(new FakeServer());
  const oldest = await runReport(user, REQUEST);

  for (let index = 0; index < 30; index++) await runReport(user, REQUEST);

  expect(user.storedValues.getValue(SAVED_REPORTS_KEY)).toHaveLength(30);
  expect(await adapters.files.hasFile(oldest.path)).toBe(false);
});

it('deletes the file with its report', async () => {
  const { user, adapters } = await createSignedInDevice(new FakeServer());
  const { id, path } = await runReport(user, REQUEST);

  await deleteSavedReport(user, id);

  expect(await adapters.files.hasFile(path)).toBe(false);
});

it('keeps a slash in the name out of the path', async () => {
  const { user } = await createSignedInDevice(new FakeServer());

  const { path } = await runReport(user, { ...REQUEST, name: 'WO/7 report' });

  expect(path).toMatch(/\/WO-7-report-\d{4}-\d\d-\d\d\.pdf$/);
});

it('does not save the page of a captive portal', async () => {
  const server = new FakeServer();
  const { user } = await createSignedInDevice(server);
  server.injectFault({ fault: 'captivePortal' });

  await expect(runReport(user, REQUEST)).rejects.toThrow(ConnectionError);

  expect(user.storedValues.getValue(SAVED_REPORTS_KEY)).toBeNull();
});

it('leaves no file when the list cannot be stored', async () => {
  const device = await createSignedInDevice(new FakeServer());
  const writeFile = jest.spyOn(device.adapters.files, 'writeFile');
  device.sqlite.isDiskFull = true;

  await expect(runReport(device.user, REQUEST)).rejects.toThrow();

  expect(await device.adapters.files.hasFile(writeFile.mock.calls[0]![0])).toBe(false);
});

it("hides one user's reports from the next user of the device", async () => {
  const server = new FakeServer();
  const lee = { id: '00000000-0000-4000-8000-000000000002', username: 'lee', displayName: 'Lee' };
  server.profiles.push(buildProfile({ user: lee }));
  const device = await createSignedInDevice(server);
  await runReport(device.user, REQUEST);

  await device.services.auth.signOut();
  await device.services.auth.signIn('lee', FAKE_PASSWORD);

  expect(device.user.storedValues.getValue(SAVED_REPORTS_KEY)).toBeNull();
});
