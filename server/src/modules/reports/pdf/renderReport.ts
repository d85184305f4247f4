import { arrayBuffer } from 'node:stream/consumers';

import PDFDocument from 'pdfkit';

import type { Block, ReportContent, ReportFrame } from '../content.js';
import type { PaperSize } from '../schemas.js';
import {
  drawBlankFields,
  drawEmptyState,
  drawFacts,
  drawFigures,
  drawParagraphs,
} from './blocks.js';
import { drawBanner, drawPageFrames } from './frame.js';
import { drawImages } from './images.js';
import { drawLabelSheets } from './labelSheets.js';
import { drawTable } from './table.js';
import type { Pdf } from './text.js';
import { MARGINS } from './theme.js';

function drawBlock(pdf: Pdf, block: Block): Promise<void> | void {
  switch (block.type) {
    case 'table':
      return drawTable(pdf, block);
    case 'figures':
      return drawFigures(pdf, block.figures);
    case 'facts':
      return drawFacts(pdf, block.title, block.facts);
    case 'paragraphs':
      return drawParagraphs(pdf, block.title, block.paragraphs);
    case 'images':
      return drawImages(pdf, block);
    case 'blankFields':
      return drawBlankFields(pdf, block.title, block.labels);
  }
}

async function drawPages(pdf: Pdf, blocks: Block[], frame: ReportFrame): Promise<void> {
  drawBanner(pdf, frame);
  if (blocks.length === 0) drawEmptyState(pdf);
  for (const block of blocks) await drawBlock(pdf, block);
  drawPageFrames(pdf, frame);
}

export async function renderReport(
  content: ReportContent,
  frame: ReportFrame,
  paperSize: PaperSize,
): Promise<ArrayBuffer> {
  const pdf = new PDFDocument({
    size: paperSize,
    margins: MARGINS,
    bufferPages: true,
    lang: 'en',
    info: { Title: frame.title, Author: frame.siteName, Creator: 'Keyway' },
  });
  if ('labels' in content && content.labels.length > 0) {
    await drawLabelSheets(pdf, content.labels, frame, paperSize);
  } else {
    await drawPages(pdf, 'blocks' in content ? content.blocks : [], frame);
  }
  pdf.end();
  return arrayBuffer(pdf);
}
