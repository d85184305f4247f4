import { setImmediate } from 'node:timers/promises';

import { sumBy } from 'es-toolkit';

import type { Cell, Column, StyledCell, TableBlock } from '../content.js';
import { drawHeading, drawRule, getContentWidth, hasSpace } from './layout.js';
import { drawText, measureTextHeight, type Pdf } from './text.js';
import { COLORS, MARGINS, TEXT_STYLES, type TextStyle } from './theme.js';

interface RowLayout {
  cells: (StyledCell & Pick<Column, 'width' | 'align'> & { x: number; style: TextStyle })[];
  height: number;
}

const PADDING = 5;
/** A row never spans pages, so one that would fill more than a page ends in an ellipsis. */
const MAX_ROW_HEIGHT = 560;
const HEADER_STYLE: TextStyle = { ...TEXT_STYLES.caption, isBold: true };
const TOTALS_STYLE: TextStyle = { ...TEXT_STYLES.body, isBold: true };

function layOutRow(pdf: Pdf, columns: Column[], row: Cell[], rowStyle: TextStyle): RowLayout {
  const scale = getContentWidth(pdf) / sumBy(columns, ({ width }) => width);
  const cells = columns.map(({ width, align }, index) => {
    const value = row[index] ?? '';
    const { text, detail, tone }: StyledCell = typeof value === 'string' ? { text: value } : value;
    const offset = sumBy(columns.slice(0, index), (column) => column.width);
    return {
      text,
      detail,
      align,
      x: MARGINS.left + offset * scale + PADDING,
      width: width * scale - 2 * PADDING,
      style: tone ? { ...rowStyle, color: tone } : rowStyle,
    };
  });
  const cellHeights = cells.map(
    ({ text, detail, style, width }) =>
      measureTextHeight(pdf, text, style, width) +
      (detail ? measureTextHeight(pdf, detail, TEXT_STYLES.caption, width) : 0),
  );
  return { cells, height: Math.min(Math.max(...cellHeights) + 2 * PADDING, MAX_ROW_HEIGHT) };
}

function drawRow(pdf: Pdf, { cells, height }: RowLayout): void {
  const top = pdf.y + PADDING + 1;
  const bottom = pdf.y + height;
  for (const { text, detail, style, x, width, align } of cells) {
    const box = { x, width, align };
    drawText(pdf, text, style, { ...box, y: top, height: bottom - top });
    if (detail && bottom - pdf.y > TEXT_STYLES.body.size) {
      drawText(pdf, detail, TEXT_STYLES.caption, { ...box, y: pdf.y, height: bottom - pdf.y });
    }
  }
  pdf.y = bottom;
}

function drawHeaderRow(pdf: Pdf, header: RowLayout): void {
  pdf.roundedRect(MARGINS.left, pdf.y, getContentWidth(pdf), header.height, 4);
  pdf.fill(COLORS.background);
  drawRow(pdf, header);
}

/** Repeats the title and the headings on each page, and keeps the totals with the last row. */
export async function drawTable(pdf: Pdf, table: TableBlock): Promise<void> {
  const { title, columns, rows } = table;
  const columnTitles = columns.map((column) => column.title);
  const header = layOutRow(pdf, columns, columnTitles, HEADER_STYLE);
  const totals = table.totals && layOutRow(pdf, columns, table.totals, TOTALS_STYLE);

  for (const [index, cells] of rows.entries()) {
    const row = layOutRow(pdf, columns, cells, TEXT_STYLES.body);
    const followingTotals = index === rows.length - 1 ? totals : undefined;
    const requiredHeight = row.height + (followingTotals?.height ?? 0);
    if (index === 0) {
      drawHeading(pdf, table, header.height + requiredHeight);
      drawHeaderRow(pdf, header);
    } else if (!hasSpace(pdf, requiredHeight)) {
      pdf.addPage();
      drawHeading(pdf, { title: `${title} (continued)` }, 0);
      drawHeaderRow(pdf, header);
    }
    drawRow(pdf, row);
    drawRule(pdf, pdf.y, followingTotals ? COLORS.text : COLORS.border);
    if (followingTotals) drawRow(pdf, followingTotals);
    // Drawing is synchronous, and a long report must not delay other requests.
    await setImmediate();
  }
}
