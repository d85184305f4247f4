import { setImmediate } from 'node:timers/promises';

import { chunk } from 'es-toolkit';

import type { Label, ReportFrame } from '../content.js';
import { joinDetails } from '../format.js';
import type { PaperSize } from '../schemas.js';
import { drawCode128, drawQrCode, fitsCode128, type Rectangle } from './barcodes.js';
import { drawMark } from './frame.js';
import { getFlowBox } from './layout.js';
import { drawFittedLine, drawText, drawTruncatedLine, type Pdf } from './text.js';
import { COLORS, CORNER_RADIUS, TEXT_STYLES } from './theme.js';

/** The first label, and the distance between the columns, of Avery 5162 and Avery L7163. */
const SHEETS: Record<PaperSize, Rectangle & { columnPitch: number }> = {
  LETTER: { x: 11.25, y: 60, width: 288, height: 96, columnPitch: 301.5 },
  A4: { x: 13.2, y: 42.9, width: 280.9, height: 108, columnPitch: 288 },
};
const COLUMN_COUNT = 2;
const LABELS_PER_SHEET = 14;
const PADDING = { x: 18, y: 9 };
const MARK_SIZE = 16;
const TEXT_HEIGHT = 34;
const CODE_TEXT_HEIGHT = 11;

function drawLabel(pdf: Pdf, { code, title, detail }: Label, outline: Rectangle): void {
  const x = outline.x + PADDING.x;
  const y = outline.y + PADDING.y;
  const width = outline.width - 2 * PADDING.x;
  const height = outline.height - 2 * PADDING.y;
  const codeTextTop = y + height - CODE_TEXT_HEIGHT;
  const isLinear = fitsCode128(code);
  const textBox = { x, width: width - (isLinear ? MARK_SIZE : height) - PADDING.x };
  const textBottom = isLinear ? y + TEXT_HEIGHT : codeTextTop;

  pdf.roundedRect(outline.x, outline.y, outline.width, outline.height, CORNER_RADIUS);
  pdf.lineWidth(0.4).stroke(COLORS.border);
  drawFittedLine(pdf, title, TEXT_STYLES.figure, { ...textBox, y });
  drawText(pdf, detail, TEXT_STYLES.body, { ...textBox, y: pdf.y, height: textBottom - pdf.y });
  drawTruncatedLine(pdf, code, TEXT_STYLES.caption, { ...textBox, y: codeTextTop + 3 });
  if (isLinear) {
    drawMark(pdf, x + width - MARK_SIZE, y, MARK_SIZE);
    drawCode128(pdf, code, { x, y: textBottom, width, height: codeTextTop - textBottom });
  } else {
    drawQrCode(pdf, code, { x: x + width - height, y, width: height, height });
  }
}

export async function drawLabelSheets(
  pdf: Pdf,
  labels: Label[],
  { title, siteName }: ReportFrame,
  paperSize: PaperSize,
): Promise<void> {
  const { x, y, width, height, columnPitch } = SHEETS[paperSize];
  const sheets = chunk(labels, LABELS_PER_SHEET);
  for (const [sheetIndex, sheetLabels] of sheets.entries()) {
    if (sheetIndex > 0) pdf.addPage();
    const pageNumber = `Page ${sheetIndex + 1} of ${sheets.length}`;
    const heading = joinDetails(title, pageNumber, 'Print at actual size', siteName);
    const headingBox = { ...getFlowBox(pdf), y: y - 18, align: 'center' } as const;
    drawTruncatedLine(pdf, heading, TEXT_STYLES.caption, headingBox);
    for (const [index, label] of sheetLabels.entries()) {
      drawLabel(pdf, label, {
        x: x + (index % COLUMN_COUNT) * columnPitch,
        y: y + Math.floor(index / COLUMN_COUNT) * height,
        width,
        height,
      });
    }
    // Lets the server answer other requests between sheets.
    await setImmediate();
  }
}
