import { randomUUID } from 'node:crypto';

import type { AttachmentOwner, Upload } from '../../src/domain/attachments/types';
import type { TestDevice } from './TestDevice';

export function buildOwner(
  ownerId: string = randomUUID(),
  ownerLabel = 'WO-1042',
): AttachmentOwner {
  return { ownerType: 'workorder', ownerId, ownerLabel };
}

export function getUploads(device: TestDevice): Upload[] {
  return device.user.uploads.store.getState().uploads;
}

export function addPhoto(device: TestDevice, owner = buildOwner()): Promise<void> {
  return device.user.uploads.addPhoto({ owner }, 'file:///cache/photo.jpg');
}

export async function queueWorkOrderWithPhoto(device: TestDevice): Promise<void> {
  const woId = randomUUID();
  await device.user.sync.saveChanges([
    {
      kind: 'workOrder.create',
      payload: { woId, description: 'Leaking valve', priority: 3, temporaryWonum: 'NEW-1' },
    },
  ]);
  await addPhoto(device, buildOwner(woId, 'NEW-1'));
}
