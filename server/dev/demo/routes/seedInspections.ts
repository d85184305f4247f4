import { addMinutes } from 'date-fns';
import { invariant, range } from 'es-toolkit';

import { insertRows } from '../../../src/database/queries.js';
import { meterReadings } from '../../../src/database/schema/meters.js';
import { inspections, inspectionStops } from '../../../src/database/schema/routes.js';
import type { Answer } from '../../../src/modules/routes/schemas.js';
import { DEMO_ASSETS } from '../assets/equipment.js';
import { DEMO_LOCATIONS } from '../assets/locations.js';
import { getDemoInstant, type DemoContext } from '../demoContext.js';
import { buildReadings } from '../meters/readingSeries.js';
import { createDemoId, type Random } from '../random.js';
import type { RoutePlan, StopPlan } from './routePlans.js';
import { findStopMeters } from './stopMeters.js';

type StopRow = typeof inspectionStops.$inferInsert & { recordedAt: string };

const MINUTES_PER_STOP = 6;
const SKIP_PROBABILITY = 0.04;
const FAILURE_PROBABILITY = 0.06;

function addStopDurations(startedAt: string, stopCount: number): string {
  return addMinutes(startedAt, stopCount * MINUTES_PER_STOP).toISOString();
}

function buildAnswers({ questions }: StopPlan, random: Random): Answer[] {
  return questions.flatMap(
    ({ question: { type, text, unit = null }, usualAnswer, failure }, index) => {
      if (usualAnswer === undefined) return [];
      const isFailed = failure !== undefined && random.getFraction() < FAILURE_PROBABILITY;
      const result = isFailed ? failure : { value: usualAnswer, note: null };
      return { ...result, questionId: index + 1, type, text, unit, isFailed };
    },
  );
}

function buildStopRow(
  stop: StopPlan,
  seq: number,
  inspection: { id: string; startedAt: string },
  random: Random,
): StopRow {
  const target =
    DEMO_ASSETS.find(({ assetnum }) => assetnum === stop.assetnum) ??
    DEMO_LOCATIONS.find(({ location }) => location === stop.location);
  invariant(target, `Unknown demo stop "${stop.assetnum ?? stop.location}"`);
  const isSkipped = random.getFraction() < SKIP_PROBABILITY;
  return {
    inspectionId: inspection.id,
    seq,
    assetnum: stop.assetnum,
    location: target.location,
    description: target.description,
    recordedAt: addStopDurations(inspection.startedAt, seq),
    status: isSkipped ? 'skipped' : 'done',
    skipReason: isSkipped ? random.pickItem(['Out of service', 'No access']) : null,
    answers: isSkipped ? [] : buildAnswers(stop, random),
  };
}

/** Creates the past inspections of a route, with the readings that were taken at its stops. */
export async function seedInspections(
  { database, random }: DemoContext,
  { siteId, routeId, description, intervalDays, history, stops }: RoutePlan,
): Promise<void> {
  if (!history) return;
  const inspectionRows = range(intervalDays < 7 ? 21 : 8).map((index) => {
    const dayOffset = -history.daysSinceLast - index * intervalDays;
    const startedAt = getDemoInstant(dayOffset, 7 + random.getFraction());
    return {
      id: createDemoId(`inspection/${routeId}/${index}`),
      siteId,
      routeId,
      routeDescription: description,
      performedBy: random.pickItem(history.crew),
      startedAt,
      finishedAt: addStopDurations(startedAt, stops.length),
    };
  });
  await insertRows(database, inspections, inspectionRows);

  for (const [index, stop] of stops.entries()) {
    const seq = index + 1;
    const visits = inspectionRows.map((inspection) => ({
      inspection,
      row: buildStopRow(stop, seq, inspection, random),
    }));
    const events = visits
      .filter(({ row }) => row.status === 'done')
      .map(({ inspection, row }) => ({
        inspectionId: inspection.id,
        seq,
        readAt: row.recordedAt,
        readBy: inspection.performedBy,
      }));
    const stopRows = visits.map(({ row }) => row);
    const readings = findStopMeters(stop).flatMap((meter) => buildReadings(meter, events, random));
    await insertRows(database, inspectionStops, stopRows);
    await insertRows(database, meterReadings, readings);
  }
}
