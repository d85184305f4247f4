import type { CoreAdapters } from '../../src/platform/coreAdapters';
import { sendHttpRequest, type HttpRequest, type HttpResponse } from './http';
import type { Scheduler } from './Scheduler';

export const FAULT_TYPES = [
  'dropRequest',
  'dropResponse',
  'delayRequest',
  'delayResponse',
  'duplicateAtOnce',
  'duplicateLater',
  'failThenDeliver',
  'killThenDeliver',
  'deliverThenKill',
] as const;

export interface Fault {
  type: (typeof FAULT_TYPES)[number];
  delayStepCount: number;
}

interface LinkListeners {
  onFault(fault: Fault, request: HttpRequest): void;
  /** Receives every response that the server gives, whether or not the app does. */
  onExchange(request: HttpRequest, response: HttpResponse): Promise<void>;
  onKill(): Promise<void>;
}

interface Call {
  request: HttpRequest;
  respond(response: HttpResponse): void;
  fail(): void;
}

/** The path between one device and the server. */
export class NetworkLink {
  isCut = false;
  /** One entry for each of the next requests. `null` delivers that request normally. */
  faults: (Fault | null)[] = [];
  private killCount = 0;

  constructor(
    private readonly scheduler: Scheduler,
    private readonly listeners: LinkListeners,
  ) {}

  readonly fetch: CoreAdapters['fetch'] = (url, { method, headers, body, signal }) =>
    new Promise((resolve, reject) => {
      const fail = (): void => reject(new TypeError('Network request failed'));
      if (this.isCut || signal?.aborted) return fail();
      // Aborting ends the wait. It does not recall a request that has left the device.
      signal?.addEventListener('abort', fail);

      const killCountAtStart = this.killCount;
      const respond = (response: HttpResponse): void => {
        if (this.killCount === killCountAtStart)
          resolve(new Response(response.body || null, response));
      };
      const request = { url: new URL(url), method, headers, body } as HttpRequest;
      const fault = this.faults.shift();
      this.scheduler.addTask(async () =>
        fault
          ? this.injectFault(fault, { request, respond, fail })
          : respond(await this.deliverRequest(request)),
      );
    });

  private async injectFault(fault: Fault, { request, respond, fail }: Call): Promise<void> {
    const deliver = (): Promise<HttpResponse> => this.deliverRequest(request);
    const runLater = (task: () => Promise<unknown> | void): void =>
      this.scheduler.addDelayedTask(task, fault.delayStepCount);
    this.listeners.onFault(fault, request);

    switch (fault.type) {
      case 'dropRequest':
        return fail();
      case 'dropResponse':
        await deliver();
        return fail();
      case 'delayRequest':
        return runLater(async () => respond(await deliver()));
      case 'delayResponse': {
        const response = await deliver();
        return runLater(() => respond(response));
      }
      case 'duplicateAtOnce': {
        const responses = await Promise.all([sendHttpRequest(request), sendHttpRequest(request)]);
        for (const response of responses) await this.listeners.onExchange(request, response);
        return respond(responses[0]);
      }
      case 'duplicateLater':
        runLater(deliver);
        return respond(await deliver());
      case 'failThenDeliver':
        runLater(deliver);
        return fail();
      case 'killThenDeliver':
        runLater(deliver);
        return this.killApp();
      case 'deliverThenKill':
        await deliver();
        return this.killApp();
    }
  }

  private async deliverRequest(request: HttpRequest): Promise<HttpResponse> {
    const response = await sendHttpRequest(request);
    await this.listeners.onExchange(request, response);
    return response;
  }

  private killApp(): Promise<void> {
    this.killCount += 1;
    return this.listeners.onKill();
  }
}
