import {
  buildAsset,
  buildAuditorProfile,
  buildLocation,
} from '../../../../dev/fakeServer/fixtures/assets';
import type { Asset, Location } from '../../assets/types';
import { createRecordLookup, createRecordMap } from '../../records/recordKeys';
import { finishAuditReducer } from '../finishAuditReducer';

const FINISHED_AT = '2026-01-01T10:00:00.000Z';

function finishAudit(
  outcome: 'found' | 'missing',
  asset: Asset,
  location: Location = buildLocation(),
) {
  const results = { found: [], moved: [], missing: [], [outcome]: [asset.assetnum] };
  const serverCopies = createRecordMap([
    { type: 'asset', data: asset },
    { type: 'location', data: location },
  ]);
  const records = finishAuditReducer.reduce(
    { auditId: 'audit-1', location: 'INTAKE', startedAt: FINISHED_AT, ...results },
    {
      localId: 'local-1',
      createdAt: FINISHED_AT,
      author: buildAuditorProfile(),
      getRecord: createRecordLookup(serverCopies),
    },
  );
  return createRecordLookup(createRecordMap(records));
}

it('makes the location due again after 180 days', () => {
  const getChangedRecord = finishAudit('found', buildAsset());

  expect(getChangedRecord('location', 'INTAKE')?.auditDueDate).toBe('2026-06-30');
});

it('flags a missing asset', () => {
  const getChangedRecord = finishAudit('missing', buildAsset());

  expect(getChangedRecord('asset', 'P-102')?.missingSince).toBe(FINISHED_AT);
});

it('clears the flag of an asset that is found again', () => {
  const getChangedRecord = finishAudit(
    'found',
    buildAsset({ missingSince: '2025-06-01T00:00:00.000Z' }),
  );

  expect(getChangedRecord('asset', 'P-102')?.missingSince).toBeNull();
});

it('does not flag an asset that has left the location', () => {
  const getChangedRecord = finishAudit('missing', buildAsset({ location: 'SHOP' }));

  expect(getChangedRecord('asset', 'P-102')).toBeUndefined();
});

it('flags nothing when the location has a newer audit', () => {
  const location = buildLocation({ lastAuditedAt: '2026-02-01T00:00:00.000Z' });

  const getChangedRecord = finishAudit('missing', buildAsset(), location);

  expect(getChangedRecord('asset', 'P-102')).toBeUndefined();
});
