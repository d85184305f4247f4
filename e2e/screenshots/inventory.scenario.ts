import { fillIssueForm, getQuantityField, openItem } from '../steps/inventory';
import { acceptOfflineInvitation, getButton, openTab } from '../steps/navigation';
import { openWorkOrder } from '../steps/workOrders';
import { test } from '../support/screenshotTest';
import { VARIANTS } from '../support/variants';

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
  await page.getByText('Issued 2 each to WO-1042').waitFor();
  await capture('issue-saved');
  await getButton(page, 'Issue').click();
  await getButton(page, 'Last used: WO-1042').waitFor();
  await capture('issue-next');
  await getButton(page, 'Back').click();

  await getButton(page, 'Count').click();
  await getButton(page, 'Same as on record').click();
  await capture('count-form');
  await getButton(page, 'Save count').click();

  await getButton(page, 'Transfer').click();
  await getButton(page, 'Scan a bin').waitFor();
  await scanWithHardware('E-13-1');
  await getButton(page, 'To storeroom: Electrical shop').waitFor();
  await page.getByRole('status').waitFor({ state: 'hidden' });
  await capture('transfer');
  await scanWithHardware('Z-99');
  await page.getByText('No bin has the label').waitFor();
  await getQuantityField(page).fill('0');
  await getButton(page, 'Transfer parts').click();
  await capture('transfer-errors');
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

test('two panes', async ({ page, signIn, scanWithHardware, capture }) => {
  await signIn('clerk');
  await page.setViewportSize(VARIANTS.tablet.viewport);
  await openTab(page, 'Inventory');
  await page.getByText('Choose an item').waitFor();
  await scanWithHardware('BLT-A42');
  await getButton(page, 'Issue').waitFor();
  await capture('panes-item');
});

test('failed reads', async ({ page, signIn, setFault, queryDatabase, capture }) => {
  await signIn('clerk');
  await setFault({ fault: 'serverError', pathPrefix: '/items' });
  await openTab(page, 'Inventory');
  await getButton(page, 'Try again').waitFor();
  await capture('item-list-error');
  await setFault({ fault: null });
  await getButton(page, 'Try again').click();

  await page.getByRole('searchbox').fill('turbine');
  await page.getByText(/^No results/).waitFor();
  await capture('item-list-no-results');
  await getButton(page, 'Clear search').click();

  await setFault({ fault: 'noResponse', pathPrefix: '/items/BLT-A38' });
  await getButton(page, /^V-belt A38/).click();
  await capture('item-loading');
  await getButton(page, 'Back').click();

  await queryDatabase(`delete from group_grants where "grant" = 'inventory.read'`);
  await getButton(page, /^V-belt A42/).click();
  await page.getByRole('heading', { name: 'Not permitted' }).waitFor();
  await capture('item-not-permitted');
});

test('an issue offline', async ({ page, signIn, cutNetwork, capture }) => {
  await signIn('clerk');
  await acceptOfflineInvitation(page);
  await cutNetwork();
  await getButton(page, 'Connection: Offline').waitFor();
  await openItem(page, 'BRG-6205');
  await fillIssueForm(page, 'WO-1042', '12');
  await getButton(page, 'Issue 12 each').click();
  await capture('issue-shortage');

  await getButton(page, 'Cancel').click();
  await getQuantityField(page).fill('7');
  await getButton(page, 'Issue 7 each').click();
  await getButton(page, 'Return').waitFor();
  await capture('item-offline');
  await getButton(page, 'Return').click();
  await getButton(page, /^Issued to WO-1042/).waitFor();
  await capture('return-list');
});
