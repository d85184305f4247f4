import { MAIN_SITE } from '../demoContext.js';
import { ACCENT_COLOR, INK_COLOR, renderPdf } from './renderPdf.js';

type Pdf = PDFKit.PDFDocument;

const PUMPS = ['P-101', 'P-102', 'P-103'];
const FIRST_LINE_Y = 95;
const LINE_SPACING = 85;
const WELL_X = 120;
const HEADER_X = 490;

function drawLabel(pdf: Pdf, text: string, centerX: number, y: number): void {
  pdf.fillColor(INK_COLOR).text(text, centerX - 45, y, { width: 90, align: 'center' });
}

function drawValve(pdf: Pdf, x: number, y: number, label: string): void {
  pdf.polygon([x - 12, y - 8], [x + 12, y + 8], [x + 12, y - 8], [x - 12, y + 8]);
  pdf.fillAndStroke(ACCENT_COLOR, INK_COLOR);
  drawLabel(pdf, label, x, y + 14);
}

function drawPumpLine(pdf: Pdf, assetnum: string, y: number): void {
  pdf
    .moveTo(WELL_X, y)
    .lineTo(HEADER_X, y)
    .moveTo(350, y)
    .lineTo(350, y - 18)
    .stroke();
  drawValve(pdf, 185, y, 'Suction valve');
  pdf.circle(280, y, 20).fillAndStroke('white', INK_COLOR);
  pdf.polygon([270, y - 17], [300, y], [270, y + 17]).stroke();
  drawLabel(pdf, assetnum, 280, y + 26);
  pdf.circle(350, y - 29, 11).stroke();
  drawLabel(pdf, 'PI', 350, y - 32);
  drawValve(pdf, 420, y, 'Discharge valve');
}

/** The piping diagram of the intake station's pumps. */
export function renderIntakeDrawing(): Promise<Buffer> {
  return renderPdf('landscape', (pdf) => {
    const lastLineY = FIRST_LINE_Y + (PUMPS.length - 1) * LINE_SPACING;
    pdf.fontSize(9).lineWidth(1.2).rect(20, 20, 555, 380).stroke(INK_COLOR);
    pdf.rect(45, 60, WELL_X - 45, 240).fillAndStroke('#DFEDFA', INK_COLOR);
    drawLabel(pdf, 'Wet well', 82, 175);
    for (const [index, assetnum] of PUMPS.entries()) {
      drawPumpLine(pdf, assetnum, FIRST_LINE_Y + index * LINE_SPACING);
    }
    pdf.moveTo(HEADER_X, lastLineY).lineTo(HEADER_X, 60).lineTo(540, 60).stroke();
    pdf.polygon([540, 55], [552, 60], [540, 65]).fill(INK_COLOR);
    drawLabel(pdf, 'To treatment', 520, 42);

    pdf.moveTo(20, 335).lineTo(575, 335).stroke();
    pdf.text(`${MAIN_SITE.name} · Drawing M-1001, revision E · Lockout valves are filled`, 36, 372);
    pdf.font('Helvetica-Bold').fontSize(16).text('Intake station piping', 36, 349);
  });
}
