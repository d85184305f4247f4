import { isPlainObject } from 'es-toolkit/predicate/isPlainObject';
import createClient, { type Client } from 'openapi-fetch';

import { REQUEST_TIMEOUT_MS } from '../constants/config';
import type { CallOutcome } from '../domain/connection/connectionState';
import type { CoreAdapters } from '../platform/coreAdapters';
import { ApiError, ConnectionError, getErrorMessage } from './errors';
import type { paths } from './generated';

interface ApiClientOptions {
  serverUrl: string;
  fetch: CoreAdapters['fetch'];
  /** Runs before each call, and can reject to prevent it. */
  getToken?: () => Promise<string | null>;
  onOutcome?: (outcome: CallOutcome) => void;
  onUnauthorized?: (refusedToken: string | null) => void;
}

interface CallOptions {
  /** Replaces `REQUEST_TIMEOUT_MS`, and exempts the call from `abortOrdinaryCalls`. */
  timeoutMs?: number;
  signal?: AbortSignal;
  /** Statuses outside 2xx that are returned to the caller and not thrown. */
  expectedStatuses?: number[];
  /** Tells this API's answer from the JSON of another service at the same address. */
  isExpectedBody?: (body: Record<string, unknown>) => boolean;
  /** The same for an operation that leaves the body unparsed. */
  isExpectedText?: (text: string) => boolean;
  /** Sent in place of the operation's body, which `Request` cannot hold on the phone. */
  multipartBody?: FormData;
}

interface OperationResult {
  data?: unknown;
  error?: unknown;
  response: Response;
}

type Operation<Result> = (client: Client<paths>) => Promise<Result>;

/** Runs typed API operations with the bearer token and a timeout, and reports how each ended. */
export class ApiClient {
  private readonly pendingCalls = new Map<AbortController, CallOptions>();

  constructor(private readonly options: ApiClientOptions) {}

  /** Returns the body of a 2xx answer. Throws `ApiError` for a 4xx, else `ConnectionError`. */
  async fetchData<Result extends OperationResult>(
    operation: Operation<Result>,
    options: CallOptions = {},
  ): Promise<NonNullable<Result['data']>> {
    const { data } = await this.fetchResult(operation, options);
    return data as NonNullable<Result['data']>;
  }

  /** Like `fetchData`, for callers that need the headers or the body of an expected status. */
  async fetchResult<Result extends OperationResult>(
    operation: Operation<Result>,
    options: CallOptions = {},
  ): Promise<Result> {
    const token = (await this.options.getToken?.()) ?? null;
    const controller = new AbortController();
    const abortCall = (): void => controller.abort();
    const timeoutMs = options.timeoutMs ?? REQUEST_TIMEOUT_MS;
    let hasTimedOut = false;
    const timer = setTimeout(() => {
      hasTimedOut = true;
      abortCall();
    }, timeoutMs);
    if (options.signal?.aborted) abortCall();
    options.signal?.addEventListener('abort', abortCall);
    this.pendingCalls.set(controller, options);

    try {
      const result = await Promise.race([
        operation(this.createCallClient(token, controller.signal, options)),
        rejectOnAbort(controller.signal),
      ]);
      validateResult(result, options);
      this.options.onOutcome?.('callAnswered');
      return result;
    } catch (error) {
      if (error instanceof ApiError) {
        if (error.status === 401) this.options.onUnauthorized?.(token);
        this.options.onOutcome?.('callAnswered');
        throw error;
      }
      if (hasTimedOut) {
        this.options.onOutcome?.('callTimedOut');
        throw new ConnectionError(`No response within ${Math.round(timeoutMs / 1000)} s`);
      }
      // expo/fetch reports an abort as a generic error, so the signal tells the two apart.
      if (controller.signal.aborted) throw new ConnectionError('Request cancelled');
      this.options.onOutcome?.('callFailed');
      throw new ConnectionError(getErrorMessage(error), { cause: error });
    } finally {
      clearTimeout(timer);
      options.signal?.removeEventListener('abort', abortCall);
      this.pendingCalls.delete(controller);
    }
  }

  /** Leaves bulk transfers running: on a slow link they can be the reason that probes time out. */
  abortOrdinaryCalls(): void {
    for (const [controller, { timeoutMs }] of this.pendingCalls) {
      if (timeoutMs === undefined) controller.abort();
    }
  }

  abortAllCalls(): void {
    for (const controller of this.pendingCalls.keys()) controller.abort();
  }

  private createCallClient(
    token: string | null,
    signal: AbortSignal,
    { multipartBody }: CallOptions,
  ): Client<paths> {
    const { serverUrl, fetch } = this.options;
    return createClient<paths>({
      baseUrl: serverUrl,
      headers: token ? { Authorization: `Bearer ${token}` } : {},
      fetch: async (request) => {
        if (multipartBody) request.headers.delete('Content-Type');
        return fetch(request.url, {
          method: request.method,
          headers: Object.fromEntries(request.headers.entries()),
          body: multipartBody ?? ((await request.text()) || undefined),
          signal,
        });
      },
    });
  }
}

/** On Android, expo/fetch never settles the read of a complete body that follows an abort. */
function rejectOnAbort(signal: AbortSignal): Promise<never> {
  return new Promise((_resolve, reject) => {
    signal.addEventListener('abort', () => reject(new Error('Request aborted')));
  });
}

function validateResult({ data, error, response }: OperationResult, options: CallOptions): void {
  const { status } = response;
  const body = data ?? error;

  if (response.ok || options.expectedStatuses?.includes(status)) {
    const isHtml = response.headers.get('Content-Type')?.includes('text/html');
    const isBodyMissing = status === 200 && body === undefined;
    const isForeign =
      options.isExpectedBody && !(isPlainObject(body) && options.isExpectedBody(body));
    const isForeignText = options.isExpectedText?.(String(body)) === false;
    if (!isHtml && !isBodyMissing && !isForeign && !isForeignText) return;
  } else if (isPlainObject(body) && typeof body.code === 'string') {
    if (status < 500) throw new ApiError(status, body.code, String(body.message));
    throw new Error(`HTTP ${status}: ${body.message}`);
  }
  throw new Error(`HTTP ${status} response is not from a Keyway server`);
}
