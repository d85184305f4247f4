import type { ApiClient } from '../../api/ApiClient';
import type { DatasetName } from '../../api/types';
import { REQUEST_TIMEOUT_MS } from '../../constants/config';
import type { RecordReference } from '../../domain/records/recordKeys';

const TIMEOUT_MS_PER_RECORD = 100;

/** Returns the JSON body with the records of `references`, unparsed. */
export function fetchChunk(
  api: ApiClient,
  dataset: DatasetName,
  references: RecordReference[],
  signal: AbortSignal,
): Promise<string> {
  return api.fetchData(
    (client) =>
      client.POST('/offline/{dataset}/records', {
        params: { path: { dataset } },
        body: { records: references.map(({ type, id }) => ({ type, id })) },
        parseAs: 'text',
      }),
    {
      signal,
      timeoutMs: REQUEST_TIMEOUT_MS + references.length * TIMEOUT_MS_PER_RECORD,
      isExpectedText: (text) => text.startsWith('{"records":[') && text.endsWith(']}'),
    },
  );
}
