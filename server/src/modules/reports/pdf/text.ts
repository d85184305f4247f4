import { createRequire } from 'node:module';

import { openSync } from 'fontkit';

import { COLORS, type TextStyle } from './theme.js';

export type Pdf = PDFKit.PDFDocument;

interface TextBox {
  x: number;
  y: number;
  width: number;
  /** Text beyond it ends in an ellipsis. Without it, text continues on a new page. */
  height?: number;
  align?: 'center' | 'right';
}

const require = createRequire(import.meta.url);
const REGULAR_FONT = openFont(require.resolve('dejavu-fonts-ttf/ttf/DejaVuSansCondensed.ttf'));
const BOLD_FONT = openFont(require.resolve('dejavu-fonts-ttf/ttf/DejaVuSansCondensed-Bold.ttf'));
const LINE_GAP = 1.5;

/** Documents share the result, so its tables are parsed once. PDFKit's types omit this source. */
function openFont(path: string): PDFKit.Mixins.PDFFontSource {
  const font: unknown = openSync(path);
  return font as PDFKit.Mixins.PDFFontSource;
}

function selectFont(pdf: Pdf, { size, isBold }: TextStyle): Pdf {
  return pdf.font(isBold ? BOLD_FONT : REGULAR_FONT).fontSize(size);
}

/** The font would draw a tab or a carriage return as a box. */
function replaceControlCharacters(text: string): string {
  return text.replace(/(?!\n)\p{Cc}/gu, ' ').trim();
}

export function measureTextHeight(pdf: Pdf, text: string, style: TextStyle, width: number): number {
  const options = { width, lineGap: LINE_GAP };
  return selectFont(pdf, style).heightOfString(replaceControlCharacters(text), options);
}

/** Draws wrapped text, and leaves `pdf.y` below it. */
export function drawText(pdf: Pdf, text: string, style: TextStyle, box: TextBox): void {
  const { x, y, width, height, align } = box;
  selectFont(pdf, style)
    .fillColor(COLORS[style.color ?? 'text'])
    .text(replaceControlCharacters(text), x, y, {
      width,
      height,
      align,
      lineGap: LINE_GAP,
      ellipsis: height !== undefined,
    });
}

export function drawTruncatedLine(pdf: Pdf, text: string, style: TextStyle, box: TextBox): void {
  drawText(pdf, text, style, { ...box, height: style.size * 1.5 });
}

/** Draws one line, in a smaller size if `text` is too wide for `box`. */
export function drawFittedLine(pdf: Pdf, text: string, style: TextStyle, box: TextBox): void {
  const scale = Math.min(1, (box.width - 1) / selectFont(pdf, style).widthOfString(text));
  drawTruncatedLine(pdf, text, { ...style, size: style.size * scale }, box);
}
