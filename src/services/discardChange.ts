import type { UserServices } from './createUserServices';
import { pauseRevertedTimer } from './workOrders/pauseRevertedTimer';

/** Discards a waiting change with its dependents and their uploads, and pauses a timer that it started. */
export async function discardChange(services: UserServices, localId: string): Promise<void> {
  const previousState = services.queueStore.getState();
  await services.uploader.discardChangeWithUploads(localId);
  await pauseRevertedTimer(services, previousState);
}
