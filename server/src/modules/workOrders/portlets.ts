import { count, sql } from 'drizzle-orm';
import { range, sumBy } from 'es-toolkit';

import { workOrders } from '../../database/schema/workOrders.js';
import { getSiteDate } from '../../siteDates.js';
import type { UserContext } from '../auth/sessionUser.js';
import type { PortletContent, PortletSource } from '../portlets/portletSource.js';
import type { ListLink, PortletCount } from '../portlets/schemas.js';
import { buildWorkOrderCondition, listWorkOrders } from './list.js';
import { workOrderQuerySchema } from './schemas.js';

const OPEN_STATUSES = 'WAPPR,APPR,WMATL,INPRG';
const RESULT_SET_SIZE = 5;
const UP_NEXT_DAY_COUNT = 7;
const TREND_PERIOD_COUNT = 8;
const TREND_PERIOD_DAY_COUNT = 7;

type CountDefinition = Pick<PortletCount, 'label' | 'tone'> & Pick<ListLink, 'filter'>;

// Each figure is computed by parsing its own link, so the list always shows the same records.
async function computeCounts(
  { database, user }: UserContext,
  definitions: CountDefinition[],
): Promise<PortletContent> {
  const counts: PortletCount[] = [];
  for (const { label, tone, filter } of definitions) {
    const condition = buildWorkOrderCondition(user, workOrderQuerySchema.parse(filter));
    const link: ListLink = { list: 'workorders', filter };
    counts.push({ label, tone, link, count: await database.$count(workOrders, condition) });
  }
  return { type: 'counts', payload: { counts } };
}

async function computeResultSet(
  context: UserContext,
  filter: ListLink['filter'],
): Promise<PortletContent> {
  const query = workOrderQuerySchema.parse({ ...filter, limit: RESULT_SET_SIZE });
  const { items, totalCount } = await listWorkOrders(context, query);
  return {
    type: 'resultset',
    payload: { items, totalCount: totalCount ?? 0, link: { list: 'workorders', filter } },
  };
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
    {
      label: 'Unassigned',
      tone: 'warning',
      filter: { unassigned: 'true', status: 'APPR,WMATL,INPRG' },
    },
  ]);
}

function computeUpNext(context: UserContext): Promise<PortletContent> {
  const dueTo = getSiteDate(context.user.site, UP_NEXT_DAY_COUNT);
  return computeResultSet(context, { mine: 'true', status: 'APPR', dueTo, sort: 'due' });
}

function computeAwaitingApproval(context: UserContext): Promise<PortletContent> {
  return computeResultSet(context, { status: 'WAPPR', sort: 'priority' });
}

/** The percentage of planned work due in each week up to yesterday that finished by its due date. */
async function computePlannedWorkOnTime(
  { database, user }: UserContext,
  target: number | null,
): Promise<PortletContent> {
  const finishedDate = sql`(${workOrders.finishedAt} at time zone ${user.site.timeZone})::date`;
  const days = await database
    .select({
      dueDate: sql<string>`${workOrders.dueDate}`,
      dueCount: count(),
      onTimeCount: count(sql`case when ${finishedDate} <= ${workOrders.dueDate} then 1 end`),
    })
    .from(workOrders)
    .where(
      buildWorkOrderCondition(user, {
        workType: ['PM', 'PDM', 'INSP'],
        status: ['APPR', 'WMATL', 'INPRG', 'COMP', 'CLOSE'],
        dueFrom: getSiteDate(user.site, -TREND_PERIOD_COUNT * TREND_PERIOD_DAY_COUNT),
        dueTo: getSiteDate(user.site, -1),
      }),
    )
    .groupBy(workOrders.dueDate);

  const trend = range(-TREND_PERIOD_COUNT, 0).map((periodOffset) => {
    const periodStart = getSiteDate(user.site, periodOffset * TREND_PERIOD_DAY_COUNT);
    const nextPeriodStart = getSiteDate(user.site, (periodOffset + 1) * TREND_PERIOD_DAY_COUNT);
    const periodDays = days.filter(
      ({ dueDate }) => dueDate >= periodStart && dueDate < nextPeriodStart,
    );
    const dueCount = sumBy(periodDays, (day) => day.dueCount);
    const onTimeCount = sumBy(periodDays, (day) => day.onTimeCount);
    return { periodStart, value: dueCount > 0 ? Math.round((100 * onTimeCount) / dueCount) : null };
  });
  const value = trend.at(-1)?.value ?? null;
  return { type: 'kpi', payload: { value, unit: 'percent', target, isHigherBetter: true, trend } };
}

export const workOrderPortletSources: PortletSource[] = [
  { name: 'myWorkCounts', grant: 'workorders.read', compute: computeMyWorkCounts },
  { name: 'siteWorkCounts', grant: 'workorders.read', compute: computeSiteWorkCounts },
  { name: 'plannedWorkOnTime', grant: 'workorders.read', compute: computePlannedWorkOnTime },
  { name: 'upNext', grant: 'workorders.read', compute: computeUpNext },
  { name: 'awaitingApproval', grant: 'workorders.read', compute: computeAwaitingApproval },
];
