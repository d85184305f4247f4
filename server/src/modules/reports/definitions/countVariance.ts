import { and, ne } from 'drizzle-orm';
import { sumBy } from 'es-toolkit';

import { inventoryBalances as balances } from '../../../database/schema/inventory.js';
import { formatCount, formatNumber } from '../../../formatNumbers.js';
import { calculateValue } from '../../inventory/calculateValue.js';
import { buildBinCondition, buildPeriodCondition } from '../conditions.js';
import type { Block, Cell, Column } from '../content.js';
import { buildCountFigure, type SiteFormatter } from '../format.js';
import { binParameters, createPeriodParameter } from '../parameters.js';
import type { ReportDefinition } from '../reportDefinition.js';
import { groupRows } from '../rows.js';
import { loadStock, type StockRow } from './stock.js';

const COLUMNS: Column[] = [
  { title: 'Bin', width: 10 },
  { title: 'Item', width: 27 },
  { title: 'Counted on', width: 14 },
  { title: 'Result', width: 12 },
  { title: 'On record', width: 10, align: 'right' },
  { title: 'Counted', width: 9, align: 'right' },
  { title: 'Variance', width: 10, align: 'right' },
  { title: 'Value', width: 15, align: 'right' },
];

const STATUS_CELLS: Record<NonNullable<StockRow['countStatus']>, Cell> = {
  matches: { text: 'Matches', tone: 'success' },
  differs: { text: 'Differs', tone: 'warning' },
  flagged: { text: 'Flagged', tone: 'danger' },
  reconciled: { text: 'Reconciled', tone: 'info' },
};

function sumVarianceValue(rows: StockRow[]): number {
  return sumBy(rows, ({ variance, unitCost }) => calculateValue(variance ?? 0, unitCost) ?? 0);
}

function buildRow({ formatDate, formatMoney }: SiteFormatter, row: StockRow): Cell[] {
  const variance = row.variance ?? 0;
  const countedQty = row.physicalCount ?? 0;
  const recordedQty = countedQty - variance;
  const hasPercentage = variance !== 0 && recordedQty !== 0;
  return [
    row.bin,
    { text: row.description, detail: row.itemnum },
    row.countedAt && { text: formatDate(row.countedAt), detail: row.countedByName },
    row.countStatus && STATUS_CELLS[row.countStatus],
    formatNumber(recordedQty),
    formatNumber(countedQty),
    {
      text: `${variance > 0 ? '+' : ''}${formatNumber(variance)}`,
      detail: hasPercentage ? `${formatNumber(Math.abs((variance / recordedQty) * 100))}%` : null,
    },
    formatMoney(calculateValue(variance, row.unitCost)),
  ];
}

function buildBlocks(formatter: SiteFormatter, rows: StockRow[]): Block[] {
  if (rows.length === 0) return [];
  const formatTotal = (group: StockRow[]): string => formatter.formatMoney(sumVarianceValue(group));
  const flaggedRows = rows.filter(({ countStatus }) => countStatus === 'flagged');
  const figures = [
    buildCountFigure('Counts', rows.length),
    buildCountFigure('With a variance', rows.filter(({ variance }) => variance).length, 'warning'),
    buildCountFigure('Flagged', flaggedRows.length, 'danger'),
    { label: 'Net variance', value: formatTotal(rows) },
  ];
  const tables = groupRows(rows, ({ storeroom }) => storeroom).map((group): Block => ({
    type: 'table',
    title: group[0].storeroomName,
    subtitle: 'The latest count of each item in each bin. A variance over 10% is flagged.',
    columns: COLUMNS,
    rows: group.map((row) => buildRow(formatter, row)),
    totals: ['Total', formatCount(group.length, 'count'), '', '', '', '', '', formatTotal(group)],
  }));
  return [{ type: 'figures', figures }, ...tables];
}

export const countVarianceReport: ReportDefinition = {
  reportId: 'countVariance',
  name: 'Count variance',
  description: 'Counted stock against the record',
  app: 'inventory',
  grant: 'reports.inventory',
  parameters: [
    createPeriodParameter(30),
    ...binParameters,
    { name: 'differencesOnly', type: 'flag', label: 'Differences only' },
  ],
  loadContent: async (context, query) => {
    const condition = and(
      buildBinCondition(context.user, query),
      buildPeriodCondition(context.user, balances.countedAt, query.period),
      query.differencesOnly ? ne(balances.variance, 0) : undefined,
    );
    const advice = 'Choose a shorter period, a storeroom or fewer bins.';
    return { blocks: buildBlocks(context.formatter, await loadStock(context, condition, advice)) };
  },
};
