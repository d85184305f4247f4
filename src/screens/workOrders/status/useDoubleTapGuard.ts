import { useEffect, useState } from 'react';

export const DOUBLE_TAP_INTERVAL_MS = 500;

/**
 * Returns `true` briefly after mounting. Disable with it a button that appears where the user has
 * just tapped, so that the second tap of a double tap does not press it.
 */
export function useDoubleTapGuard(): boolean {
  const [isGuarded, setIsGuarded] = useState(true);
  useEffect(() => {
    const timeout = setTimeout(() => setIsGuarded(false), DOUBLE_TAP_INTERVAL_MS);
    return () => clearTimeout(timeout);
  }, []);
  return isGuarded;
}
