import { fireEvent, screen, waitFor } from '@testing-library/react-native';

import { FakeServer } from '../../../../dev/fakeServer/FakeServer';
import {
  buildCrewMember,
  buildPlannerProfile,
} from '../../../../dev/fakeServer/fixtures/assignments';
import { buildWorkOrder } from '../../../../dev/fakeServer/fixtures/workOrders';
import { pressButton, renderApp } from '../../../../dev/testing/renderApp';
import { createOfflineDevice, createSignedInDevice } from '../../../../dev/testing/signedInDevice';
import type { TestDevice } from '../../../../dev/testing/TestDevice';

const TODAY = '2020-01-13';
const job = buildWorkOrder({
  wonum: 'WO-1',
  assignedTo: null,
  assignedToName: null,
  estimatedHours: 3,
});
const leesJob = buildWorkOrder({
  wonum: 'WO-2',
  assignedTo: 'lee',
  scheduledDate: TODAY,
  estimatedHours: 6.5,
});
let server: FakeServer;

beforeEach(() => {
  server = new FakeServer();
  server.profiles = [buildPlannerProfile()];
  server.records.putRecords(
    'crewMember',
    buildCrewMember(),
    buildCrewMember({ id: 'lee', displayName: 'Lee Marsh' }),
  );
  server.records.putRecords('workOrder', job, leesJob);
});

async function openBoard(device: TestDevice, width?: number) {
  device.clockOffsetMs = Date.parse(`${TODAY}T09:00:00Z`) - Date.now();
  await renderApp(device, { route: { name: 'Assignments' }, width });
  return device;
}

/** A row of the sheet, unlike a crew card, has no label of its own. */
async function assignByTapping(wonum: RegExp, name: string) {
  await pressButton(wonum);
  const sheetRow = await waitFor(() => {
    const row = screen
      .getAllByRole('button', { name })
      .find(({ props }) => !props.accessibilityLabel);
    if (!row) throw new Error(`The sheet has no row named "${name}"`);
    return row;
  });
  fireEvent.press(sheetRow);
}

function findCrewCard(name: string, summary: string) {
  return screen.findByRole('button', { name: `${name} · Mechanic · ${summary}` });
}

it('assigns a job to the selected day', async () => {
  await openBoard(await createSignedInDevice(server));

  await pressButton('Wed 15');
  await assignByTapping(/WO-1/, 'Tom Berg');

  await screen.findByText('Everything is assigned');
  await screen.findByText('WO-1 assigned to Tom Berg');
  expect(server.batches.appliedTransactions).toMatchObject([
    { payload: { woId: job.id, rowstamp: '1', assignedTo: 'tom', scheduledDate: '2020-01-15' } },
  ]);
});

it('counts a pending assignment in the availability', async () => {
  await openBoard(await createOfflineDevice(server, ['assignments']));

  await assignByTapping(/WO-1/, 'Tom Berg');

  expect(await findCrewCard('Tom Berg', '5 h free')).toBeVisible();
});

it('allows over-assigning, with a warning', async () => {
  await openBoard(await createSignedInDevice(server));

  await assignByTapping(/WO-1/, 'Lee Marsh');

  expect(
    await screen.findByText('WO-1 assigned to Lee Marsh, who is now 1.5 h over'),
  ).toBeVisible();
});

it('undoes a sent assignment by restoring the old values', async () => {
  await openBoard(await createSignedInDevice(server));
  await assignByTapping(/WO-1/, 'Tom Berg');

  await pressButton('Undo');

  await screen.findByText('Change to WO-1 undone');
  expect(server.records.getRecord('workOrder', job.id)).toMatchObject({
    assignedTo: null,
    scheduledDate: null,
  });
});

it('undoes a queued assignment by removing it from the queue', async () => {
  const device = await openBoard(await createOfflineDevice(server, ['assignments']));
  await assignByTapping(/WO-1/, 'Tom Berg');

  await pressButton('Undo');

  await screen.findByText('Change to WO-1 undone');
  expect(device.user.queueStore.getState().transactions).toEqual([]);
});

it('returns the job to the list when the server refuses it', async () => {
  server.batches.findRuleViolation = () => ({ code: 'notFound', message: 'Not an active user.' });
  await openBoard(await createSignedInDevice(server));

  await assignByTapping(/WO-1/, 'Tom Berg');

  expect(await screen.findByText('Not an active user.')).toBeVisible();
  expect(await screen.findByRole('button', { name: /WO-1/ })).toBeOnTheScreen();
});

it("reassigns a job from a person's day", async () => {
  await openBoard(await createSignedInDevice(server));

  await pressButton('Lee Marsh · Mechanic · 1.5 h free');
  await assignByTapping(/WO-2/, 'Tom Berg');

  await screen.findByText('WO-2 assigned to Tom Berg');
  expect(screen.getByText('No work on this day')).toBeVisible();
});

it("unassigns a job from a person's day", async () => {
  await openBoard(await createOfflineDevice(server, ['assignments']));

  await pressButton('Lee Marsh · Mechanic · 1.5 h free');
  await pressButton(/WO-2/);
  await pressButton(/^Unassign/);
  await pressButton('Back');

  expect(await screen.findByText('Unassigned · 2')).toBeVisible();
});

it('switches between people without going back, on a wide window', async () => {
  await openBoard(await createSignedInDevice(server), 1180);
  await pressButton('Tom Berg · Mechanic · 8 h free');

  await pressButton(/Lee Marsh/);

  expect(await screen.findByRole('button', { name: /WO-2/ })).toBeVisible();
  expect(screen.getByRole('button', { name: /Lee Marsh/ })).toBeSelected();
});

it('marks an unassigned job that is overdue', async () => {
  server.records.putRecords('workOrder', { ...job, dueDate: '2020-01-11' });

  await openBoard(await createSignedInDevice(server));

  expect(await screen.findByText('2 days overdue')).toBeOnTheScreen();
});

it.each([
  ['Day off', { shiftHours: [0, 8, 8, 8, 8, 8, 0] }],
  ['Vacation', { absences: [{ date: TODAY, hours: null, reason: 'Vacation' }] }],
])('shows "%s" for a person who is not at work', async (summary, overrides) => {
  server.records.putRecords('crewMember', buildCrewMember(overrides));

  await openBoard(await createSignedInDevice(server));

  expect(await findCrewCard('Tom Berg', summary)).toBeVisible();
});

it('says so when the assignments are not downloaded', async () => {
  await openBoard(await createOfflineDevice(server, ['workorders']));

  expect(await screen.findByText('Not downloaded')).toBeVisible();
});
