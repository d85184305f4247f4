import { useConnection, useQueuedCount, useSendingCount } from '../../hooks/useConnectionStatus';

/** Whether a save would be sent at once, so that the server's answer reaches the form. */
export function useCanSendAtOnce(): boolean {
  const { mode, isReachable } = useConnection();
  const queuedCount = useQueuedCount();
  const sendingCount = useSendingCount();
  return mode === 'online' && isReachable && queuedCount <= sendingCount;
}
