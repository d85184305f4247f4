import { addDays, formatISO, parseISO } from 'date-fns';
import { and, count, gte, sql, type SQL } from 'drizzle-orm';
import { range, round, sumBy } from 'es-toolkit';

import { workOrders } from '../../database/schema/workOrders.js';
import { getSiteDate } from '../../siteDates.js';
import type { SessionUser, UserContext } from '../auth/sessionUser.js';
import type { PortletContent } from '../portlets/portletSource.js';
import { buildWorkOrderCondition } from './list.js';

const PERIOD_COUNT = 8;
const PERIOD_DAY_COUNT = 7;
const TREND_DAY_COUNT = PERIOD_COUNT * PERIOD_DAY_COUNT;

type Trend = Pick<Extract<PortletContent, { type: 'kpi' }>['payload'], 'value' | 'trend'>;

interface Metric {
  condition: SQL | undefined;
  /** The site-local date under which a work order counts. */
  date: SQL<string>;
  /** What is averaged over the work orders of a period. */
  value: SQL;
  decimalCount: number;
}

function selectFinishedDate({ site }: SessionUser): SQL<string> {
  return sql`(${workOrders.finishedAt} at time zone ${site.timeZone})::date`;
}

/** Averages `metric` over each of the weeks up to yesterday. `value` is that of the last week. */
async function computeTrend({ database, user }: UserContext, metric: Metric): Promise<Trend> {
  const days = await database
    .select({
      date: metric.date,
      rowCount: count(),
      sum: sql`sum(${metric.value})`.mapWith(Number),
    })
    .from(workOrders)
    .where(metric.condition)
    .groupBy(sql`1`);

  const today = parseISO(getSiteDate(user.site));
  const getPeriodStart = (periodOffset: number): string =>
    formatISO(addDays(today, periodOffset * PERIOD_DAY_COUNT), { representation: 'date' });
  const trend = range(-PERIOD_COUNT, 0).map((periodOffset) => {
    const periodStart = getPeriodStart(periodOffset);
    const nextPeriodStart = getPeriodStart(periodOffset + 1);
    const periodDays = days.filter(({ date }) => date >= periodStart && date < nextPeriodStart);
    if (periodDays.length === 0) return { periodStart, value: null };
    const mean = sumBy(periodDays, (day) => day.sum) / sumBy(periodDays, (day) => day.rowCount);
    return { periodStart, value: round(mean, metric.decimalCount) };
  });
  return { value: trend.at(-1)?.value ?? null, trend };
}

/** The percentage of the planned work due in a week that finished by its due date. */
export async function computePlannedWorkOnTime(
  context: UserContext,
  target: number | null,
): Promise<PortletContent> {
  const { user } = context;
  const trend = await computeTrend(context, {
    condition: buildWorkOrderCondition(user, {
      workType: ['PM', 'PDM', 'INSP'],
      status: ['APPR', 'WMATL', 'INPRG', 'COMP', 'CLOSE'],
      dueFrom: getSiteDate(user.site, -TREND_DAY_COUNT),
      dueTo: getSiteDate(user.site, -1),
    }),
    date: sql`${workOrders.dueDate}`,
    value: sql`case when ${selectFinishedDate(user)} <= ${workOrders.dueDate} then 100 else 0 end`,
    decimalCount: 0,
  });
  return { type: 'kpi', payload: { ...trend, unit: 'percent', target, isHigherBetter: true } };
}

/** The mean hours from start to completion of the corrective and emergency work finished in a week. */
export async function computeMeanTimeToRepair(
  context: UserContext,
  target: number | null,
): Promise<PortletContent> {
  const { user } = context;
  const trend = await computeTrend(context, {
    condition: and(
      buildWorkOrderCondition(user, { workType: ['CM', 'EM'], status: ['COMP', 'CLOSE'] }),
      // Two more days cover any offset between the time zones of the site and the connection.
      gte(workOrders.finishedAt, getSiteDate(user.site, -TREND_DAY_COUNT - 2)),
      // This also excludes work that was completed without having been started.
      gte(workOrders.finishedAt, workOrders.startedAt),
    ),
    date: selectFinishedDate(user),
    value: sql`extract(epoch from ${workOrders.finishedAt} - ${workOrders.startedAt}) / 3600`,
    decimalCount: 1,
  });
  return { type: 'kpi', payload: { ...trend, unit: 'hours', target, isHigherBetter: false } };
}
