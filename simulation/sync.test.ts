import { range } from 'es-toolkit';
import * as fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, it } from 'vitest';
import { z } from 'zod';

import { getDeviceSetups } from './engine/deviceSetups';
import { FAULT_TYPES } from './engine/NetworkLink';
import { scenarioArbitrary } from './engine/scenario';
import { Simulation, type TraceEntry } from './engine/Simulation';
import { TRANSACTION_KINDS } from './generators/generateChange';
import { startTestServer, type TestServer } from './support/testServer';

const QUICK_RUN_COUNT = 12;
const SHRINK_TIMEOUT_MS = 60_000;

/** The runs take the seeds from `SEED` upward. A single run shrinks its scenario if it fails. */
const { SEED, RUN_COUNT } = z
  .object({
    SEED: z.coerce.number().int().nonnegative().default(1),
    RUN_COUNT: z.coerce.number().int().positive().default(QUICK_RUN_COUNT),
  })
  .parse(process.env);

let server: TestServer;

beforeAll(async () => {
  server = await startTestServer('contestedSite.sql');
  return server.stop;
});

function formatTrace(trace: TraceEntry[]) {
  return trace
    .map(
      ({ deviceName, event, detail }) => `${deviceName}: ${event} ${JSON.stringify(detail) ?? ''}`,
    )
    .join('\n');
}

/** Runs the scenario of `seed`, and returns its events. */
async function runSeed(seed: number) {
  const previousOutputLength = server.getOutput().length;
  let trace: TraceEntry[] = [];
  let failedTrace: TraceEntry[] = [];
  const property = fc.asyncProperty(scenarioArbitrary, async (scenario) => {
    const simulation = new Simulation(server);
    trace = simulation.trace;
    await simulation.runScenario(getDeviceSetups(seed), scenario).catch((error) => {
      failedTrace = trace;
      throw error;
    });
  });
  const result = await fc.check(property, {
    seed,
    numRuns: 1,
    unbiased: true,
    endOnFailure: RUN_COUNT > 1,
    skipAllAfterTimeLimit: SHRINK_TIMEOUT_MS,
  });
  if (result.failed) {
    console.error(formatTrace(failedTrace));
    console.error(server.getOutput().slice(previousOutputLength));
    console.error(`Replay: SEED=${seed} RUN_COUNT=1 npm run test:simulation -- sync`);
    throw result.errorInstance;
  }
  return trace.map(({ event }) => event);
}

describe('three devices on a faulty network', () => {
  const eventCounts: Record<string, number> = {};

  it.each(range(SEED, SEED + RUN_COUNT))('keep the sync guarantee with seed %i', async (seed) => {
    for (const event of await runSeed(seed)) eventCounts[event] = (eventCounts[event] ?? 0) + 1;
  });

  if (RUN_COUNT < QUICK_RUN_COUNT) return;

  const findMissingEvents = (events: string[]) => events.filter((event) => !eventCounts[event]);

  it('applied every transaction kind', () => {
    expect(findMissingEvents(TRANSACTION_KINDS.map((kind) => `applied ${kind}`))).toEqual([]);
  });

  it('met every fault while sending a batch', () => {
    expect(findMissingEvents(FAULT_TYPES.map((type) => `${type} on a batch`))).toEqual([]);
  });

  it('took every recovery path', () => {
    const events = [
      'refused',
      'reapplied',
      'discarded',
      'edited',
      'renewed session',
      'batch answered 409',
    ];

    expect(findMissingEvents(events)).toEqual([]);
  });

  it('repeat their events when a seed is replayed', async () => {
    expect(await runSeed(SEED)).toEqual(await runSeed(SEED));
  });

  afterAll(() => {
    if (RUN_COUNT > QUICK_RUN_COUNT)
      console.table(Object.fromEntries(Object.entries(eventCounts).sort()));
  });
});
