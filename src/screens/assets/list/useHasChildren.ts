import { useStore } from 'zustand';

import type { LocationSummary } from '../../../domain/assets/types';
import { useUserServices } from '../../../hooks/useServices';

/** `childCount` does not include a sublocation whose move is still in the queue. */
export function useHasChildren({ location, childCount }: LocationSummary): boolean {
  return useStore(
    useUserServices().queueStore,
    ({ pendingRecords }) =>
      childCount > 0 ||
      [...pendingRecords.values()].some(
        ({ type, data }) => type === 'location' && data.parentLocation === location,
      ),
  );
}
