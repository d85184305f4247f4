import { and, eq, getTableColumns, gt, sql } from 'drizzle-orm';

import type { Database } from '../../database/client.js';
import { selectJsonObject } from '../../database/jsonRows.js';
import { definePreparedQuery } from '../../database/preparedQuery.js';
import { groupGrants, sessions, sites, userGroups, users } from '../../database/schema/security.js';
import { calculateChecksum, hashText } from '../../hash.js';
import { ApiError } from '../../http/errors.js';
import type { Grant } from './grants.js';
import type { SessionProfile } from './schemas.js';

export interface SessionUser {
  id: string;
  username: string;
  displayName: string;
  siteId: string;
  site: SessionProfile['site'];
  grants: Grant[];
  mustChangePassword: boolean;
  session: { tokenHash: string; expiresAt: string };
  /** A hash of what a record's JSON depends on besides its own rows. Part of `recordVersion`. */
  versionSalt: number;
}

/** The first parameter of every service. A route handler passes `context.var`. */
export interface UserContext {
  database: Database;
  user: SessionUser;
}

const selectSessionUser = definePreparedQuery(['tokenHash'], (database, { tokenHash }) => {
  const grantsQuery = database
    .selectDistinct({ grant: groupGrants.grant })
    .from(userGroups)
    .innerJoin(groupGrants, eq(groupGrants.groupId, userGroups.groupId))
    .where(eq(userGroups.userId, users.id))
    .orderBy(groupGrants.grant);
  return database
    .select({
      user: selectJsonObject({
        id: users.id,
        username: users.username,
        displayName: users.displayName,
        siteId: users.siteId,
        site: selectJsonObject(getTableColumns(sites)),
        mustChangePassword: users.mustChangePassword,
        grants: sql<Grant[]>`array${grantsQuery}`,
        session: selectJsonObject({ tokenHash: sessions.tokenHash, expiresAt: sessions.expiresAt }),
      }),
    })
    .from(sessions)
    .innerJoin(users, and(eq(users.id, sessions.userId), eq(users.isDisabled, false)))
    .innerJoin(sites, eq(sites.siteId, users.siteId))
    .where(and(eq(sessions.tokenHash, tokenHash), gt(sessions.expiresAt, sql`now()`)));
});

/** Returns the user of `token`, or throws a 401 if the token is unknown, expired or revoked. */
export async function getSessionUser(database: Database, token: string): Promise<SessionUser> {
  const [row] = await selectSessionUser(database, { tokenHash: hashText(token) });
  if (!row) throw new ApiError(401, 'unauthorized', 'Your session has expired. Sign in again.');

  const { sharedVersion, ...site } = row.user.site;
  return {
    ...row.user,
    site,
    versionSalt: calculateChecksum(JSON.stringify([sharedVersion, row.user.grants])),
  };
}
