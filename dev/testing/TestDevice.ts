import { randomUUID } from 'node:crypto';

import type { CoreAdapters, KeyValueAdapter } from '../../src/platform/coreAdapters';
import type { ServiceAdapters } from '../../src/platform/serviceAdapters';
import { createServices, type Services } from '../../src/services/createServices';
import type { UserServices } from '../../src/services/createUserServices';
import { createDeviceAdapters } from './createDeviceAdapters';
import { createSqliteAdapter } from './createSqliteAdapter';

function createMemoryStorage(): KeyValueAdapter {
  const values = new Map<string, string>();
  return {
    getItem: async (key) => values.get(key) ?? null,
    setItem: async (key, value) => void values.set(key, value),
    removeItem: async (key) => void values.delete(key),
  };
}

function addListener<Listener>(listeners: Set<Listener>, listener: Listener): () => void {
  listeners.add(listener);
  return () => listeners.delete(listener);
}

/** A phone that runs the app's real services in Node. Its storage survives `restartApp`. */
export class TestDevice {
  readonly adapters: ServiceAdapters;
  readonly sqlite = createSqliteAdapter();
  services: Services;
  clockOffsetMs = 0;
  private isForeground = true;
  private readonly networkListeners = new Set<() => void>();
  private readonly appStateListeners = new Set<(isForeground: boolean) => void>();

  constructor(fetch: CoreAdapters['fetch']) {
    this.adapters = {
      ...createDeviceAdapters(),
      sqlite: this.sqlite,
      secureStore: createMemoryStorage(),
      settings: createMemoryStorage(),
      network: { subscribe: (listener) => addListener(this.networkListeners, listener) },
      appState: {
        isForeground: () => this.isForeground,
        subscribe: (listener) => addListener(this.appStateListeners, listener),
      },
      fetch,
      createUuid: () => randomUUID(),
      getCurrentTime: () => new Date(Date.now() + this.clockOffsetMs),
      appVersion: '1.0.0',
    };
    this.services = createServices(this.adapters);
  }

  /** The services of the signed-in user. */
  get user(): UserServices {
    const { userServices } = this.services.auth.store.getState();
    if (!userServices) throw new Error('No user is signed in on this TestDevice');
    return userServices;
  }

  async signIn(serverUrl: string, username: string, password: string): Promise<void> {
    const { auth } = this.services;
    await auth.selectServer(await auth.testServer(serverUrl));
    await auth.signIn(username, password);
  }

  /** Aborts the calls in flight, so a batch that is being sent is left with an unknown outcome. */
  stopApp(): Promise<void> {
    return this.services.auth.closeUserServices();
  }

  async restartApp(): Promise<void> {
    await this.stopApp();
    await this.startApp();
  }

  /** Like `restartApp`, but the old process writes nothing more, as when the system kills it. */
  async killAndRestartApp(): Promise<void> {
    this.sqlite.abandonConnections();
    // Stops the timers and listeners. The rest of the shutdown blocks on its abandoned connection.
    void this.stopApp();
    await this.startApp();
  }

  setForeground(isForeground: boolean): void {
    this.isForeground = isForeground;
    for (const listener of this.appStateListeners) listener(isForeground);
  }

  emitNetworkChange(): void {
    for (const listener of this.networkListeners) listener();
  }

  private async startApp(): Promise<void> {
    this.services = createServices(this.adapters);
    await this.services.auth.restoreSession();
  }
}
