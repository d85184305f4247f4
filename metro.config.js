const { getDefaultConfig } = require('expo/metro-config');

const { generatePdfViewer } = require('./scripts/pdfViewer/generatePdfViewer');

generatePdfViewer();

module.exports = getDefaultConfig(__dirname);
