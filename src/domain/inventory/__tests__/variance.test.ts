import { calculateVariance } from '../variance';

it.each([
  [10, 10, { qty: 0, percent: 0, status: 'matches' }],
  [8, 10, { qty: -2, percent: 20, status: 'flagged' }],
  [9, 10, { qty: -1, percent: 10, status: 'differs' }],
  [0.77, 0.7, { qty: 0.07, percent: 10, status: 'differs' }],
  [899.99, 1000, { qty: -100.01, percent: 10.1, status: 'flagged' }],
  [0, 0, { qty: 0, percent: 0, status: 'matches' }],
  [1, 0, { qty: 1, percent: null, status: 'flagged' }],
  [0, -2, { qty: 2, percent: 100, status: 'flagged' }],
])('a count of %d against %d has the variance %o', (countedQty, currentBal, expectedVariance) => {
  expect(calculateVariance(countedQty, currentBal)).toEqual(expectedVariance);
});
