import { screen, waitFor } from '@testing-library/react-native';

import { buildMeter } from '../../../../dev/fakeServer/fixtures/meters';
import {
  buildQuestion,
  buildRoute,
  createInspectorServer,
} from '../../../../dev/fakeServer/fixtures/routes';
import { fillField, pressButton, pressControl, renderApp } from '../../../../dev/testing/renderApp';
import { pressEnter, scanIntoField, scanWithHardware } from '../../../../dev/testing/scanning';
import { createOfflineDevice } from '../../../../dev/testing/signedInDevice';
import type { Meter } from '../../../domain/meters/types';
import type { Question } from '../../../domain/routes/types';

const ROUTE_SCREEN = { name: 'RouteDetail', params: { routeId: 'RT-1' } } as const;

async function startRoute(questions: Question[] = [], meters: Meter[] = []) {
  const server = createInspectorServer();
  server.records.putRecords('route', buildRoute(questions));
  server.records.putRecords('meter', ...meters);
  const device = await createOfflineDevice(server, ['routes']);
  await renderApp(device, { route: ROUTE_SCREEN });
  await pressButton('Start route');
  await screen.findByText('Stop 1 of 2');
  return { device, getQueue: () => device.user.queueStore.getState().transactions };
}

it('stays at a stop until its required question is answered', async () => {
  await startRoute([buildQuestion()]);

  await pressButton('Next stop');

  expect(await screen.findByText('Answer this question.')).toBeOnTheScreen();
});

it('moves to the next stop when the Enter key confirms the only reading', async () => {
  const { getQueue } = await startRoute([], [buildMeter()]);

  await fillField('Run hours', '510');
  await pressEnter('Run hours');

  await screen.findByText('Stop 2 of 2');
  expect(getQueue()[1]?.payload).toMatchObject({ value: '510', seq: 10 });
});

it('moves to the next stop when the Enter key confirms a reading after the answers', async () => {
  await startRoute([buildQuestion()], [buildMeter()]);
  await pressControl('radio', 'Pass');

  await fillField('Run hours', '510');
  await pressEnter('Run hours');

  expect(await screen.findByText('Stop 2 of 2')).toBeOnTheScreen();
});

it('leaves an optional question open when the Enter key confirms a reading', async () => {
  const { getQueue } = await startRoute([buildQuestion({ isRequired: false })], [buildMeter()]);
  await fillField('Run hours', '510');

  await pressEnter('Run hours');
  await pressControl('radio', 'Pass');
  await pressButton('Next stop');

  await screen.findByText('Stop 2 of 2');
  expect(getQueue()[2]?.payload).toMatchObject({ answers: [{ value: 'pass' }] });
});

it('asks before it leaves a meter unread', async () => {
  await startRoute([], [buildMeter()]);

  await pressButton('Next stop');

  expect(await screen.findByText('Leave 1 meter unread?')).toBeOnTheScreen();
});

it('does not repeat an unchanged reading when a stop is saved again', async () => {
  const { getQueue } = await startRoute([], [buildMeter()]);
  await fillField('Run hours', '510');
  await pressButton('Next stop');
  await screen.findByText('Stop 2 of 2');

  await scanWithHardware('p-102');
  await pressButton('Next stop');

  await screen.findByText('Stop 2 of 2');
  expect(getQueue().filter(({ kind }) => kind === 'meterReading.create')).toHaveLength(1);
});

it('keeps the typed reading when a hardware scanner types the next tag into its field', async () => {
  await startRoute([], [buildMeter()]);
  await fillField('Run hours', '510');

  await scanIntoField('Run hours', '510P-103');
  await screen.findByText('Stop 2 of 2');
  await scanWithHardware('P-102');

  expect(await screen.findByLabelText('Run hours')).toHaveDisplayValue('510');
});

it('says so when a scanned code is not on the route', async () => {
  await startRoute();

  await scanWithHardware('B-201');

  expect(await screen.findByText('B-201 is not a stop on this route.')).toBeOnTheScreen();
});

it('refuses to skip a stop without a reason', async () => {
  await startRoute();

  await pressButton('Skip');
  await pressButton('Skip stop');

  expect(await screen.findByText('Choose or type a reason.')).toBeOnTheScreen();
});

it('skips the remaining stops with one reason when finishing early', async () => {
  const { getQueue } = await startRoute();
  await pressButton(/All stops/);

  await pressButton('Finish early');
  await pressButton('Called away');
  await pressButton('Skip and finish');

  await screen.findByText('Route finished');
  expect(getQueue().slice(1)).toMatchObject([
    { payload: { seq: 10, reason: 'Called away' } },
    { payload: { seq: 20, reason: 'Called away' } },
    { kind: 'inspection.finish' },
  ]);
});

it('opens a filled-in work order form from a failed answer', async () => {
  await startRoute([buildQuestion()]);

  await pressControl('radio', 'Fail');
  await fillField('What is wrong?', 'Loose');
  await pressButton('Create work order');

  expect(
    await screen.findByDisplayValue('Failed inspection: Guard is secure (Loose)'),
  ).toBeOnTheScreen();
});

it('resumes after a restart with the typed input', async () => {
  const { device } = await startRoute([buildQuestion({ type: 'text', text: 'Remarks' })]);
  await fillField('Remarks', 'Seal drips');

  screen.unmount();
  await device.restartApp();
  await renderApp(device, { route: ROUTE_SCREEN });
  await pressButton('Resume route');

  expect(await screen.findByDisplayValue('Seal drips')).toBeOnTheScreen();
});

it('shows a failed save and keeps the input when the disk is full', async () => {
  const { device } = await startRoute([], [buildMeter()]);
  device.sqlite.isDiskFull = true;

  await fillField('Run hours', '510');
  await pressButton('Next stop');

  await screen.findByText(/Could not save on this device/);
  expect(screen.getByDisplayValue('510', { includeHiddenElements: true })).toBeOnTheScreen();
});

it('replaces the answers of a queued stop', async () => {
  const { device, getQueue } = await startRoute([buildQuestion()]);
  await pressControl('radio', 'Pass');
  await pressButton('Next stop');
  await screen.findByText('Stop 2 of 2');
  const params = getQueue().find((change) => change.kind === 'inspection.completeStop');
  screen.unmount();

  await renderApp(device, { route: { name: 'AnswersForm', params } });
  await pressControl('radio', 'N/A');
  await pressButton('Save answers');

  await waitFor(() =>
    expect(getQueue().slice(1)).toMatchObject([
      { payload: { answers: [{ value: 'notApplicable' }] } },
    ]),
  );
});

it('removes a queued answer whose question has left the route', async () => {
  const { device, getQueue } = await startRoute();
  const answers = [{ questionId: buildQuestion().questionId, value: 'pass' }];
  const payload = { inspectionId: 'inspection-1', routeId: 'RT-1', seq: 10, answers };
  await device.user.sync.saveChanges([{ kind: 'inspection.completeStop', payload }]);
  const params = getQueue().find((change) => change.kind === 'inspection.completeStop');
  screen.unmount();

  await renderApp(device, { route: { name: 'AnswersForm', params } });
  await pressButton('Save answers');

  await waitFor(() => expect(getQueue()[1]?.payload).toMatchObject({ answers: [] }));
});
