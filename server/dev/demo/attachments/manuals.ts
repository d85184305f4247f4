import { MAIN_SITE } from '../demoContext.js';
import { ACCENT_COLOR, INK_COLOR, renderPdf } from './renderPdf.js';

interface Manual {
  reference: string;
  title: string;
  summary: string;
  specifications: [name: string, value: string][];
  steps: string[];
}

export const SEAL_PROCEDURE: Manual = {
  reference: 'MP-114, revision C',
  title: 'Cartridge seal replacement',
  summary:
    'For the raw water pumps. Lock out the motor, close both valves and drain the casing first.',
  specifications: [
    ['Shaft runout', '0.002 in at most'],
    ['Shaft end play', '0.005 in at most'],
    ['Gland nuts', '25 lb-ft, crosswise'],
    ['Drive collar set screws', '65 lb-in'],
  ],
  steps: [
    'Remove the coupling guard and the spacer.',
    'Refit the setting clips, loosen the drive collar and slide the old cartridge off.',
    'Clean the sleeve. Replace it if a fingernail catches in a score.',
    'Wet the O-rings with soapy water. Do not use grease.',
    'Slide the new cartridge on with its flush port upward, and tighten the gland nuts.',
    'Tighten the set screws, then remove the setting clips and keep them.',
    'Vent the casing, turn the shaft by hand, and run the pump for 15 minutes.',
  ],
};

export const PUMP_MANUAL: Manual = {
  reference: 'OM-101, revision F',
  title: 'Raw water pump: operation and care',
  summary: 'End-suction centrifugal pump with a back pull-out frame. Never run it dry.',
  specifications: [
    ['Rated flow', '1,400 gpm'],
    ['Discharge pressure', '40 to 80 psi'],
    ['Speed', '1,780 rpm'],
    ['Bearing temperature', '180 °F at most'],
  ],
  steps: [
    'Open the suction valve fully and vent the casing.',
    'Confirm that flush water reaches the seal.',
    'Start against a closed discharge valve, then open it within 30 seconds.',
    'Record the run hours and the discharge pressure daily.',
    'Grease the bearings every 2,000 run hours.',
  ],
};

export const BLOWER_GUIDE: Manual = {
  reference: 'MP-207, revision B',
  title: 'Blower bearing troubleshooting',
  summary: 'Stop the blower at once if a bearing passes the trip temperature or begins to knock.',
  specifications: [
    ['Normal temperature', '140 to 175 °F'],
    ['Trip temperature', '210 °F'],
    ['Oil', 'ISO VG 220 synthetic'],
  ],
  steps: [
    'Check the oil level with the blower stopped. Too much oil also causes heat.',
    'Check the inlet filter and the belt tension.',
    'Measure vibration at both bearing housings.',
    'Take an oil sample if the oil is dark or smells burnt.',
  ],
};

export const LOAD_TEST_PROCEDURE: Manual = {
  reference: 'EP-031, revision D',
  title: 'Standby generator load test',
  summary: 'Tell the control room before each transfer. Wear hearing protection in the enclosure.',
  specifications: [
    ['Voltage', '470 to 490 V'],
    ['Frequency', '59.5 to 60.5 Hz'],
    ['Transfer time', '10 seconds at most'],
  ],
  steps: [
    'Check the fuel, oil and coolant levels.',
    'Start the test at the transfer switch, and time the transfer.',
    'Record the readings every 15 minutes for one hour.',
    'Transfer back, let the engine cool for 5 minutes, and leave the switch in Auto.',
  ],
};

function writeHeading(pdf: PDFKit.PDFDocument, heading: string): void {
  pdf.moveDown().font('Helvetica-Bold').fillColor(ACCENT_COLOR).text(heading.toUpperCase());
  pdf.moveDown(0.5).font('Helvetica').fillColor(INK_COLOR);
}

export function renderManual(manual: Manual): Promise<Buffer> {
  return renderPdf('portrait', (pdf) => {
    pdf.fontSize(9).fillColor(ACCENT_COLOR).text(`${MAIN_SITE.name} · ${manual.reference}`);
    pdf.moveDown(0.5).font('Helvetica-Bold').fontSize(18).fillColor(INK_COLOR).text(manual.title);
    pdf.moveDown(0.3).font('Helvetica').fontSize(11).text(manual.summary, { lineGap: 2 });
    writeHeading(pdf, 'Specifications');
    pdf.table({
      data: manual.specifications,
      defaultStyle: { padding: 5, border: 0.5, borderColor: '#C9C2B2' },
    });
    writeHeading(pdf, 'Procedure');
    pdf.list(manual.steps, { listType: 'numbered', textIndent: 18, lineGap: 2, paragraphGap: 5 });
  });
}
