import { and, eq, type SQL } from 'drizzle-orm';

import { selectChildRows } from '../../database/jsonRows.js';
import { attachments } from '../../database/schema/attachments.js';
import { selectDisplayName } from '../auth/displayName.js';
import { OWNERS } from './owners.js';
import type { Attachment, OwnerType } from './schemas.js';

/** Returns a scalar subquery for the attachments of a row of the owner's table, oldest first. */
export function selectAttachments(ownerType: OwnerType): SQL<Attachment[]> {
  const { field, table, keyColumn } = OWNERS[ownerType];
  return selectChildRows({
    fields: {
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
    },
    from: attachments,
    where: and(eq(attachments.siteId, table.siteId), eq(attachments[field], keyColumn)),
    orderBy: [attachments.createdAt, attachments.localId],
  });
}
