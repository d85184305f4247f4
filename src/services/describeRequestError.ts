import { ApiError, ConnectionError } from '../api/errors';

/** Returns the server's text for a refusal. Any error but a failed call comes from the device. */
export function describeRequestError(
  error: unknown,
  messages: { connection: string; device: string },
): string {
  if (error instanceof ApiError) return error.message;
  return error instanceof ConnectionError ? messages.connection : messages.device;
}
