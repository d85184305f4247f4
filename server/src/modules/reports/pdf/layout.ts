import { drawText, measureTextHeight, type Pdf } from './text.js';
import { BLOCK_GAP, COLORS, MARGINS, TEXT_STYLES, type TextStyle } from './theme.js';

const HEADING_STYLE: TextStyle = { ...TEXT_STYLES.heading, color: 'accent' };
const HEADING_GAP = 5;

export function getContentWidth(pdf: Pdf): number {
  return pdf.page.width - MARGINS.left - MARGINS.right;
}

/** Returns the full-width box at the current position. */
export function getFlowBox(pdf: Pdf): { x: number; y: number; width: number } {
  return { x: MARGINS.left, y: pdf.y, width: getContentWidth(pdf) };
}

/** Returns the column at `index`, of `columnCount` equal columns. */
export function getGridColumn(
  pdf: Pdf,
  index: number,
  columnCount: number,
): { x: number; width: number } {
  const gap = 10;
  const width = (getContentWidth(pdf) - gap * (columnCount - 1)) / columnCount;
  return { x: MARGINS.left + index * (width + gap), width };
}

export function hasSpace(pdf: Pdf, height: number): boolean {
  return pdf.y + height <= pdf.page.height - MARGINS.bottom;
}

export function ensureSpace(pdf: Pdf, height: number): void {
  if (!hasSpace(pdf, height)) pdf.addPage();
}

export function drawRule(pdf: Pdf, y: number, color = COLORS.border): void {
  pdf.rect(MARGINS.left, y, getContentWidth(pdf), 0.6).fill(color);
}

/** Starts a section, on a new page unless `firstRowHeight` of its content fits under the heading. */
export function drawHeading(
  pdf: Pdf,
  { title, subtitle = '' }: { title: string; subtitle?: string },
  firstRowHeight: number,
): void {
  const width = getContentWidth(pdf);
  const headingHeight =
    measureTextHeight(pdf, title, HEADING_STYLE, width) +
    measureTextHeight(pdf, subtitle, TEXT_STYLES.caption, width);
  if (pdf.y > MARGINS.top) pdf.y += BLOCK_GAP;
  ensureSpace(pdf, headingHeight + HEADING_GAP + firstRowHeight);
  drawText(pdf, title, HEADING_STYLE, getFlowBox(pdf));
  drawText(pdf, subtitle, TEXT_STYLES.caption, getFlowBox(pdf));
  pdf.y += HEADING_GAP;
}
