import { noop } from 'es-toolkit/function/noop';
import { create } from 'zustand';

/** Tells if this tab holds the lock. The browser lets only one tab open the SQLite files. */
export const useTabLock = create(() => ({ hasLock: false }));

// The callback's promise never settles, so the lock is held until the tab closes.
void navigator.locks.request('keyway-preview', () => {
  useTabLock.setState({ hasLock: true });
  return new Promise(noop);
});
