import { ConnectionError, hasStatus } from '../api/errors';
import type { SyncRecord } from '../api/types';

/** The app is Offline, and the record or its data set is not on the device. */
export class NotDownloadedError extends Error {
  override readonly name = 'NotDownloadedError';
}

/** The change would make the queue larger than one batch may be. */
export class QueueFullError extends Error {
  override readonly name = 'QueueFullError';
}

/** The change to edit or discard has been sent, and the server may have applied it. */
export class ChangeLockedError extends Error {
  override readonly name = 'ChangeLockedError';
}

/** The server refused a change that was sent at once. `message` is the server's text. */
export class ChangeRejectedError extends Error {
  override readonly name = 'ChangeRejectedError';

  constructor(
    readonly code: string,
    message: string,
    /** For a conflict, the record as the other user left it. */
    readonly currentRecord: SyncRecord | null,
  ) {
    super(message);
  }
}

export type ErrorCategory =
  'unreachable' | 'notDownloaded' | 'sessionExpired' | 'notPermitted' | 'notFound' | 'unexpected';

export function getErrorCategory(error: unknown): ErrorCategory {
  if (error instanceof ConnectionError) return 'unreachable';
  if (error instanceof NotDownloadedError) return 'notDownloaded';
  if (hasStatus(error, 401)) return 'sessionExpired';
  if (hasStatus(error, 403)) return 'notPermitted';
  return hasStatus(error, 404) ? 'notFound' : 'unexpected';
}
