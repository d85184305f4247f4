import type { WorkOrder } from '../../../api/types';
import type { AttachmentOwner } from '../../../domain/attachments/types';

export function getAttachmentOwner({ id, wonum }: WorkOrder): AttachmentOwner {
  return { ownerType: 'workorder', ownerId: id, ownerLabel: wonum };
}
