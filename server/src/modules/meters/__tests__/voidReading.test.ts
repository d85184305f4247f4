import { eq } from 'drizzle-orm';
import { expect, it } from 'vitest';

import { createUser } from '../../../../test/factories.js';
import { buildReadingTransaction, createMeter, createReading } from '../../../../test/meters.js';
import { buildTransaction, postSyncBatch } from '../../../../test/sync.js';
import { database, getJson } from '../../../../test/testServer.js';
import { meterReadings } from '../../../database/schema/meters.js';

const MONDAY = '2024-03-04T08:00:00.000Z';
const TUESDAY = '2024-03-05T08:00:00.000Z';

/** Creates a meter that read 500 and then 5100, and the transaction that voids the second reading. */
async function createMistypedReading(values: Partial<typeof meterReadings.$inferInsert> = {}) {
  const meter = await createMeter({ rolloverValue: 9999 });
  await createReading(meter, { value: '500', readAt: MONDAY });
  const { localId } = await createReading(meter, { value: '5100', readAt: TUESDAY, ...values });
  const payload = { assetnum: meter.assetnum, meterName: meter.meterName, readingLocalId: localId };
  return { meter, payload, transaction: buildTransaction('meterReading.void', payload) };
}

it("makes the previous reading the last one when a reading's author voids it", async () => {
  const technician = await createUser('technician');
  const { transaction } = await createMistypedReading({ readBy: technician.username });

  const { records } = await postSyncBatch(technician, [transaction]);

  expect(records[0].data).toMatchObject({ lastReading: '500', readings: [{ value: '500' }] });
});

it('accepts a value below a voided reading', async () => {
  const { meter, transaction } = await createMistypedReading();

  const { records } = await postSyncBatch(await createUser('supervisor'), [
    transaction,
    buildReadingTransaction(meter, { value: '510' }),
  ]);

  expect(records[0].data.lastReading).toBe('510');
});

it('keeps the voided row, with the user who voided it', async () => {
  const supervisor = await createUser('supervisor');
  const { payload, transaction } = await createMistypedReading();

  await postSyncBatch(supervisor, [transaction]);

  expect(
    await database
      .select()
      .from(meterReadings)
      .where(eq(meterReadings.localId, payload.readingLocalId)),
  ).toMatchObject([{ value: '5100', voidedBy: supervisor.username }]);
});

it('renews the recordVersion of the meter', async () => {
  const supervisor = await createUser('supervisor');
  const { meter, transaction } = await createMistypedReading();
  const { body } = await getJson(supervisor, `/meters/${meter.meterKey}`);

  const { records } = await postSyncBatch(supervisor, [transaction]);

  expect(records[0].data.recordVersion).not.toBe(body.recordVersion);
});

it("refuses another user's reading without assets.update", async () => {
  const { username } = await createUser('technician');
  const { transaction } = await createMistypedReading({ readBy: username });

  const { firstError } = await postSyncBatch(await createUser('technician'), [transaction]);

  expect(firstError.message).toBe('You can only void your own readings.');
});

it('accepts a reading that another device has already voided', async () => {
  const { payload, transaction } = await createMistypedReading();
  await postSyncBatch(await createUser('auditor'), [transaction]);

  const { ok } = await postSyncBatch(await createUser('supervisor'), [
    buildTransaction('meterReading.void', payload),
  ]);

  expect(ok).toBe(true);
});

it('does not find a reading of another meter', async () => {
  const { payload } = await createMistypedReading();
  const { assetnum } = await createMeter();

  const { firstError } = await postSyncBatch(await createUser('supervisor'), [
    buildTransaction('meterReading.void', { ...payload, assetnum }),
  ]);

  expect(firstError.code).toBe('notFound');
});

it('voids a rollover that is the last reading', async () => {
  const { transaction } = await createMistypedReading({ value: '5', isRollover: true });

  expect((await postSyncBatch(await createUser('supervisor'), [transaction])).ok).toBe(true);
});

it('refuses a rollover that has a later reading', async () => {
  const { meter, transaction } = await createMistypedReading({ value: '5', isRollover: true });
  await createReading(meter, { value: '20', readAt: TUESDAY });

  const { firstError } = await postSyncBatch(await createUser('supervisor'), [transaction]);

  expect(firstError.message).toContain('Void the later readings first.');
});
