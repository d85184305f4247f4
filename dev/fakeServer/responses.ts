import type { Page, Schemas } from '../../src/api/types';
import type { RecordType } from '../../src/domain/records/recordKeys';
import type { RecordQuery } from '../../src/domain/records/recordQuery';
import type { FakeRequest } from './types';

export function createJsonResponse<Body>(
  body: Body,
  status = 200,
  headers: Record<string, string> = {},
): Response {
  const init = { status, headers: { 'Content-Type': 'application/json', ...headers } };
  return new Response(JSON.stringify(body), init);
}

export function createErrorResponse(status: number, code: string, message: string): Response {
  return createJsonResponse<Schemas['ApiError']>({ code, message }, status);
}

/** Answers a detail route, whose one path parameter is the record's ID. */
export function createRecordResponse({ path, records }: FakeRequest, type: RecordType): Response {
  const record = records.getRecord(type, Object.values(path)[0] ?? type);
  return record ? createJsonResponse(record) : createErrorResponse(404, 'notFound', 'Not found.');
}

/** Answers a list route. The cursor is the offset of the page. */
export function createPageResponse(request: FakeRequest, query: RecordQuery): Response {
  const rows = request.records.findRows(query);
  const offset = Number(request.query.cursor ?? 0);
  const limit = Number(request.query.limit ?? 50);
  return createJsonResponse<Page<unknown>>({
    items: rows.slice(offset, offset + limit),
    totalCount: request.query.cursor ? null : rows.length,
    nextCursor: offset + limit < rows.length ? String(offset + limit) : null,
    previousCursor: offset > 0 ? String(offset - limit) : null,
  });
}
