import type { PermissionAdapter } from '../../../src/platform/serviceAdapters';
import { useDeviceConditions } from '../deviceConditions';

/** The simulated user allows the first prompt, and repeats an earlier refusal. */
export function createPermissionAdapter(
  condition: 'cameraPermission' | 'locationPermission',
): PermissionAdapter {
  const { getState, setState } = useDeviceConditions;
  return {
    getPermission: async () => getState()[condition],
    async requestPermission() {
      if (getState()[condition] === 'undetermined') setState({ [condition]: 'granted' });
      return getState()[condition];
    },
  };
}
