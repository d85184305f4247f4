import { createErrorResponse } from './responses';

export type Fault =
  'unreachable' | 'noResponse' | 'dropResponse' | 'holdResponse' | 'serverError' | 'captivePortal';

/** Rejects when `signal` aborts, as a `fetch` does that gets no answer. */
export function waitForAbort(signal: AbortSignal | null | undefined): Promise<never> {
  return new Promise((_resolve, reject) => {
    const rejectCall = (): void => reject(new Error('The operation was aborted'));
    if (signal?.aborted) rejectCall();
    signal?.addEventListener('abort', rejectCall);
  });
}

/** Only `dropResponse` and `holdResponse` let the request reach `handleRequest`. */
export async function simulateFault(
  fault: Fault,
  handleRequest: () => Promise<Response>,
  waitForRelease: () => Promise<void>,
): Promise<Response> {
  switch (fault) {
    case 'unreachable':
      throw new TypeError('Network request failed');
    case 'noResponse':
      return waitForAbort(null);
    case 'dropResponse':
      await handleRequest();
      throw new TypeError('Network connection was lost');
    case 'holdResponse': {
      const [response] = await Promise.all([handleRequest(), waitForRelease()]);
      return response;
    }
    case 'serverError':
      return createErrorResponse(500, 'internalError', 'The server had a problem.');
    case 'captivePortal':
      return new Response('<html>Accept the Wi-Fi terms</html>', {
        headers: { 'Content-Type': 'text/html' },
      });
  }
}
