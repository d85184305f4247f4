import { and, eq } from 'drizzle-orm';
import { orderBy, uniq } from 'es-toolkit';

import { inspections, inspectionStops } from '../../../database/schema/routes.js';
import { formatCount } from '../../../formatNumbers.js';
import { inspectionRecordType } from '../../routes/inspectionRecord.js';
import { routeRecordType } from '../../routes/routeRecord.js';
import type { Answer, Inspection } from '../../routes/schemas.js';
import { buildPeriodCondition } from '../conditions.js';
import type { Block, Cell, Column, StyledCell, TableBlock } from '../content.js';
import { buildCountFigure, joinDetails, type SiteFormatter } from '../format.js';
import { createPeriodParameter } from '../parameters.js';
import type { ReportContext, ReportDefinition } from '../reportDefinition.js';
import { assertRowCount, assertRowLimit } from '../rows.js';
import type { ReportQuery } from '../schemas.js';

type Stop = Inspection['stops'][number];

/** A reading, an answer, or the outcome of a whole stop. */
interface Check {
  stopName: string;
  subject: Cell;
  result: string;
  finding?: StyledCell;
}

const FINDINGS = {
  failed: { text: 'Failed', tone: 'danger' },
  outOfRange: { text: 'Out of range', tone: 'warning' },
  skipped: { text: 'Skipped', tone: 'warning' },
} satisfies Record<string, StyledCell>;

const NARROWING_ADVICE = 'Choose a shorter period or one route.';

const COLUMNS: Column[] = [
  { title: 'Stop', width: 28 },
  { title: 'Check', width: 35 },
  { title: 'Result', width: 24 },
  { title: 'Finding', width: 13 },
];

const PASS_FAIL_LABELS: Record<string, string> = {
  pass: 'Pass',
  fail: 'Fail',
  notApplicable: 'Not applicable',
};

async function loadInspections(
  context: ReportContext,
  { period, routeId }: ReportQuery,
): Promise<Inspection[]> {
  const { database, user } = context;
  // Each stop prints at least one row.
  const stops = database
    .select({ inspectionId: inspections.id })
    .from(inspections)
    .innerJoin(inspectionStops, eq(inspectionStops.inspectionId, inspections.id))
    .where(
      and(
        eq(inspections.siteId, user.siteId),
        buildPeriodCondition(user, inspections.startedAt, period),
        routeId ? eq(inspections.routeId, routeId) : undefined,
      ),
    );
  await assertRowLimit(database, stops, NARROWING_ADVICE);
  const ids = uniq((await stops).map(({ inspectionId }) => inspectionId));
  const records = await inspectionRecordType.loadRecords(context, ids);
  return orderBy(records, ['startedAt', 'id'], ['desc']);
}

function formatMeasurement({ value, unit }: Pick<Answer, 'value' | 'unit'>): string {
  return unit ? `${value} ${unit}` : value;
}

function formatAnswer(answer: Answer): string {
  if (answer.type === 'photo') return 'Photo taken';
  if (answer.type === 'passFail') return PASS_FAIL_LABELS[answer.value] ?? answer.value;
  return formatMeasurement(answer);
}

function listChecks(stop: Stop): Check[] {
  const stopName = joinDetails(stop.assetnum, stop.description);
  const checks = [
    ...stop.readings.map((reading): Check => ({
      stopName,
      subject: reading.description,
      result: formatMeasurement(reading),
      finding: reading.isOutOfRange ? FINDINGS.outOfRange : undefined,
    })),
    ...stop.answers.map((answer): Check => ({
      stopName,
      subject: { text: answer.text, detail: answer.note },
      result: formatAnswer(answer),
      finding: answer.isFailed ? FINDINGS.failed : undefined,
    })),
  ];
  switch (stop.status) {
    case 'skipped':
      return [
        ...checks,
        { stopName, subject: stop.skipReason, result: '–', finding: FINDINGS.skipped },
      ];
    case 'pending':
      return [...checks, { stopName, subject: 'Not done yet', result: '–' }];
    case 'done':
      return checks.length > 0 ? checks : [{ stopName, subject: 'Stop visited', result: 'Done' }];
  }
}

function buildInspectionTable(
  { formatDateTime }: SiteFormatter,
  inspection: Inspection,
): TableBlock {
  const { routeDescription, performedByName, startedAt, finishedAt, stops } = inspection;
  const doneCount = stops.filter(({ status }) => status === 'done').length;
  return {
    type: 'table',
    title: joinDetails(routeDescription, formatDateTime(startedAt)),
    subtitle: joinDetails(
      performedByName,
      finishedAt ? `Finished ${formatDateTime(finishedAt)}` : 'In progress',
      `${doneCount} of ${formatCount(stops.length, 'stop')} done`,
    ),
    columns: COLUMNS,
    rows: stops
      .flatMap(listChecks)
      .map(({ stopName, subject, result, finding }) => [
        stopName,
        subject,
        result,
        finding ?? null,
      ]),
  };
}

function buildFindingsTable({ formatDateTime }: SiteFormatter, records: Inspection[]): TableBlock {
  const rows = records.flatMap(({ stops, startedAt }) =>
    stops
      .flatMap(listChecks)
      .flatMap(({ stopName, subject, result, finding }) =>
        finding
          ? [[{ text: stopName, detail: formatDateTime(startedAt) }, subject, result, finding]]
          : [],
      ),
  );
  return { type: 'table', title: 'Findings', columns: COLUMNS, rows };
}

function buildBlocks(formatter: SiteFormatter, records: Inspection[]): Block[] {
  if (records.length === 0) return [];
  const checks = records.flatMap(({ stops }) => stops.flatMap(listChecks));
  assertRowCount(checks.length, NARROWING_ADVICE);
  const countChecks = (finding: StyledCell): number =>
    checks.filter((check) => check.finding === finding).length;
  const figures = [
    buildCountFigure('Inspections', records.length),
    buildCountFigure('Failed checks', countChecks(FINDINGS.failed), 'danger'),
    buildCountFigure('Readings out of range', countChecks(FINDINGS.outOfRange), 'warning'),
    buildCountFigure('Skipped stops', countChecks(FINDINGS.skipped), 'warning'),
  ];
  return [
    { type: 'figures', figures },
    buildFindingsTable(formatter, records),
    ...records.map((inspection) => buildInspectionTable(formatter, inspection)),
  ];
}

export const inspectionsReport: ReportDefinition = {
  reportId: 'inspections',
  name: 'Inspection results',
  description: 'Findings, readings and answers',
  app: 'assets',
  grant: 'reports.inspections',
  parameters: [
    createPeriodParameter(7),
    {
      name: 'routeId',
      type: 'route',
      label: 'Route',
      placeholder: 'All routes',
      recordType: routeRecordType,
    },
  ],
  loadContent: async (context, query) => ({
    blocks: buildBlocks(context.formatter, await loadInspections(context, query)),
  }),
};
