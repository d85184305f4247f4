import { pull } from 'es-toolkit';
import { useCallback, useEffect, useId } from 'react';

/** The mounted scanner inputs, in mount order. A device has one keyboard, so this is global. */
const mountedIds: string[] = [];

/** Registers a scanner input, and returns a function that tells if it is the latest one mounted. */
export function useScannerStack(): () => boolean {
  const id = useId();

  useEffect(() => {
    mountedIds.push(id);
    return () => {
      pull(mountedIds, [id]);
    };
  }, [id]);

  return useCallback(() => mountedIds.at(-1) === id, [id]);
}
