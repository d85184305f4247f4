import type { AttachmentOwner } from '../attachments/types';
import type { StopTarget } from './types';

/** The photo that answers a question is an attachment of the stop's asset or location. */
export function getPhotoOwner({
  assetnum,
  location,
}: StopTarget): AttachmentOwner & { ownerType: 'asset' | 'location' } {
  const ownerId = assetnum ?? location ?? '';
  return { ownerType: assetnum ? 'asset' : 'location', ownerId, ownerLabel: ownerId };
}
