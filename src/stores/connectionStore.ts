import { createStore, type StoreApi } from 'zustand/vanilla';

import {
  createConnectionState,
  type ConnectionState,
  type SavedConnectionState,
} from '../domain/connection/connectionState';

export type ConnectionStore = StoreApi<ConnectionState>;

export function createConnectionStore(savedState: SavedConnectionState | null): ConnectionStore {
  return createStore<ConnectionState>(() => createConnectionState(savedState));
}
