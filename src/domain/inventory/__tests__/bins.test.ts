import { buildBinStock, buildItem } from '../../../../dev/fakeServer/fixtures/inventory';
import { chooseDefaultBin, resolveTypedBin } from '../bins';
import { buildBalanceId, buildShelfKey, parseBalanceId } from '../keys';

const item = buildItem({
  balances: [
    buildBinStock({ bin: 'A-1', currentBal: 9 }),
    buildBinStock({ storeroom: 'SHOP', bin: 'Rack 2', currentBal: 1 }),
    buildBinStock({ storeroom: 'VAN', bin: 'V-1', currentBal: 0 }),
  ],
});

it.each([
  [null, 'A-1'],
  ['SHOP', 'Rack 2'],
  ['VAN', 'A-1'],
])('with the preferred storeroom %s, the default bin is %s', (storeroom, expectedBin) => {
  expect(chooseDefaultBin(item, storeroom)?.bin).toBe(expectedBin);
});

it.each([
  [' rack 2', 'Rack 2'],
  ['b-7 ', 'B-7'],
])('resolves the typed bin "%s" to "%s"', (bin, expectedBin) => {
  expect(resolveTypedBin(item, { storeroom: 'SHOP', bin }).bin).toBe(expectedBin);
});

it('pads each number of a bin for the shelf order', () => {
  expect(buildShelfKey('A-02-10')).toBe('A-000002-000010');
});

it('parses the ID of a balance whose itemnum contains the separator', () => {
  const balanceId = buildBalanceId({ storeroom: 'SHOP', bin: 'A-1' }, 'TEE|50');

  expect(parseBalanceId(balanceId)).toEqual({ storeroom: 'SHOP', bin: 'A-1', itemnum: 'TEE|50' });
});
