import { and, eq, sql } from 'drizzle-orm';
import { mapValues } from 'es-toolkit';

import { definePreparedQuery } from '../../database/preparedQuery.js';
import { isAnyOf } from '../../database/queries.js';
import { attachments } from '../../database/schema/attachments.js';
import { selectDisplayName } from '../auth/displayName.js';
import type { UserContext } from '../auth/sessionUser.js';
import { groupByParent } from '../records/recordType.js';
import { OWNERS } from './owners.js';
import type { Attachment, OwnerType } from './schemas.js';

const QUERIES_BY_OWNER_TYPE = mapValues(OWNERS, ({ field }) =>
  definePreparedQuery(['siteId', 'ownerIds'], (database, { siteId, ownerIds }) =>
    database
      .select({
        parentId: sql<string>`${attachments[field]}`,
        remoteId: attachments.remoteId,
        localId: attachments.localId,
        category: attachments.category,
        fileName: attachments.fileName,
        mime: attachments.mime,
        byteCount: attachments.byteCount,
        signerName: attachments.signerName,
        lat: attachments.lat,
        lon: attachments.lon,
        createdByName: selectDisplayName(attachments.createdBy),
        createdAt: attachments.createdAt,
      })
      .from(attachments)
      .where(and(eq(attachments.siteId, siteId), isAnyOf(attachments[field], ownerIds)))
      .orderBy(attachments.createdAt, attachments.localId),
  ),
);

/**
 * Returns the attachments of each owner, oldest first. An owner ID is a work order's `id`, an
 * `assetnum` or a `location`.
 */
export async function loadAttachments(
  { database, user }: UserContext,
  ownerType: OwnerType,
  ownerIds: string[],
): Promise<Map<string, Attachment[]>> {
  const rows = await QUERIES_BY_OWNER_TYPE[ownerType](database, { siteId: user.siteId, ownerIds });
  return groupByParent(rows);
}
