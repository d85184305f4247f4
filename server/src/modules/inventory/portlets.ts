import type { UserContext } from '../auth/sessionUser.js';
import { computeCounts } from '../portlets/counts.js';
import type { PortletContent, PortletSource } from '../portlets/portletSource.js';

function computeStockCounts(context: UserContext): Promise<PortletContent> {
  return computeCounts(context, [
    { label: 'Low stock', tone: 'warning', list: 'items', filter: { stockStatus: 'low' } },
    { label: 'Out of stock', tone: 'danger', list: 'items', filter: { stockStatus: 'out' } },
    {
      label: 'Flagged bins',
      tone: 'warning',
      list: 'balances',
      filter: { countStatus: 'flagged' },
    },
  ]);
}

export const inventoryPortletSources: PortletSource[] = [
  { name: 'stockCounts', grant: 'inventory.read', compute: computeStockCounts },
];
