import type { SyncRecord } from '../../api/types';
import { insertChronologically } from '../records/insertChronologically';
import { reduceInspectionStop } from '../routes/reducers';
import type { TransactionReducer } from '../transactions/types';
import { getMeterId, isOutOfRange } from './readingRules';
import type { Meter, MeterReading } from './types';

/** The number of readings that the server lists in a meter. */
const RECENT_READING_COUNT = 30;

function buildMeterRecord(meter: Meter, readings: MeterReading[]): SyncRecord {
  const lastReading = readings.at(-1)?.value ?? null;
  return { type: 'meter', data: { ...meter, readings, lastReading } };
}

const createReadingReducer: TransactionReducer<'meterReading.create'> = {
  getReferences: (payload) => [
    { type: 'meter', id: getMeterId(payload) },
    ...(payload.inspectionId ? [{ type: 'inspection', id: payload.inspectionId } as const] : []),
  ],
  reduce(payload, context) {
    const { value, readAt, isRollover = false, lat = null, lon = null } = payload;
    const meter = context.getRecord('meter', getMeterId(payload));
    if (!meter) return [];

    const result = { value, isOutOfRange: isOutOfRange(meter, value) };
    const { username: readBy, displayName: readByName } = context.author.user;
    const readings = insertChronologically(
      meter.readings,
      { ...result, localId: context.localId, readAt, readBy, readByName, isRollover, lat, lon },
      'readAt',
    ).slice(-RECENT_READING_COUNT);
    const meterRecord = buildMeterRecord(meter, readings);

    const { inspectionId, seq } = payload;
    if (!inspectionId || typeof seq !== 'number') return [meterRecord];
    const { meterName, description, unit } = meter;
    return [
      meterRecord,
      ...reduceInspectionStop(context, { inspectionId, seq }, (stop) => ({
        readings: [...stop.readings, { ...result, meterName, description, unit }],
      })),
    ];
  },
};

/** In a full list the server also adds the next older reading, which the device does not have. */
const voidReadingReducer: TransactionReducer<'meterReading.void'> = {
  getReferences: (payload) => [{ type: 'meter', id: getMeterId(payload) }],
  reduce(payload, { getRecord }) {
    const meter = getRecord('meter', getMeterId(payload));
    if (!meter) return [];
    const readings = meter.readings.filter(({ localId }) => localId !== payload.readingLocalId);
    return [buildMeterRecord(meter, readings)];
  },
};

export const meterReducers = {
  'meterReading.create': createReadingReducer,
  'meterReading.void': voidReadingReducer,
};
