import { parseDecimal, parseHours } from '../parseNumber';

describe('parseDecimal', () => {
  it.each([
    ['12', 12],
    ['1.25', 1.25],
    ['1,25', 1.25],
    [' .5 ', 0.5],
    ['-4', -4],
  ])('parses "%s" as %d', (text, expected) => {
    expect(parseDecimal(text)).toBe(expected);
  });

  it.each(['', 'ten', '1e3', '0x10', '1,000.5', '.', 'Infinity'])('rejects "%s"', (text) => {
    expect(parseDecimal(text)).toBeNull();
  });
});

describe('parseHours', () => {
  it.each([
    ['1.5', 1.5],
    ['1,5', 1.5],
    ['1:30', 1.5],
    ['0:20', 0.33],
  ])('parses "%s" as %d', (text, expected) => {
    expect(parseHours(text)).toBe(expected);
  });

  it.each(['1:60', '1:5', '1:30:00'])('rejects "%s"', (text) => {
    expect(parseHours(text)).toBeNull();
  });
});
