import type { Schemas } from '../../api/types';

export type Attachment = Schemas['Attachment'];

export interface AttachmentOwner {
  ownerType: Schemas['AttachmentOwnerType'];
  /** The `id` of the record. */
  ownerId: string;
  /** The number that users know the record by. */
  ownerLabel: string;
}

export type UploadState = 'pending' | 'uploading' | 'done' | 'failed';

/** An attachment that was made on this device. */
export interface Upload extends Omit<Attachment, 'remoteId'>, AttachmentOwner {
  uploadState: UploadState;
  /** The attempts that failed although the server was reachable. */
  failureCount: number;
  error: string | null;
  uploadedAt: string | null;
}

export type AttachmentItem = Attachment | Upload;
