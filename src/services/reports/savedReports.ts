import { tz } from '@date-fns/tz';
import { format } from 'date-fns/format';
import { difference } from 'es-toolkit/array/difference';

import { selectRetainedReports } from '../../domain/reports/retention';
import type { ReportRequest, SavedReport } from '../../domain/reports/types';
import { sanitizeFileName } from '../../domain/sanitizeFileName';
import type { UserServices } from '../createUserServices';
import { fetchReportPdf } from './sources';

/** The stored value that lists the user's saved reports, newest first. */
export const SAVED_REPORTS_KEY = 'savedReports';

/** Stores the list that `update` returns, then deletes the files of the reports that left it. */
async function updateSavedReports(
  { storedValues, adapters }: UserServices,
  update: (reports: SavedReport[]) => SavedReport[],
): Promise<void> {
  const previousReports = storedValues.getValue<SavedReport[]>(SAVED_REPORTS_KEY) ?? [];
  const reports = update(previousReports);
  await storedValues.setValue(SAVED_REPORTS_KEY, reports);
  for (const { path } of difference(previousReports, reports)) {
    await adapters.files.deleteFile(path);
  }
}

/** Runs a report on the server, and saves its PDF on the device. */
export async function runReport(
  services: UserServices,
  request: ReportRequest,
): Promise<SavedReport> {
  const { files, createUuid, getCurrentTime } = services.adapters;
  const { user, site } = services.sessionStore.getState().profile;
  const content = await services.sync.readFromServer((api) => fetchReportPdf(api, request));

  const id = createUuid();
  const createdAt = getCurrentTime().toISOString();
  const siteDate = format(createdAt, 'yyyy-MM-dd', { in: tz(site.timeZone) });
  const path = `reports/${user.id}/${id}/${sanitizeFileName(`${request.name} ${siteDate}.pdf`)}`;
  const report = { ...request, id, path, byteCount: content.byteLength, createdAt };
  try {
    await files.writeFile(path, content);
    await updateSavedReports(services, (reports) => selectRetainedReports([report, ...reports]));
  } catch (error) {
    await files.deleteFile(path);
    throw error;
  }
  return report;
}

export function deleteSavedReport(services: UserServices, id: string): Promise<void> {
  return updateSavedReports(services, (reports) => reports.filter((report) => report.id !== id));
}
