import type { Page } from '../../http/paging.js';
import { getSiteDate } from '../../siteDates.js';
import { listAssets } from '../assets/assetRecords.js';
import { listLocations } from '../assets/locationRecords.js';
import { assetQuerySchema, locationQuerySchema } from '../assets/schemas.js';
import type { Grant } from '../auth/grants.js';
import type { SessionUser, UserContext } from '../auth/sessionUser.js';
import { listBalances } from '../inventory/balances.js';
import { listItems } from '../inventory/items.js';
import { balanceQuerySchema, itemQuerySchema } from '../inventory/schemas.js';
import { listWorkOrders } from '../workOrders/list.js';
import { workOrderQuerySchema } from '../workOrders/schemas.js';
import type { PortletContent, PortletSource } from './portletSource.js';
import type { ListLink } from './schemas.js';

const RESULT_SET_SIZE = 5;
const UP_NEXT_DAY_COUNT = 7;

export const UNASSIGNED_WORK_FILTER = { unassigned: 'true', status: 'APPR,WMATL,INPRG' };

type ResultSet = Extract<PortletContent, { type: 'resultset' }>['payload'];

type ListDefinitions = {
  [Variant in ResultSet as Variant['recordType']]: {
    list: ListLink['list'];
    grant: Grant;
    fetchPage: (context: UserContext, query: object) => Promise<Page<Variant['items'][number]>>;
  };
};

const LISTS: ListDefinitions = {
  workOrder: {
    list: 'workorders',
    grant: 'workorders.read',
    fetchPage: (context, query) => listWorkOrders(context, workOrderQuerySchema.parse(query)),
  },
  item: {
    list: 'items',
    grant: 'inventory.read',
    fetchPage: (context, query) => listItems(context, itemQuerySchema.parse(query)),
  },
  balance: {
    list: 'balances',
    grant: 'inventory.read',
    fetchPage: (context, query) => listBalances(context, balanceQuerySchema.parse(query)),
  },
  asset: {
    list: 'assets',
    grant: 'assets.read',
    fetchPage: (context, query) => listAssets(context, assetQuerySchema.parse(query)),
  },
  location: {
    list: 'locations',
    grant: 'assets.read',
    fetchPage: (context, query) => listLocations(context, locationQuerySchema.parse(query)),
  },
};

/** Defines a portlet that shows the first rows of the list that it links to. */
function defineResultSet(
  name: string,
  recordType: ResultSet['recordType'],
  buildFilter: (user: SessionUser) => ListLink['filter'],
): PortletSource {
  const { list, grant, fetchPage } = LISTS[recordType];
  return {
    name,
    grant,
    async compute(context) {
      const filter = buildFilter(context.user);
      const { items, totalCount } = await fetchPage(context, { ...filter, limit: RESULT_SET_SIZE });
      // `ListDefinitions` guarantees that `items` are of `recordType`.
      const payload = { recordType, items, totalCount, link: { list, filter } } as ResultSet;
      return { type: 'resultset', payload };
    },
  };
}

export const resultSetSources: PortletSource[] = [
  defineResultSet('upNext', 'workOrder', ({ site }) => ({
    mine: 'true',
    status: 'APPR',
    dueTo: getSiteDate(site, UP_NEXT_DAY_COUNT),
    sort: 'due',
  })),
  defineResultSet('awaitingApproval', 'workOrder', () => ({ status: 'WAPPR' })),
  defineResultSet('unassignedWork', 'workOrder', () => UNASSIGNED_WORK_FILTER),
  defineResultSet('lowStock', 'item', () => ({ stockStatus: 'low' })),
  defineResultSet('flaggedCounts', 'balance', () => ({ countStatus: 'flagged' })),
  defineResultSet('missingAssets', 'asset', () => ({ missing: 'true' })),
  defineResultSet('locationsDue', 'location', ({ site }) => ({
    hasAssets: 'true',
    auditDueBy: getSiteDate(site),
    sort: 'auditDue',
  })),
];
