import {
  countBin,
  fillIssueForm,
  getQuantityField,
  openItem,
  openStoreroomCount,
} from '../steps/inventory';
import { acceptOfflineInvitation, getButton, openTab } from '../steps/navigation';
import { openWorkOrder } from '../steps/workOrders';
import { test } from '../support/screenshotTest';

test('items', async ({ page, signIn, capture }) => {
  await signIn('clerk');
  await openTab(page, 'Inventory');
  await getButton(page, /^All items: \d/).waitFor();
  await capture('item-list');
  await getButton(page, /^Low stock: \d/).click();
  await capture('item-list-low');
  await page.getByRole('list', { name: 'Inventory' }).getByRole('button').first().click();
  await getButton(page, 'Issue').waitFor();
  await capture('item-low');
  await getButton(page, 'Back').click();
  await getButton(page, /^All items/).click();

  await openItem(page, 'GRS-EP2');
  await getButton(page, /^See all/).waitFor();
  await capture('item');
  await getButton(page, /^See all/).click();
  await page.getByRole('list', { name: 'Movements' }).waitFor();
  await capture('movements');
  await getButton(page, 'Back').click();
  await getButton(page, /^Bin D-09-1/).click();
  await page.getByRole('list', { name: 'Bin D-09-1' }).waitFor();
  await capture('bin');
});

test('stock forms', async ({ page, signIn, scanWithHardware, capture }) => {
  await signIn('clerk');
  await openItem(page, 'BRG-6205');
  await getButton(page, 'Return').click();
  await page.getByText('Nothing to return').waitFor();
  await capture('return-empty');
  await getButton(page, 'Back').click();

  await fillIssueForm(page, 'WO-1042', '5');
  await capture('issue');
  await getQuantityField(page).fill('12');
  await getButton(page, 'Issue 12 each').click();
  await page.getByText('Only 10 left').waitFor();
  await capture('issue-refused');
  await getQuantityField(page).fill('2');
  await getButton(page, 'Issue 2 each').click();

  await getButton(page, 'Count').click();
  await getButton(page, 'Same as on record').click();
  await capture('count-form');
  await getButton(page, 'Save count').click();

  await getButton(page, 'Transfer').click();
  await getButton(page, 'Scan a bin').waitFor();
  await scanWithHardware('E-13-1');
  await getButton(page, 'To storeroom: Electrical shop').waitFor();
  await capture('transfer');
  await scanWithHardware('Z-99');
  await page.getByText('Nothing matches').waitFor();
  await getQuantityField(page).fill('0');
  await getButton(page, 'Transfer parts').click();
  await capture('transfer-errors');
});

test('physical count', async ({
  page,
  signIn,
  scanWithHardware,
  cutNetwork,
  restoreNetwork,
  capture,
}) => {
  await signIn('clerk');
  await acceptOfflineInvitation(page);
  await cutNetwork();
  await getButton(page, 'Connection: Offline').waitFor();
  await openStoreroomCount(page, 'Central store');
  await getButton(page, 'Start counting').click();
  await countBin(page, 'A-01-1', '21');
  await countBin(page, 'A-01-2', '8');
  await capture('count-sheet-empty');
  await scanWithHardware('A-03-2');
  await page.getByText('Bin A-03-2').waitFor();
  await getQuantityField(page).fill('8');
  await capture('count-sheet');
  await countBin(page, 'A-03-2', '8');
  await getButton(page, 'Close').click();
  await capture('count-list');

  await getButton(page, 'Summary').click();
  await page.getByText('Sync before you reconcile').waitFor();
  await capture('count-summary-offline');
  await restoreNetwork();
  await getButton(page, 'Sync').click();
  await getButton(page, 'Reconcile 2').waitFor();
  await capture('count-summary');
  await getButton(page, 'Reconcile 2').click();
  await capture('count-reconcile');
  await getButton(page, 'Adjust balances').click();
  await page.getByText('No open differences').waitFor();
  await capture('count-summary-empty');
  await getButton(page, 'Back').click();
  await getButton(page, 'Summary').waitFor();
  await getButton(page, 'Back').click();
  await capture('count-storerooms');
});

test('materials', async ({ page, signIn, capture }) => {
  await signIn('technician');
  await openWorkOrder(page, 'WO-1044');
  await openTab(page, 'Materials');
  await capture('materials-empty');
  await getButton(page, 'Back').click();

  await openWorkOrder(page, 'WO-1042');
  await openTab(page, 'Materials');
  await getButton(page, 'Issue Seal cartridge, 45 mm').click();
  await getButton(page, /^From bin: B-/).waitFor();
  await getButton(page, 'Issue 1 each').click();
  await getButton(page, /^Return Seal/).waitFor();
  await capture('materials');
  await getButton(page, /^Return Seal/).click();
  await page.getByText('Up to 1 each').waitFor();
  await capture('return');
  await getButton(page, 'Back').click();
  await getButton(page, 'Issue a part').click();
  await capture('issue-empty');
  await getButton(page, 'Item: Choose an item').click();
  await page.getByText('V-belt A38').waitFor();
  await capture('item-picker');
});
