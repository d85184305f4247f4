import { and, eq, getTableColumns, sql } from 'drizzle-orm';
import { z } from 'zod';

import type { Database } from '../../database/client.js';
import { insertRows, isAnyOf } from '../../database/queries.js';
import { startCenterPortlets } from '../../database/schema/portlets.js';
import { groupGrants, securityGroups, userGroups } from '../../database/schema/security.js';
import { GRANTS, type Grant } from '../auth/grants.js';
import { InputError, parseInput } from './errors.js';
import { identifierSchema, nameSchema } from './schemas.js';

export type Group = typeof securityGroups.$inferSelect & { grants: Grant[]; memberCount: number };

const settingsSchema = z.object({
  name: nameSchema,
  approvalLimit: z
    .string()
    .regex(/^(none|\d{1,12}(\.\d\d?)?)$/, 'Use an amount such as 5000 or 2500.50, or "none".')
    .transform((limit) => (limit === 'none' ? null : Number(limit)))
    .optional(),
});
export type GroupSettings = z.input<typeof settingsSchema>;

const grantSchema = z.enum(GRANTS, {
  error: ({ input }) => `Unknown grant "${String(input)}". The command "grants" lists them.`,
});

export function listGroups(database: Database): Promise<Group[]> {
  const grantsQuery = database
    .select({ grant: groupGrants.grant })
    .from(groupGrants)
    .where(eq(groupGrants.groupId, securityGroups.groupId))
    .orderBy(groupGrants.grant);
  return database
    .select({
      ...getTableColumns(securityGroups),
      grants: sql<Grant[]>`array${grantsQuery}`,
      memberCount: database.$count(userGroups, eq(userGroups.groupId, securityGroups.groupId)),
    })
    .from(securityGroups)
    .orderBy(securityGroups.groupId);
}

/** Returns the entry of `groups` whose ID is `groupId` in any letter case, or throws. */
export function resolveGroup(groups: Group[], groupId: string): Group {
  const group = groups.find((group) => group.groupId === groupId.toLowerCase());
  if (group) return group;
  const groupIds = groups.map((group) => group.groupId).join(', ');
  throw new InputError(`Unknown group "${groupId}". The groups are ${groupIds}.`);
}

export async function getGroup(database: Database, groupId: string): Promise<Group> {
  return resolveGroup(await listGroups(database), groupId);
}

function parseGrants(grants: string[]): Grant[] {
  return grants.map((grant) => parseInput(grantSchema, grant));
}

/** Adds `grants` to the group. Its members have them from their next request. */
export async function addGrants(
  database: Database,
  groupId: string,
  grants: string[],
): Promise<void> {
  const group = await getGroup(database, groupId);
  for (const grant of parseGrants(grants)) {
    await database
      .insert(groupGrants)
      .values({ groupId: group.groupId, grant })
      .onConflictDoNothing();
  }
}

export async function removeGrants(
  database: Database,
  groupId: string,
  grants: string[],
): Promise<void> {
  const group = await getGroup(database, groupId);
  const isRemoved = isAnyOf(groupGrants.grant, parseGrants(grants));
  await database.delete(groupGrants).where(and(eq(groupGrants.groupId, group.groupId), isRemoved));
}

/** With `copyFrom`, the group gets that group's grants and start center, and by default its approval limit. */
export async function createGroup(
  database: Database,
  groupId: string,
  { copyFrom, ...settings }: GroupSettings & { copyFrom?: string },
): Promise<void> {
  const schema = settingsSchema.extend({ groupId: identifierSchema.toLowerCase() });
  const source = copyFrom ? await getGroup(database, copyFrom) : undefined;
  const [group] = await database
    .insert(securityGroups)
    .values({
      approvalLimit: source?.approvalLimit,
      ...parseInput(schema, { ...settings, groupId }),
    })
    .onConflictDoNothing()
    .returning();
  if (!group) {
    throw new InputError(`Group "${groupId}" already exists. Change it with "groups update".`);
  }
  if (!source) return;
  await addGrants(database, group.groupId, source.grants);
  await copyStartCenter(database, source.groupId, group.groupId);
}

async function copyStartCenter(
  database: Database,
  sourceGroupId: string,
  groupId: string,
): Promise<void> {
  const portlets = await database
    .select()
    .from(startCenterPortlets)
    .where(eq(startCenterPortlets.groupId, sourceGroupId));
  await insertRows(
    database,
    startCenterPortlets,
    portlets.map((portlet) => ({ ...portlet, groupId })),
  );
}

export async function updateGroup(
  database: Database,
  groupId: string,
  settings: Partial<GroupSettings>,
): Promise<void> {
  const group = await getGroup(database, groupId);
  await database
    .update(securityGroups)
    .set(parseInput(settingsSchema.partial(), settings))
    .where(eq(securityGroups.groupId, group.groupId));
}

export async function deleteGroup(database: Database, groupId: string): Promise<void> {
  const group = await getGroup(database, groupId);
  if (group.memberCount > 0) {
    throw new InputError(
      `Group "${groupId}" has members. Move them with "users update <username> --groups" first.`,
    );
  }
  await database.delete(securityGroups).where(eq(securityGroups.groupId, group.groupId));
}
