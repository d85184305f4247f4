import { useCallback } from 'react';
import { useStore } from 'zustand';

import { useUserServices } from './useServices';

/**
 * A JSON value in the user's database, for what must survive a restart: a filter, a timer, work in
 * progress. Its shape is a stored format. `null` means that there is none.
 */
export function useStoredValue<Value>(
  key: string,
): [value: Value | null, setValue: (value: Value | null) => Promise<void>] {
  const { storedValues } = useUserServices();
  const value = useStore(storedValues.store, () => storedValues.getValue<Value>(key));
  const setValue = useCallback(
    (nextValue: Value | null) => storedValues.setValue(key, nextValue),
    [storedValues, key],
  );
  return [value, setValue];
}
