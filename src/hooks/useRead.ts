import { useQuery } from '@tanstack/react-query';

import { NotDownloadedError } from '../services/errors';
import { useReadPolicy } from './useReadPolicy';
import { useUserServices } from './useServices';

interface ReadOptions<Data> {
  key: readonly unknown[];
  /** Must go through `sync.readFromServer` or the record repository. */
  readServer: (signal: AbortSignal) => Promise<Data>;
  /** Omit it for data that is never downloaded. */
  readLocal?: () => Promise<Data>;
  isEnabled?: boolean;
}

export interface ReadResult<Data> {
  /** `undefined` while loading, or with `error`. A failed refresh keeps the data. */
  data: Data | undefined;
  error: Error | null;
  /** The data comes from the device. */
  isLocal: boolean;
  refresh: () => Promise<unknown>;
}

/** Reads in either mode. It applies no pending changes; `useRecord` and the list hooks do. */
export function useRead<Data>(options: ReadOptions<Data>): ReadResult<Data> {
  const { key, readServer, readLocal, isEnabled = true } = options;
  const { queryClient } = useUserServices();
  const policy = useReadPolicy();

  const server = useQuery(
    {
      queryKey: ['server', ...key],
      queryFn: ({ signal }) => readServer(signal),
      enabled: isEnabled && policy.isServerEnabled,
    },
    queryClient,
  );
  const local = useQuery(
    {
      queryKey: ['local', ...key],
      queryFn: () => {
        if (!readLocal) throw new NotDownloadedError(`${JSON.stringify(key)} has no local read`);
        return readLocal();
      },
      enabled: isEnabled && policy.isLocalEnabled(server),
    },
    queryClient,
  );

  const read = policy.selectRead(server, local, local.data !== undefined);
  return {
    data: read.data,
    error: read.data === undefined && !read.isFetching ? read.error : null,
    isLocal: read === local,
    refresh: () => (policy.isServerEnabled ? server : local).refetch(),
  };
}
