import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { omit } from 'es-toolkit';

import { selectChildRows } from '../../database/jsonRows.js';
import { meterReadings, meters } from '../../database/schema/meters.js';
import { inspections, inspectionStops } from '../../database/schema/routes.js';
import { selectDisplayName } from '../auth/displayName.js';
import { defineRecordLoader } from '../records/recordLoader.js';
import type { TableRecordType } from '../records/recordType.js';
import { inspectionSchema, type Inspection } from './schemas.js';

const readings = selectChildRows({
  fields: {
    meterName: meters.meterName,
    description: meters.description,
    unit: meters.unit,
    value: meterReadings.value,
    isOutOfRange: meterReadings.isOutOfRange,
  },
  from: sql`${meterReadings} join ${meters} on ${eq(meters.id, meterReadings.meterId)}`,
  where: and(
    eq(meterReadings.inspectionId, inspectionStops.inspectionId),
    eq(meterReadings.seq, inspectionStops.seq),
  ),
  orderBy: [meterReadings.sequence],
});

const stops = selectChildRows({
  fields: { ...omit(getTableColumns(inspectionStops), ['inspectionId']), readings },
  from: inspectionStops,
  where: eq(inspectionStops.inspectionId, inspections.id),
  orderBy: [inspectionStops.seq],
});

export const inspectionRecordType: TableRecordType<Inspection> = {
  name: 'inspection',
  schema: inspectionSchema,
  grant: 'routes.read',
  ...defineRecordLoader({
    table: inspections,
    fields: {
      id: inspections.id,
      routeId: inspections.routeId,
      routeDescription: inspections.routeDescription,
      performedBy: inspections.performedBy,
      performedByName: sql<string>`${selectDisplayName(inspections.performedBy)}`,
      startedAt: inspections.startedAt,
      finishedAt: inspections.finishedAt,
      stops,
    },
  }),
};
