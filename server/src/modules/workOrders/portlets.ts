import { workOrders } from '../../database/schema/workOrders.js';
import { getSiteDate } from '../../siteDates.js';
import type { UserContext } from '../auth/sessionUser.js';
import type { PortletContent, PortletSource } from '../portlets/portletSource.js';
import { UNASSIGNED_WORK_FILTER } from '../portlets/resultSets.js';
import type { ListLink, PortletCount } from '../portlets/schemas.js';
import { computeMeanTimeToRepair, computePlannedWorkOnTime } from './kpis.js';
import { buildWorkOrderCondition } from './list.js';
import { workOrderQuerySchema } from './schemas.js';

const OPEN_STATUSES = 'WAPPR,APPR,WMATL,INPRG';

const PRIORITIES = [
  { label: 'P1 Emergency', tone: 'danger' },
  { label: 'P2 High', tone: 'warning' },
  { label: 'P3 Medium', tone: 'neutral' },
  { label: 'P4 Low', tone: 'neutral' },
  { label: 'P5 Planned', tone: 'neutral' },
] as const;

type CountDefinition = Pick<PortletCount, 'label' | 'tone'> & Pick<ListLink, 'filter'>;

// Each figure is computed by parsing its own link, so the list always shows the same records.
async function computeCounts(
  { database, user }: UserContext,
  definitions: CountDefinition[],
): Promise<Extract<PortletContent, { type: 'counts' }>> {
  const counts: PortletCount[] = [];
  for (const { label, tone, filter } of definitions) {
    const condition = buildWorkOrderCondition(user, workOrderQuerySchema.parse(filter));
    const link: ListLink = { list: 'workorders', filter };
    counts.push({ label, tone, link, count: await database.$count(workOrders, condition) });
  }
  return { type: 'counts', payload: { counts } };
}

function computeMyWorkCounts(context: UserContext): Promise<PortletContent> {
  const today = getSiteDate(context.user.site);
  const yesterday = getSiteDate(context.user.site, -1);
  const myOpenWork = { mine: 'true', status: OPEN_STATUSES };
  return computeCounts(context, [
    {
      label: 'Due today',
      tone: 'neutral',
      filter: { ...myOpenWork, dueFrom: today, dueTo: today },
    },
    { label: 'Overdue', tone: 'danger', filter: { ...myOpenWork, dueTo: yesterday } },
    { label: 'Need parts', tone: 'warning', filter: { mine: 'true', status: 'WMATL' } },
  ]);
}

function computeSiteWorkCounts(context: UserContext): Promise<PortletContent> {
  const yesterday = getSiteDate(context.user.site, -1);
  return computeCounts(context, [
    { label: 'To approve', tone: 'neutral', filter: { status: 'WAPPR' } },
    { label: 'Overdue', tone: 'danger', filter: { status: OPEN_STATUSES, dueTo: yesterday } },
    { label: 'To assign', tone: 'warning', filter: UNASSIGNED_WORK_FILTER },
  ]);
}

async function computeBacklogByPriority(context: UserContext): Promise<PortletContent> {
  const definitions = PRIORITIES.map((appearance, index) => ({
    ...appearance,
    filter: { status: OPEN_STATUSES, priority: String(index + 1) },
  }));
  const { type, payload } = await computeCounts(context, definitions);
  return { type, payload: { ...payload, isDistribution: true } };
}

export const workOrderPortletSources: PortletSource[] = [
  { name: 'myWorkCounts', grant: 'workorders.read', compute: computeMyWorkCounts },
  { name: 'siteWorkCounts', grant: 'workorders.read', compute: computeSiteWorkCounts },
  { name: 'backlogByPriority', grant: 'workorders.read', compute: computeBacklogByPriority },
  { name: 'plannedWorkOnTime', grant: 'workorders.read', compute: computePlannedWorkOnTime },
  { name: 'meanTimeToRepair', grant: 'workorders.read', compute: computeMeanTimeToRepair },
];
