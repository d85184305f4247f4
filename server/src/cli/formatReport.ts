import { groupBy, sortBy } from 'es-toolkit';

import { formatCount, formatNumber } from '../formatNumbers.js';
import type { ImportReport, Problem } from '../modules/importExport/ImportReport.js';
import { formatTable } from './formatTable.js';

const MAX_PROBLEMS_PER_COLUMN = 20;
const MAX_LINES_PER_NOTICE = 5;

function formatNotice([message, lines]: [string, number[]]): string {
  if (lines.length === 0) return message;
  const omittedCount = lines.length - MAX_LINES_PER_NOTICE;
  const list = lines.slice(0, MAX_LINES_PER_NOTICE).join(', ');
  const suffix = omittedCount > 0 ? ` and ${formatNumber(omittedCount)} more` : '';
  return `${lines.length === 1 ? 'Line' : 'Lines'} ${list}${suffix}: ${message}`;
}

function formatProblem({ line, column, message }: Problem): string {
  return `Line ${line}${column ? `, column "${column}"` : ''}: ${message}`;
}

/** Returns how the file was read: the columns that stand for a field, and the notices. */
export function formatNotices({ headersByField, notices }: ImportReport): string[] {
  const matches = [...headersByField].map(([fieldName, header]) =>
    header === fieldName ? fieldName : `"${header}" as ${fieldName}`,
  );
  return [`Read columns: ${matches.join(', ')}.`, ...[...notices].map(formatNotice)];
}

export function formatProblems({ problems }: ImportReport, shouldShowAll = false): string {
  const shownProblems = Object.values(groupBy(problems, ({ column }) => column ?? '')).flatMap(
    (group) => (shouldShowAll ? group : group.slice(0, MAX_PROBLEMS_PER_COLUMN)),
  );
  const advice =
    shownProblems.length < problems.length ? ' Add --all-errors to list them all.' : '';
  return [
    ...sortBy(shownProblems, ['line']).map(formatProblem),
    `Nothing was imported: the file has ${formatCount(problems.length, 'error')}.${advice}`,
  ].join('\n');
}

export function formatCounts({ counts: { repeated, deleted, ...counts } }: ImportReport): string {
  return [
    ...Object.entries(counts).map(([outcome, count]) => `${formatNumber(count)} ${outcome}`),
    ...(deleted > 0 ? [`${formatNumber(deleted)} deleted`] : []),
    ...(repeated > 0 ? [`${formatCount(repeated, 'repeated row')} skipped`] : []),
  ].join(', ');
}

export function formatPasswords({ passwordsByUsername }: ImportReport): string {
  return [
    'These passwords are shown only once. Each user must change theirs at the first sign-in.',
    formatTable(['Username', 'Password'], [...passwordsByUsername]),
  ].join('\n');
}
