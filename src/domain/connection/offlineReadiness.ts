const STALE_AFTER_MS = 14 * 24 * 60 * 60_000;

export type OfflineReadiness = 'notPrepared' | 'downloading' | 'ready' | 'stale';

interface DownloadStatus {
  /** When the chosen data sets last all completed. */
  lastDownloadAt: string | null;
  isDownloading: boolean;
}

export function getOfflineReadiness(
  { lastDownloadAt, isDownloading }: DownloadStatus,
  now: Date,
): OfflineReadiness {
  if (lastDownloadAt === null) return isDownloading ? 'downloading' : 'notPrepared';
  return now.getTime() - Date.parse(lastDownloadAt) > STALE_AFTER_MS ? 'stale' : 'ready';
}
