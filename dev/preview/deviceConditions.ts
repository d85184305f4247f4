import { create } from 'zustand';
import { persist } from 'zustand/middleware';

import type { PermissionState } from '../../src/platform/serviceAdapters';

/** The state of the simulated device. It survives a reload, as it would an app restart. */
export interface DeviceConditions {
  hasNetwork: boolean;
  hasCamera: boolean;
  hasGpsFix: boolean;
  hasMailAccount: boolean;
  /** Read once, when the app starts. */
  hasMapKey: boolean;
  hasFreeStorage: boolean;
  /** Sets the system's text size to 150%. */
  hasLargeText: boolean;
  cameraPermission: PermissionState;
  locationPermission: PermissionState;
}

declare global {
  interface Window {
    /** Lets end-to-end tests do what the preview menu does. */
    setDeviceConditions: (conditions: Partial<DeviceConditions>) => void;
  }
}

export const useDeviceConditions = create(
  persist<DeviceConditions>(
    () => ({
      hasNetwork: true,
      hasCamera: true,
      hasGpsFix: true,
      hasMailAccount: true,
      hasMapKey: true,
      hasFreeStorage: true,
      hasLargeText: false,
      cameraPermission: 'granted',
      locationPermission: 'granted',
    }),
    { name: 'preview.deviceConditions' },
  ),
);

window.setDeviceConditions = useDeviceConditions.setState;
