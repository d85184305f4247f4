import { eq } from 'drizzle-orm';
import { range } from 'es-toolkit';
import { describe, expect, it } from 'vitest';

import { createUser, testSite } from '../../../../test/factories.js';
import { waitForBlockedQueries } from '../../../../test/locks.js';
import { database, getJson, postJson } from '../../../../test/testServer.js';
import { sessions } from '../../../database/schema/security.js';
import { setPassword } from '../../administration/users.js';
import { GRANTS } from '../grants.js';
import { hashPassword } from '../service.js';

const PASSWORD = 'correct horse';
const NEW_PASSWORD = 'battery staple';

async function createAccount(values = {}) {
  return createUser('technician', { passwordHash: await hashPassword(PASSWORD), ...values });
}

function postLogin(username: string, password = PASSWORD) {
  return postJson(null, '/auth/login', { username, password });
}

describe('login', () => {
  it('returns a token for the same profile as /auth/session', async () => {
    const { id, username } = await createAccount();

    const { token, mustChangePassword, ...profile } = (await postLogin(username)).body;

    expect(mustChangePassword).toBe(false);
    expect(profile).toMatchObject({ siteId: testSite.siteId, user: { id, username } });
    expect((await getJson({ token }, '/auth/session')).body).toEqual(profile);
  });

  it('ignores letter case and spaces around the username', async () => {
    await createAccount({ username: 'robin' });

    expect((await postLogin(' Robin ')).status).toBe(200);
  });

  it('gives an unknown user and a wrong password the same answer', async () => {
    const { username } = await createAccount();
    const expected = {
      status: 401,
      body: { code: 'invalidCredentials', message: 'Incorrect username or password.' },
    };

    expect(await postLogin(username, 'wrong')).toMatchObject(expected);
    expect(await postLogin('nobody')).toMatchObject(expected);
  });

  it.each([{ isDisabled: true }, { passwordHash: null }])(
    'refuses a user with %o',
    async (values) => {
      const { username } = await createAccount(values);

      expect((await postLogin(username)).body.code).toBe('invalidCredentials');
    },
  );

  it('says when to try again after 10 failures, for an unknown user too', async () => {
    await Promise.all(range(10).map(() => postLogin('stranger')));

    const { status, body, headers } = await postLogin('stranger');

    expect([status, body.message]).toEqual([
      429,
      'Too many failed attempts. Try again in 15 minutes.',
    ]);
    expect(Number(headers.get('Retry-After'))).toBeGreaterThan(14 * 60);
  });

  it('gives no token for a password that is reset during the login', async () => {
    const { username } = await createAccount();

    const { login } = await database.transaction(async (transaction) => {
      await setPassword(transaction, username, {
        password: NEW_PASSWORD,
        mustChangePassword: true,
      });
      const pendingLogin = postLogin(username);
      await waitForBlockedQueries(1);
      return { login: pendingLogin };
    });

    expect((await login).status).toBe(401);
  });

  it('hashes passwords with Argon2id', async () => {
    expect(await hashPassword(PASSWORD)).toMatch(/^\$argon2id\$/);
  });
});

describe('a password change', () => {
  function postChange(client: { token: string }, values = {}) {
    const change = { currentPassword: PASSWORD, newPassword: NEW_PASSWORD, ...values };
    return postJson(client, '/auth/password', change);
  }

  it('replaces the password', async () => {
    const account = await createAccount();

    await postChange(account);

    expect((await postLogin(account.username, PASSWORD)).status).toBe(401);
    expect((await postLogin(account.username, NEW_PASSWORD)).status).toBe(200);
  });

  it('revokes every token but the one that it returns', async () => {
    const account = await createAccount();
    const otherDevice = (await postLogin(account.username)).body;

    const session = (await postChange(account)).body;

    expect((await getJson(account, '/auth/session')).status).toBe(401);
    expect((await getJson(otherDevice, '/auth/session')).status).toBe(401);
    expect((await getJson(session, '/auth/session')).status).toBe(200);
  });

  it('lifts the restriction of a temporary password', async () => {
    const { username } = await createAccount({ mustChangePassword: true });
    const temporarySession = (await postLogin(username)).body;

    const session = (await postChange(temporarySession)).body;

    expect([temporarySession.mustChangePassword, session.mustChangePassword]).toEqual([
      true,
      false,
    ]);
    expect((await getJson(session, '/workorders')).status).toBe(200);
  });

  it.each([
    [{ currentPassword: 'wrong' }, 'incorrectPassword'],
    [{ newPassword: PASSWORD }, 'passwordUnchanged'],
    [{ newPassword: 'too short' }, 'invalidRequest'],
  ])('refuses %o with %s, and keeps the session', async (values, expectedCode) => {
    const account = await createAccount();

    expect((await postChange(account, values)).body.code).toBe(expectedCode);
    expect((await getJson(account, '/auth/session')).status).toBe(200);
  });

  it('is limited like a login', async () => {
    const account = await createAccount();
    await Promise.all(range(10).map(() => postChange(account, { currentPassword: 'wrong' })));

    expect((await postChange(account)).status).toBe(429);
  });
});

describe('a token', () => {
  it('is not stored in plain text', async () => {
    const { id, token } = await createUser('technician');

    const rows = await database.select().from(sessions).where(eq(sessions.userId, id));

    expect(rows).toHaveLength(1);
    expect(JSON.stringify(rows)).not.toContain(token);
  });

  it('is required', async () => {
    expect(await getJson(null, '/workorders')).toMatchObject({
      status: 401,
      body: { code: 'unauthorized' },
    });
  });

  it('is refused after logout', async () => {
    const technician = await createUser('technician');

    await postJson(technician, '/auth/logout');

    expect((await getJson(technician, '/auth/session')).status).toBe(401);
  });

  it('is refused after it expires', async () => {
    const technician = await createUser('technician');

    await database
      .update(sessions)
      .set({ expiresAt: '2020-01-01T00:00:00Z' })
      .where(eq(sessions.userId, technician.id));

    expect((await getJson(technician, '/auth/session')).status).toBe(401);
  });

  it('is refused once its user is disabled', async () => {
    const technician = await createUser('technician', { isDisabled: true });

    expect((await getJson(technician, '/auth/session')).status).toBe(401);
  });
});

describe('the default security groups', () => {
  it.each([
    [
      ['technician'],
      ['workorders', 'inventory', 'assets', 'routes', 'requisitions', 'reports', 'map'],
    ],
    [['clerk'], ['inventory', 'requisitions', 'purchaseorders', 'reports']],
    [['auditor'], ['assets', 'audits', 'reports', 'map']],
    [
      ['clerk', 'auditor'],
      ['inventory', 'assets', 'audits', 'requisitions', 'purchaseorders', 'reports', 'map'],
    ],
  ])('give a member of %j these applications: %j', async (groupIds, expectedApps) => {
    const response = await getJson(await createUser(groupIds), '/auth/session');

    expect(response.body.securityApps).toEqual(expectedApps);
  });

  it('give a supervisor every grant', async () => {
    const response = await getJson(await createUser('supervisor'), '/auth/session');

    expect(response.body.grants).toEqual(GRANTS.toSorted());
  });
});
