import { createContext, useContext } from 'react';

import type { PlatformAdapters } from '../platform/platformAdapters';

export const AdaptersContext = createContext<PlatformAdapters | null>(null);

/** The device features that the entry point passed to the app. */
export function useAdapters(): PlatformAdapters {
  const adapters = useContext(AdaptersContext);
  if (!adapters) throw new Error('useAdapters requires an AdaptersContext ancestor');
  return adapters;
}
