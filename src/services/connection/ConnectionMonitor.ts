import { noop } from 'es-toolkit/function/noop';

import { ApiClient } from '../../api/ApiClient';
import { ConnectionError } from '../../api/errors';
import { fetchHealth } from '../../api/fetchHealth';
import { PROBE_TIMEOUT_MS } from '../../constants/config';
import {
  getNextConnectionState,
  getProbeDelayMs,
  type ConnectionEvent,
  type ConnectionState,
} from '../../domain/connection/connectionState';
import { getOfflineReadiness } from '../../domain/connection/offlineReadiness';
import type { Unsubscribe } from '../../platform/coreAdapters';
import type { UserContext } from '../context';
import { ProbeScheduler } from './ProbeScheduler';

/** Feeds call outcomes and device events to the pure mode function, and probes the server. */
export class ConnectionMonitor {
  /** The signed-in user's client. The outcome of each of its calls moves the connection state. */
  readonly api: ApiClient;
  private readonly probes = new ProbeScheduler(() => fetchHealth(this.api, PROBE_TIMEOUT_MS));
  private openFormCount = 0;
  private isStopped = false;

  constructor(private readonly context: UserContext) {
    this.api = new ApiClient({
      serverUrl: context.serverUrl,
      fetch: context.adapters.fetch,
      getToken: () => this.getTokenForCall(),
      onOutcome: (outcome) => this.dispatchEvent(outcome),
      onUnauthorized: (refusedToken) => this.expireSession(refusedToken),
    });
  }

  start(): Unsubscribe {
    const { adapters, queueStore, offlineDataStore } = this.context;
    const subscriptions = [
      adapters.network.subscribe(() => this.probeNow()),
      adapters.appState.subscribe(() => this.probeNow()),
      queueStore.subscribe(({ transactions }, previous) => {
        if (transactions.length !== previous.transactions.length) {
          this.dispatchEvent('conditionsChanged');
        }
      }),
      offlineDataStore.subscribe(({ lastDownloadAt }, previous) => {
        if (lastDownloadAt !== previous.lastDownloadAt) this.scheduleNextProbe();
      }),
    ];
    this.scheduleNextProbe();

    return () => {
      this.isStopped = true;
      for (const unsubscribe of subscriptions) unsubscribe();
      this.probes.scheduleProbe(null);
      this.api.abortAllCalls();
    };
  }

  dispatchEvent(event: ConnectionEvent): void {
    if (this.isStopped) return;
    const { connectionStore, queueStore } = this.context;
    const previousState = connectionStore.getState();
    const state = getNextConnectionState(previousState, event, {
      isOfflineDataReady: this.isOfflineDataReady(),
      hasQueuedChanges: queueStore.getState().transactions.length > 0,
      isFormOpen: this.openFormCount > 0,
    });
    this.handleTransition(previousState, state);
    connectionStore.setState(state);
    if (event !== 'conditionsChanged') this.scheduleNextProbe();
  }

  /** Keeps the app from returning to Online until the returned function is called. */
  registerOpenForm(): Unsubscribe {
    this.openFormCount += 1;
    return () => {
      this.openFormCount -= 1;
      this.dispatchEvent('conditionsChanged');
    };
  }

  probeNow(): void {
    this.probes.scheduleProbe(this.canProbe() ? 0 : null);
  }

  private scheduleNextProbe(): void {
    const state = this.context.connectionStore.getState();
    const delayMs = getProbeDelayMs(state, this.isOfflineDataReady());
    this.probes.scheduleProbe(this.canProbe() ? delayMs : null);
  }

  private canProbe(): boolean {
    return this.isTrafficAllowed() && this.context.adapters.appState.isForeground();
  }

  private isTrafficAllowed(): boolean {
    return !this.isStopped && !this.context.connectionStore.getState().isWorkingOffline;
  }

  private isOfflineDataReady(): boolean {
    const { offlineDataStore, adapters } = this.context;
    return getOfflineReadiness(offlineDataStore.getState(), adapters.getCurrentTime()) === 'ready';
  }

  private async getTokenForCall(): Promise<string | null> {
    const token = await this.context.tokens.getToken();
    if (!this.isTrafficAllowed()) throw new ConnectionError('Working offline or signed out');
    return token;
  }

  private expireSession(refusedToken: string | null): void {
    const { tokens, sessionStore, log, i18n } = this.context;
    // A slow call can still carry the token that a re-login has replaced.
    if (!tokens.isCurrentToken(refusedToken) || sessionStore.getState().isExpired) return;
    log.addEntry('warn', i18n.t('syncLog.sessionExpired'));
    sessionStore.setState({ isExpired: true });
  }

  private handleTransition(previous: ConnectionState, state: ConnectionState): void {
    const { log, i18n, settings } = this.context;
    const { mode, isWorkingOffline, isReachable } = state;

    if (isWorkingOffline && !previous.isWorkingOffline) {
      this.api.abortAllCalls();
      log.addEntry('info', i18n.t('syncLog.workOfflineStarted'));
    } else if (previous.isReachable && !isReachable) {
      // Releases a form that waits on a send. Without offline data, a slow call is worth waiting for.
      if (mode === 'offline') this.api.abortOrdinaryCalls();
      log.addEntry('warn', i18n.t(`syncLog.unreachable.${mode}`));
    } else if (!previous.isReachable && isReachable) {
      log.addEntry('info', i18n.t('syncLog.reachable'));
    }
    if (mode === 'online' && previous.mode === 'offline') {
      log.addEntry('info', i18n.t('syncLog.online'));
    }
    if (mode !== previous.mode || isWorkingOffline !== previous.isWorkingOffline) {
      // If this write fails, the next start begins in the previous mode and corrects itself.
      settings.update({ connection: { mode, isWorkingOffline } }).catch(noop);
    }
  }
}
