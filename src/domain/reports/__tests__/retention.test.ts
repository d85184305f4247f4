import { selectRetainedReports } from '../retention';

it('drops the oldest reports beyond 100 MB', () => {
  const reports = [{ byteCount: 60_000_000 }, { byteCount: 40_000_000 }, { byteCount: 1 }];

  expect(selectRetainedReports(reports)).toEqual(reports.slice(0, 2));
});

it('keeps the newest report whatever its size', () => {
  expect(selectRetainedReports([{ byteCount: 200_000_000 }])).toHaveLength(1);
});
