import { and, ne } from 'drizzle-orm';
import { countBy, sumBy, uniqBy } from 'es-toolkit';

import { items } from '../../../database/schema/inventory.js';
import { formatCount, formatNumber } from '../../../formatNumbers.js';
import { calculateValue } from '../../inventory/calculateValue.js';
import { buildBinCondition } from '../conditions.js';
import type { Block, Cell, Column } from '../content.js';
import { buildCountFigure, type SiteFormatter } from '../format.js';
import { binParameters } from '../parameters.js';
import type { ReportDefinition } from '../reportDefinition.js';
import { groupRows } from '../rows.js';
import { loadStock, type StockRow } from './stock.js';

const COLUMNS: Column[] = [
  { title: 'Bin', width: 11 },
  { title: 'Item', width: 35 },
  { title: 'Site stock', width: 13 },
  { title: 'On hand', width: 12, align: 'right' },
  { title: 'Unit cost', width: 14, align: 'right' },
  { title: 'Value', width: 18, align: 'right' },
];

const STATUS_CELLS: Record<StockRow['stockStatus'], Cell> = {
  inStock: { text: 'In stock', tone: 'muted' },
  low: { text: 'Low stock', tone: 'warning' },
  out: { text: 'Out of stock', tone: 'danger' },
};

function sumValue(rows: StockRow[]): number {
  return sumBy(rows, ({ currentBal, unitCost }) => calculateValue(currentBal, unitCost) ?? 0);
}

function buildBlocks({ formatMoney }: SiteFormatter, rows: StockRow[]): Block[] {
  if (rows.length === 0) return [];
  const distinctItems = uniqBy(rows, ({ itemnum }) => itemnum);
  const { low = 0, out = 0 } = countBy(distinctItems, ({ stockStatus }) => stockStatus);
  const figures = [
    { label: 'Stock value', value: formatMoney(sumValue(rows)) },
    buildCountFigure('Items', distinctItems.length),
    buildCountFigure('Low stock', low, 'warning'),
    buildCountFigure('Out of stock', out, 'danger'),
  ];
  const tables = groupRows(rows, ({ storeroom }) => storeroom).map((group): Block => ({
    type: 'table',
    title: group[0].storeroomName,
    columns: COLUMNS,
    rows: group.map((row) => [
      row.bin,
      { text: row.description, detail: row.itemnum },
      STATUS_CELLS[row.stockStatus],
      { text: formatNumber(row.currentBal), detail: row.issueUnit },
      formatMoney(row.unitCost),
      formatMoney(calculateValue(row.currentBal, row.unitCost)),
    ]),
    totals: ['Total', formatCount(group.length, 'line'), '', '', '', formatMoney(sumValue(group))],
  }));
  return [{ type: 'figures', figures }, ...tables];
}

export const balancesReport: ReportDefinition = {
  reportId: 'balances',
  name: 'Inventory balances',
  description: 'Stock on hand and its value, bin by bin',
  app: 'inventory',
  grant: 'reports.inventory',
  parameters: [
    ...binParameters,
    { name: 'lowStockOnly', type: 'flag', label: 'Low or out of stock only' },
  ],
  loadContent: async (context, query) => {
    const condition = and(
      buildBinCondition(context.user, query),
      query.lowStockOnly ? ne(items.stockStatus, 'inStock') : undefined,
    );
    const rows = await loadStock(context, condition, 'Choose a storeroom or fewer bins.');
    return { blocks: buildBlocks(context.formatter, rows) };
  },
};
