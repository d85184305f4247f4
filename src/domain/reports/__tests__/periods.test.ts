import { getPresetPeriod } from '../periods';

it.each([
  ['today', '2024-03-31/2024-03-31'],
  ['last7Days', '2024-03-25/2024-03-31'],
  ['last30Days', '2024-03-02/2024-03-31'],
  ['thisMonth', '2024-03-01/2024-03-31'],
  ['lastMonth', '2024-02-01/2024-02-29'],
] as const)('resolves %s on 31 March 2024 to %s', (preset, expected) => {
  expect(getPresetPeriod(preset, '2024-03-31')).toBe(expected);
});
