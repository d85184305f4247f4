import { describe, expect, it } from 'vitest';

import { createAsset, createSite, createUser } from '../../../../test/factories.js';
import { buildReadingTransaction, createMeter, createReading } from '../../../../test/meters.js';
import { postSyncBatch } from '../../../../test/sync.js';

const MONDAY = '2024-03-04T08:00:00.000Z';
const TUESDAY = '2024-03-05T08:00:00.000Z';
const WEDNESDAY = '2024-03-06T08:00:00.000Z';

async function postReading(meter: Awaited<ReturnType<typeof createMeter>>, payload: object) {
  return postSyncBatch(await createUser('technician'), [buildReadingTransaction(meter, payload)]);
}

it('stores a reading with its author and position', async () => {
  const payload = { value: '512.5', readAt: MONDAY, lat: 41.5, lon: -91.5 };

  const { records } = await postReading(await createMeter(), payload);

  expect(records[0].data).toMatchObject({
    lastReading: '512.5',
    readings: [{ ...payload, readByName: 'Robin Vale' }],
  });
});

it('clamps a future readAt, so that it cannot block later readings', async () => {
  const meter = await createMeter();
  await postReading(meter, { value: '500', readAt: '2999-01-01T00:00:00.000Z' });

  const { records } = await postReading(meter, { value: '510' });

  expect(records[0].data.lastReading).toBe('510');
});

describe('a continuous meter', () => {
  it('refuses a value below the last reading', async () => {
    await createAsset({ assetnum: 'P-1' });
    const meter = await createMeter({ assetnum: 'P-1' });
    await createReading(meter, { value: '500', readAt: MONDAY });

    const { firstError } = await postReading(meter, { value: '450' });

    expect(firstError.message).toBe('Run hours on P-1 must be 500 h or more.');
  });

  it('accepts a value equal to the last reading', async () => {
    const meter = await createMeter();
    await createReading(meter, { value: '500', readAt: MONDAY });

    expect((await postReading(meter, { value: '500' })).ok).toBe(true);
  });

  it('compares with an earlier reading of the same batch', async () => {
    const meter = await createMeter();
    const first = buildReadingTransaction(meter, { value: '500', readAt: MONDAY });
    const second = buildReadingTransaction(meter, { value: '450', readAt: MONDAY });

    const { firstError } = await postSyncBatch(await createUser('technician'), [first, second]);

    expect(firstError.localId).toBe(second.localId);
  });

  it.each(['', 'abc', '1e3', '1,5', '-1', '0.00001', '1000'])('refuses "%s"', async (value) => {
    const { firstError } = await postReading(await createMeter({ rolloverValue: 999 }), { value });

    expect(firstError.code).toBe('invalidReading');
  });

  it.each([
    { rolloverValue: 999, isRollover: true, isAccepted: true },
    { rolloverValue: 999, isRollover: false, isAccepted: false },
    { rolloverValue: null, isRollover: true, isAccepted: false },
  ])('falls only by a declared rollover: %o', async ({ rolloverValue, isRollover, isAccepted }) => {
    const meter = await createMeter({ rolloverValue });
    await createReading(meter, { value: '990', readAt: MONDAY });

    expect((await postReading(meter, { value: '5', isRollover })).ok).toBe(isAccepted);
  });
});

describe('a reading that syncs late', () => {
  it('is inserted between its neighbors and does not replace the latest', async () => {
    const meter = await createMeter();
    await createReading(meter, { value: '500', readAt: MONDAY });
    await createReading(meter, { value: '540', readAt: WEDNESDAY });

    const { records } = await postReading(meter, { value: '520', readAt: TUESDAY });

    expect(records[0].data).toMatchObject({
      lastReading: '540',
      readings: [{ value: '500' }, { value: '520' }, { value: '540' }],
    });
  });

  it('is refused above the next reading', async () => {
    const meter = await createMeter();
    await createReading(meter, { value: '540', readAt: WEDNESDAY });

    const { firstError } = await postReading(meter, { value: '541', readAt: TUESDAY });

    expect(firstError.message).toContain('must be 540 h or less');
  });

  it.each([
    { value: '995', isRollover: false, isAccepted: true },
    { value: '10', isRollover: true, isAccepted: true },
    { value: '50', isRollover: true, isAccepted: false },
  ])('may lie on either side of one rollover: %o', async ({ isAccepted, ...payload }) => {
    const meter = await createMeter({ rolloverValue: 999 });
    await createReading(meter, { value: '990', readAt: MONDAY });
    await createReading(meter, { value: '20', readAt: WEDNESDAY, isRollover: true });

    expect((await postReading(meter, { ...payload, readAt: TUESDAY })).ok).toBe(isAccepted);
  });
});

it.each([
  ['-2', true],
  ['40', false],
  ['80', false],
  ['80.1', true],
])('marks the reading %s of a 40 to 80 gauge with isOutOfRange %s', async (value, isOutOfRange) => {
  const meter = await createMeter({ type: 'gauge', min: 40, max: 80 });

  const { records } = await postReading(meter, { value });

  expect(records[0].data.readings).toMatchObject([{ value, isOutOfRange }]);
});

it.each([
  ['Dark', true],
  ['Green', false],
])('limits a characteristic meter to its domainValues: %s', async (value, isAccepted) => {
  const meter = await createMeter({ type: 'characteristic', domainValues: ['Clear', 'Dark'] });

  expect((await postReading(meter, { value })).ok).toBe(isAccepted);
});

it('refuses a user without assets.recordReading', async () => {
  const transaction = buildReadingTransaction(await createMeter(), { value: '1' });

  const { firstError } = await postSyncBatch(await createUser('clerk'), [transaction]);

  expect(firstError.code).toBe('forbidden');
});

it('does not find a meter of another site', async () => {
  const meter = await createMeter({ siteId: (await createSite()).siteId });

  expect((await postReading(meter, { value: '1' })).firstError.code).toBe('notFound');
});
