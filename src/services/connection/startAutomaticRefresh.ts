import { noop } from 'es-toolkit/function/noop';
import { isEqual } from 'es-toolkit/predicate/isEqual';

import { fetchSession } from '../../api/fetchSession';
import { REFRESH_INTERVAL_MS } from '../../constants/config';
import type { Unsubscribe } from '../../platform/coreAdapters';
import type { UserContext } from '../context';
import type { OfflineDataService } from '../offlineData/OfflineDataService';
import { invalidateReads } from '../records/queryCache';
import type { SyncService } from '../sync/SyncService';

/**
 * Renews the profile, the downloaded data and the open screens: at the start, on foreground, every
 * `REFRESH_INTERVAL_MS`, and when the connection or the session returns. It sends no transaction.
 */
export function startAutomaticRefresh(
  { adapters, settings, queryClient, sessionStore, connectionStore }: UserContext,
  sync: SyncService,
  offlineData: OfflineDataService,
): Unsubscribe {
  // Like every read, this first settles a batch whose outcome is unknown. A token that expired
  // offline is also found here.
  async function refreshProfile(): Promise<void> {
    const profile = await sync.readFromServer(fetchSession);
    if (isEqual(profile, sessionStore.getState().profile)) return;
    sessionStore.setState({ profile });
    await settings.update({ profile });
  }

  function refreshStoredData(): void {
    const { isReachable, mode } = connectionStore.getState();
    if (!isReachable || !adapters.appState.isForeground()) return;
    // A failure has already reached the connection state, and the next trigger tries again.
    refreshProfile().catch(noop);
    if (mode === 'online') void offlineData.refreshDatasets();
  }

  function refreshAll(): void {
    invalidateReads(queryClient, 'server');
    refreshStoredData();
  }

  const interval = setInterval(refreshStoredData, REFRESH_INTERVAL_MS);
  const subscriptions = [
    adapters.appState.subscribe((isForeground) => {
      if (isForeground) refreshAll();
    }),
    sessionStore.subscribe(({ isExpired }, previous) => {
      if (previous.isExpired && !isExpired) refreshAll();
    }),
    connectionStore.subscribe((state, previous) => {
      const hasReconnected = state.isReachable && !previous.isReachable;
      const hasGoneOnline = state.mode === 'online' && previous.mode === 'offline';
      if (hasReconnected || hasGoneOnline) refreshAll();
      else if (
        state.isReachable &&
        state.consecutiveFailureCount < previous.consecutiveFailureCount
      ) {
        sync.resolveUnknownOutcome().catch(noop);
      }
    }),
    sync.subscribeToSyncs(refreshAll),
  ];
  refreshStoredData();

  return () => {
    clearInterval(interval);
    for (const unsubscribe of subscriptions) unsubscribe();
  };
}
