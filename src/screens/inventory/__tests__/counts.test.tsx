import { screen } from '@testing-library/react-native';

import { FakeServer } from '../../../../dev/fakeServer/FakeServer';
import {
  buildBinStock,
  buildClerkProfile,
  buildCountChange,
  buildItem,
  putItems,
} from '../../../../dev/fakeServer/fixtures/inventory';
import { fillField, pressButton, renderApp } from '../../../../dev/testing/renderApp';
import { pressEnter, scanIntoField, scanWithHardware } from '../../../../dev/testing/scanning';
import { createOfflineDevice, createSignedInDevice } from '../../../../dev/testing/signedInDevice';

const countRoute = { name: 'PhysicalCount', params: { storeroom: 'CENTRAL' } } as const;
const summaryRoute = { ...countRoute, name: 'CountSummary' } as const;
let server: FakeServer;

beforeEach(() => {
  server = new FakeServer();
  server.profiles = [buildClerkProfile()];
  putItems(
    server.records,
    buildItem(),
    buildItem({
      itemnum: 'BLT-B52',
      description: 'V-belt B52',
      balances: [buildBinStock({ bin: 'A-10-1' })],
    }),
    buildItem({
      itemnum: 'FUS-30',
      description: 'Fuse',
      balances: [buildBinStock({ storeroom: 'SHOP', storeroomName: 'Shop', bin: 'E-1' })],
    }),
  );
});

async function startCount() {
  await renderApp(await createOfflineDevice(server, ['storerooms']), { route: countRoute });
  await pressButton('Start counting');
}

async function countBin(bin: string, quantity: string) {
  await screen.findByText(`Bin ${bin}`);
  await fillField('Counted quantity', quantity);
  await pressButton('Save and go to next bin');
}

it.each([
  ['8', 'Variance −2 (20%)', 'Over 10%, so this count is flagged.'],
  ['11', 'Variance +1 (10%)', 'Within 10%, so this count is not flagged.'],
])('shows the variance of "%s" as it is typed', async (text, expectedTitle, expectedMessage) => {
  await startCount();

  await fillField('Counted quantity', text);

  expect(await screen.findByText(expectedTitle)).toBeOnTheScreen();
  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
});

it('saves a count of 0 and opens the next bin with an empty quantity', async () => {
  await startCount();

  await countBin('A-03-2', '0');

  await screen.findByText('Bin A-10-1');
  expect(await screen.findByRole('button', { name: 'Same as on record' })).toBeOnTheScreen();
});

it('opens the summary after the last bin', async () => {
  await startCount();

  await countBin('A-03-2', '8');
  await countBin('A-10-1', '10');

  expect(await screen.findByLabelText('Counted: 2')).toBeOnTheScreen();
  expect(await screen.findByLabelText('Flagged: 1')).toBeOnTheScreen();
});

it('asks before it drops a typed count', async () => {
  await startCount();
  await fillField('Counted quantity', '8');

  await pressButton('Close');

  expect(await screen.findByText('Discard your changes?')).toBeOnTheScreen();
});

it.each([
  ['BLT-B52', 'Bin A-10-1'],
  ['a-10-1', 'Bin A-10-1'],
  ['FUS-30', 'Fuse is not in this storeroom.'],
])('answers a scan of %s with "%s"', async (code, expectedText) => {
  await renderApp(await createOfflineDevice(server, ['storerooms']), { route: countRoute });

  await scanWithHardware(code);

  expect(await screen.findByText(expectedText)).toBeOnTheScreen();
});

it('jumps to a bin that a hardware scanner types into the empty quantity', async () => {
  await startCount();

  await scanIntoField('Counted quantity', 'A-10-1');

  expect(await screen.findByText('Bin A-10-1')).toBeOnTheScreen();
});

