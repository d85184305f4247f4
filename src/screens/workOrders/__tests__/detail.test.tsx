import { screen } from '@testing-library/react-native';

import { buildPlannerProfile } from '../../../../dev/fakeServer/fixtures/assignments';
import { pressButton, pressControl } from '../../../../dev/testing/renderApp';
import { renderWorkOrder } from '../../../../dev/testing/renderWorkOrder';
import { createSignedInDevice } from '../../../../dev/testing/signedInDevice';
import type { WorkOrder } from '../../../api/types';

async function renderDetail(overrides: Partial<WorkOrder> = {}) {
  return (await renderWorkOrder(overrides, createSignedInDevice)).server;
}

it('starts approved work with one tap', async () => {
  const server = await renderDetail();

  await pressButton('Start work');

  await screen.findByText('WO-1042: In progress');
  expect(server.batches.appliedTransactions).toMatchObject([{ payload: { status: 'INPRG' } }]);
});

it('offers only the transitions that the server lists', async () => {
  await renderDetail();

  await pressButton('Change status');

  expect(screen.getByRole('button', { name: 'Wait for parts' })).toBeVisible();
  expect(screen.queryByRole('button', { name: 'Cancel work order' })).toBeNull();
});

it('leaves the status when the user goes back from Complete work', async () => {
  const server = await renderDetail({ status: 'INPRG' });

  await pressButton('Complete work');
  await screen.findByRole('button', { name: 'Complete' });
  await pressButton('Back');

  expect(server.countRequests('POST /sync')).toBe(0);
});

it("shows the server's reason for refusing a status", async () => {
  const server = await renderDetail();
  server.batches.findRuleViolation = () => ({ code: 'forbidden', message: 'A permit is missing.' });

  await pressButton('Start work');

  expect(await screen.findByText('A permit is missing.')).toBeVisible();
});

it('has no actions on a closed work order', async () => {
  await renderDetail({ status: 'CLOSE' });

  expect(screen.queryByRole('button', { name: /Add labor|Change status/ })).toBeNull();
});

describe('for a planner', () => {
  function renderForPlanner(overrides: Partial<WorkOrder>) {
    return renderWorkOrder(overrides, (server) => {
      server.profiles = [buildPlannerProfile()];
      return createSignedInDevice(server);
    });
  }

  it("repeats Planning's Assign in the action bar of unassigned work", async () => {
    await renderForPlanner({ assignedTo: null });

    expect(screen.getAllByRole('button', { name: 'Assign' })).toHaveLength(2);
  });

  it('offers only Reassign on assigned work', async () => {
    await renderForPlanner({ assignedTo: 'tom' });

    expect(screen.getByRole('button', { name: /assign$/i })).toHaveTextContent('Reassign');
  });
});

it('opens the safety plan from its summary', async () => {
  await renderDetail({ safetyItems: [{ type: 'lockout', text: 'Lock breaker MCC-2' }] });

  await pressButton(/Lockout required/);

  expect(screen.getByText('Lock breaker MCC-2')).toBeVisible();
});

it('counts the completed tasks', async () => {
  await renderDetail({
    tasks: [
      { taskId: 10, description: 'Isolate the pump', status: 'COMP' },
      { taskId: 20, description: 'Fit the seal', status: 'APPR' },
    ],
  });

  await pressControl('tab', 'Tasks 1/2');

  expect(screen.getByText('1 of 2 tasks done')).toBeVisible();
});
