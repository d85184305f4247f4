import { matchesCode } from '../codes';

it.each([
  [' p-102\n', 'P-102'],
  ['überlauf-1', 'Überlauf-1'],
  ['0036000291452', '036000291452'],
  ['036000291452', '0036000291452'],
])('matches the scan %j to the code %j', (scannedCode, code) => {
  expect(matchesCode(scannedCode, null, code)).toBe(true);
});

it.each([
  ['P-10', 'P-102'],
  ['0102', '102'],
  ['4036000291452', '036000291452'],
  ['', ''],
])('does not match the scan %j to the code %j', (scannedCode, code) => {
  expect(matchesCode(scannedCode, code)).toBe(false);
});
