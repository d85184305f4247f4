import { screen } from '@testing-library/react-native';

import { FakeServer } from '../../../../dev/fakeServer/FakeServer';
import {
  BEARING_SOURCE,
  buildClerkProfile,
  buildIssueChange,
  buildItem,
  putItems,
} from '../../../../dev/fakeServer/fixtures/inventory';
import { buildWorkOrder } from '../../../../dev/fakeServer/fixtures/workOrders';
import { fillField, pressButton, renderApp } from '../../../../dev/testing/renderApp';
import { scanIntoField, scanWithHardware } from '../../../../dev/testing/scanning';
import { createOfflineDevice, createSignedInDevice } from '../../../../dev/testing/signedInDevice';
import type { TestDevice } from '../../../../dev/testing/TestDevice';

const workOrder = buildWorkOrder();
const otherWorkOrder = buildWorkOrder({ wonum: 'WO-2000', description: 'Align fan' });
const issueParams = { ...BEARING_SOURCE, woId: workOrder.id };
let server: FakeServer;

beforeEach(() => {
  server = new FakeServer();
  server.profiles = [buildClerkProfile()];
  putItems(server.records, buildItem());
  server.records.putRecords('workOrderSummary', workOrder, otherWorkOrder);
});

function getQueue(device: TestDevice) {
  return device.user.queueStore.getState().transactions;
}

async function enterIssue(device: TestDevice, quantity: string) {
  await renderApp(device, { route: { name: 'IssueForm', params: issueParams } });
  await screen.findByText('Ball bearing 6205');
  await fillField('Quantity', quantity);
}

describe('the issue form', () => {
  it('shows the resulting balance before saving', async () => {
    await enterIssue(await createSignedInDevice(server), '1,5');

    expect(await screen.findByLabelText('Bin A-03-2: from 10 to 8.5 each')).toBeOnTheScreen();
  });

  it.each([
    ['0', 'Must be more than 0.'],
    ['-2', 'Must not be negative.'],
    ['five', 'Enter a number, such as 2 or 1.5.'],
    ['2041700000103', 'Must be at most 999,999.'],
    ['1,000', 'Use at most two decimals.'],
  ])('refuses the quantity "%s" beside the field, and keeps it', async (text, expectedMessage) => {
    await enterIssue(await createSignedInDevice(server), text);

    await pressButton(/^Issue /);

    expect(await screen.findByRole('alert')).toHaveTextContent(expectedMessage);
    expect(screen.getByLabelText('Quantity')).toHaveDisplayValue(text);
  });

  it('reports an unknown code beside the scan button, and keeps its input', async () => {
    await enterIssue(await createOfflineDevice(server, ['storerooms']), '3');

    await scanWithHardware('XYZ');

    expect(await screen.findByRole('alert')).toHaveTextContent(/Nothing matches “XYZ”/);
    expect(screen.getByLabelText('Bin A-03-2: from 10 to 7 each')).toBeOnTheScreen();
  });

  it('takes a work order that a hardware scanner types after the quantity', async () => {
    const device = await createOfflineDevice(server, ['storerooms']);
    await enterIssue(device, '3');

    await scanIntoField('Quantity', '3WO-2000');

    await screen.findByText('WO-2000');
    expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('3');
  });

  it('takes the only item of a scanned bin', async () => {
    const device = await createOfflineDevice(server, ['storerooms']);
    await renderApp(device, { route: { name: 'IssueForm', params: {} } });

    await scanWithHardware('A-03-2');

    expect(
      await screen.findByRole('button', { name: 'Item: Ball bearing 6205' }),
    ).toBeOnTheScreen();
  });

  it('offers the work order of the last issue', async () => {
    const device = await createOfflineDevice(server, ['storerooms']);
    await renderApp(device, { route: { name: 'ItemDetail', params: { itemnum: 'BRG-6205' } } });
    await pressButton('Issue');
    await pressButton('Work order: Choose a work order');
    await pressButton(/WO-2000/);
    await pressButton('Issue 1 each');

    await pressButton('Issue');
    await pressButton('Last used: WO-2000');

    expect(await screen.findByText('WO-2000')).toBeOnTheScreen();
  });

  it('refuses a work order that does not accept parts', async () => {
    server.records.putRecords('workOrderSummary', { ...workOrder, status: 'WAPPR' });
    const device = await createOfflineDevice(server, ['storerooms']);
    await enterIssue(device, '1');
    await screen.findByText('WO-1042 does not accept parts in its current status.');

    await pressButton(/^Issue /);

    expect(getQueue(device)).toEqual([]);
  });

  it('shows the refusal of the server, and keeps its input', async () => {
    server.batches.findRuleViolation = () => ({
      code: 'insufficientBalance',
      message: 'Only 10 left in bin A-03-2.',
    });
    await enterIssue(await createSignedInDevice(server), '12');

    await pressButton(/^Issue /);

    expect(await screen.findByRole('alert')).toHaveTextContent('Only 10 left in bin A-03-2.');
    expect(screen.getByLabelText('Quantity')).toHaveDisplayValue('12');
  });

  it('asks before it queues more than the known balance', async () => {
    const device = await createOfflineDevice(server, ['storerooms']);
    await enterIssue(device, '12');

    await pressButton(/^Issue /);
    await pressButton('Save anyway');

    await screen.findByText('Issued 12 each to WO-1042 · waiting to sync');
    expect(getQueue(device)).toMatchObject([buildIssueChange(workOrder.id, 12)]);
  });

  it('lowers the balance by 5 once when the response to an issue of 5 is lost', async () => {
    const device = await createSignedInDevice(server);
    server.records.putRecords('workOrder', workOrder);
    await renderApp(device, { route: { name: 'ItemDetail', params: { itemnum: 'BRG-6205' } } });
    await pressButton('Issue');
    await pressButton('Work order: Choose a work order');
    await pressButton(/WO-1042/);
    await fillField('Quantity', '5');
    server.injectFault({ fault: 'dropResponse', request: 'POST /sync', count: 1 });

    await pressButton(/^Issue /);

    expect(await screen.findByLabelText('On hand (each): 5')).toBeOnTheScreen();
    expect(server.records.getRecord('item', 'BRG-6205')?.totalBal).toBe(5);
    expect(getQueue(device)).toEqual([]);
  });

  it('never requests the work order that a clerk may not read', async () => {
    await enterIssue(await createSignedInDevice(server), '1');

    await pressButton(/^Issue /);

    await screen.findByText('Issued 1 each to WO-1042');
    expect(server.countRequests(`GET /workorders/${workOrder.id}`)).toBe(0);
  });
});

