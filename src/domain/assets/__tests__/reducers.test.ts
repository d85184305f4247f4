import { buildAsset } from '../../../../dev/fakeServer/fixtures/assets';
import { buildProfile } from '../../../../dev/fakeServer/fixtures/profile';
import { createRecordMap } from '../../records/recordKeys';
import { reduceTransactions } from '../../transactions/reducers';

it('leaves behind a subassembly that was detached after the move was queued', () => {
  const assets = [
    buildAsset({ assetnum: 'PUMP' }),
    buildAsset({ assetnum: 'SEAL', parentAssetnum: 'PUMP' }),
    buildAsset({ assetnum: 'MOTOR', parentAssetnum: null }),
    buildAsset({ assetnum: 'FAN', parentAssetnum: 'MOTOR' }),
  ];
  const payload = {
    assetnum: 'PUMP',
    rowstamp: '1',
    location: 'YARD',
    descendants: ['SEAL', 'MOTOR', 'FAN'],
  };

  const records = reduceTransactions(
    [{ kind: 'asset.move', payload, localId: 'move', createdAt: '2026-03-01T08:00:00.000Z' }],
    {
      author: buildProfile(),
      serverCopies: createRecordMap(assets.map((data) => ({ type: 'asset', data }))),
    },
  );

  expect([...records.keys()]).toEqual(['asset:PUMP', 'asset:SEAL']);
});
