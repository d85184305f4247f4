import { hasGrant } from '../auth/grants.js';
import type { UserContext } from '../auth/sessionUser.js';
import { computeCounts } from '../portlets/counts.js';
import type { PortletContent, PortletSource } from '../portlets/portletSource.js';

const WAITING = { status: 'WAPPR' };

const APPROVAL_COUNTS = [
  { label: 'Requisitions', tone: 'neutral', list: 'requisitions', filter: WAITING },
  { label: 'Purchase orders', tone: 'neutral', list: 'purchaseorders', filter: WAITING },
] as const;

function computeApprovals(context: UserContext): Promise<PortletContent> {
  return computeCounts(
    context,
    APPROVAL_COUNTS.filter(({ list }) => hasGrant(context.user, `${list}.read`)),
  );
}

function computeMyRequisitionCounts(context: UserContext): Promise<PortletContent> {
  const list = 'requisitions';
  return computeCounts(context, [
    { label: 'Drafts', tone: 'neutral', list, filter: { mine: 'true', status: 'draft' } },
    { label: 'Awaiting approval', tone: 'neutral', list, filter: { mine: 'true', ...WAITING } },
  ]);
}

export const purchasingPortletSources: PortletSource[] = [
  {
    name: 'purchasingApprovals',
    grant: ['requisitions.read', 'purchaseorders.read'],
    compute: computeApprovals,
  },
  { name: 'myRequisitionCounts', grant: 'requisitions.read', compute: computeMyRequisitionCounts },
];
