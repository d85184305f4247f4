import { attempt, chunk } from 'es-toolkit';
import PDFDocument from 'pdfkit';

import type { Block } from '../content.js';
import { drawHeading, ensureSpace, getGridColumn } from './layout.js';
import { drawText, drawTruncatedLine, measureTextHeight, type Pdf } from './text.js';
import { COLORS, CORNER_RADIUS, TEXT_STYLES } from './theme.js';

const COLUMN_COUNT = 2;
const PADDING = 6;

/** Uses a scratch document, because one in which an image has failed never ends its stream. */
function isDecodable(content: Buffer): boolean {
  const [error] = attempt(() => new PDFDocument().image(content));
  return error === null;
}

export function drawImages(pdf: Pdf, block: Extract<Block, { type: 'images' }>): void {
  const { images, height } = block;
  const { width } = getGridColumn(pdf, 0, COLUMN_COUNT);
  for (const [rowIndex, row] of chunk(images, COLUMN_COUNT).entries()) {
    const captionHeights = row.map(({ caption }) =>
      measureTextHeight(pdf, caption, TEXT_STYLES.caption, width),
    );
    const rowHeight = height + PADDING + Math.max(...captionHeights);
    if (rowIndex === 0) drawHeading(pdf, block, rowHeight);
    else pdf.y += PADDING;
    ensureSpace(pdf, rowHeight);
    const { y } = pdf;
    for (const [index, { content, caption }] of row.entries()) {
      const { x } = getGridColumn(pdf, index, COLUMN_COUNT);
      pdf.roundedRect(x, y, width, height, CORNER_RADIUS).lineWidth(0.6).stroke(COLORS.border);
      if (isDecodable(content)) {
        pdf.image(content, x + PADDING, y + PADDING, {
          fit: [width - 2 * PADDING, height - 2 * PADDING],
          align: 'center',
          valign: 'center',
        });
      } else {
        const box = { x, y: y + height / 2, width, align: 'center' } as const;
        drawTruncatedLine(pdf, 'This picture could not be printed.', TEXT_STYLES.caption, box);
      }
      drawText(pdf, caption, TEXT_STYLES.caption, { x, y: y + height + PADDING / 2, width });
    }
    pdf.y = y + rowHeight;
  }
}
