import type { Change } from '../../transactions/types';
import { calculateTotal } from '../calculateTotal';
import { getNextTemporaryPrnum } from '../documents';

it('rounds half a cent up on each line', () => {
  const line = { qty: 0.5, unitCost: 2.01 };

  expect(calculateTotal([line, line])).toBe(2.02);
});

it('leaves a line without a cost out of the total', () => {
  expect(
    calculateTotal([
      { qty: 3, unitCost: 0.1 },
      { qty: 9, unitCost: null },
    ]),
  ).toBe(0.3);
});

it('numbers a new requisition after the highest one in the queue', () => {
  const queuedChange: Change = {
    kind: 'requisition.create',
    payload: {
      prId: 'id',
      description: 'Belts',
      status: 'draft',
      lines: [],
      temporaryPrnum: 'PR-NEW-2',
    },
  };

  expect(getNextTemporaryPrnum([queuedChange])).toBe('PR-NEW-3');
});
