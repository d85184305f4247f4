import { useQuery } from '@tanstack/react-query';

import { isUpload } from '../domain/attachments/attachmentItems';
import type { AttachmentItem } from '../domain/attachments/types';
import type { StoredFile } from '../platform/serviceAdapters';
import type { ReadResult } from './useRead';
import { useUserServices } from './useServices';

export interface AttachmentFile extends StoredFile {
  uri: string;
}

/** The file of `item`, which is downloaded first if it is not on the device. */
export function useAttachmentFile(
  item: AttachmentItem,
): Omit<ReadResult<AttachmentFile>, 'isLocal'> {
  const { uploads, downloadedFiles, adapters, queryClient } = useUserServices();

  async function openFile(): Promise<AttachmentFile> {
    const path = isUpload(item) ? uploads.getPath(item) : await downloadedFiles.ensureFile(item);
    return { path, mimeType: item.mime, uri: await adapters.files.resolveUri(path) };
  }

  const { data, error, isFetching, refetch } = useQuery(
    {
      // Server reads are invalidated on reconnection, which repeats a failed download.
      queryKey: ['server', 'attachmentFile', item.localId],
      queryFn: openFile,
      staleTime: ({ state }) => (state.data ? 'static' : 0),
      gcTime: 0,
    },
    queryClient,
  );
  return { data, error: isFetching ? null : error, refresh: () => refetch() };
}
