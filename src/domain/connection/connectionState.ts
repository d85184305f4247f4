const MAX_CONSECUTIVE_FAILURE_COUNT = 3;
const IDLE_PROBE_DELAY_MS = 5_000;
const FIRST_BACKOFF_MS = 1_000;
const MAX_BACKOFF_MS = 10_000;

export interface ConnectionState {
  mode: 'online' | 'offline';
  /** The user chose Work offline, which stops all traffic. */
  isWorkingOffline: boolean;
  isReachable: boolean;
  consecutiveFailureCount: number;
}

export interface ConnectionConditions {
  isOfflineDataReady: boolean;
  hasQueuedChanges: boolean;
  isFormOpen: boolean;
}

export type CallOutcome = 'callAnswered' | 'callFailed' | 'callTimedOut';

export type ConnectionEvent =
  | CallOutcome
  | 'syncAnswered'
  | 'workOfflineStarted'
  | 'workOfflineEnded'
  | 'offlineDataRemoved'
  | 'conditionsChanged';

export type SavedConnectionState = Pick<ConnectionState, 'mode' | 'isWorkingOffline'>;

/** After a restart the server counts as reachable only if the app was last Online. */
export function createConnectionState(saved: SavedConnectionState | null): ConnectionState {
  const { mode, isWorkingOffline } = saved ?? { mode: 'online', isWorkingOffline: false };
  return { mode, isWorkingOffline, isReachable: mode === 'online', consecutiveFailureCount: 0 };
}

export function getNextConnectionState(
  state: ConnectionState,
  event: ConnectionEvent,
  conditions: ConnectionConditions,
): ConnectionState {
  const nextState = applyEvent(state, event, conditions);
  return { ...nextState, mode: selectMode(nextState, conditions) };
}

function applyEvent(
  state: ConnectionState,
  event: ConnectionEvent,
  { isOfflineDataReady }: ConnectionConditions,
): ConnectionState {
  switch (event) {
    case 'callAnswered':
      return { ...state, isReachable: !state.isWorkingOffline, consecutiveFailureCount: 0 };
    case 'callFailed':
    case 'callTimedOut': {
      const consecutiveFailureCount = state.consecutiveFailureCount + 1;
      const isLost =
        event === 'callTimedOut' || consecutiveFailureCount >= MAX_CONSECUTIVE_FAILURE_COUNT;
      return { ...state, isReachable: state.isReachable && !isLost, consecutiveFailureCount };
    }
    case 'syncAnswered':
      return { ...state, mode: 'online' };
    case 'workOfflineStarted':
      return isOfflineDataReady ? { ...state, isWorkingOffline: true, isReachable: false } : state;
    case 'workOfflineEnded':
      return { ...state, isWorkingOffline: false, consecutiveFailureCount: 0 };
    case 'offlineDataRemoved':
      return { ...state, mode: 'online', isWorkingOffline: false };
    case 'conditionsChanged':
      return state;
  }
}

function selectMode(
  { mode, isWorkingOffline, isReachable }: ConnectionState,
  { isOfflineDataReady, hasQueuedChanges, isFormOpen }: ConnectionConditions,
): ConnectionState['mode'] {
  if (isWorkingOffline) return 'offline';
  if (!isReachable && isOfflineDataReady) return 'offline';
  if (isReachable && !hasQueuedChanges && !isFormOpen) return 'online';
  return mode;
}

/** Returns the time from the last call's end to the next probe, or `null` if none is due. */
export function getProbeDelayMs(
  { isWorkingOffline, isReachable, consecutiveFailureCount }: ConnectionState,
  isOfflineDataReady: boolean,
): number | null {
  if (isWorkingOffline) return null;
  if (isReachable && consecutiveFailureCount === 0) {
    return isOfflineDataReady ? IDLE_PROBE_DELAY_MS : null;
  }
  const backoffExponent = consecutiveFailureCount - MAX_CONSECUTIVE_FAILURE_COUNT;
  if (backoffExponent < 0) return 0;
  return Math.min(FIRST_BACKOFF_MS * 2 ** backoffExponent, MAX_BACKOFF_MS);
}
