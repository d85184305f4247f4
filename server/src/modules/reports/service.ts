import { ApiError } from '../../http/errors.js';
import { assertGrant, hasGrant } from '../auth/grants.js';
import type { UserContext } from '../auth/sessionUser.js';
import { readSnapshot } from '../records/recordType.js';
import { auditSummaryReport } from './definitions/auditSummary.js';
import { backlogReport } from './definitions/backlog.js';
import { balancesReport } from './definitions/balances.js';
import { countVarianceReport } from './definitions/countVariance.js';
import { inspectionsReport } from './definitions/inspections.js';
import { assetLabelsReport, binLabelsReport } from './definitions/labels.js';
import { laborReport } from './definitions/labor.js';
import { workOrderReport } from './definitions/workOrder.js';
import { createSiteFormatter } from './format.js';
import {
  assertRequiredValues,
  describeCriteria,
  getDefaultPaperSize,
  loadParameter,
} from './parameters.js';
import { renderReport } from './pdf/renderReport.js';
import type { Report, ReportQuery } from './schemas.js';

const REPORTS = [
  workOrderReport,
  backlogReport,
  laborReport,
  balancesReport,
  countVarianceReport,
  binLabelsReport,
  inspectionsReport,
  auditSummaryReport,
  assetLabelsReport,
];

export async function listReports(context: UserContext): Promise<Report[]> {
  const reports: Report[] = [];
  for (const definition of REPORTS.filter(({ grant }) => hasGrant(context.user, grant))) {
    const { reportId, name, description, app } = definition;
    const parameters = [];
    for (const parameter of definition.parameters) {
      parameters.push(await loadParameter(context, parameter));
    }
    reports.push({ reportId, name, description, app, parameters });
  }
  return reports;
}

export async function runReport(
  context: UserContext & { mediaDirectory: string },
  reportId: string,
  query: ReportQuery,
): Promise<{ name: string; pdf: ArrayBuffer }> {
  const { user, mediaDirectory } = context;
  const report = REPORTS.find((candidate) => candidate.reportId === reportId);
  if (!report) throw new ApiError(404, 'notFound', 'This report was not found.');
  assertGrant(user, report.grant);
  const { name, parameters } = report;
  assertRequiredValues(parameters, query);

  const formatter = createSiteFormatter(user.site);
  const { criteria, content } = await readSnapshot(context, async (snapshot) => ({
    criteria: await describeCriteria(snapshot, parameters, query),
    content: await report.loadContent({ ...snapshot, mediaDirectory, formatter }, query),
  }));
  const runTime = formatter.formatDateTime(new Date().toISOString());
  const recordTitle = 'title' in content ? content.title : undefined;
  const frame = {
    title: recordTitle ?? name,
    subtitle: recordTitle ? name : criteria,
    siteName: user.site.name,
    footer: `Run by ${user.displayName} on ${runTime} (${user.site.timeZone.replaceAll('_', ' ')})`,
  };
  const paperSize = query.paperSize ?? getDefaultPaperSize(user.site);
  return { name, pdf: await renderReport(content, frame, paperSize) };
}
