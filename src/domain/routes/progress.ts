import { tz } from '@date-fns/tz';
import { addDays } from 'date-fns/addDays';
import { format } from 'date-fns/format';
import { sumBy } from 'es-toolkit/math/sumBy';

import type { Inspection, InspectionStop, Route, RouteStop } from './types';

export function countStops({ stops }: Inspection, status: InspectionStop['status']): number {
  return stops.filter((stop) => stop.status === status).length;
}

export function getProgress(inspection: Inspection): { recordedCount: number; stopCount: number } {
  const stopCount = inspection.stops.length;
  return { recordedCount: stopCount - countStops(inspection, 'pending'), stopCount };
}

/** A meter that was read again at `stop` counts with its last value. */
export function getFinalReadings({ readings }: InspectionStop): InspectionStop['readings'] {
  return [...new Map(readings.map((reading) => [reading.meterName, reading])).values()];
}

/** Counts the failed answers and the readings that are out of range. */
export function countProblems(stops: InspectionStop[]): number {
  return sumBy(
    stops,
    (stop) =>
      stop.answers.filter(({ isFailed }) => isFailed).length +
      getFinalReadings(stop).filter(({ isOutOfRange }) => isOutOfRange).length,
  );
}

/** Returns the first pending stop after `currentSeq`, or else the first one before it. */
export function findNextSeq({ stops }: Inspection, currentSeq = -Infinity): number | null {
  const pendingSeqs = stops
    .filter(({ seq, status }) => status === 'pending' && seq !== currentSeq)
    .map(({ seq }) => seq);
  return pendingSeqs.find((seq) => seq > currentSeq) ?? pendingSeqs[0] ?? null;
}

/** Returns the site-local date of the next inspection, or `null` for a route without a schedule. */
export function getDueDate(route: Route, timeZone: string, now: Date): string | null {
  const { intervalDays, lastFinishedAt } = route;
  if (intervalDays === null) return null;
  const inSiteZone = { in: tz(timeZone) };
  const dueAt = lastFinishedAt ? addDays(lastFinishedAt, intervalDays, inSiteZone) : now;
  return format(dueAt, 'yyyy-MM-dd', inSiteZone);
}

/** Returns the definition of `stop`. One that was since removed from `route` asks for nothing. */
export function getStopDefinition(route: Route, stop: InspectionStop): RouteStop {
  const definition = route.stops.find(({ seq }) => seq === stop.seq);
  return (
    definition ?? {
      ...stop,
      locationDescription: null,
      barcode: null,
      meterNames: [],
      questions: [],
    }
  );
}
