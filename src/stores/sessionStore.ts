import { createStore, type StoreApi } from 'zustand/vanilla';

import type { SessionProfile } from '../api/types';

export interface SessionState {
  profile: SessionProfile;
  /** The server refused the token. Work continues on the device until the user signs in again. */
  isExpired: boolean;
  isSignInPostponed: boolean;
}

export type SessionStore = StoreApi<SessionState>;

export function createSessionStore(profile: SessionProfile): SessionStore {
  return createStore<SessionState>(() => ({ profile, isExpired: false, isSignInPostponed: false }));
}
