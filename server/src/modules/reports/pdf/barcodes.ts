import bwipjs from 'bwip-js';
import { invariant, sum } from 'es-toolkit';

import type { Pdf } from './text.js';

export interface Rectangle {
  x: number;
  y: number;
  width: number;
  height: number;
}

/** Ten modules of this width, the quiet zone of Code 128, fit in a label's padding. */
const MAX_MODULE_WIDTH = 1.6;

/** Code 128 suits every scanner, but it holds only ASCII, and a longer code gets too fine. */
export function fitsCode128(code: string): boolean {
  return /^[ -~]{1,24}$/.test(code);
}

export function drawCode128(pdf: Pdf, code: string, { x, y, width, height }: Rectangle): void {
  const [symbol] = bwipjs.raw('code128', code, {});
  invariant(symbol && 'sbs' in symbol, `No linear symbol for code "${code}"`);
  const moduleWidth = Math.min(MAX_MODULE_WIDTH, width / sum(symbol.sbs));
  let offset = 0;
  // `sbs` alternates the widths of bars and spaces.
  for (const [index, moduleCount] of symbol.sbs.entries()) {
    if (index % 2 === 0) pdf.rect(x + offset, y, moduleCount * moduleWidth, height);
    offset += moduleCount * moduleWidth;
  }
  pdf.fill('black');
}

export function drawQrCode(pdf: Pdf, code: string, { x, y, width }: Rectangle): void {
  const [symbol] = bwipjs.raw('qrcode', code, {});
  invariant(symbol && 'pixs' in symbol, `No matrix symbol for code "${code}"`);
  const moduleSize = width / symbol.pixx;
  for (const [index, isDark] of symbol.pixs.entries()) {
    const left = x + (index % symbol.pixx) * moduleSize;
    const top = y + Math.floor(index / symbol.pixx) * moduleSize;
    if (isDark) pdf.rect(left, top, moduleSize, moduleSize);
  }
  pdf.fill('black');
}
