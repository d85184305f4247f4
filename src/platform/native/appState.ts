import { AppState, type AppStateStatus } from 'react-native';

import type { AppStateAdapter } from '../coreAdapters';

// iOS reports `inactive` during launch and under a system prompt, while the app is still visible.
function isVisible(status: AppStateStatus): boolean {
  return status !== 'background';
}

export const appState: AppStateAdapter = {
  isForeground: () => isVisible(AppState.currentState),
  subscribe(listener) {
    let isForeground = isVisible(AppState.currentState);
    const subscription = AppState.addEventListener('change', (status) => {
      if (isVisible(status) === isForeground) return;
      isForeground = isVisible(status);
      listener(isForeground);
    });
    return () => subscription.remove();
  },
};
