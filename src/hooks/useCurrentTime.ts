import { useEffect, useState } from 'react';

import { useAdapters } from './useAdapters';

/** Renders the caller again every `intervalMs`, for a text that ages. */
export function useCurrentTime(intervalMs: number): Date {
  const { getCurrentTime } = useAdapters();
  const [currentTime, setCurrentTime] = useState(getCurrentTime);
  useEffect(() => {
    const timer = setInterval(() => setCurrentTime(getCurrentTime()), intervalMs);
    return () => clearInterval(timer);
  }, [getCurrentTime, intervalMs]);
  return currentTime;
}
