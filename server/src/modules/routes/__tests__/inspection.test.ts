import { randomUUID } from 'node:crypto';

import { expect, it } from 'vitest';

import { createSite, createUser } from '../../../../test/factories.js';
import { buildReadingTransaction, createMeter } from '../../../../test/meters.js';
import { createRoute, startInspection } from '../../../../test/routes.js';
import { buildTransaction, postSyncBatch } from '../../../../test/sync.js';

const QUESTIONS = {
  passFail: { type: 'passFail' as const },
  number: { type: 'number' as const, min: 24, max: 29 },
  text: { type: 'text' as const },
  choice: { type: 'choice' as const, choices: ['Dry', 'Wet'], failingChoices: ['Wet'] },
  photo: { type: 'photo' as const },
};

async function postAnswer(type: keyof typeof QUESTIONS, value: string) {
  await createRoute([QUESTIONS[type]]);
  const { postChange } = await startInspection();
  return postChange('inspection.completeStop', { answers: [{ questionId: 1, value }] });
}

it('starts an inspection with every stop pending', async () => {
  await createRoute();

  const { response } = await startInspection();

  expect(response.records[0].data).toMatchObject({
    routeDescription: 'Pump round',
    finishedAt: null,
    stops: [{ seq: 1, assetnum: 'P-1', description: 'Raw water pump', status: 'pending' }],
  });
});

it.each([
  ['passFail', 'pass', false],
  ['passFail', 'notApplicable', false],
  ['passFail', 'fail', true],
  ['number', '24', false],
  ['number', '23.9', true],
  ['choice', 'Dry', false],
  ['choice', 'Wet', true],
  ['text', 'fail', false],
  ['photo', '00000000-0000-4000-8000-000000000001', false],
] as const)('stores the %s answer "%s" with isFailed %s', async (type, value, isFailed) => {
  const { records } = await postAnswer(type, value);

  expect(records[0].data.stops).toMatchObject([{ status: 'done', answers: [{ value, isFailed }] }]);
});

it.each([
  ['passFail', 'maybe'],
  ['number', 'high'],
  ['choice', 'Damp'],
  ['text', ' '],
  ['photo', 'photo.jpg'],
] as const)('refuses the %s answer "%s"', async (type, value) => {
  expect((await postAnswer(type, value)).firstError.code).toBe('invalidAnswer');
});

it('names the required question that has no answer', async () => {
  await createRoute([{ text: 'Remarks', isRequired: false }, { text: 'Guard is secure' }]);
  const { postChange } = await startInspection();

  const { firstError } = await postChange('inspection.completeStop', { answers: [] });

  expect(firstError.message).toBe('“Guard is secure” needs an answer.');
});

it('refuses an answer to a question that the stop does not have', async () => {
  await createRoute();
  const { postChange } = await startInspection();
  const answers = [{ questionId: 9, value: 'pass' }];

  const { firstError } = await postChange('inspection.completeStop', { answers });

  expect(firstError.code).toBe('invalidAnswer');
});

it('lists a reading at the stop where it was taken', async () => {
  await createRoute();
  const meter = await createMeter({ assetnum: 'P-1' });
  const { technician, inspectionId } = await startInspection();

  const { records } = await postSyncBatch(technician, [
    buildReadingTransaction(meter, { value: '12', inspectionId, seq: 1 }),
  ]);

  expect(records[1].data.stops[0].readings).toMatchObject([{ meterName: 'RUNHOURS', value: '12' }]);
});

it('keeps a reading whose stop is no longer on the route', async () => {
  await createRoute();
  const { technician, inspectionId } = await startInspection();

  const { records } = await postSyncBatch(technician, [
    buildReadingTransaction(await createMeter(), { value: '12', inspectionId, seq: 9 }),
  ]);

  expect(records).toMatchObject([{ type: 'meter', data: { lastReading: '12' } }]);
});

it('refuses a skip without a reason', async () => {
  await createRoute();
  const { postChange } = await startInspection();

  const { firstError } = await postChange('inspection.skipStop', { reason: ' ' });

  expect(firstError.message).toContain('A skipped stop needs a reason.');
});

it('clears the reason when a skipped stop is done after all', async () => {
  await createRoute();
  const { postChange } = await startInspection();
  await postChange('inspection.skipStop', { reason: 'No access' });

  const { records } = await postChange('inspection.completeStop', { answers: [] });

  expect(records[0].data.stops).toMatchObject([{ status: 'done', skipReason: null }]);
});

it('refuses to finish while a stop is pending', async () => {
  await createRoute();
  const { postChange } = await startInspection();

  expect((await postChange('inspection.finish')).firstError.code).toBe('stopPending');
});

it('sets lastFinishedAt of the route when an inspection finishes', async () => {
  await createRoute();
  const { postChange } = await startInspection();
  await postChange('inspection.skipStop', { reason: 'No access' });

  const [route, inspection] = (await postChange('inspection.finish')).records;

  expect(inspection.data.finishedAt).not.toBeNull();
  expect(route.data.lastFinishedAt).toBe(inspection.data.finishedAt);
});

it('keeps a finished inspection read-only', async () => {
  await createRoute();
  const { postChange } = await startInspection();
  await postChange('inspection.completeStop', { answers: [] });
  await postChange('inspection.finish');

  const { firstError } = await postChange('inspection.skipStop', { reason: 'No access' });

  expect(firstError.code).toBe('invalidStatus');
});

it("refuses a change to another user's inspection", async () => {
  await createRoute();
  const { postChange } = await startInspection();

  const { firstError } = await postChange('inspection.finish', {}, await createUser('technician'));

  expect(firstError.code).toBe('forbidden');
});

it('refuses a user without routes.perform', async () => {
  await createRoute();
  const { postChange } = await startInspection();
  const auditor = await createUser('auditor');

  const response = await postChange('inspection.start', { inspectionId: randomUUID() }, auditor);

  expect(response.firstError.code).toBe('forbidden');
});

it('does not start a route of another site', async () => {
  await createRoute([], (await createSite()).siteId);

  expect((await startInspection()).response.firstError.code).toBe('notFound');
});

it('accepts a second result for a stop that has the time of the first', async () => {
  await createRoute([QUESTIONS.passFail]);
  const { technician, inspectionId } = await startInspection();
  const transactions = ['pass', 'fail'].map((value) => ({
    ...buildTransaction('inspection.completeStop', {
      inspectionId,
      routeId: 'RT-1',
      seq: 1,
      answers: [{ questionId: 1, value }],
    }),
    createdAt: '2026-03-01T08:00:00.000Z',
  }));

  const response = await postSyncBatch(technician, transactions);

  expect(response.records?.[0].data.stops).toMatchObject([{ answers: [{ value: 'fail' }] }]);
});
