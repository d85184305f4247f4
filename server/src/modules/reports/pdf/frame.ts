import type { ReportFrame } from '../content.js';
import { drawRule, getContentWidth } from './layout.js';
import { drawText, drawTruncatedLine, measureTextHeight, type Pdf } from './text.js';
import { COLORS, CORNER_RADIUS, MARGINS, TEXT_STYLES, type TextStyle } from './theme.js';

const MARK = {
  size: 48,
  nutPath: 'M24 2.5 42.6 13.25v21.5L24 45.5 5.4 34.75v-21.5Z',
  letterPath: 'M17 15v18M32 15l-8.5 9 8.5 9',
  strokeWidth: 4.6,
};
const HEADER_TOP = 32;
const BANNER_PADDING = 18;
const BRAND_ROW_HEIGHT = 34;
const PAGE_NUMBER_WIDTH = 80;
const TITLE_STYLE: TextStyle = { ...TEXT_STYLES.title, color: 'onHeader' };
const LONG_TITLE_STYLE: TextStyle = { ...TITLE_STYLE, size: 14 };
const MAX_LARGE_TITLE_LENGTH = 70;
const SUBTITLE_STYLE: TextStyle = { ...TEXT_STYLES.body, color: 'onHeaderMuted' };

export function drawMark(pdf: Pdf, x: number, y: number, size: number): void {
  pdf
    .save()
    .translate(x, y)
    .scale(size / MARK.size);
  pdf.lineWidth(MARK.strokeWidth).lineCap('round').lineJoin('round');
  pdf.path(MARK.nutPath).fillAndStroke(COLORS.onHeaderAccent, COLORS.onHeaderAccent);
  pdf.path(MARK.letterPath).stroke(COLORS.header).restore();
}

/** Draws the header of the first page, and leaves `pdf.y` below it. */
export function drawBanner(pdf: Pdf, { title, subtitle, siteName }: ReportFrame): void {
  const x = MARGINS.left + BANNER_PADDING;
  const y = HEADER_TOP + BANNER_PADDING;
  const width = getContentWidth(pdf) - 2 * BANNER_PADDING;
  const titleStyle = title.length > MAX_LARGE_TITLE_LENGTH ? LONG_TITLE_STYLE : TITLE_STYLE;
  const height =
    2 * BANNER_PADDING +
    BRAND_ROW_HEIGHT +
    measureTextHeight(pdf, title, titleStyle, width) +
    measureTextHeight(pdf, subtitle, SUBTITLE_STYLE, width);

  pdf.roundedRect(MARGINS.left, HEADER_TOP, getContentWidth(pdf), height, CORNER_RADIUS);
  pdf.fill(COLORS.header);
  drawMark(pdf, x, y, 20);
  const brandStyle: TextStyle = { ...TEXT_STYLES.heading, color: 'onHeader' };
  drawTruncatedLine(pdf, 'Keyway', brandStyle, { x: x + 26, y: y + 3, width: width / 4 });
  const siteBox = { x: x + width / 3, y: y + 4, width: (width * 2) / 3, align: 'right' } as const;
  drawTruncatedLine(pdf, siteName, { size: 10, color: 'onHeader' }, siteBox);
  drawText(pdf, title, titleStyle, { x, y: y + BRAND_ROW_HEIGHT, width });
  drawText(pdf, subtitle, SUBTITLE_STYLE, { x, y: pdf.y + 2, width });
  pdf.y = HEADER_TOP + height;
}

function drawRunningHeader(pdf: Pdf, { title, siteName }: ReportFrame): void {
  const x = MARGINS.left + 20;
  const y = HEADER_TOP + 2;
  const siteWidth = 160;
  const width = getContentWidth(pdf) - 20 - siteWidth;
  drawMark(pdf, MARGINS.left, HEADER_TOP, 15);
  drawTruncatedLine(pdf, title, { ...TEXT_STYLES.body, isBold: true }, { x, y, width });
  const siteBox = { x: x + width, y, width: siteWidth, align: 'right' } as const;
  drawTruncatedLine(pdf, siteName, { ...TEXT_STYLES.body, color: 'muted' }, siteBox);
}

/** Adds the footers and running headers. Call it last, because it needs the page count. */
export function drawPageFrames(pdf: Pdf, frame: ReportFrame): void {
  const pageCount = pdf.bufferedPageRange().count;
  const x = MARGINS.left;
  const y = pdf.page.height - MARGINS.bottom + 18;
  const width = getContentWidth(pdf) - PAGE_NUMBER_WIDTH;
  const numberBox = { x: x + width, y, width: PAGE_NUMBER_WIDTH, align: 'right' } as const;
  for (let pageIndex = 0; pageIndex < pageCount; pageIndex++) {
    pdf.switchToPage(pageIndex);
    if (pageIndex > 0) drawRunningHeader(pdf, frame);
    drawRule(pdf, y - 7);
    drawTruncatedLine(pdf, frame.footer, TEXT_STYLES.caption, { x, y, width });
    drawTruncatedLine(pdf, `Page ${pageIndex + 1} of ${pageCount}`, TEXT_STYLES.caption, numberBox);
  }
}
