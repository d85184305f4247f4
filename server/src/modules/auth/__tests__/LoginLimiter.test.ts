import { range } from 'es-toolkit';
import { beforeEach, expect, it, vi } from 'vitest';

import { database } from '../../../../test/testServer.js';
import { loginCounters } from '../../../database/schema/security.js';
import { ApiError } from '../../../http/errors.js';
import { LoginLimiter } from '../LoginLimiter.js';

const PLANT_ADDRESS = '192.0.2.1';
const limiter = new LoginLimiter(database.$client);

beforeEach(async () => {
  await database.delete(loginCounters);
});

function failLogin(username: string, address = PLANT_ADDRESS) {
  const refusal = new ApiError(401, 'invalidCredentials', 'Incorrect');
  return limiter
    .limitAttempt(username, address, () => Promise.reject(refusal))
    .catch((error: ApiError) => error.status);
}

function failLogins(
  count: number,
  fail: (index: number) => Promise<number> = () => failLogin('kim'),
) {
  return Promise.all(range(count).map(fail));
}

/** Signs in with the right password, through another instance's limiter. */
function logIn(username: string, address = PLANT_ADDRESS) {
  return new LoginLimiter(database.$client)
    .limitAttempt(username, address, () => Promise.resolve(200))
    .catch((error: ApiError) => error.status);
}

it('checks only 10 of many concurrent wrong passwords', async () => {
  const statuses = await failLogins(25);

  expect(statuses.filter((status) => status === 401)).toHaveLength(10);
});

it('refuses the right password on every instance after 10 failures', async () => {
  await failLogins(10);

  expect(await logIn('kim')).toBe(429);
});

it('admits the user again after 15 minutes', async () => {
  await failLogins(11);

  vi.spyOn(Date, 'now').mockReturnValue(Date.now() + 15 * 60_000);

  expect(await logIn('kim')).toBe(200);
});

it('forgets the failures after a sign-in', async () => {
  await failLogins(9);
  await logIn('kim');
  await failLogins(9);

  expect(await logIn('kim')).toBe(200);
});

it('admits a colleague behind the address of a user who keeps failing', async () => {
  await failLogins(301);

  expect(await logIn('lee')).toBe(200);
});

it('admits only users who have signed in from an address after 300 failures there', async () => {
  await logIn('kim');

  await failLogins(300, (index) => failLogin(`guess${index}`));

  expect([await logIn('kim'), await logIn('lee')]).toEqual([200, 429]);
});

it("admits a user only from the user's known addresses after 50 failures elsewhere", async () => {
  await logIn('kim');

  await failLogins(50, (index) => failLogin('kim', `203.0.113.${index}`));

  expect([await logIn('kim'), await logIn('kim', '198.51.100.7')]).toEqual([200, 429]);
});

it('does not count sign-ins as failures', async () => {
  for (const index of range(50)) await logIn('kim', `203.0.113.${index}`);

  expect(await logIn('kim')).toBe(200);
});
