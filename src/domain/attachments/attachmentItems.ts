import { orderBy } from 'es-toolkit/array/orderBy';
import { unionBy } from 'es-toolkit/array/unionBy';

import type { Transaction } from '../../api/types';
import { findDependents, getCreatedIds } from '../transactions/dependents';
import { sanitizeFileName } from '../sanitizeFileName';
import type { Attachment, AttachmentItem, AttachmentOwner, Upload } from './types';

export function isUpload(item: AttachmentItem): item is Upload {
  return 'uploadState' in item;
}

export function isUnsent({ uploadState }: Upload): boolean {
  return uploadState !== 'done';
}

/** Not every `image/` type can be displayed: a CAD drawing is `image/vnd.dwg`. */
export function isImage({ mime }: AttachmentItem): boolean {
  return ['image/jpeg', 'image/png', 'image/webp'].includes(mime);
}

/** Returns the server's `attachments` of `owner` and this device's uploads for it, newest first. */
export function mergeAttachments(
  owner: AttachmentOwner,
  attachments: Attachment[],
  uploads: Upload[],
): AttachmentItem[] {
  const ownUploads = uploads.filter(
    ({ ownerType, ownerId }) => ownerType === owner.ownerType && ownerId === owner.ownerId,
  );
  const items = unionBy<AttachmentItem, string>(ownUploads, attachments, ({ localId }) => localId);
  return orderBy(items, ['createdAt'], ['desc']);
}

/** Returns the uploads whose owner exists on the server only once `transactions` are applied. */
export function findUploadsWaitingFor(uploads: Upload[], transactions: Transaction[]): Upload[] {
  if (uploads.length === 0) return [];
  const createdIds = new Set(transactions.flatMap(getCreatedIds));
  return uploads.filter(({ ownerId }) => createdIds.has(ownerId));
}

/** Returns the uploads that would lose their owner if the change `localId` were discarded. */
export function findDependentUploads(
  uploads: Upload[],
  transactions: Transaction[],
  localId: string,
): Upload[] {
  return findUploadsWaitingFor(uploads, [
    ...transactions.filter((transaction) => transaction.localId === localId),
    ...findDependents(transactions, localId),
  ]);
}

/** Returns a path relative to the document directory, because iOS moves that directory on update. */
export function getLocalPath(
  userId: string,
  { localId, fileName }: Pick<Attachment, 'localId' | 'fileName'>,
): string {
  return `attachments/${userId}/${localId}/${sanitizeFileName(fileName)}`;
}
