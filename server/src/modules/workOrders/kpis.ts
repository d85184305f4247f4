import { and, eq, gte, lt, sql, type SQL } from 'drizzle-orm';

import { workOrders } from '../../database/schema/workOrders.js';
import { getSiteDate, getSiteInstant } from '../../siteDates.js';
import type { UserContext } from '../auth/sessionUser.js';
import type { PortletContent } from '../portlets/portletSource.js';
import type { ListLink } from '../portlets/schemas.js';
import { buildWorkOrderCondition } from './list.js';
import { workOrderQuerySchema } from './schemas.js';

const PERIOD_COUNT = 8;
const PERIOD_DAY_COUNT = 7;
const TREND_DAY_COUNT = PERIOD_COUNT * PERIOD_DAY_COUNT;

/** The index `work_orders_planned` has the same condition. */
const PLANNED_WORK_FILTER = { workType: 'PM,PDM,INSP', status: 'APPR,WMATL,INPRG,COMP,CLOSE' };
const FINISHED_REPAIR_FILTER = { workType: 'CM,EM', status: 'COMP,CLOSE' };

type Trend = Pick<Extract<PortletContent, { type: 'kpi' }>['payload'], 'value' | 'trend'>;

/** The site-local day that a `Metric` is evaluated for. `endAt` is exclusive. */
const day = { date: sql`days.date`, startAt: sql`days.start_at`, endAt: sql`days.end_at` };

interface Metric {
  /** Selects the work orders that count under `day`. */
  condition: SQL | undefined;
  /** An aggregate over those work orders, which is divided by their number. */
  total: SQL;
  decimalCount: number;
}

/** Averages `metric` over each of the weeks up to yesterday. `value` is that of the last week. */
async function computeTrend({ database, user }: UserContext, metric: Metric): Promise<Trend> {
  const { timeZone } = user.site;
  const date = sql`(${getSiteDate(user.site, -TREND_DAY_COUNT)}::date + day_index)`;
  // Materializing the days converts time zones once per day instead of once per work order.
  const { rows: trend } = await database.execute<Trend['trend'][number]>(sql`
    with days as materialized (
      select day_index / ${PERIOD_DAY_COUNT} as period_index, ${date} as date,
        ${date}::timestamp at time zone ${timeZone} as start_at,
        (${date} + 1)::timestamp at time zone ${timeZone} as end_at
      from generate_series(0, ${TREND_DAY_COUNT - 1}::integer) day_index)
    select min(${day.date}) as "periodStart",
      round(sum(total) / nullif(sum(row_count), 0), ${metric.decimalCount})::float8 as value
    from days, lateral (
      select count(*) as row_count, ${metric.total} as total
      from ${workOrders} where ${metric.condition}) totals
    group by period_index order by period_index`);
  return { value: trend.at(-1)?.value ?? null, trend };
}

/** The percentage of the planned work due in a week that finished by its due date. */
export async function computePlannedWorkOnTime(
  context: UserContext,
  target: number | null,
): Promise<PortletContent> {
  const { user } = context;
  const trend = await computeTrend(context, {
    condition: and(
      buildWorkOrderCondition(user, workOrderQuerySchema.parse(PLANNED_WORK_FILTER)),
      eq(workOrders.dueDate, day.date),
    ),
    total: sql`100 * count(*) filter (where ${lt(workOrders.finishedAt, day.endAt)})`,
    decimalCount: 0,
  });
  const link: ListLink = {
    list: 'workorders',
    filter: {
      ...PLANNED_WORK_FILTER,
      dueFrom: getSiteDate(user.site, -PERIOD_DAY_COUNT),
      dueTo: getSiteDate(user.site, -1),
      sort: 'due',
    },
  };
  return {
    type: 'kpi',
    payload: { ...trend, link, unit: 'percent', target, isHigherBetter: true },
  };
}

/** The mean hours from start to completion of the corrective and emergency work finished in a week. */
export async function computeMeanTimeToRepair(
  context: UserContext,
  target: number | null,
): Promise<PortletContent> {
  const { user } = context;
  const trend = await computeTrend(context, {
    condition: and(
      buildWorkOrderCondition(user, workOrderQuerySchema.parse(FINISHED_REPAIR_FILTER)),
      gte(workOrders.finishedAt, day.startAt),
      lt(workOrders.finishedAt, day.endAt),
      // This also excludes work that was completed without having been started.
      gte(workOrders.finishedAt, workOrders.startedAt),
    ),
    total: sql`extract(epoch from sum(${workOrders.finishedAt} - ${workOrders.startedAt})) / 3600`,
    decimalCount: 1,
  });
  const { site } = user;
  const link: ListLink = {
    list: 'workorders',
    filter: {
      ...FINISHED_REPAIR_FILTER,
      finishedFrom: getSiteInstant(site, `${getSiteDate(site, -PERIOD_DAY_COUNT)}T00:00`),
      finishedTo: getSiteInstant(site, `${getSiteDate(site, -1)}T23:59:59.999`),
    },
  };
  return { type: 'kpi', payload: { ...trend, link, unit: 'hours', target, isHigherBetter: false } };
}
