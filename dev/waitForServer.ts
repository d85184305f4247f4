import { delay } from 'es-toolkit';

const POLL_INTERVAL_MS = 50;

/** Resolves with `true` once `url` answers, or with `false` once `hasExited` returns true. */
export async function waitForServer(url: string, hasExited: () => boolean): Promise<boolean> {
  while (!hasExited()) {
    const response = await fetch(url).catch(() => undefined);
    await response?.body?.cancel();
    if (response?.ok) return true;
    await delay(POLL_INTERVAL_MS);
  }
  return false;
}
