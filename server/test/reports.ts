import { readFile } from 'node:fs/promises';
import { createRequire } from 'node:module';

import { createCanvas } from '@napi-rs/canvas';
import { range } from 'es-toolkit';
import { getDocument, OPS, type PDFPageProxy } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { expect, onTestFinished } from 'vitest';
import { prepareZXingModule, readBarcodes } from 'zxing-wasm/reader';

import { app, type TestClient } from './testServer.js';

/** 203 dpi, the resolution of a basic label printer. */
const PRINT_SCALE = 203 / 72;

// Without `wasmBinary`, the decoder downloads it.
const wasmPath = createRequire(import.meta.url).resolve('zxing-wasm/reader/zxing_reader.wasm');
prepareZXingModule({ overrides: { wasmBinary: new Uint8Array(await readFile(wasmPath)).buffer } });

async function extractText(page: PDFPageProxy) {
  const { items } = await page.getTextContent();
  const strings = items.map((item) => ('str' in item ? item.str : ''));
  return strings.join(' ').replace(/\s+/g, ' ');
}

/** Runs a report through its route. The text is in drawing order, with single spaces. */
export async function getReport(
  client: TestClient,
  reportId: string,
  query: Record<string, string> = {},
) {
  const path = `/reports/${reportId}?${new URLSearchParams(query).toString()}`;
  const response = await app.request(path, {
    headers: { Authorization: `Bearer ${client.token}` },
  });
  expect([response.status, response.headers.get('Content-Type')]).toEqual([200, 'application/pdf']);

  const document = await getDocument({ data: await response.arrayBuffer() }).promise;
  onTestFinished(() => document.destroy());
  const pages = await Promise.all(
    range(document.numPages).map((index) => document.getPage(index + 1)),
  );
  const pageTexts = await Promise.all(pages.map(extractText));
  return { pages, pageTexts, text: pageTexts.join(' ') };
}

/** Renders `page` to pixels, and returns the sorted contents of the bar codes in them. */
export async function decodeBarcodes(page: PDFPageProxy) {
  const viewport = page.getViewport({ scale: PRINT_SCALE });
  const canvas = createCanvas(viewport.width, viewport.height);
  // pdf.js supports this canvas in Node, but its types name only the browser's.
  await page.render({ canvas: canvas as unknown as HTMLCanvasElement, viewport }).promise;
  const results = await readBarcodes(await canvas.encode('png'));
  return results.map(({ text }) => text).sort();
}

export async function countImages(pages: PDFPageProxy[]) {
  const operatorLists = await Promise.all(pages.map((page) => page.getOperatorList()));
  const operators = operatorLists.flatMap(({ fnArray }) => fnArray);
  return operators.filter((operator) => operator === OPS.paintImageXObject).length;
}