describe('a hardware scan into a typed count of 8', () => {
  beforeEach(async () => {
    await startCount();
    await fillField('Counted quantity', '8');
  });

  it.each([
    ['follows', '8A-10-1'],
    ['replaces', 'A-10-1'],
  ])('offers to save the count that it %s', async (_effect, fieldText) => {
    await scanIntoField('Counted quantity', fieldText);

    expect(await screen.findByText('You entered 8 each for bin A-03-2.')).toBeOnTheScreen();
  });

  it('saves the count before it opens the scanned bin', async () => {
    await scanIntoField('Counted quantity', '8A-10-1');

    await pressButton('Save and go to A-10-1');

    await screen.findByText('Bin A-10-1');
    expect(await screen.findByText('A-03-2 · Counted 8')).toBeOnTheScreen();
  });

  it('keeps the count when the user keeps editing', async () => {
    await scanIntoField('Counted quantity', '8A-10-1');

    await pressButton('Keep editing');

    expect(await screen.findByLabelText('Counted quantity')).toHaveDisplayValue('8');
  });

  it('keeps the count when the code belongs to another storeroom', async () => {
    await scanIntoField('Counted quantity', '8E-1');

    await screen.findByText('Bin E-1 is not in this storeroom.');
    expect(screen.getByLabelText('Counted quantity')).toHaveDisplayValue('8');
  });
});

it('takes a number from a hardware keypad while the quantity has no focus', async () => {
  await startCount();
  await screen.findByText('Bin A-03-2');

  await scanWithHardware('8');

  expect(await screen.findByText('Variance −2 (20%)')).toBeOnTheScreen();
});

it('saves a count with the Enter key', async () => {
  await startCount();
  await fillField('Counted quantity', '8');

  await pressEnter('Counted quantity');

  expect(await screen.findByText('A-03-2 · Counted 8')).toBeOnTheScreen();
});

it('keeps a mistyped quantity on Enter, with its error', async () => {
  await startCount();
  await fillField('Counted quantity', '12.505');

  await pressEnter('Counted quantity');

  expect(await screen.findByText('Use at most two decimals.')).toBeOnTheScreen();
  expect(screen.getByLabelText('Counted quantity')).toHaveDisplayValue('12.505');
});

it('keeps the number of bins while a count is sent without downloaded data', async () => {
  await renderApp(await createSignedInDevice(server), { route: countRoute });
  await pressButton('Start counting');
  await fillField('Counted quantity', '8');
  await screen.findByText('Variance −2 (20%)');
  server.injectFault({ fault: 'noResponse', request: 'POST /sync' });

  await pressButton('Save and go to next bin');

  expect(await screen.findByText('1 of 2 bins')).toBeOnTheScreen();
});

it('says that a storeroom which was not chosen is not downloaded', async () => {
  const device = await createSignedInDevice(server);
  await device.user.offlineData.prepareDatasets(['storerooms'], { storerooms: ['SHOP'] });
  device.user.connection.dispatchEvent('workOfflineStarted');

  await renderApp(device, { route: countRoute });

  expect(await screen.findByText('Not downloaded')).toBeOnTheScreen();
});

it('does not offer reconciliation offline', async () => {
  const device = await createOfflineDevice(server, ['storerooms']);
  await device.user.sync.saveChanges([buildCountChange(8)]);

  await renderApp(device, { route: summaryRoute });

  await screen.findByText('Sync before you reconcile');
  expect(screen.queryByRole('button', { name: /^Reconcile/ })).toBeNull();
});

describe('the summary of a count of 8', () => {
  beforeEach(async () => {
    const device = await createSignedInDevice(server);
    await device.user.sync.saveChanges([buildCountChange(8)]);
    await renderApp(device, { route: summaryRoute });
  });

  it('reconciles it after a confirmation', async () => {
    await pressButton('Reconcile bin A-03-2');
    await screen.findByText('Reconcile bin A-03-2?');
    await pressButton('Adjust balance');

    await screen.findByText('Count reconciled');
    expect(server.records.getRecord('item', 'BRG-6205')?.totalBal).toBe(8);
  });

  it('starts the next count from no bins once it is finished', async () => {
    await screen.findByText('1 of 2 bins');
    await pressButton('Finish count');
    await pressButton('Finish anyway');

    await screen.findByText('Physical count');
    await pressButton(/Central store/);

    expect(await screen.findByText('0 of 2 bins')).toBeOnTheScreen();
  });
});
