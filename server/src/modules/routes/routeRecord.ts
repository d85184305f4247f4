import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { omit } from 'es-toolkit';

import { formatInstant, selectChildRows } from '../../database/jsonRows.js';
import { assets, locations } from '../../database/schema/assets.js';
import { inspections, routeQuestions, routes, routeStops } from '../../database/schema/routes.js';
import { defineRecordLoader } from '../records/recordLoader.js';
import type { TableRecordType } from '../records/recordType.js';
import { routeSchema, type Route } from './schemas.js';

export const questionFields = omit(getTableColumns(routeQuestions), ['siteId', 'routeId', 'seq']);

const lastFinishedAt = sql`(
  select max(finished_at) from ${inspections}
  where ${and(eq(inspections.siteId, routes.siteId), eq(inspections.routeId, routes.routeId))})`;

const questions = selectChildRows({
  fields: questionFields,
  from: routeQuestions,
  where: and(
    eq(routeQuestions.siteId, routeStops.siteId),
    eq(routeQuestions.routeId, routeStops.routeId),
    eq(routeQuestions.seq, routeStops.seq),
  ),
  orderBy: [routeQuestions.questionId],
});

const isStopAsset = and(
  eq(assets.siteId, routeStops.siteId),
  eq(assets.assetnum, routeStops.assetnum),
);
const isStopLocation = and(
  eq(locations.siteId, routeStops.siteId),
  eq(locations.location, sql`coalesce(${routeStops.location}, ${assets.location})`),
);

const stops = selectChildRows({
  fields: {
    seq: routeStops.seq,
    assetnum: routeStops.assetnum,
    location: sql<string | null>`${locations.location}`,
    description: sql<string>`coalesce(${assets.description}, ${locations.description})`,
    locationDescription: sql<string | null>`${locations.description}`,
    barcode: sql<string | null>`
      case when ${routeStops.assetnum} is null then ${locations.barcode} else ${assets.barcode} end`,
    meterNames: routeStops.meterNames,
    questions,
  },
  from: sql`${routeStops} left join ${assets} on ${isStopAsset} left join ${locations} on ${isStopLocation}`,
  where: and(eq(routeStops.siteId, routes.siteId), eq(routeStops.routeId, routes.routeId)),
  orderBy: [routeStops.seq],
});

export const routeRecordType: TableRecordType<Route> = {
  name: 'route',
  schema: routeSchema,
  grant: 'routes.read',
  ...defineRecordLoader({
    table: routes,
    fields: {
      id: routes.routeId,
      routeId: routes.routeId,
      description: routes.description,
      instructions: routes.instructions,
      intervalDays: routes.intervalDays,
      lastFinishedAt: formatInstant(lastFinishedAt),
      stops,
    },
  }),
};
