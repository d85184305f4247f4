import { and, desc, eq, isNull, sql, type SQL } from 'drizzle-orm';

import { selectChildRows } from '../../database/jsonRows.js';
import { meterReadings, meters } from '../../database/schema/meters.js';
import { selectDisplayName } from '../auth/displayName.js';
import { defineRecordLoader } from '../records/recordLoader.js';
import type { TableRecordType } from '../records/recordType.js';
import { meterSchema, type Meter } from './schemas.js';

const RECENT_READING_COUNT = 30;

const isValidReading = and(eq(meterReadings.meterId, meters.id), isNull(meterReadings.voidedAt));

function selectNewestReadings(limit: number): SQL {
  return sql`(
    select * from ${meterReadings} where ${isValidReading}
    order by ${desc(meterReadings.readAt)}, ${desc(meterReadings.sequence)}
    limit ${sql.raw(String(limit))}) as ${meterReadings}`;
}

const lastReading = sql<Meter['lastReading']>`(
  select ${meterReadings.value} from ${selectNewestReadings(1)})`;

const readings = selectChildRows({
  fields: {
    localId: meterReadings.localId,
    value: meterReadings.value,
    readAt: meterReadings.readAt,
    readBy: meterReadings.readBy,
    readByName: selectDisplayName(meterReadings.readBy),
    isRollover: meterReadings.isRollover,
    isOutOfRange: meterReadings.isOutOfRange,
    lat: meterReadings.lat,
    lon: meterReadings.lon,
  },
  from: selectNewestReadings(RECENT_READING_COUNT),
  orderBy: [meterReadings.readAt, meterReadings.sequence],
});

const loader = defineRecordLoader({
  table: meters,
  fields: {
    id: meters.meterKey,
    assetnum: meters.assetnum,
    meterName: meters.meterName,
    description: meters.description,
    type: meters.type,
    unit: meters.unit,
    min: meters.min,
    max: meters.max,
    rolloverValue: meters.rolloverValue,
    domainValues: meters.domainValues,
    lastReading,
    readings,
  },
});

export const meterRecordType: TableRecordType<Meter> = {
  name: 'meter',
  schema: meterSchema,
  grant: ['assets.read', 'workorders.read', 'routes.read'],
  ...loader,
};
