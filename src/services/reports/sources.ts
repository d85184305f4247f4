import type { ApiClient } from '../../api/ApiClient';
import { ConnectionError } from '../../api/errors';
import type { Report, ReportRequest } from '../../domain/reports/types';

/** Covers a work order report with its photos, about 14 MB, at 1 Mbit/s. */
const REPORT_TIMEOUT_MS = 120_000;
const TRAILER_BYTE_COUNT = 16;

/** On Android, expo/fetch resolves with a truncated body when the connection drops midway. */
function isCompletePdf(content: Uint8Array): boolean {
  return String.fromCharCode(...content.subarray(-TRAILER_BYTE_COUNT)).includes('%%EOF');
}

export async function fetchReports(api: ApiClient, signal: AbortSignal): Promise<Report[]> {
  return (await api.fetchData((client) => client.GET('/reports'), { signal })).items;
}

export async function fetchReportPdf(
  api: ApiClient,
  { reportId, query }: ReportRequest,
): Promise<Uint8Array> {
  const body = await api.fetchData(
    (client) =>
      client.GET('/reports/{reportId}', {
        params: { path: { reportId } },
        // The server names each report's parameters at run time, and every value is text.
        querySerializer: () => new URLSearchParams(query).toString(),
        parseAs: 'arrayBuffer',
      }),
    { timeoutMs: REPORT_TIMEOUT_MS },
  );
  const content = new Uint8Array(body);
  if (!isCompletePdf(content)) {
    throw new ConnectionError(`The response for reportId "${reportId}" is not a complete PDF`);
  }
  return content;
}
