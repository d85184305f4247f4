import type { ValuesByKey } from '../database/storedValueTable';
import {
  formatElapsedTime,
  getElapsedMs,
  LABOR_TIMERS_KEY,
  type LaborTimer,
  type LaborTimers,
} from '../domain/workOrders/laborTimers';
import { useCurrentTime } from './useCurrentTime';
import { useDeviceAction } from './useDeviceAction';
import { useUserServices } from './useServices';
import { useStoredValue } from './useStoredValue';

/** Under a second, so that two displays of one timer change together. */
const RUNNING_RENDER_INTERVAL_MS = 250;
const IDLE_RENDER_INTERVAL_MS = 60_000;

/** `startTimer`, `pauseTimer` or `removeTimer`. */
type TimerUpdate = (timers: LaborTimers, woId: string, now: Date) => LaborTimers;

interface LaborTimerControls {
  timer: LaborTimer | undefined;
  updateTimer: (update: TimerUpdate) => void;
  /** Returns the `storedValues` that commit `update` together with queued changes. */
  buildStoredValues: (update: TimerUpdate) => ValuesByKey;
}

export function useLaborTimers(): LaborTimers {
  return useStoredValue<LaborTimers>(LABOR_TIMERS_KEY)[0] ?? {};
}

export function useLaborTimer(woId: string): LaborTimerControls {
  const { storedValues, adapters } = useUserServices();
  const runAction = useDeviceAction();
  const applyUpdate = (update: TimerUpdate): LaborTimers =>
    update(storedValues.getValue(LABOR_TIMERS_KEY) ?? {}, woId, adapters.getCurrentTime());

  return {
    timer: useLaborTimers()[woId],
    updateTimer: (update) =>
      void runAction(() => storedValues.setValue(LABOR_TIMERS_KEY, applyUpdate(update))),
    buildStoredValues: (update) => ({ [LABOR_TIMERS_KEY]: applyUpdate(update) }),
  };
}

/** The time of `timer` as "1:24:08". It renders the caller repeatedly, so keep that component small. */
export function useElapsedTime(timer: LaborTimer | undefined): string {
  const now = useCurrentTime(
    timer?.resumedAt ? RUNNING_RENDER_INTERVAL_MS : IDLE_RENDER_INTERVAL_MS,
  );
  return formatElapsedTime(timer ? getElapsedMs(timer, now) : 0);
}
