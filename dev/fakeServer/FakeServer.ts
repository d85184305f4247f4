import { randomUUID } from 'node:crypto';

import { mapValues } from 'es-toolkit/object/mapValues';

import type { Schemas, SessionProfile } from '../../src/api/types';
import { BatchProcessor, type Batch } from './BatchProcessor';
import { simulateFault, waitForAbort, type Fault } from './faults';
import { buildProfile, FAKE_PASSWORD } from './fixtures/profile';
import { buildReference } from './fixtures/workOrders';
import { FAKE_MODULES } from './modules';
import { offlineRoutes } from './offlineRoutes';
import { RecordTable } from './RecordTable';
import { createErrorResponse, createJsonResponse } from './responses';
import type { FakeRoutes } from './types';

export const FAKE_SERVER_URL = 'https://keyway.test';

interface FaultRule {
  fault: Fault;
  /** The method and path to affect, such as `POST /sync`. Default: every request. */
  request?: string;
  /** The number of requests to affect. Default: all, until `clearFaults`. */
  count?: number;
}

/** An in-memory server for the app's Jest tests. Pass its `fetch` to a `TestDevice`. */
export class FakeServer {
  readonly records = new RecordTable();
  readonly batches = new BatchProcessor(this.records);
  /** The method and path of every request, such as `GET /health`. */
  readonly requestLog: string[] = [];
  /** The users who can sign in, each with `password`. */
  profiles: SessionProfile[] = [buildProfile()];
  password = FAKE_PASSWORD;
  mustChangePassword = false;
  /** A test can replace any of these. */
  readonly routes: FakeRoutes = {
    ...offlineRoutes,
    'GET /auth/session': ({ profile }) => createJsonResponse(profile),
    'POST /auth/logout': () => new Response(null, { status: 204 }),
    'POST /auth/password': ({ body, profile }) =>
      this.handlePasswordChange(body as Schemas['PasswordChange'], profile),
    'POST /sync': ({ body, profile }) => this.batches.applyBatch(body as Batch, profile),
    'POST /sync/resolve': ({ body }) => this.batches.resolveBatch((body as Batch).batchId),
  };
  private readonly usernamesByToken = new Map<string, string>();
  private faultRules: FaultRule[] = [];
  private readonly heldResponses: (() => void)[] = [];

  constructor() {
    Object.assign(this.routes, ...FAKE_MODULES.map(({ routes }) => routes));
    this.records.putRecords('reference', buildReference());
  }

  readonly fetch = (url: string, init: RequestInit): Promise<Response> => {
    const request = `${init.method} ${new URL(url).pathname}`;
    this.requestLog.push(request);
    const fault = this.takeFault(request);
    const handleRequest = (): Promise<Response> => this.handleRequest(request, url, init);
    const waitForRelease = (): Promise<void> =>
      new Promise((resolve) => this.heldResponses.push(resolve));
    return Promise.race([
      waitForAbort(init.signal),
      fault ? simulateFault(fault, handleRequest, waitForRelease) : handleRequest(),
    ]);
  };

  injectFault(rule: FaultRule): void {
    this.faultRules.push({ ...rule });
  }

  clearFaults(): void {
    this.faultRules = [];
  }

  /** Delivers the responses that a `holdResponse` fault has kept back. */
  releaseResponses(): void {
    for (const releaseResponse of this.heldResponses.splice(0)) releaseResponse();
  }

  expireTokens(): void {
    this.usernamesByToken.clear();
  }

  countRequests(request: string): number {
    return this.requestLog.filter((loggedRequest) => loggedRequest === request).length;
  }

  private takeFault(request: string): Fault | undefined {
    const rule = this.faultRules.find(
      (candidate) => candidate.count !== 0 && (candidate.request ?? request) === request,
    );
    if (rule?.count) rule.count -= 1;
    return rule?.fault;
  }

  private async handleRequest(request: string, url: string, init: RequestInit): Promise<Response> {
    const body: unknown = typeof init.body === 'string' ? JSON.parse(init.body) : init.body;
    if (request === 'GET /health') {
      return createJsonResponse<Schemas['Health']>({ name: 'keyway', version: '1.0.0' });
    }
    if (request === 'POST /auth/login') return this.handleLogin(body as Record<string, string>);

    const headers = new Headers(init.headers);
    const token = headers.get('Authorization')?.replace('Bearer ', '') ?? '';
    const profile = this.findProfile(this.usernamesByToken.get(token));
    if (!profile) return createErrorResponse(401, 'unauthorized', 'Sign in again.');

    const query = Object.fromEntries(new URL(url).searchParams);
    for (const [routeName, handleRoute] of Object.entries(this.routes)) {
      const match = new RegExp(`^${routeName.replace(/\{(\w+)\}/g, '(?<$1>[^/]+)')}$`).exec(
        request,
      );
      if (!match) continue;
      const path = mapValues({ ...match.groups }, decodeURIComponent);
      return handleRoute({ query, path, headers, body, profile, records: this.records });
    }
    return createErrorResponse(404, 'notFound', `The fake server has no route for ${request}`);
  }

  private handleLogin({ username, password }: Record<string, string>): Response {
    const profile = this.findProfile(username);
    if (!profile || password !== this.password) {
      return createErrorResponse(401, 'invalidCredentials', 'Wrong username or password.');
    }
    return this.createSessionResponse(profile);
  }

  private handlePasswordChange(
    change: Schemas['PasswordChange'],
    profile: SessionProfile,
  ): Response {
    if (change.currentPassword !== this.password) {
      return createErrorResponse(422, 'incorrectPassword', 'Wrong password.');
    }
    this.password = change.newPassword;
    this.mustChangePassword = false;
    this.expireTokens();
    return this.createSessionResponse(profile);
  }

  private createSessionResponse(profile: SessionProfile): Response {
    const { mustChangePassword } = this;
    const token = randomUUID();
    this.usernamesByToken.set(token, profile.user.username);
    return createJsonResponse<Schemas['Session']>({ ...profile, token, mustChangePassword });
  }

  private findProfile(username: string | undefined): SessionProfile | undefined {
    return this.profiles.find(({ user }) => user.username === username);
  }
}
