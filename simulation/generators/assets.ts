import type { OperatingStatus } from '../../src/domain/assets/types';
import { AUDIT_OUTCOMES, groupByOutcome } from '../../src/domain/audits/auditDraft';
import type { PayloadOf } from '../../src/domain/transactions/types';
import { readDescendants, readLocationPath } from '../../src/services/assets/readTrees';
import { POSITION, readDisplayedRecords, TEXTS, type PayloadGenerators } from './context';

const STATUSES: OperatingStatus[] = ['OPERATING', 'DECOMMISSIONED'];

export const assetGenerators: PayloadGenerators<'asset' | 'location' | 'audit'> = {
  'asset.update': {
    grant: 'assets.update',
    async generatePayload({ choose, chooseRecord }) {
      const { assetnum, rowstamp } = await chooseRecord('asset');
      const { id: classification, attributes } = await chooseRecord('classification');
      const changedFields = choose<PayloadOf<'asset.update'>['changedFields']>([
        { description: choose(TEXTS) },
        { status: choose(STATUSES), serialNumber: choose([null, 'SN-1']) },
        { classification, attributes: attributes.map(({ name }) => ({ name, value: '1450' })) },
        POSITION,
      ]);
      return { assetnum, rowstamp, changedFields };
    },
  },
  'asset.move': {
    grant: 'assets.move',
    async generatePayload({ chooseRecord, services }) {
      const { assetnum, rowstamp, location: origin } = await chooseRecord('asset');
      const { location } = await chooseRecord(
        'location',
        ({ id, status }) => id !== origin && status !== 'DECOMMISSIONED',
      );
      const descendants = await readDescendants(services, assetnum, 'local');
      return { assetnum, rowstamp, location, descendants };
    },
  },
  'location.update': {
    grant: 'assets.update',
    async generatePayload({ choose, chooseRecord, services }) {
      const { location, rowstamp } = await chooseRecord('location');
      const parent = await chooseRecord('location');
      const parentPath = await readLocationPath(services, parent.id, 'local');
      const changedFields = choose([
        { description: choose(TEXTS) },
        { status: choose(STATUSES) },
        { parentLocation: parentPath.has(location) ? null : parent.id },
        POSITION,
      ]);
      return { location, rowstamp, changedFields };
    },
  },
  'audit.finish': {
    grant: 'audits.perform',
    async generatePayload({ choose, chooseRecord, createUuid, now, services }) {
      const { location } = await chooseRecord('location', ({ assetCount }) => assetCount > 0);
      const rows = (await readDisplayedRecords(services, 'asset'))
        .filter((asset) => asset.location === location)
        .map((asset) => ({ id: asset.id, asset, outcome: choose(AUDIT_OUTCOMES) }));
      return {
        auditId: createUuid(),
        location,
        startedAt: now.toISOString(),
        ...groupByOutcome(rows),
        ...choose([undefined, POSITION]),
        unknownTags: choose([[], ['TAG-1']]),
        note: choose([null, ...TEXTS]),
      };
    },
  },
};
