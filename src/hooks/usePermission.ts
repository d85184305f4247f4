import { useEffect, useState } from 'react';

import type { PermissionAdapter, PermissionState } from '../platform/serviceAdapters';
import { useAdapters } from './useAdapters';

export interface Permission {
  /** `null` until the system has answered. */
  permission: PermissionState | null;
  /** Shows the system prompt or, once the permission is blocked, the app's settings. */
  requestPermission: () => Promise<void>;
}

/** A device permission, read again on foreground. `shouldPrompt` asks a user who was never asked. */
export function usePermission(adapter: PermissionAdapter, shouldPrompt: boolean): Permission {
  const { appState, linking } = useAdapters();
  const [permission, setPermission] = useState<PermissionState | null>(null);

  useEffect(() => {
    void adapter
      .getPermission()
      .then((state) =>
        shouldPrompt && state === 'undetermined' ? adapter.requestPermission() : state,
      )
      .then(setPermission);
    return appState.subscribe((isForeground) => {
      if (isForeground) void adapter.getPermission().then(setPermission);
    });
  }, [adapter, appState, shouldPrompt]);

  async function requestPermission(): Promise<void> {
    if (permission === 'blocked') await linking.openAppSettings();
    else setPermission(await adapter.requestPermission());
  }

  return { permission, requestPermission };
}