describe('editing a queued issue of 8', () => {
  let device: TestDevice;

  beforeEach(async () => {
    device = await createOfflineDevice(server, ['storerooms']);
    await device.user.sync.saveChanges([buildIssueChange(workOrder.id, 8)]);
    const params = { ...issueParams, qty: 8, localId: getQueue(device)[0]?.localId };
    await renderApp(device, { route: { name: 'IssueForm', params } });
  });

  it('starts from the balance before that issue', async () => {
    expect(await screen.findByLabelText('Bin A-03-2: from 10 to 2 each')).toBeOnTheScreen();
  });

  it('can move it to another work order', async () => {
    await pressButton('Work order: Replace mechanical seal');
    await pressButton(/WO-2000/);
    await screen.findByRole('button', { name: 'Work order: Align fan' });

    await pressButton(/^Issue /);

    await screen.findByText('Issued 8 each to WO-2000 · waiting to sync');
    expect(getQueue(device)).toMatchObject([buildIssueChange(otherWorkOrder.id, 8)]);
  });
});

it('corrects a queued issue whose work order has closed since', async () => {
  server.records.putRecords('workOrderSummary', { ...workOrder, status: 'CLOSE' });
  const device = await createOfflineDevice(server, ['storerooms']);
  await device.user.sync.saveChanges([buildIssueChange(workOrder.id, 80)]);
  const params = { ...issueParams, qty: 80, localId: getQueue(device)[0]?.localId };
  await renderApp(device, { route: { name: 'IssueForm', params } });
  await screen.findByText('Replace mechanical seal');

  await fillField('Quantity', '8');
  await pressButton('Issue 8 each');

  await screen.findByText('Issued 8 each to WO-1042 · waiting to sync');
  expect(getQueue(device)).toMatchObject([buildIssueChange(workOrder.id, 8)]);
});
