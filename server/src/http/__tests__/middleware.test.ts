import { sql } from 'drizzle-orm';
import { describe, expect, it } from 'vitest';

import { createUser } from '../../../test/factories.js';
import { database, mediaDirectory } from '../../../test/testServer.js';
import { createApp } from '../../app.js';
import type { Config } from '../../config.js';
import { hashPassword } from '../../modules/auth/service.js';
import { createLogger } from '../logging.js';

const PEER = { incoming: { socket: { remoteAddress: '192.0.2.1' } } };
const PORTAL_ORIGIN = 'https://portal.example.com';

function createLoggedApp(config: Partial<Config> = {}) {
  const logEntries: Record<string, unknown>[] = [];
  const logger = createLogger('info', { write: (line) => logEntries.push(JSON.parse(line)) });
  const app = createApp({ database, logger, mediaDirectory }, config);
  const sendRequest = async (path: string, headers = {}, json?: object) =>
    app.request(
      path,
      {
        method: json ? 'POST' : 'GET',
        headers: { 'Content-Type': 'application/json', ...headers },
        body: JSON.stringify(json),
      },
      PEER,
    );
  return { sendRequest, logEntries };
}

describe('the request log', () => {
  it('has one entry per request, with the ID of its response', async () => {
    const { token, username } = await createUser('technician');
    const { sendRequest, logEntries } = createLoggedApp();

    const response = await sendRequest('/workorders?search=pump', {
      Authorization: `Bearer ${token}`,
    });

    const requestId = response.headers.get('X-Request-Id');
    expect(logEntries).toMatchObject([
      { level: 'info', requestId, method: 'GET', path: '/workorders', status: 200, username },
    ]);
  });

  it('leaves out successful health checks', async () => {
    const { sendRequest, logEntries } = createLoggedApp();

    await sendRequest('/health');

    expect(logEntries).toEqual([]);
  });

  it('holds no password, hash or token, even when a query that has one fails', async () => {
    const passwordHash = await hashPassword('old secret');
    const { token } = await createUser('technician', { passwordHash, craft: 'Locked' });
    await database.execute(sql`alter table users add check (craft <> 'Locked') not valid`);
    const { sendRequest, logEntries } = createLoggedApp();

    await sendRequest(
      '/auth/password',
      { Authorization: `Bearer ${token}`, 'X-Request-Id': 'proxy-17' },
      { currentPassword: 'old secret', newPassword: 'new secret' },
    );

    expect(logEntries[0]).toMatchObject({ level: 'error', requestId: 'proxy-17' });
    expect(JSON.stringify(logEntries)).not.toMatch(new RegExp(`(old|new) secret|argon2|${token}`));
  });

  it.each([
    [0, '192.0.2.1'],
    [1, '203.0.113.9'],
    [2, '198.51.100.7'],
    [3, '192.0.2.1'],
  ])('takes the client behind %i trusted proxies to be %s', async (trustedProxyCount, expected) => {
    const { sendRequest, logEntries } = createLoggedApp({ trustedProxyCount });

    await sendRequest('/workorders', { 'X-Forwarded-For': '198.51.100.7, 203.0.113.9' });

    expect(logEntries).toMatchObject([{ clientAddress: expected }]);
  });
});

it.each(['/health', '/workorders', '/missing'])('sends security headers for %s', async (path) => {
  const response = await createLoggedApp().sendRequest(path);

  expect(Object.fromEntries(response.headers)).toMatchObject({
    'cache-control': 'no-store',
    'content-security-policy': "default-src 'none'; frame-ancestors 'none'",
    'strict-transport-security': expect.stringContaining('max-age='),
    'x-content-type-options': 'nosniff',
  });
});

it.each([
  [undefined, null],
  [['https://other.example.com'], null],
  [[PORTAL_ORIGIN], PORTAL_ORIGIN],
])('with the CORS origins %j, allows the origin %s', async (corsOrigins, expectedOrigin) => {
  const { sendRequest } = createLoggedApp({ corsOrigins });

  const response = await sendRequest('/health', { Origin: PORTAL_ORIGIN });

  expect(response.headers.get('Access-Control-Allow-Origin')).toBe(expectedOrigin);
});
