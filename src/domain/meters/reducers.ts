import type { SyncRecord } from '../../api/types';
import { insertChronologically } from '../records/insertChronologically';
import { reduceInspectionStop } from '../routes/reducers';
import type { TransactionReducer } from '../transactions/types';
import { getMeterId, isOutOfRange } from './readingRules';

/** The number of readings that the server lists in a meter. */
const RECENT_READING_COUNT = 30;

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
    const readByName = context.author.user.displayName;
    const readings = insertChronologically(
      meter.readings,
      { ...result, localId: context.localId, readAt, readByName, isRollover, lat, lon },
      'readAt',
    ).slice(-RECENT_READING_COUNT);
    const meterRecord: SyncRecord = {
      type: 'meter',
      data: { ...meter, readings, lastReading: readings.at(-1)?.value ?? null },
    };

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

export const meterReducers = { 'meterReading.create': createReadingReducer };
