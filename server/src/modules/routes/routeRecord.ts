import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { omit } from 'es-toolkit';

import { isAnyOf } from '../../database/queries.js';
import { assets, locations } from '../../database/schema/assets.js';
import { inspections, routeQuestions, routes, routeStops } from '../../database/schema/routes.js';
import type { UserContext } from '../auth/sessionUser.js';
import { groupByParent, selectRecordVersion, type RecordType } from '../records/recordType.js';
import { routeSchema, type Route } from './schemas.js';

export const questionFields = omit(getTableColumns(routeQuestions), ['siteId', 'routeId', 'seq']);

const lastFinishedAt = sql`(
  select max(finished_at) from ${inspections}
  where ${and(eq(inspections.siteId, routes.siteId), eq(inspections.routeId, routes.routeId))})`;

async function loadStops(
  { database, user }: UserContext,
  routeIds: string[],
): Promise<Map<string, Route['stops']>> {
  const questionsByStop = groupByParent(
    await database
      .select({
        ...questionFields,
        parentId: sql<string>`${routeQuestions.routeId} || '/' || ${routeQuestions.seq}`,
      })
      .from(routeQuestions)
      .where(and(eq(routeQuestions.siteId, user.siteId), isAnyOf(routeQuestions.routeId, routeIds)))
      .orderBy(routeQuestions.questionId),
  );
  const stopLocation = sql`coalesce(${routeStops.location}, ${assets.location})`;
  const stops = await database
    .select({
      parentId: routeStops.routeId,
      seq: routeStops.seq,
      assetnum: routeStops.assetnum,
      location: locations.location,
      description: sql<string>`coalesce(${assets.description}, ${locations.description})`,
      locationDescription: locations.description,
      barcode: sql<string | null>`
        case when ${routeStops.assetnum} is null then ${locations.barcode} else ${assets.barcode} end`,
      meterNames: routeStops.meterNames,
    })
    .from(routeStops)
    .leftJoin(assets, and(eq(assets.siteId, user.siteId), eq(assets.assetnum, routeStops.assetnum)))
    .leftJoin(
      locations,
      and(eq(locations.siteId, user.siteId), eq(locations.location, stopLocation)),
    )
    .where(and(eq(routeStops.siteId, user.siteId), isAnyOf(routeStops.routeId, routeIds)))
    .orderBy(routeStops.seq);
  return groupByParent(
    stops.map((stop) => ({
      ...stop,
      questions: questionsByStop.get(`${stop.parentId}/${stop.seq}`) ?? [],
    })),
  );
}

async function loadRoutes(context: UserContext, routeIds: string[]): Promise<Route[]> {
  const { database, user } = context;
  const rows = await database
    .select({
      recordVersion: selectRecordVersion(routes, user),
      routeId: routes.routeId,
      description: routes.description,
      instructions: routes.instructions,
      intervalDays: routes.intervalDays,
      lastFinishedAt: lastFinishedAt.mapWith(inspections.finishedAt),
    })
    .from(routes)
    .where(and(eq(routes.siteId, user.siteId), isAnyOf(routes.routeId, routeIds)));
  const stops = await loadStops(context, routeIds);
  return rows.map((row) => ({ ...row, id: row.routeId, stops: stops.get(row.routeId) ?? [] }));
}

export const routeRecordType: RecordType<Route> = {
  name: 'route',
  schema: routeSchema,
  grant: 'routes.read',
  loadRecords: loadRoutes,
};
