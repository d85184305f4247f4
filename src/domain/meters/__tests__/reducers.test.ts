import { buildMeter } from '../../../../dev/fakeServer/fixtures/meters';
import { buildProfile } from '../../../../dev/fakeServer/fixtures/profile';
import { createRecordMap } from '../../records/recordKeys';
import { reduceTransactions } from '../../transactions/reducers';

it('keeps the last reading when a queued reading is older', () => {
  const readAt = '2024-03-01T08:00:00.000Z';
  const payload = { assetnum: 'P-102', meterName: 'RUNHOURS', value: '480', readAt };

  const records = reduceTransactions(
    [{ kind: 'meterReading.create', payload, localId: 'late', createdAt: readAt }],
    {
      author: buildProfile(),
      serverCopies: createRecordMap([{ type: 'meter', data: buildMeter() }]),
    },
  );

  expect(records.get('meter:P-102:RUNHOURS')?.data).toMatchObject({
    lastReading: '500',
    readings: [{ value: '480' }, { value: '500' }],
  });
});
