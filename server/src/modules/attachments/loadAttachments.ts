import { and, eq, sql } from 'drizzle-orm';

import { isAnyOf } from '../../database/queries.js';
import { attachments } from '../../database/schema/attachments.js';
import { selectDisplayName } from '../auth/displayName.js';
import type { UserContext } from '../auth/sessionUser.js';
import { groupByParent } from '../records/recordType.js';
import { OWNERS } from './owners.js';
import type { Attachment, OwnerType } from './schemas.js';

/**
 * Returns the attachments of each owner, oldest first. An owner ID is a work order's `id`, an
 * `assetnum` or a `location`.
 */
export async function loadAttachments(
  { database, user }: UserContext,
  ownerType: OwnerType,
  ownerIds: string[],
): Promise<Map<string, Attachment[]>> {
  const ownerColumn = attachments[OWNERS[ownerType].field];
  const rows = await database
    .select({
      parentId: sql<string>`${ownerColumn}`,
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
    .where(and(eq(attachments.siteId, user.siteId), isAnyOf(ownerColumn, ownerIds)))
    .orderBy(attachments.createdAt, attachments.localId);
  return groupByParent(rows);
}
