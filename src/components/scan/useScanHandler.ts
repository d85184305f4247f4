import { Mutex } from 'async-mutex';
import { useLayoutEffect, useRef, useState } from 'react';

import { normalizeCode } from '../../domain/scan/codes';
import { useAdapters } from '../../hooks/useAdapters';

/** How long a code must be out of the camera's view before it counts as a new scan. */
const REPEAT_INTERVAL_MS = 1_500;

/** Receives a trimmed code. While a returned promise is pending, the next scan waits. */
export type ScanListener = (code: string) => unknown;

export interface ScanHandler {
  /** For a typed or hardware-scanned code. Each is deliberate, so it waits for its turn. */
  submitCode: (code: string) => void;
  /** For a camera frame, which repeats for as long as the label is in view. */
  submitFrame: (code: string) => void;
  /** The code that `onScan` is handling. */
  activeCode: string | null;
}

/** Turns any number of callbacks for one scan into one call of `onScan`. */
export function useScanHandler(onScan: ScanListener): ScanHandler {
  const { haptics } = useAdapters();
  const [activeCode, setActiveCode] = useState<string | null>(null);
  const [mutex] = useState(() => new Mutex());
  const pendingCodes = useRef(new Set<string>());
  const lastSeenMsByCode = useRef(new Map<string, number>());
  // A scan that waited must see the state that the scan before it left.
  const latestListener = useRef(onScan);
  useLayoutEffect(() => {
    latestListener.current = onScan;
  });

  function submitCode(code: string): void {
    const key = normalizeCode(code);
    if (key === '' || pendingCodes.current.has(key)) return;
    pendingCodes.current.add(key);
    haptics.playFeedback('impact');
    void mutex.runExclusive(async () => {
      setActiveCode(code.trim());
      try {
        await latestListener.current(code.trim());
      } finally {
        pendingCodes.current.delete(key);
        lastSeenMsByCode.current.set(key, performance.now());
        setActiveCode(null);
      }
    });
  }

  function submitFrame(code: string): void {
    const key = normalizeCode(code);
    const lastSeenMs = lastSeenMsByCode.current.get(key) ?? -Infinity;
    if (performance.now() - lastSeenMs < REPEAT_INTERVAL_MS) {
      lastSeenMsByCode.current.set(key, performance.now());
    } else if (pendingCodes.current.size === 0) {
      submitCode(code);
    }
  }

  return { submitCode, submitFrame, activeCode };
}
