import { sql } from 'drizzle-orm';
import {
  boolean,
  check,
  doublePrecision,
  foreignKey,
  index,
  integer,
  jsonb,
  pgEnum,
  pgTable,
  primaryKey,
  text,
  unique,
  uuid,
} from 'drizzle-orm/pg-core';

import type { Answer } from '../../modules/routes/schemas.js';
import { code, createCoordinateColumns, instant, createRecordColumns } from '../columns.js';
import { assets, locations } from './assets.js';
import { createSiteReference, users } from './security.js';

export const questionType = pgEnum('question_type', [
  'passFail',
  'number',
  'text',
  'choice',
  'photo',
]);
export const stopStatus = pgEnum('stop_status', ['pending', 'done', 'skipped']);

export const routes = pgTable(
  'routes',
  {
    ...createRecordColumns(),
    siteId: createSiteReference(),
    routeId: code().notNull(),
    description: text().notNull(),
    instructions: text(),
    /** The days from one inspection to the next; `null` for a route without a schedule. */
    intervalDays: integer(),
  },
  (table) => [
    unique('routes_site_route').on(table.siteId, table.routeId),
    check('routes_interval_positive', sql`${table.intervalDays} > 0`),
  ],
);

export const routeStops = pgTable(
  'route_stops',
  {
    siteId: createSiteReference(),
    routeId: code().notNull(),
    seq: integer().notNull(),
    assetnum: code(),
    /** Defaults to the location of the asset. */
    location: code(),
    /** The meters of the asset to read here; `null` for all of them. */
    meterNames: text().array(),
  },
  (table) => [
    primaryKey({ columns: [table.siteId, table.routeId, table.seq] }),
    foreignKey({
      name: 'route_stops_route_fk',
      columns: [table.siteId, table.routeId],
      foreignColumns: [routes.siteId, routes.routeId],
    }).onDelete('cascade'),
    foreignKey({
      name: 'route_stops_asset_fk',
      columns: [table.siteId, table.assetnum],
      foreignColumns: [assets.siteId, assets.assetnum],
    }),
    foreignKey({
      name: 'route_stops_location_fk',
      columns: [table.siteId, table.location],
      foreignColumns: [locations.siteId, locations.location],
    }),
    check('route_stops_target', sql`num_nonnulls(${table.assetnum}, ${table.location}) > 0`),
    index('route_stops_asset').on(table.siteId, table.assetnum),
    index('route_stops_location').on(table.siteId, table.location),
  ],
);

export const routeQuestions = pgTable(
  'route_questions',
  {
    siteId: createSiteReference(),
    routeId: code().notNull(),
    seq: integer().notNull(),
    /** Orders the questions of a stop. */
    questionId: integer().notNull(),
    type: questionType().notNull(),
    text: text().notNull(),
    isRequired: boolean().notNull().default(true),
    unit: text(),
    /** A number outside these limits is a failed answer. */
    min: doublePrecision(),
    max: doublePrecision(),
    choices: text().array(),
    /** The `choices` that are a failed answer. */
    failingChoices: text().array(),
  },
  (table) => [
    primaryKey({ columns: [table.siteId, table.routeId, table.seq, table.questionId] }),
    foreignKey({
      name: 'route_questions_stop_fk',
      columns: [table.siteId, table.routeId, table.seq],
      foreignColumns: [routeStops.siteId, routeStops.routeId, routeStops.seq],
    }).onDelete('cascade'),
    check('route_questions_range_order', sql`${table.min} <= ${table.max}`),
    check(
      'route_questions_choices',
      sql`${table.type} <> 'choice' or coalesce(cardinality(${table.choices}), 0) > 0`,
    ),
  ],
);

/** One run of a route. */
export const inspections = pgTable(
  'inspections',
  {
    ...createRecordColumns(),
    siteId: createSiteReference(),
    routeId: code().notNull(),
    routeDescription: text().notNull(),
    performedBy: code()
      .notNull()
      .references(() => users.username),
    startedAt: instant().notNull(),
    finishedAt: instant(),
  },
  (table) => [
    foreignKey({
      name: 'inspections_route_fk',
      columns: [table.siteId, table.routeId],
      foreignColumns: [routes.siteId, routes.routeId],
    }),
    index('inspections_by_newest').on(table.siteId, table.startedAt, table.id),
    index('inspections_by_route').on(table.siteId, table.routeId, table.startedAt, table.id),
    index('inspections_finished').on(table.siteId, table.routeId, table.finishedAt),
    index('inspections_open')
      .on(table.siteId, table.performedBy)
      .where(sql`${table.finishedAt} is null`),
  ],
);

/** Copied from the route when an inspection starts, so that editing the route leaves results. */
export const inspectionStops = pgTable(
  'inspection_stops',
  {
    inspectionId: uuid()
      .notNull()
      .references(() => inspections.id, { onDelete: 'cascade' }),
    seq: integer().notNull(),
    assetnum: code(),
    location: code(),
    description: text().notNull(),
    status: stopStatus().notNull().default('pending'),
    recordedAt: instant(),
    skipReason: text(),
    answers: jsonb().$type<Answer[]>().notNull().default([]),
    ...createCoordinateColumns(),
  },
  (table) => [
    primaryKey({ columns: [table.inspectionId, table.seq] }),
    check(
      'inspection_stops_skip_reason',
      sql`(${table.status} = 'skipped') = (${table.skipReason} is not null)`,
    ),
  ],
);
