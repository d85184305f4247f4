import { useStore } from 'zustand';

import type { Grant, SessionProfile } from '../api/types';
import { useUserServices } from './useServices';

export function useProfile(): SessionProfile {
  return useStore(useUserServices().sessionStore, (state) => state.profile);
}

/** Hides what the user may not do. The server checks every action again. */
export function useHasGrant(grant: Grant): boolean {
  return useProfile().grants.includes(grant);
}
