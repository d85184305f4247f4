const { mkdirSync, readFileSync, writeFileSync } = require('node:fs');
const path = require('node:path');

const OUTPUT_PATH = path.join(module.path, '../../assets/generated/pdf-viewer.html');

// The legacy build runs in the older WebViews of rugged devices.
const SCRIPT_PATHS = [
  require.resolve('pdfjs-dist/legacy/build/pdf.min.mjs'),
  require.resolve('pdfjs-dist/legacy/build/pdf.worker.min.mjs'),
  require.resolve('./viewer.js'),
];

/** Writes the page that `PdfView` loads: one HTML file with pdf.js inlined, so it works offline. */
function generatePdfViewer() {
  const scripts = SCRIPT_PATHS.map(
    (scriptPath) => `<script type="module">${readFileSync(scriptPath, 'utf8')}</script>`,
  );
  const template = readFileSync(require.resolve('./viewer.html'), 'utf8');
  // A replacer function keeps the `$` sequences in the scripts literal.
  const html = template.replace('<!-- scripts -->', () => scripts.join('\n'));
  mkdirSync(path.dirname(OUTPUT_PATH), { recursive: true });
  writeFileSync(OUTPUT_PATH, html);
}

module.exports = { generatePdfViewer };
