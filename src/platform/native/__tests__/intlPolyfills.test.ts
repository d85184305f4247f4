import { tzOffset } from '@date-fns/tz';

const NODE_TIME_ZONES = Intl.supportedValuesOf('timeZone');

beforeAll(() => {
  // Hermes lacks the first two. Without the third, only the polyfill can answer.
  for (const name of ['Locale', 'supportedValuesOf', 'DateTimeFormat']) {
    Reflect.deleteProperty(Intl, name);
  }
  jest.requireActual('../intlPolyfills');
});

it.each([
  ['America/Chicago', '2027-03-14T07:59:00Z', -360],
  ['America/Chicago', '2027-03-14T08:00:00Z', -300],
  ['Asia/Kolkata', '2027-01-09T12:00:00Z', 330],
  ['Europe/London', '2027-07-01T12:00:00Z', 60],
  ['UTC', '2027-01-09T12:00:00Z', 0],
])('gives %s at %s an offset of %i minutes', (timeZone, instant, expectedOffset) => {
  expect(tzOffset(timeZone, new Date(instant))).toBe(expectedOffset);
});

it("has an offset for every time zone that the server's runtime lists", () => {
  const instant = new Date('2027-01-09T12:00:00Z');

  expect(NODE_TIME_ZONES.filter((zone) => Number.isNaN(tzOffset(zone, instant)))).toEqual([]);
});
