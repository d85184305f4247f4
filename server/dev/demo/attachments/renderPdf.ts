import { buffer } from 'node:stream/consumers';

import PDFDocument from 'pdfkit';

export const INK_COLOR = '#0C2A3A';
export const ACCENT_COLOR = '#BC4508';

/** A fixed date gives a document the same bytes, and so the same media file, at every seeding. */
const CREATION_DATE = new Date('2025-03-03T12:00:00Z');

export function renderPdf(
  layout: 'portrait' | 'landscape',
  drawContent: (pdf: PDFKit.PDFDocument) => void,
): Promise<Buffer> {
  const pdf = new PDFDocument({
    size: 'A5',
    layout,
    margin: 32,
    info: { CreationDate: CREATION_DATE },
  });
  drawContent(pdf);
  pdf.end();
  return buffer(pdf);
}
