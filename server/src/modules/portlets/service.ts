import { eq } from 'drizzle-orm';
import { uniqBy } from 'es-toolkit';

import { startCenterPortlets } from '../../database/schema/portlets.js';
import { userGroups } from '../../database/schema/security.js';
import { hashJson } from '../../hash.js';
import { hasGrant } from '../auth/grants.js';
import type { UserContext } from '../auth/sessionUser.js';
import type { PortletSource } from './portletSource.js';
import type { Portlet } from './schemas.js';

/** Computes the permitted portlets of the user's groups, each once, in display order. */
export async function loadPortlets(
  context: UserContext,
  sources: PortletSource[],
): Promise<Portlet[]> {
  const rows = await context.database
    .select({
      source: startCenterPortlets.source,
      title: startCenterPortlets.title,
      target: startCenterPortlets.target,
    })
    .from(startCenterPortlets)
    .innerJoin(userGroups, eq(userGroups.groupId, startCenterPortlets.groupId))
    .where(eq(userGroups.userId, context.user.id))
    .orderBy(startCenterPortlets.position, startCenterPortlets.groupId, startCenterPortlets.source);

  const portlets: Portlet[] = [];
  for (const { source: id, title, target } of uniqBy(rows, (row) => row.source)) {
    const source = sources.find(({ name }) => name === id);
    if (!source || !hasGrant(context.user, source.grant)) continue;
    const portlet = {
      id,
      position: portlets.length,
      title,
      ...(await source.compute(context, target)),
    };
    portlets.push({ ...portlet, recordVersion: hashJson(portlet) });
  }
  return portlets;
}
