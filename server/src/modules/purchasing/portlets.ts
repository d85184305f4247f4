import { purchaseOrders, requisitions } from '../../database/schema/purchasing.js';
import { hasGrant } from '../auth/grants.js';
import type { UserContext } from '../auth/sessionUser.js';
import type { PortletContent, PortletSource } from '../portlets/portletSource.js';
import type { ListLink, PortletCount } from '../portlets/schemas.js';
import { buildPurchaseOrderCondition } from './purchaseOrders.js';
import { buildRequisitionCondition } from './requisitions.js';
import { requisitionQuerySchema } from './schemas.js';

const WAITING = { status: 'WAPPR' } as const;

async function countRequisitions(
  { database, user }: UserContext,
  label: string,
  filter: ListLink['filter'],
): Promise<PortletCount> {
  const condition = buildRequisitionCondition(user, requisitionQuerySchema.parse(filter));
  const count = await database.$count(requisitions, condition);
  return { label, count, tone: 'neutral', link: { list: 'requisitions', filter } };
}

async function computeApprovals(context: UserContext): Promise<PortletContent> {
  const { database, user } = context;
  const counts: PortletCount[] = [];
  if (hasGrant(user, 'requisitions.read'))
    counts.push(await countRequisitions(context, 'Requisitions', WAITING));
  if (hasGrant(user, 'purchaseorders.read')) {
    counts.push({
      label: 'Purchase orders',
      count: await database.$count(purchaseOrders, buildPurchaseOrderCondition(user, WAITING)),
      tone: 'neutral',
      link: { list: 'purchaseorders', filter: WAITING },
    });
  }
  return { type: 'counts', payload: { counts } };
}

async function computeMyRequisitionCounts(context: UserContext): Promise<PortletContent> {
  const counts = [
    await countRequisitions(context, 'Drafts', { mine: 'true', status: 'draft' }),
    await countRequisitions(context, 'Awaiting approval', { mine: 'true', ...WAITING }),
  ];
  return { type: 'counts', payload: { counts } };
}

export const purchasingPortletSources: PortletSource[] = [
  {
    name: 'purchasingApprovals',
    grant: ['requisitions.read', 'purchaseorders.read'],
    compute: computeApprovals,
  },
  { name: 'myRequisitionCounts', grant: 'requisitions.read', compute: computeMyRequisitionCounts },
];
