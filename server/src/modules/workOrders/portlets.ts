import { getSiteDate } from '../../siteDates.js';
import type { UserContext } from '../auth/sessionUser.js';
import { computeCounts } from '../portlets/counts.js';
import type { PortletContent, PortletSource } from '../portlets/portletSource.js';
import { UNASSIGNED_WORK_FILTER } from '../portlets/resultSets.js';
import { computeMeanTimeToRepair, computePlannedWorkOnTime } from './kpis.js';

const OPEN_STATUSES = 'WAPPR,APPR,WMATL,INPRG';

const PRIORITIES = [
  { label: 'P1 Emergency', tone: 'danger' },
  { label: 'P2 High', tone: 'warning' },
  { label: 'P3 Medium', tone: 'neutral' },
  { label: 'P4 Low', tone: 'neutral' },
  { label: 'P5 Planned', tone: 'neutral' },
] as const;

function computeMyWorkCounts(context: UserContext): Promise<PortletContent> {
  const today = getSiteDate(context.user.site);
  const yesterday = getSiteDate(context.user.site, -1);
  const myOpenWork = { mine: 'true', status: OPEN_STATUSES };
  return computeCounts(context, [
    {
      label: 'Due today',
      tone: 'neutral',
      list: 'workorders',
      filter: { ...myOpenWork, dueFrom: today, dueTo: today },
    },
    {
      label: 'Overdue',
      tone: 'danger',
      list: 'workorders',
      filter: { ...myOpenWork, dueTo: yesterday },
    },
    {
      label: 'Need parts',
      tone: 'warning',
      list: 'workorders',
      filter: { mine: 'true', status: 'WMATL' },
    },
  ]);
}

function computeSiteWorkCounts(context: UserContext): Promise<PortletContent> {
  const yesterday = getSiteDate(context.user.site, -1);
  return computeCounts(context, [
    { label: 'To approve', tone: 'neutral', list: 'workorders', filter: { status: 'WAPPR' } },
    {
      label: 'Overdue',
      tone: 'danger',
      list: 'workorders',
      filter: { status: OPEN_STATUSES, dueTo: yesterday },
    },
    { label: 'To assign', tone: 'warning', list: 'workorders', filter: UNASSIGNED_WORK_FILTER },
  ]);
}

async function computeBacklogByPriority(context: UserContext): Promise<PortletContent> {
  const definitions = PRIORITIES.map((appearance, index) => ({
    ...appearance,
    list: 'workorders' as const,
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
