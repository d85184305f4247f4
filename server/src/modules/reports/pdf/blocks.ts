import { chunk } from 'es-toolkit';

import type { Fact, Figure, Paragraph } from '../content.js';
import { drawMark } from './frame.js';
import { drawHeading, ensureSpace, getFlowBox, getGridColumn } from './layout.js';
import {
  drawFittedLine,
  drawText,
  drawTruncatedLine,
  measureTextHeight,
  type Pdf,
} from './text.js';
import { COLORS, CORNER_RADIUS, TEXT_STYLES } from './theme.js';

const GAP = 10;
const FIGURE_HEIGHT = 50;
const FACT_COLUMN_COUNT = 4;
const CAPTION_HEIGHT = 11;
/** A caption and two lines, which stay together. */
const MIN_PARAGRAPH_HEIGHT = 38;
const BLANK_FIELD_HEIGHT = 30;
const EMPTY_STATE_HEIGHT = 190;

export function drawFigures(pdf: Pdf, figures: Figure[]): void {
  const y = pdf.y + GAP;
  for (const [index, { label, value, tone }] of figures.entries()) {
    const { x, width } = getGridColumn(pdf, index, figures.length);
    const box = { x: x + GAP, width: width - 2 * GAP };
    pdf.roundedRect(x, y, width, FIGURE_HEIGHT, CORNER_RADIUS).fill(COLORS.background);
    drawFittedLine(pdf, value, { ...TEXT_STYLES.figure, color: tone }, { ...box, y: y + GAP });
    drawTruncatedLine(pdf, label, TEXT_STYLES.caption, { ...box, y: y + 31 });
  }
  pdf.y = y + FIGURE_HEIGHT;
}

export function drawFacts(pdf: Pdf, title: string, facts: Fact[]): void {
  const presentFacts = facts.flatMap(([label, value]) => (value ? { label, value } : []));
  const { width } = getGridColumn(pdf, 0, FACT_COLUMN_COUNT);
  for (const [rowIndex, row] of chunk(presentFacts, FACT_COLUMN_COUNT).entries()) {
    const heights = row.map(({ value }) => measureTextHeight(pdf, value, TEXT_STYLES.body, width));
    const rowHeight = CAPTION_HEIGHT + Math.max(...heights);
    if (rowIndex === 0) drawHeading(pdf, { title }, rowHeight);
    else pdf.y += GAP;
    ensureSpace(pdf, rowHeight);
    const { y } = pdf;
    for (const [index, { label, value }] of row.entries()) {
      const column = getGridColumn(pdf, index, FACT_COLUMN_COUNT);
      drawTruncatedLine(pdf, label, TEXT_STYLES.caption, { ...column, y });
      drawText(pdf, value, TEXT_STYLES.body, { ...column, y: y + CAPTION_HEIGHT });
    }
    pdf.y = y + rowHeight;
  }
}

export function drawParagraphs(pdf: Pdf, title: string, paragraphs: Paragraph[]): void {
  for (const [index, { caption, text }] of paragraphs.entries()) {
    if (index === 0) drawHeading(pdf, { title }, MIN_PARAGRAPH_HEIGHT);
    else pdf.y += GAP;
    ensureSpace(pdf, MIN_PARAGRAPH_HEIGHT);
    if (caption) drawText(pdf, caption, TEXT_STYLES.caption, getFlowBox(pdf));
    drawText(pdf, text, TEXT_STYLES.body, getFlowBox(pdf));
  }
}

/** Draws lines to fill in on paper. */
export function drawBlankFields(pdf: Pdf, title: string, labels: string[]): void {
  drawHeading(pdf, { title }, BLANK_FIELD_HEIGHT + CAPTION_HEIGHT);
  const y = pdf.y + BLANK_FIELD_HEIGHT;
  for (const [index, label] of labels.entries()) {
    const { x, width } = getGridColumn(pdf, index, labels.length);
    pdf.rect(x, y - 4, width, 0.6).fill(COLORS.muted);
    drawTruncatedLine(pdf, label, TEXT_STYLES.caption, { x, y, width });
  }
}

export function drawEmptyState(pdf: Pdf): void {
  pdf.y += GAP;
  const { x, y, width } = getFlowBox(pdf);
  const box = { x, width, align: 'center' } as const;
  const markSize = 40;
  pdf.roundedRect(x, y, width, EMPTY_STATE_HEIGHT, CORNER_RADIUS).fill(COLORS.background);
  drawMark(pdf, x + (width - markSize) / 2, y + 42, markSize);
  drawText(pdf, 'Nothing to report', TEXT_STYLES.figure, { ...box, y: y + 96 });
  drawText(
    pdf,
    'No records match the choices above.\nTo cover more, widen them and run the report again.',
    { ...TEXT_STYLES.body, color: 'muted' },
    { ...box, y: pdf.y + 4 },
  );
}
