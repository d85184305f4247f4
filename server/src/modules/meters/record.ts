import { and, desc, eq, isNull } from 'drizzle-orm';

import { selectChildRows } from '../../database/jsonRows.js';
import { meterReadings, meters } from '../../database/schema/meters.js';
import { selectDisplayName } from '../auth/displayName.js';
import type { UserContext } from '../auth/sessionUser.js';
import { defineRecordLoader } from '../records/recordLoader.js';
import type { RecordType } from '../records/recordType.js';
import { meterSchema, type Meter } from './schemas.js';

const RECENT_READING_COUNT = 30;

const newestReadings = selectChildRows({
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
  from: meterReadings,
  where: and(eq(meterReadings.meterId, meters.id), isNull(meterReadings.voidedAt)),
  orderBy: [desc(meterReadings.readAt), desc(meterReadings.sequence)],
  limit: RECENT_READING_COUNT,
});

const loadRows = defineRecordLoader({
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
    newestReadings,
  },
});

async function loadMeters(context: UserContext, ids: string[]): Promise<Meter[]> {
  return (await loadRows(context, ids)).map(({ newestReadings: readings, ...meter }) => ({
    ...meter,
    lastReading: readings[0]?.value ?? null,
    readings: readings.toReversed(),
  }));
}

export const meterRecordType: RecordType<Meter> = {
  name: 'meter',
  schema: meterSchema,
  grant: ['assets.read', 'workorders.read', 'routes.read'],
  loadRecords: loadMeters,
};
