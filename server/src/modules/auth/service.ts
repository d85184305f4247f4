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
import type { LoginLimiter } from './LoginLimiter.js';
import type { Credentials, PasswordChange, Session, SessionProfile } from './schemas.js';
import { getSessionUser, type SessionUser, type UserContext } from './sessionUser.js';

const SESSION_LIFETIME_DAYS = 30;
const TOKEN_BYTE_COUNT = 32;

type Account = typeof users.$inferSelect;

interface LoginContext {
  database: Database;
  loginLimiter: LoginLimiter;
  clientAddress: string;
}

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

/** Returns the account of `credentials`, or throws `refusal`. Each refusal counts toward the limits. */
function verifyCredentials(
  { database, loginLimiter, clientAddress }: LoginContext,
  { username, password }: Credentials,
  refusal: ApiError,
): Promise<Account> {
  return loginLimiter.limitAttempt(username, clientAddress, async () => {
    const [account] = await database
      .select()
      .from(users)
      .where(and(eq(users.username, username), eq(users.isDisabled, false)));
    const isPasswordValid = await verifyPassword(password, account?.passwordHash);
    if (!account || !isPasswordValid) throw refusal;
    return account;
  });
}

/** Runs `run` with the account of `credentials` locked, so that a concurrent reset revokes its token. */
async function runWithAccount(
  context: LoginContext,
  credentials: Credentials,
  refusal: ApiError,
  run: (transaction: Database, userId: string) => Promise<Session>,
): Promise<Session> {
  const { id, passwordHash } = await verifyCredentials(context, credentials, refusal);
  return context.database.transaction(async (transaction) => {
    const [account] = await transaction
      .select()
      .from(users)
      .where(eq(users.id, id))
      .for('no key update');
    if (account?.passwordHash !== passwordHash || account.isDisabled) throw refusal;
    return run(transaction, id);
  });
}

async function startSession(database: Database, userId: string): Promise<Session> {
  const token = await createSession(database, userId);
  const user = await getSessionUser(database, token);
  return { token, mustChangePassword: user.mustChangePassword, ...buildSessionProfile(user) };
}

export function logIn(context: LoginContext, credentials: Credentials): Promise<Session> {
  const refusal = new ApiError(401, 'invalidCredentials', 'Incorrect username or password.');
  return runWithAccount(context, credentials, refusal, startSession);
}

/** Revokes every token of the user, and returns a new session for the caller. */
export function changePassword(
  context: LoginContext & UserContext,
  { currentPassword, newPassword }: PasswordChange,
): Promise<Session> {
  const credentials = { username: context.user.username, password: currentPassword };
  // Not a 401, which tells a client that its token has expired.
  const refusal = new ApiError(422, 'incorrectPassword', 'This is not your current password.');
  return runWithAccount(context, credentials, refusal, async (transaction, userId) => {
    if (newPassword === currentPassword) {
      throw new ApiError(
        422,
        'passwordUnchanged',
        'Choose a password other than your current one.',
      );
    }
    await transaction
      .update(users)
      .set({ passwordHash: await hashPassword(newPassword), mustChangePassword: false })
      .where(eq(users.id, userId));
    await transaction.delete(sessions).where(eq(sessions.userId, userId));
    return startSession(transaction, userId);
  });
}

export async function logOut({ database, user }: UserContext): Promise<void> {
  await database.delete(sessions).where(eq(sessions.tokenHash, user.session.tokenHash));
}
