import { randomBytes } from 'node:crypto';

import { hash, verify } from '@node-rs/argon2';
import { addDays } from 'date-fns';
import { and, eq, lt, sql } from 'drizzle-orm';
import { pick } from 'es-toolkit';

import type { Database } from '../../database/client.js';
import { sessions, users } from '../../database/schema/security.js';
import { hashText } from '../../hash.js';
import { ApiError } from '../../http/errors.js';
import { hasGrant, SECURITY_APPS } from './grants.js';
import type { Credentials, Session, SessionProfile } from './schemas.js';
import { getSessionUser, type SessionUser, type UserContext } from './sessionUser.js';

const SESSION_LIFETIME_DAYS = 30;
const TOKEN_BYTE_COUNT = 32;

/** Hashes with Argon2id, the library's default algorithm. */
export function hashPassword(password: string): Promise<string> {
  return hash(password);
}

async function verifyPassword(password: string, passwordHash?: string | null): Promise<boolean> {
  if (passwordHash) return verify(passwordHash, password);
  // Takes as long as a verification, so the response time does not reveal which usernames exist.
  await hashPassword(password);
  return false;
}

/** Returns a new bearer token for `userId`. Only its hash is stored. */
export async function createSession(database: Database, userId: string): Promise<string> {
  const token = randomBytes(TOKEN_BYTE_COUNT).toString('base64url');
  const expiresAt = addDays(new Date(), SESSION_LIFETIME_DAYS).toISOString();
  await database
    .delete(sessions)
    .where(and(eq(sessions.userId, userId), lt(sessions.expiresAt, sql`now()`)));
  await database.insert(sessions).values({ tokenHash: hashText(token), userId, expiresAt });
  return token;
}

export function buildSessionProfile(user: SessionUser): SessionProfile {
  return {
    expiresAt: user.session.expiresAt,
    securityApps: SECURITY_APPS.filter((app) => hasGrant(user, `${app}.read`)),
    siteId: user.siteId,
    user: pick(user, ['id', 'username', 'displayName']),
    site: user.site,
    grants: user.grants,
  };
}

export async function logIn(
  database: Database,
  { username, password }: Credentials,
): Promise<Session> {
  const [account] = await database
    .select({ id: users.id, passwordHash: users.passwordHash })
    .from(users)
    .where(and(eq(users.username, username), eq(users.isDisabled, false)));
  const isPasswordValid = await verifyPassword(password, account?.passwordHash);
  if (!account || !isPasswordValid) {
    throw new ApiError(401, 'invalidCredentials', 'Incorrect username or password.');
  }
  const token = await createSession(database, account.id);
  return { token, ...buildSessionProfile(await getSessionUser(database, token)) };
}

export async function logOut({ database, user }: UserContext): Promise<void> {
  await database.delete(sessions).where(eq(sessions.tokenHash, user.session.tokenHash));
}
