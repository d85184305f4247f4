import { clamp } from 'date-fns';
import { and, eq } from 'drizzle-orm';

import { attachments } from '../../database/schema/attachments.js';
import { ApiError } from '../../http/errors.js';
import type { AppDependencies } from '../../http/router.js';
import type { UserContext } from '../auth/sessionUser.js';
import { inspectFile } from './inspectFile.js';
import { openMedia, storeMedia } from './mediaStorage.js';
import { assertOwnerAcceptsFile, assertOwnerExists, assertOwnerGrant, OWNERS } from './owners.js';
import type { Attachment, OwnerType, Upload } from './schemas.js';

type MediaContext = Pick<AppDependencies, 'database' | 'mediaDirectory'>;

interface Author {
  siteId: string;
  /** `null` for an administrator at the command line. */
  username: string | null;
}

function getCategory(mime: string, signerName: string | undefined): Attachment['category'] {
  if (mime === 'image/png' && signerName) return 'signature';
  return mime === 'image/jpeg' ? 'photo' : 'document';
}

function getOwnerType({ woId, assetnum }: typeof attachments.$inferSelect): OwnerType {
  if (woId !== null) return 'workorder';
  return assetnum === null ? 'location' : 'asset';
}

/** Stores `upload` once, however often it is sent, and returns its `remoteId`. */
export async function createAttachment(
  { database, mediaDirectory }: MediaContext,
  { siteId, username }: Author,
  upload: Upload,
): Promise<string> {
  const { ownerType, ownerId, localId, signerName, lat, lon } = upload;
  const now = new Date();
  const createdAt = clamp(upload.createdAt ?? now, { start: 0, end: now }).toISOString();
  await assertOwnerExists(database, siteId, upload);
  const isResend = (await database.$count(attachments, eq(attachments.localId, localId))) > 0;
  // An administrator may add documents to imported history, which is closed.
  if (username !== null && !isResend) await assertOwnerAcceptsFile(database, upload, createdAt);

  const { content, mime, fileName } = await inspectFile(upload.file);

  // The content is stored first, so that no row ever refers to a missing file.
  const contentHash = await storeMedia(mediaDirectory, content);
  const ownerField = OWNERS[ownerType].field;

  await database
    .insert(attachments)
    .values({
      localId,
      siteId,
      [ownerField]: ownerId,
      category: getCategory(mime, signerName),
      fileName,
      mime,
      byteCount: content.length,
      contentHash,
      signerName,
      lat,
      lon,
      createdBy: username,
      createdAt,
    })
    .onConflictDoNothing({ target: attachments.localId });

  const [stored] = await database
    .select({ remoteId: attachments.remoteId })
    .from(attachments)
    .where(
      and(
        eq(attachments.localId, localId),
        eq(attachments.siteId, siteId),
        eq(attachments[ownerField], ownerId),
        eq(attachments.contentHash, contentHash),
      ),
    );
  if (!stored) {
    throw new ApiError(409, 'payloadMismatch', 'A different file was already sent with this ID.');
  }
  return stored.remoteId;
}

export async function openAttachment(
  { database, user, mediaDirectory }: MediaContext & UserContext,
  remoteId: string,
): Promise<{ content: Blob; mime: string; fileName: string }> {
  const [attachment] = await database
    .select()
    .from(attachments)
    .where(and(eq(attachments.siteId, user.siteId), eq(attachments.remoteId, remoteId)));
  if (!attachment) throw new ApiError(404, 'notFound', 'This file was not found.');
  assertOwnerGrant(user, getOwnerType(attachment), 'read');
  const { contentHash, mime, fileName } = attachment;
  return { content: await openMedia(mediaDirectory, contentHash), mime, fileName };
}
