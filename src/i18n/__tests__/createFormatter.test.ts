import { createFormatter } from '../createFormatter';
import { createI18n } from '../createI18n';

// 21:00 on Monday 11 January in Chicago, when it is already Tuesday in UTC.
const formatter = createFormatter({
  t: createI18n().t,
  timeZone: 'America/Chicago',
  getCurrentTime: () => new Date('2027-01-12T03:00:00Z'),
});

it.each([
  ['2027-01-11T20:00:00Z', 'Today 14:00'],
  ['2027-01-12T20:00:00Z', 'Tomorrow'],
  ['2027-01-15T20:00:00Z', 'Fri 15 Jan'],
  ['2028-01-15T20:00:00Z', '15 Jan 2028'],
  ['2027-01-11T05:00:00Z', '1 day overdue'],
  ['2027-01-09T20:00:00Z', '2 days overdue'],
])('formats the due date %s in the site time zone as "%s"', (dueAt, expected) => {
  expect(formatter.formatDueDate(dueAt)).toBe(expected);
});

it('does not shift a date without a time', () => {
  expect(formatter.formatDate('2027-01-15')).toBe('Fri 15 Jan');
});

it.each([
  ['2027-01-12T03:05:00Z', 'just now'],
  ['2027-01-12T02:58:00Z', '2 min ago'],
  ['2027-01-12T00:00:00Z', '3 h ago'],
  ['2027-01-08T00:00:00Z', '4 days ago'],
])('formats the age of %s as "%s"', (timestamp, expected) => {
  expect(formatter.formatTimeAgo(timestamp)).toBe(expected);
});

it('rounds a quantity to two decimals', () => {
  expect(formatter.formatQuantity(0.1 + 0.2, 'kg')).toBe('0.3 kg');
});
