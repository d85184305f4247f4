import { differenceInMilliseconds } from 'date-fns/differenceInMilliseconds';
import { min } from 'date-fns/min';
import { subMilliseconds } from 'date-fns/subMilliseconds';
import { millisecondsInHour } from 'date-fns/constants';
import { round } from 'es-toolkit/math/round';
import { mapValues } from 'es-toolkit/object/mapValues';
import { omit } from 'es-toolkit/object/omit';

import type { Schemas } from '../../api/types';

/** The stored value that holds the user's `LaborTimers`. */
export const LABOR_TIMERS_KEY = 'workOrders.laborTimers';

const MIN_HOURS = 0.01;

/** Time that is not logged yet. This shape is a stored format. */
export interface LaborTimer {
  startedAt: string;
  /** The start of the running interval; `null` while paused. */
  resumedAt: string | null;
  /** The length of the earlier intervals. */
  accumulatedMs: number;
}

/** By work order ID. At most one runs. */
export type LaborTimers = Record<string, LaborTimer>;

export type LaborPeriod = Pick<Schemas['LaborEntry'], 'hours' | 'startAt'>;

export function getElapsedMs({ resumedAt, accumulatedMs }: LaborTimer, now: Date): number {
  // The clock may have been set back since `resumedAt`.
  return accumulatedMs + (resumedAt ? Math.max(0, differenceInMilliseconds(now, resumedAt)) : 0);
}

function endInterval(timer: LaborTimer, now: Date): LaborTimer {
  return { ...timer, resumedAt: null, accumulatedMs: getElapsedMs(timer, now) };
}

/** Starts or resumes the timer of `woId`, and pauses the others. */
export function startTimer(timers: LaborTimers, woId: string, now: Date): LaborTimers {
  const pausedTimers = mapValues(timers, (timer) => endInterval(timer, now));
  const resumedAt = now.toISOString();
  const timer = pausedTimers[woId] ?? { startedAt: resumedAt, accumulatedMs: 0 };
  return { ...pausedTimers, [woId]: { ...timer, resumedAt } };
}

export function pauseTimer(timers: LaborTimers, woId: string, now: Date): LaborTimers {
  return mapValues(timers, (timer, key) => (key === woId ? endInterval(timer, now) : timer));
}

export function removeTimer(timers: LaborTimers, woId: string): LaborTimers {
  return omit(timers, [woId]);
}

/** Returns the timer's time in hours, at least the smallest entry that the server accepts. */
export function getTimerHours(timer: LaborTimer, now: Date): number {
  return Math.max(MIN_HOURS, round(getElapsedMs(timer, now) / millisecondsInHour, 2));
}

/** Returns a period of `hours` that starts with `timer`, or early enough to end by `now`. */
export function buildLaborPeriod(
  hours: number,
  timer: LaborTimer | undefined,
  now: Date,
): LaborPeriod {
  const latestStart = subMilliseconds(now, hours * millisecondsInHour);
  return { hours, startAt: min([timer?.startedAt ?? latestStart, latestStart]).toISOString() };
}

/** Formats `elapsedMs` as "1:24:08". */
export function formatElapsedTime(elapsedMs: number): string {
  const minutesAndSeconds = new Date(elapsedMs).toISOString().slice(14, 19);
  return `${Math.floor(elapsedMs / millisecondsInHour)}:${minutesAndSeconds}`;
}
