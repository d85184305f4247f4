import { inventoryBalances, items } from '../../database/schema/inventory.js';
import type { UserContext } from '../auth/sessionUser.js';
import type { PortletContent, PortletSource } from '../portlets/portletSource.js';
import type { PortletCount } from '../portlets/schemas.js';
import { buildBalanceCondition } from './balances.js';
import { buildItemCondition } from './items.js';
import { balanceQuerySchema, type ItemSummary } from './schemas.js';

type LinkedCount = Pick<PortletCount, 'count' | 'link'>;

async function countItems(
  { database, user }: UserContext,
  stockStatus: ItemSummary['stockStatus'],
): Promise<LinkedCount> {
  const count = await database.$count(items, buildItemCondition(user, { stockStatus }));
  return { count, link: { list: 'items', filter: { stockStatus } } };
}

async function countFlaggedBins({ database, user }: UserContext): Promise<LinkedCount> {
  const filter = { countStatus: 'flagged' };
  const condition = buildBalanceCondition(user, balanceQuerySchema.parse(filter));
  const count = await database.$count(inventoryBalances, condition);
  return { count, link: { list: 'balances', filter } };
}

async function computeStockCounts(context: UserContext): Promise<PortletContent> {
  const counts: PortletCount[] = [
    { label: 'Low stock', tone: 'warning', ...(await countItems(context, 'low')) },
    { label: 'Out of stock', tone: 'danger', ...(await countItems(context, 'out')) },
    { label: 'Flagged bins', tone: 'warning', ...(await countFlaggedBins(context)) },
  ];
  return { type: 'counts', payload: { counts } };
}

export const inventoryPortletSources: PortletSource[] = [
  { name: 'stockCounts', grant: 'inventory.read', compute: computeStockCounts },
];
