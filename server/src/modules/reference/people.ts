import { z } from '@hono/zod-openapi';
import { and, eq } from 'drizzle-orm';

import { users } from '../../database/schema/security.js';
import type { UserContext } from '../auth/sessionUser.js';

export const personSchema = z
  .object({ username: z.string(), displayName: z.string(), craft: z.string().nullable() })
  .openapi('Person');

/** Returns the active users of the site. */
export async function loadPeople({
  database,
  user,
}: UserContext): Promise<z.infer<typeof personSchema>[]> {
  return database
    .select({ username: users.username, displayName: users.displayName, craft: users.craft })
    .from(users)
    .where(and(eq(users.siteId, user.siteId), eq(users.isDisabled, false)))
    .orderBy(users.displayName, users.username);
}
