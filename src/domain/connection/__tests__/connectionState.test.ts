import {
  createConnectionState,
  getNextConnectionState,
  getProbeDelayMs,
  type ConnectionConditions,
  type ConnectionEvent,
  type ConnectionState,
} from '../connectionState';

const ONLINE = createConnectionState(null);
const OFFLINE = createConnectionState({ mode: 'offline', isWorkingOffline: false });

function getModeAfter(
  state: ConnectionState,
  events: ConnectionEvent[],
  overrides: Partial<ConnectionConditions> = {},
) {
  const conditions = {
    isOfflineDataReady: true,
    hasQueuedChanges: false,
    isFormOpen: false,
    ...overrides,
  };
  return events.reduce(
    (current, event) => getNextConnectionState(current, event, conditions),
    state,
  ).mode;
}

describe('Online', () => {
  it('stays after two failures', () => {
    expect(getModeAfter(ONLINE, ['callFailed', 'callFailed'])).toBe('online');
  });

  it('ends after three consecutive failures', () => {
    expect(getModeAfter(ONLINE, ['callFailed', 'callFailed', 'callFailed'])).toBe('offline');
  });

  it('stays when an answer interrupts the failures', () => {
    expect(getModeAfter(ONLINE, ['callFailed', 'callFailed', 'callAnswered', 'callFailed'])).toBe(
      'online',
    );
  });

  it('ends after one timeout', () => {
    expect(getModeAfter(ONLINE, ['callTimedOut'])).toBe('offline');
  });

  it.each(['callTimedOut', 'workOfflineStarted'] as const)(
    'stays after %s without offline data',
    (event) => {
      expect(getModeAfter(ONLINE, [event], { isOfflineDataReady: false })).toBe('online');
    },
  );
});

describe('Offline', () => {
  it('ends when the server answers and nothing is queued', () => {
    expect(getModeAfter(OFFLINE, ['callAnswered'])).toBe('online');
  });

  it('stays while changes are queued', () => {
    expect(getModeAfter(OFFLINE, ['callAnswered'], { hasQueuedChanges: true })).toBe('offline');
  });

  it('ends when a Sync is answered with a rejection', () => {
    expect(
      getModeAfter(OFFLINE, ['callAnswered', 'syncAnswered'], { hasQueuedChanges: true }),
    ).toBe('online');
  });

  it('stays when the offline data becomes stale', () => {
    expect(getModeAfter(OFFLINE, ['callFailed'], { isOfflineDataReady: false })).toBe('offline');
  });

  it('stays after a late answer while the user works offline', () => {
    expect(getModeAfter(ONLINE, ['workOfflineStarted', 'callAnswered'])).toBe('offline');
  });
});

it.each([
  [3, 1_000],
  [4, 2_000],
  [6, 8_000],
  [2_000, 10_000],
])(
  'after %i failures, waits %i ms before the next probe',
  (consecutiveFailureCount, expectedDelayMs) => {
    expect(getProbeDelayMs({ ...OFFLINE, consecutiveFailureCount }, true)).toBe(expectedDelayMs);
  },
);
