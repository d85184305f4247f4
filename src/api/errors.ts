/** The call got no usable answer: a network error, a timeout, a 5xx, or another service's body. */
export class ConnectionError extends Error {
  override readonly name = 'ConnectionError';
}

/** The server refused the call with a 4xx. `message` is the server's text and is fit to show. */
export class ApiError extends Error {
  override readonly name = 'ApiError';

  constructor(
    readonly status: number,
    readonly code: string,
    message: string,
  ) {
    super(message);
  }
}

export function hasStatus(error: unknown, ...statuses: number[]): error is ApiError {
  return error instanceof ApiError && statuses.includes(error.status);
}

export function getErrorMessage(error: unknown): string {
  return error instanceof Error ? error.message : String(error);
}
