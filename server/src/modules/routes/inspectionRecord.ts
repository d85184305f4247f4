import { and, eq, getTableColumns, sql } from 'drizzle-orm';

import type { Database } from '../../database/client.js';
import { isAnyOf } from '../../database/queries.js';
import { meterReadings, meters } from '../../database/schema/meters.js';
import { inspections, inspectionStops } from '../../database/schema/routes.js';
import { users } from '../../database/schema/security.js';
import type { UserContext } from '../auth/sessionUser.js';
import { groupByParent, selectRecordVersion, type RecordType } from '../records/recordType.js';
import { inspectionSchema, type Inspection } from './schemas.js';

async function loadStops(
  database: Database,
  inspectionIds: string[],
): Promise<Map<string, Inspection['stops']>> {
  const readingsByStop = groupByParent(
    await database
      .select({
        parentId: sql<string>`${meterReadings.inspectionId} || '/' || ${meterReadings.seq}`,
        meterName: meters.meterName,
        description: meters.description,
        unit: meters.unit,
        value: meterReadings.value,
        isOutOfRange: meterReadings.isOutOfRange,
      })
      .from(meterReadings)
      .innerJoin(meters, eq(meters.id, meterReadings.meterId))
      .where(isAnyOf(meterReadings.inspectionId, inspectionIds))
      .orderBy(meterReadings.sequence),
  );
  const { inspectionId: parentId, ...stopFields } = getTableColumns(inspectionStops);
  const stops = await database
    .select({ parentId, ...stopFields })
    .from(inspectionStops)
    .where(isAnyOf(parentId, inspectionIds))
    .orderBy(inspectionStops.seq);
  return groupByParent(
    stops.map((stop) => ({
      ...stop,
      readings: readingsByStop.get(`${stop.parentId}/${stop.seq}`) ?? [],
    })),
  );
}

async function loadInspections(
  { database, user }: UserContext,
  ids: string[],
): Promise<Inspection[]> {
  const rows = await database
    .select({
      id: inspections.id,
      recordVersion: selectRecordVersion(inspections, user),
      routeId: inspections.routeId,
      routeDescription: inspections.routeDescription,
      performedBy: inspections.performedBy,
      performedByName: users.displayName,
      startedAt: inspections.startedAt,
      finishedAt: inspections.finishedAt,
    })
    .from(inspections)
    .innerJoin(users, eq(users.username, inspections.performedBy))
    .where(and(eq(inspections.siteId, user.siteId), isAnyOf(inspections.id, ids)));
  const stops = await loadStops(database, ids);
  return rows.map((row) => ({ ...row, stops: stops.get(row.id) ?? [] }));
}

export const inspectionRecordType: RecordType<Inspection> = {
  name: 'inspection',
  schema: inspectionSchema,
  grant: 'routes.read',
  loadRecords: loadInspections,
};
