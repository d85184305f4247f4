import { buildBalanceId, buildShelfKey, parseBalanceId } from '../keys';

it('pads each number of a bin for the shelf order', () => {
  expect(buildShelfKey('A-02-10')).toBe('A-000002-000010');
});

it('parses the ID of a balance whose itemnum contains the separator', () => {
  const balanceId = buildBalanceId({ storeroom: 'SHOP', bin: 'A-1' }, 'TEE|50');

  expect(parseBalanceId(balanceId)).toEqual({ storeroom: 'SHOP', bin: 'A-1', itemnum: 'TEE|50' });
});
