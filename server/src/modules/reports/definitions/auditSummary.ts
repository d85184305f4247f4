import { and, desc, eq, getTableColumns, ne } from 'drizzle-orm';
import { sumBy } from 'es-toolkit';

import { isAnyOf } from '../../../database/queries.js';
import { auditResults, audits } from '../../../database/schema/assets.js';
import { formatCount, formatNumber } from '../../../formatNumbers.js';
import { AUDIT_INTERVAL_DAYS } from '../../audits/finishAudit.js';
import { selectDisplayName } from '../../auth/displayName.js';
import { groupByParent } from '../../records/recordType.js';
import { buildLocationTreeCondition, buildPeriodCondition } from '../conditions.js';
import type { Block, Cell, Column, Tone } from '../content.js';
import { buildCountFigure, joinDetails } from '../format.js';
import { createPeriodParameter, locationParameter } from '../parameters.js';
import type { ReportContext, ReportDefinition } from '../reportDefinition.js';
import { assertRowCount, assertRowLimit } from '../rows.js';
import type { ReportQuery } from '../schemas.js';

type AuditRow = typeof audits.$inferSelect & { auditorName: string | null };

const NARROWING_ADVICE = 'Choose a shorter period or a smaller location.';

const OUTCOMES: { label: string; tone?: Tone; getCount: (audit: AuditRow) => number }[] = [
  { label: 'Found', getCount: (audit) => audit.foundCount },
  { label: 'Moved here', tone: 'info', getCount: (audit) => audit.movedCount },
  { label: 'Missing', tone: 'danger', getCount: (audit) => audit.missingCount },
  { label: 'Unknown tags', tone: 'warning', getCount: (audit) => audit.unknownTags.length },
];

const AUDIT_COLUMNS: Column[] = [
  { title: 'Location', width: 30 },
  { title: 'Finished', width: 20 },
  ...OUTCOMES.map(({ label }): Column => ({ title: label, width: 14, align: 'right' })),
];

const EXCEPTION_COLUMNS: Column[] = [
  { title: 'Result', width: 14 },
  { title: 'Asset or tag', width: 16 },
  { title: 'Description', width: 31 },
  { title: 'Location', width: 26 },
  { title: 'Audited', width: 13 },
];

async function loadAudits(
  { database, user }: ReportContext,
  { period, location }: ReportQuery,
): Promise<AuditRow[]> {
  const rows = database
    .select({ ...getTableColumns(audits), auditorName: selectDisplayName(audits.auditedBy) })
    .from(audits)
    .where(
      and(
        eq(audits.siteId, user.siteId),
        buildPeriodCondition(user, audits.finishedAt, period),
        buildLocationTreeCondition(user, audits.location, location),
      ),
    );
  await assertRowLimit(database, rows, NARROWING_ADVICE);
  return rows.orderBy(desc(audits.finishedAt), audits.id);
}

async function loadExceptionRows(
  { database, formatter }: ReportContext,
  auditRows: AuditRow[],
): Promise<Cell[][]> {
  const exceptionCount = sumBy(
    auditRows,
    (audit) => audit.movedCount + audit.missingCount + audit.unknownTags.length,
  );
  assertRowCount(auditRows.length + exceptionCount, NARROWING_ADVICE);
  const { auditId, ...resultFields } = getTableColumns(auditResults);
  const auditIds = auditRows.map(({ id }) => id);
  const resultsByAuditId = groupByParent(
    await database
      .select({ parentId: auditId, ...resultFields })
      .from(auditResults)
      .where(and(isAnyOf(auditId, auditIds), ne(auditResults.outcome, 'found')))
      .orderBy(desc(auditResults.outcome), auditResults.assetnum),
  );

  return auditRows.flatMap(({ id, locationDescription, finishedAt, unknownTags }) => {
    const auditCells = [locationDescription, formatter.formatDate(finishedAt)];
    const results = resultsByAuditId.get(id) ?? [];
    return [
      ...results.map(({ outcome, assetnum, description }): Cell[] => [
        outcome === 'missing'
          ? { text: 'Missing', tone: 'danger' }
          : { text: 'Moved here', tone: 'info' },
        assetnum,
        description,
        ...auditCells,
      ]),
      ...unknownTags.map((tag): Cell[] => [
        { text: 'Unknown tag', tone: 'warning' },
        tag,
        '–',
        ...auditCells,
      ]),
    ];
  });
}

async function loadBlocks(context: ReportContext, query: ReportQuery): Promise<Block[]> {
  const { formatDate, formatDateTime } = context.formatter;
  const rows = await loadAudits(context, query);
  if (rows.length === 0) return [];
  const figures = OUTCOMES.map(({ label, tone, getCount }) =>
    buildCountFigure(label, sumBy(rows, getCount), tone),
  );
  return [
    { type: 'figures', figures },
    {
      type: 'table',
      title: 'Audits',
      columns: AUDIT_COLUMNS,
      rows: rows.map((audit) => [
        { text: audit.locationDescription, detail: audit.location },
        { text: formatDateTime(audit.finishedAt), detail: audit.auditorName },
        ...OUTCOMES.map(({ tone, getCount }): Cell => {
          const count = getCount(audit);
          return { text: formatNumber(count), tone: count > 0 ? tone : 'muted' };
        }),
      ]),
      totals: ['Total', formatCount(rows.length, 'audit'), ...figures.map(({ value }) => value)],
    },
    {
      type: 'table',
      title: 'Exceptions',
      subtitle: 'As they stood when each audit was finished',
      columns: EXCEPTION_COLUMNS,
      rows: await loadExceptionRows(context, rows),
    },
    {
      type: 'paragraphs',
      title: 'Notes',
      paragraphs: rows.flatMap(({ note, locationDescription, finishedAt, auditorName }) => {
        const caption = joinDetails(locationDescription, auditorName, formatDate(finishedAt));
        return note ? { caption, text: note } : [];
      }),
    },
  ];
}

export const auditSummaryReport: ReportDefinition = {
  reportId: 'auditSummary',
  name: 'Audit summary',
  description: 'Assets found, moved and missing',
  app: 'assets',
  grant: 'reports.audits',
  parameters: [createPeriodParameter(AUDIT_INTERVAL_DAYS), locationParameter],
  loadContent: async (context, query) => ({ blocks: await loadBlocks(context, query) }),
};
