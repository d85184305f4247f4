import { and, desc, eq, isNull } from 'drizzle-orm';

import { definePreparedQuery } from '../../database/preparedQuery.js';
import { isAnyOf } from '../../database/queries.js';
import { meterReadings, meters } from '../../database/schema/meters.js';
import { users } from '../../database/schema/security.js';
import type { UserContext } from '../auth/sessionUser.js';
import { defineChildLoader, selectRecordVersion, type RecordType } from '../records/recordType.js';
import { meterSchema, type Meter } from './schemas.js';

const RECENT_READING_COUNT = 30;

const loadRecentReadings = defineChildLoader((database, meterIds) => {
  const recent = database
    .select()
    .from(meterReadings)
    .where(and(eq(meterReadings.meterId, meters.id), isNull(meterReadings.voidedAt)))
    .orderBy(desc(meterReadings.readAt), desc(meterReadings.sequence))
    .limit(RECENT_READING_COUNT)
    .as('recent');
  return database
    .select({
      parentId: meters.id,
      localId: recent.localId,
      value: recent.value,
      readAt: recent.readAt,
      readBy: recent.readBy,
      readByName: users.displayName,
      isRollover: recent.isRollover,
      isOutOfRange: recent.isOutOfRange,
      lat: recent.lat,
      lon: recent.lon,
    })
    .from(meters)
    .crossJoinLateral(recent)
    .leftJoin(users, eq(users.username, recent.readBy))
    .where(isAnyOf(meters.id, meterIds))
    .orderBy(recent.readAt, recent.sequence);
});

const selectMeters = definePreparedQuery(
  ['siteId', 'versionSalt', 'ids'],
  (database, { siteId, versionSalt, ids }) =>
    database
      .select({
        rowId: meters.id,
        id: meters.meterKey,
        recordVersion: selectRecordVersion(meters, { versionSalt }),
        assetnum: meters.assetnum,
        meterName: meters.meterName,
        description: meters.description,
        type: meters.type,
        unit: meters.unit,
        min: meters.min,
        max: meters.max,
        rolloverValue: meters.rolloverValue,
        domainValues: meters.domainValues,
      })
      .from(meters)
      .where(and(eq(meters.siteId, siteId), isAnyOf(meters.meterKey, ids))),
);

async function loadMeters({ database, user }: UserContext, ids: string[]): Promise<Meter[]> {
  const rows = await selectMeters(database, { ...user, ids });
  const readingsByRowId = await loadRecentReadings(
    database,
    rows.map(({ rowId }) => rowId),
  );
  return rows.map(({ rowId, ...meter }) => {
    const readings = readingsByRowId.get(rowId) ?? [];
    return { ...meter, lastReading: readings.at(-1)?.value ?? null, readings };
  });
}

export const meterRecordType: RecordType<Meter> = {
  name: 'meter',
  schema: meterSchema,
  grant: ['assets.read', 'workorders.read', 'routes.read'],
  loadRecords: loadMeters,
};
