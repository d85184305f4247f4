import { useStore } from 'zustand';

import { isUnsent } from '../domain/attachments/attachmentItems';
import type { Upload } from '../domain/attachments/types';
import { useUserServices } from './useServices';

/** The photos and signatures made on this device, oldest first. */
export function useUploads(): Upload[] {
  return useStore(useUserServices().uploads.store, ({ uploads }) => uploads);
}

export function useUnsentUploadCount(): number {
  return useUploads().filter(isUnsent).length;
}
