import { formatISO, subDays } from 'date-fns';
import { intersectionBy } from 'es-toolkit';
import { beforeAll, describe, expect, it } from 'vitest';

import { getAccount } from '../e2e/support/accounts';
import { buildShelfKey } from '../src/domain/inventory/keys';
import type { DocumentFilter } from '../src/domain/purchasing/listQuery';
import type { WorkOrderFilter } from '../src/domain/workOrders/listQuery';
import * as assets from '../src/services/assets/sources';
import { CREW_SOURCE } from '../src/services/assignments/sources';
import * as inventory from '../src/services/inventory/sources';
import { createMeterListSource } from '../src/services/meters/sources';
import { createDocumentListSource } from '../src/services/purchasing/sources';
import type { RecordRepository } from '../src/services/records/RecordRepository';
import type { ListSource } from '../src/services/records/sourceTypes';
import { createInspectionListSource, createRouteListSource } from '../src/services/routes/sources';
import { prepareDevice, startTestServer, type TestServer } from './support/testServer';

type Source = ListSource<{ id: string }>;

const ACCOUNT = getAccount('supervisor');
const TODAY = formatISO(new Date(), { representation: 'date' });
const LAST_MONTH = subDays(new Date(), 30).toISOString();

/** Returns one case, with its title, for each of `filters`. */
function buildCases<Filter>(createSource: (filter: Filter) => Source, filters: NoInfer<Filter>[]) {
  return filters.map((filter) => {
    const source = createSource(filter);
    return [`${source.query.type} ${JSON.stringify(filter)}`, source] as const;
  });
}

const COMPLETE_LISTS = [
  ...buildCases(assets.createAssetListSource, [
    {},
    { status: ['OPERATING'] },
    { location: 'INTAKE' },
    { parentAssetnum: 'P-601' },
    { missing: true },
    { search: 'PUMP water' },
  ]),
  ...buildCases(assets.createLocationListSource, [
    {},
    { status: ['OPERATING'] },
    { parentLocation: 'PLANT' },
    { root: true },
    { hasAssets: true, sort: 'auditDue' },
    { auditDueBy: TODAY },
    { search: 'loc-in' },
  ]),
  ...buildCases(assets.createClassificationListSource, ['', 'Pump']),
  ...buildCases(inventory.createItemListSource, [{}, { stockStatus: 'low' }, { search: 'brg 62' }]),
  ...buildCases(inventory.createBalanceListSource, [
    {},
    { itemnum: 'BRG-6205' },
    { storeroom: 'CENTRAL', bin: 'A-03-2' },
    { storeroom: 'CENTRAL', shelfFrom: buildShelfKey('A-03-2') },
    { countStatus: ['differs', 'flagged'] },
    { countedSince: LAST_MONTH },
    { uncountedSince: LAST_MONTH },
    { search: 'a-03 Bearing' },
  ]),
  ...buildCases(() => inventory.STOREROOM_SOURCE, [{}]),
  ...buildCases(() => CREW_SOURCE, [{}]),
  ...buildCases(createMeterListSource, ['P-102']),
  ...buildCases(createRouteListSource, ['', 'PUMP daily']),
  ...buildCases(
    (filter: WorkOrderFilter) =>
      inventory.createWorkOrderSummaryListSource(filter, ACCOUNT.username),
    [{ status: ['APPR', 'WMATL', 'INPRG'] }, { status: ['APPR'], search: 'Pump' }],
  ),
];

/** Their data sets leave out old records. */
const RECENT_LISTS = [
  ...buildCases(assets.createAuditListSource, [{}, { location: 'INTAKE' }, { search: 'ROOM' }]),
  ...buildCases(inventory.createMovementListSource, [
    {},
    { itemnum: 'BRG-6205' },
    { returnable: true },
  ]),
  ...buildCases(createInspectionListSource, [
    {},
    { routeId: 'RT-101' },
    { performedBy: 'dana' },
    { unfinished: true },
  ]),
  ...buildCases(
    (filter: DocumentFilter) => createDocumentListSource('requisition', filter, ACCOUNT.username),
    [{}, { status: 'WAPPR' }, { mine: true }, { search: 'pr-100' }],
  ),
  ...buildCases(
    (filter: DocumentFilter) => createDocumentListSource('purchaseOrder', filter, ACCOUNT.username),
    [{}, { status: 'WAPPR' }, { search: 'SUPPLY' }],
  ),
];

let server: TestServer;
let records: RecordRepository;

beforeAll(async () => {
  server = await startTestServer('demoAdditions.sql');
  return server.stop;
});

beforeAll(async () => {
  const device = await prepareDevice(server, ACCOUNT, [
    'assets',
    'storerooms',
    'routes',
    'purchasing',
    'assignments',
  ]);
  records = device.user.records;
  return () => device.stopApp();
});

describe('on the demo data, the offline list', () => {
  it.each(COMPLETE_LISTS)('equals the online list: %s', async (_title, source) => {
    const { data: onlineRows } = await records.fetchAllRows(source);
    const { data: offlineRows } = await records.loadAllRows(source);

    expect(onlineRows).not.toHaveLength(0);
    expect(offlineRows).toMatchObject(onlineRows);
  });

  it.each(RECENT_LISTS)(
    'equals the downloaded part of the online list: %s',
    async (_title, source) => {
      const storedRows = await records.findLocalRecords({
        type: source.query.type,
        conditions: [],
        orderBy: [],
      });

      const { data: onlineRows } = await records.fetchAllRows(source);
      const { data: offlineRows } = await records.loadAllRows(source);

      expect(offlineRows).not.toHaveLength(0);
      expect(offlineRows).toMatchObject(intersectionBy(onlineRows, storedRows, ({ id }) => id));
    },
  );
});
