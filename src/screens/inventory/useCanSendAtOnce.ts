import { useConnectionStatus } from '../../hooks/useConnectionStatus';

/** Whether a save would be sent at once, so that the server's answer reaches the form. */
export function useCanSendAtOnce(): boolean {
  const { mode, isReachable, queuedCount, sendingCount } = useConnectionStatus();
  return mode === 'online' && isReachable && queuedCount <= sendingCount;
}
