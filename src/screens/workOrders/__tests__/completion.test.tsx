import { fireEvent, screen } from '@testing-library/react-native';

import { fillField, pressButton, pressControl, renderApp } from '../../../../dev/testing/renderApp';
import { renderWorkOrder } from '../../../../dev/testing/renderWorkOrder';
import { createSignedInDevice } from '../../../../dev/testing/signedInDevice';

it('shows the safety plan before starting a job with a lockout', async () => {
  const { getQueue } = await renderWorkOrder({
    safetyItems: [{ type: 'lockout', text: 'Lock breaker MCC-2' }],
  });

  await pressButton('Start work');

  expect(await screen.findByText('Lock breaker MCC-2')).toBeOnTheScreen();
  expect(getQueue()).toEqual([]);
});

it('does not let a double tap skip the safety plan', async () => {
  await renderWorkOrder({ safetyItems: [{ type: 'lockout', text: 'Lock breaker MCC-2' }] });

  fireEvent.press(screen.getByRole('button', { name: 'Start work' }));

  expect(screen.getByRole('button', { name: 'Confirm and start' })).toBeDisabled();
});

it('queues tasks, labor, failure codes, note and status together', async () => {
  const { getQueue } = await renderWorkOrder({
    status: 'INPRG',
    tasks: [{ taskId: 10, description: 'Fit the seal', status: 'APPR' }],
  });
  await pressButton('Complete work');
  await fillField('Hours', '1,5');
  await pressControl('checkbox', 'Fit the seal');
  await pressButton('Problem: Choose');
  await pressControl('radio', 'Leaking');
  await fillField('Note', 'Sleeve is scored');

  await pressButton('Complete');

  await screen.findByText('Work completed');
  expect(getQueue()).toMatchObject([
    { kind: 'task.complete', payload: { taskId: 10 } },
    { kind: 'labor.create', payload: { hours: 1.5 } },
    { kind: 'workOrder.reportFailure', payload: { problemCode: 'LEAK', causeCode: null } },
    { kind: 'note.create', payload: { text: 'Sleeve is scored' } },
    { kind: 'workOrder.changeStatus', payload: { status: 'COMP' } },
  ]);
});

it('shows the hours already logged beside those of the timer', async () => {
  const startAt = '2024-03-04T08:00:00.000Z';
  const labor = [
    { localId: 'entry', laborCode: 'dana', laborName: 'Dana Okafor', hours: 2, startAt },
  ];
  await renderWorkOrder({ status: 'INPRG', labor });
  await pressButton('Start timer');

  await pressButton('Complete work');

  expect(await screen.findByText('Adds to the 2 h already logged.')).toBeOnTheScreen();
});

it('queues only the status when nothing else was entered', async () => {
  const { getQueue } = await renderWorkOrder({ status: 'INPRG' });

  await pressButton('Complete work');
  await pressButton('Complete');

  await screen.findByText('Work completed');
  expect(getQueue()).toMatchObject([{ kind: 'workOrder.changeStatus' }]);
});

it('keeps the timer when the server refuses the completion', async () => {
  const { server, device } = await renderWorkOrder({ status: 'INPRG' }, createSignedInDevice);
  await pressButton('Start timer');
  server.batches.findRuleViolation = () => ({ code: 'forbidden', message: 'A permit is open.' });
  await pressButton('Complete work');
  await pressButton('Complete');
  await screen.findByText('A permit is open.');
  screen.unmount();

  await device.restartApp();
  await renderApp(device);

  expect(await screen.findByText(/^0:00:\d\d$/)).toBeOnTheScreen();
});

it('asks for other hours when the timer ran for more than a day', async () => {
  const { device } = await renderWorkOrder({ status: 'INPRG' });
  await pressButton('Start timer');
  device.clockOffsetMs = 26 * 3_600_000;

  await pressButton('Complete work');
  await pressButton('Complete');

  expect(await screen.findByText('Must be more than 0 and at most 24 hours.')).toBeOnTheScreen();
});
