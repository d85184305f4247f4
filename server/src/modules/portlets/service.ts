import { desc, eq } from 'drizzle-orm';

import { definePreparedQuery } from '../../database/preparedQuery.js';
import { startCenterPortlets } from '../../database/schema/portlets.js';
import { groupGrants, securityGroups, userGroups } from '../../database/schema/security.js';
import { hashText } from '../../hash.js';
import { hasGrant } from '../auth/grants.js';
import type { UserContext } from '../auth/sessionUser.js';
import type { PortletSource } from './portletSource.js';
import type { Portlet } from './schemas.js';

const selectUserPortlets = definePreparedQuery(['userId'], (database, { userId }) => {
  const grantCount = database.$count(groupGrants, eq(groupGrants.groupId, securityGroups.groupId));
  return database
    .select({
      groupId: startCenterPortlets.groupId,
      source: startCenterPortlets.source,
      title: startCenterPortlets.title,
      target: startCenterPortlets.target,
      groupName: securityGroups.name,
    })
    .from(startCenterPortlets)
    .innerJoin(securityGroups, eq(securityGroups.groupId, startCenterPortlets.groupId))
    .innerJoin(userGroups, eq(userGroups.groupId, securityGroups.groupId))
    .where(eq(userGroups.userId, userId))
    .orderBy(
      desc(grantCount),
      securityGroups.groupId,
      startCenterPortlets.position,
      startCenterPortlets.source,
    );
});

type PortletRow = Awaited<ReturnType<typeof selectUserPortlets>>[number];

export async function listPermittedPortlets(
  { database, user }: UserContext,
  sources: PortletSource[],
): Promise<(Omit<PortletRow, 'source'> & { source: PortletSource })[]> {
  const rows = await selectUserPortlets(database, { userId: user.id });
  return rows.flatMap((row) => {
    const source = sources.find(({ name }) => name === row.source);
    return source && hasGrant(user, source.grant) ? [{ ...row, source }] : [];
  });
}

/**
 * Computes the permitted portlets of each of the user's groups, in display order. The group with
 * the most grants comes first, which makes its start center the default. `ids` selects among them.
 */
export async function loadPortlets(
  context: UserContext,
  sources: PortletSource[],
  ids?: string[],
): Promise<Portlet[]> {
  const permittedRows = await listPermittedPortlets(context, sources);
  const portlets: Portlet[] = [];
  for (const [position, { source, target, ...row }] of permittedRows.entries()) {
    const id = `${row.groupId}.${source.name}`;
    if (ids && !ids.includes(id)) continue;
    const portlet = { id, position, ...row, ...(await source.compute(context, target)) };
    portlets.push({ ...portlet, recordVersion: hashText(JSON.stringify(portlet)) });
  }
  return portlets;
}
