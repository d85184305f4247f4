import { beforeAll, describe, expect, it } from 'vitest';

import { getAccount } from '../e2e/support/accounts';
import type { WorkOrderFilter, WorkOrderSort } from '../src/domain/workOrders/listQuery';
import { createScheduledWorkSource } from '../src/services/assignments/sources';
import type { RecordRepository } from '../src/services/records/RecordRepository';
import type { ListSource } from '../src/services/records/sourceTypes';
import { createWorkOrderListSource } from '../src/services/workOrders/sources';
import { prepareDevice, startTestServer, type TestServer } from './support/testServer';

const USERNAME = 'planner';
const SORTS: WorkOrderSort[] = ['priority', 'due', 'newest'];

/** Has a value for every parameter, so a new filter does not compile without one. */
const FILTER_VALUES: Required<Omit<WorkOrderFilter, 'search' | 'sort'>> = {
  status: ['CLOSE', 'CAN'],
  priority: [1],
  workType: ['INSP'],
  mine: true,
  unassigned: true,
  assignedTo: 'fitter',
  assetnum: 'p-1',
  location: 'HALL_1',
  parentWoId: '00000000-0000-4000-8000-000000000001',
  dueFrom: '2027-01-16',
  dueTo: '2026-12-22',
  finishedFrom: '2026-06-01T00:00:09.000Z',
  finishedTo: '2026-06-01T00:00:00.250Z',
};

const SEARCHES = [
  '  RING   seal ',
  'ölwechsel FÄLLIG',
  '100%',
  'pt_1',
  'c:\\l',
  'οδος',
  'İstanbul',
  'насоса',
  '🔧 "a&b" + o\'neil?',
  'ö-12',
  'À eau',
  '風',
  'große',
];

let server: TestServer;
let records: RecordRepository;

beforeAll(async () => {
  server = await startTestServer('largeSite.sql');
  return server.stop;
});

beforeAll(async () => {
  const account = { ...getAccount('supervisor'), username: USERNAME };
  const device = await prepareDevice(server, account, ['assignments']);
  records = device.user.records;
  return () => device.stopApp();
});

function createSource(filter: WorkOrderFilter) {
  return createWorkOrderListSource(filter, USERNAME);
}

async function readWonums(source: ListSource<{ wonum: string }>) {
  return {
    online: (await records.fetchAllRows(source)).data.map(({ wonum }) => wonum),
    offline: (await records.loadAllRows(source)).data.map(({ wonum }) => wonum),
  };
}

describe('with 20,000 work orders on the device, offline and online', () => {
  it.each(SORTS)('sort all rows alike by %s', async (sort) => {
    const { online, offline } = await readWonums(createSource({ sort }));

    expect(online).toHaveLength(20_000);
    expect(offline).toEqual(online);
  });

  it.each(Object.entries(FILTER_VALUES))('filter alike by %s', async (name, value) => {
    const { online, offline } = await readWonums(createSource({ [name]: value }));

    expect(online).not.toHaveLength(0);
    expect(offline).toEqual(online);
  });

  it.each(SEARCHES)('find the same rows for "%s"', async (search) => {
    const { online, offline } = await readWonums(createSource({ search }));

    expect(online).not.toHaveLength(0);
    expect(offline).toEqual(online);
  });

  it.each(SORTS)('combine filters and a search alike, sorted by %s', async (sort) => {
    const { online, offline } = await readWonums(
      createSource({ status: ['APPR', 'INPRG'], priority: [2, 5], search: 'load', sort }),
    );

    expect(online).not.toHaveLength(0);
    expect(offline).toEqual(online);
  });

  it("list the same work for a day of the crew's schedule", async () => {
    const { online, offline } = await readWonums(createScheduledWorkSource('2099-01-05'));

    expect(online).not.toHaveLength(0);
    expect(offline).toEqual(online);
  });

  it('give the first page the same fields and total', async () => {
    const source = createSource({ priority: [3], sort: 'due' });

    const { data: online } = await records.fetchPage(source);
    const { data: offline } = await records.loadPage(source);

    expect(online.totalCount).toBe(4_000);
    expect(await records.countStoredRows(source)).toBe(4_000);
    expect(offline.items).toMatchObject(online.items);
  });

  it('continue with the same second page', async () => {
    const source = createSource({ sort: 'newest' });
    const onlineCursor = (await records.fetchPage(source)).data.nextCursor!;
    const offlineCursor = (await records.loadPage(source)).data.nextCursor!;

    const { data: online } = await records.fetchPage(source, onlineCursor);
    const { data: offline } = await records.loadPage(source, offlineCursor);

    expect(online.items).toHaveLength(50);
    expect(offline.items).toMatchObject(online.items);
  });
});
