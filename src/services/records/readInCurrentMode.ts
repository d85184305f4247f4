import { getOfflineReadiness } from '../../domain/connection/offlineReadiness';
import type { UserServices } from '../createUserServices';
import type { ReadOrigin } from './queryCache';

/** For a read in an event handler. Online, downloaded data answers if the server does not. */
export async function readInCurrentMode<Data>(
  { connectionStore, offlineDataStore, adapters }: UserServices,
  read: (origin: ReadOrigin) => Promise<Data>,
): Promise<Data> {
  if (connectionStore.getState().mode === 'offline') return read('local');
  try {
    return await read('server');
  } catch (error) {
    const readiness = getOfflineReadiness(offlineDataStore.getState(), adapters.getCurrentTime());
    if (readiness !== 'ready') throw error;
    return read('local');
  }
}
