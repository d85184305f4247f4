import { eq, sql } from 'drizzle-orm';
import { uniq } from 'es-toolkit';
import { z } from 'zod';

import type { Database } from '../../database/client.js';
import { insertRows, isAnyOf } from '../../database/queries.js';
import { sessions, userGroups, users } from '../../database/schema/security.js';
import { createTextSchema } from '../../http/schemas.js';
import { hashPassword } from '../auth/service.js';
import { InputError, parseInput } from './errors.js';
import { listGroups, resolveGroup } from './groups.js';
import { nameSchema, newPasswordSchema, usernameSchema } from './schemas.js';
import { getSite } from './sites.js';

export type UserAccount = Pick<
  typeof users.$inferSelect,
  'username' | 'displayName' | 'siteId' | 'craft' | 'isDisabled' | 'mustChangePassword'
> & { hasPassword: boolean; groups: string[] };

const settingsSchema = z.object({
  displayName: nameSchema,
  craft: createTextSchema(100)
    .trim()
    .transform((craft) => craft || null)
    .nullish(),
  isDisabled: z.boolean().optional(),
  groups: z.array(z.string()),
});
export type UserSettings = z.input<typeof settingsSchema>;

/** The sorted group IDs of a row of `users`. */
export const userGroupIds = sql<string[]>`array(
  select ${userGroups.groupId} from ${userGroups} where ${eq(userGroups.userId, users.id)} order by 1)`;

export function listUsers(database: Database, siteId?: string): Promise<UserAccount[]> {
  return database
    .select({
      username: users.username,
      displayName: users.displayName,
      siteId: users.siteId,
      craft: users.craft,
      isDisabled: users.isDisabled,
      mustChangePassword: users.mustChangePassword,
      hasPassword: sql<boolean>`${users.passwordHash} is not null`,
      groups: userGroupIds,
    })
    .from(users)
    .where(siteId ? eq(users.siteId, siteId) : undefined)
    .orderBy(users.siteId, users.username);
}

export async function getUser(
  database: Database,
  username: string,
): Promise<typeof users.$inferSelect> {
  const [user] = await database
    .select()
    .from(users)
    .where(eq(users.username, username.trim().toLowerCase()));
  if (!user) throw new InputError(`Unknown user "${username}". "users list" shows the users.`);
  return user;
}

/** Makes each of `members` a member of exactly its `groups`. */
export async function replaceGroups(
  database: Database,
  members: { id: string; groups: string[] }[],
): Promise<void> {
  const allGroups = await listGroups(database);
  const memberships = members.flatMap(({ id, groups }) => {
    const groupIds = groups.map((groupId) => resolveGroup(allGroups, groupId).groupId);
    return uniq(groupIds).map((groupId) => ({ userId: id, groupId }));
  });
  const userIds = members.map(({ id }) => id);
  await database.delete(userGroups).where(isAnyOf(userGroups.userId, userIds));
  await insertRows(database, userGroups, memberships);
}

export async function revokeTokens(database: Database, userIds: string[]): Promise<void> {
  await database.delete(sessions).where(isAnyOf(sessions.userId, userIds));
}

/** Creates a user who can be assigned work, and who can sign in after `setPassword`. */
export async function createUser(
  database: Database,
  input: UserSettings & { username: string; siteId: string },
): Promise<void> {
  const schema = settingsSchema.extend({ username: usernameSchema });
  const { groups, ...values } = parseInput(schema, input);
  const { siteId } = await getSite(database, input.siteId);
  const [user] = await database
    .insert(users)
    .values({ ...values, siteId })
    .onConflictDoNothing()
    .returning();
  if (!user) {
    throw new InputError(`User "${values.username}" already exists, at this site or another.`);
  }
  await replaceGroups(database, [{ id: user.id, groups }]);
}

/** Changes the given settings. Disabling a user revokes the user's tokens. */
export async function updateUser(
  database: Database,
  username: string,
  settings: Partial<UserSettings>,
): Promise<void> {
  const { id, displayName } = await getUser(database, username);
  const { groups, ...values } = parseInput(settingsSchema.partial(), settings);
  await database
    .update(users)
    .set({ ...values, displayName: values.displayName ?? displayName })
    .where(eq(users.id, id));
  if (groups) await replaceGroups(database, [{ id, groups }]);
  if (values.isDisabled) await revokeTokens(database, [id]);
}

/** Replaces the user's password and revokes the user's tokens. */
export async function setPassword(
  database: Database,
  username: string,
  { password, mustChangePassword }: { password: string; mustChangePassword: boolean },
): Promise<void> {
  const { id } = await getUser(database, username);
  const passwordHash = await hashPassword(parseInput(newPasswordSchema, password));
  await database.update(users).set({ passwordHash, mustChangePassword }).where(eq(users.id, id));
  await revokeTokens(database, [id]);
}
