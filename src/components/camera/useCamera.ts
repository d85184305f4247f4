import { useIsFocused } from '@react-navigation/native';
import { useState } from 'react';

import { useAdapters } from '../../hooks/useAdapters';
import { usePermission } from '../../hooks/usePermission';

export interface Camera {
  /** Whether a camera view may be mounted. */
  isActive: boolean;
  problem: 'denied' | 'blocked' | 'unavailable' | null;
  /** Prompts again, opens the app's settings or restarts the camera, according to `problem`. */
  resolveProblem: () => unknown;
  reportError: () => void;
  isTorchOn: boolean;
  toggleTorch: () => void;
}

/** The permission, failure and torch state that the scanner and the photo camera share. */
export function useCamera(): Camera {
  const { permission, requestPermission } = usePermission(useAdapters().camera, true);
  const isFocused = useIsFocused();
  const [hasFailed, setHasFailed] = useState(false);
  const [isTorchOn, setIsTorchOn] = useState(false);

  function getProblem(): Camera['problem'] {
    if (permission === 'granted') return hasFailed ? 'unavailable' : null;
    return permission === 'undetermined' ? 'denied' : permission;
  }

  return {
    isActive: isFocused && permission === 'granted' && !hasFailed,
    problem: getProblem(),
    resolveProblem: permission === 'granted' ? () => setHasFailed(false) : requestPermission,
    reportError: () => setHasFailed(true),
    isTorchOn,
    toggleTorch: () => setIsTorchOn(!isTorchOn),
  };
}
