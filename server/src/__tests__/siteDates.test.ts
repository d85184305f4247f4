import { expect, it } from 'vitest';

import { getSiteDate } from '../siteDates.js';

it.each([
  ['America/Chicago', '2027-01-10T05:59:59Z', 0, '2027-01-09'],
  ['America/Chicago', '2027-01-10T06:00:00Z', 0, '2027-01-10'],
  ['Asia/Kathmandu', '2027-01-09T18:15:00Z', -10, '2026-12-31'],
  // The clocks change on March 14 and November 7.
  ['America/Chicago', '2027-03-14T05:30:00Z', 1, '2027-03-14'],
  ['America/Chicago', '2027-11-07T05:30:00Z', 1, '2027-11-08'],
])('in %s at %s, adds %i days to get %s', (timeZone, instant, dayOffset, expectedDate) => {
  expect(getSiteDate({ timeZone }, dayOffset, instant)).toBe(expectedDate);
});
