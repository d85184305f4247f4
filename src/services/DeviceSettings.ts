import { createStore } from 'zustand/vanilla';

import type { SessionProfile } from '../api/types';
import type { SavedConnectionState } from '../domain/connection/connectionState';
import type { KeyValueAdapter } from '../platform/coreAdapters';

export interface Settings {
  serverUrl: string | null;
  serverVersion: string | null;
  /** Server setup starts with it after Change server, which may have been a mistake. */
  previousServerUrl: string | null;
  /** The signed-in user, so that the app starts without a network. */
  profile: SessionProfile | null;
  connection: SavedConnectionState | null;
  appearance: 'system' | 'light' | 'dark';
}

const STORAGE_KEY = 'keyway.settings';

/** What the device remembers regardless of who is signed in. */
export class DeviceSettings {
  readonly store = createStore<Settings>(() => ({
    serverUrl: null,
    serverVersion: null,
    previousServerUrl: null,
    profile: null,
    connection: null,
    appearance: 'system',
  }));

  constructor(private readonly storage: KeyValueAdapter) {}

  async load(): Promise<void> {
    const json = await this.storage.getItem(STORAGE_KEY);
    if (json) this.store.setState(JSON.parse(json) as Partial<Settings>);
  }

  async update(values: Partial<Settings>): Promise<void> {
    this.store.setState(values);
    await this.storage.setItem(STORAGE_KEY, JSON.stringify(this.store.getState()));
  }
}
