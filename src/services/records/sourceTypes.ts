import type { ApiClient } from '../../api/ApiClient';
import type { DatasetName, Page } from '../../api/types';
import type { RecordOf, RecordType } from '../../domain/records/recordKeys';
import type { RecordQuery } from '../../domain/records/recordQuery';

export interface PageParameters {
  limit: number;
  cursor: string | undefined;
}

/** One list, for both modes. `Row` is the record type of `query`, or a subset of its fields. */
export interface ListSource<Row> {
  /** Selects and orders the same rows as `fetchPage`. It is also the list's cache key. */
  query: RecordQuery;
  /** Offline, the list is available if any of these is completely downloaded. */
  datasets: DatasetName[];
  /** The partition that this download must include, such as a storeroom. */
  partition?: string;
  fetchPage: (api: ApiClient, page: PageParameters, signal?: AbortSignal) => Promise<Page<Row>>;
}

export type RecordFetchers<Types extends RecordType = RecordType> = {
  [Type in Types]: (api: ApiClient, id: string) => Promise<RecordOf<Type>>;
};
