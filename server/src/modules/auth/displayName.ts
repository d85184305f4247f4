import { eq, sql, type SQL } from 'drizzle-orm';
import type { PgColumn } from 'drizzle-orm/pg-core';

import { users } from '../../database/schema/security.js';

/** Returns a scalar subquery for the display name of the user in `usernameColumn`. */
export function selectDisplayName(usernameColumn: PgColumn): SQL<string | null> {
  return sql`(select ${users.displayName} from ${users} where ${eq(users.username, usernameColumn)})`;
}
