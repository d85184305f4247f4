import type { PermissionResponse } from 'expo';

import type { PermissionState } from '../serviceAdapters';

export function toPermissionState(response: PermissionResponse): PermissionState {
  if (response.granted) return 'granted';
  if (!response.canAskAgain) return 'blocked';
  return response.status === 'undetermined' ? 'undetermined' : 'denied';
}
