import { useIsFocused } from '@react-navigation/native';
import { noop } from 'es-toolkit/function/noop';
import { delay } from 'es-toolkit/promise/delay';
import { useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';

import {
  calculateDistanceMeters,
  hasCoordinates,
  type OptionalPoint,
} from '../domain/position/distance';
import { formatDistance } from '../i18n/formatDistance';
import type { Coordinates, Position } from '../platform/serviceAdapters';
import { useAdapters } from './useAdapters';
import { usePermission, type Permission } from './usePermission';

const REFRESH_INTERVAL_MS = 15_000;
/** The user may have walked away from an older fix. */
const MAX_FIX_AGE_MS = 60_000;

interface Fix {
  position: Position;
  receivedAtMs: number;
}

/** Follows the position while the screen is focused and the permission is granted. */
function useLatestFix(shouldPrompt: boolean): Permission & { fix: Fix | null } {
  const { location, getCurrentTime } = useAdapters();
  const { permission, requestPermission } = usePermission(location, shouldPrompt);
  const [fix, setFix] = useState<Fix | null>(null);
  const isTracking = useIsFocused() && permission === 'granted';

  useEffect(() => {
    if (!isTracking) return;
    const controller = new AbortController();
    const { signal } = controller;

    function storeFix(position: Position | null): void {
      if (position && !signal.aborted)
        setFix({ position, receivedAtMs: getCurrentTime().getTime() });
    }

    // A read rejects while location services are off, and the next one tries again.
    async function trackPosition(): Promise<void> {
      await location.getLastKnownPosition(MAX_FIX_AGE_MS).then(storeFix, noop);
      while (!signal.aborted) {
        await location.getCurrentPosition().then(storeFix, noop);
        await delay(REFRESH_INTERVAL_MS, { signal }).catch(noop);
      }
    }

    void trackPosition();
    return () => controller.abort();
  }, [isTracking, location, getCurrentTime]);

  return { fix: permission === 'granted' ? fix : null, permission, requestPermission };
}

/**
 * Starts locating when the screen opens, and returns a synchronous function for the moment of
 * saving. Its result is `{ lat, lon }`, or `undefined` without permission or a recent fix.
 */
export function useGpsStamp(): () => Coordinates | undefined {
  const { getCurrentTime } = useAdapters();
  const { fix } = useLatestFix(true);
  return () => {
    if (!fix || getCurrentTime().getTime() - fix.receivedAtMs > MAX_FIX_AGE_MS) return undefined;
    return { lat: fix.position.lat, lon: fix.position.lon };
  };
}

interface OwnPosition extends Permission {
  position: Position | null;
  /** "240 m away", or `null` if either position is unknown. */
  describeDistance: (target: OptionalPoint) => string | null;
}

/** The device's position, for a map or a distance. It prompts for permission only if told to. */
export function useOwnPosition({ shouldPrompt = false } = {}): OwnPosition {
  const { t } = useTranslation();
  const { fix, ...permission } = useLatestFix(shouldPrompt);
  return {
    ...permission,
    position: fix?.position ?? null,
    describeDistance: (target) =>
      fix && hasCoordinates(target)
        ? formatDistance(calculateDistanceMeters(fix.position, target), t)
        : null,
  };
}
