import { useEffect, useEffectEvent } from 'react';

import { useDeviceConditions } from '../deviceConditions';

/** Reports the result of starting the simulated camera, as expo-camera does on mount. */
export function useCameraStart(onError: () => void, onReady?: () => void): void {
  const hasCamera = useDeviceConditions((conditions) => conditions.hasCamera);
  const reportResult = useEffectEvent((hasStarted: boolean) =>
    hasStarted ? onReady?.() : onError(),
  );
  useEffect(() => {
    reportResult(hasCamera);
  }, [hasCamera]);
}
