import type { paths } from '../../src/api/generated';
import type { DatasetName, SessionProfile, SyncRecord } from '../../src/api/types';
import type { RecordTable } from './RecordTable';

export interface FakeRequest {
  /** The query parameters. */
  query: Record<string, string>;
  /** The values of the `{name}` segments of the route's path. */
  path: Record<string, string>;
  headers: Headers;
  /** Parsed JSON, or the `FormData` of a multipart request. */
  body: unknown;
  profile: SessionProfile;
  records: RecordTable;
}

type RouteName = `${'GET' | 'POST' | 'DELETE'} ${keyof paths}`;

export type FakeRoutes = Partial<
  Record<RouteName, (request: FakeRequest) => Response | Promise<Response>>
>;

/** What one module of the real server looks like to the app. */
export interface FakeModule {
  routes: FakeRoutes;
  /** For each data set, which of the records belong to it. */
  datasets?: Partial<Record<DatasetName, (record: SyncRecord, profile: SessionProfile) => boolean>>;
}
