import { buildBinStock, buildItem } from '../../../../dev/fakeServer/fixtures/inventory';
import { chooseDefaultBin, resolveTypedBin } from '../bins';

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
