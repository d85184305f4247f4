import {
  BEARING_BARCODE,
  countBin,
  fillIssueForm,
  getQuantityField,
  openItem,
  openStoreroomCount,
} from './steps/inventory';
import { acceptOfflineInvitation, getButton, openTab } from './steps/navigation';
import { openWorkOrder } from './steps/workOrders';
import { expect, test } from './support/test';

const BEARING_BINS_QUERY = `
  select bin, current_bal::float from inventory_balances where itemnum = 'BRG-6205' order by bin`;
const COUNTED_BINS_QUERY = `
  select bin, current_bal::float, variance::float, count_status from inventory_balances
  where storeroom = 'CENTRAL' and counted_at is not null order by bin`;

test('acceptance check 7: scanning an item and issuing 5 lowers its bin by 5', async ({
  page,
  signIn,
  scanWithCamera,
  queryDatabase,
}) => {
  await signIn('clerk');
  await openTab(page, 'Scan');
  await scanWithCamera(BEARING_BARCODE);

  await fillIssueForm(page, 'WO-1042', '5');
  await getButton(page, 'Issue 5 each').click();

  await expect(getButton(page, /^Bin A-03-2/)).toContainText('5 each');
  expect(await queryDatabase(BEARING_BINS_QUERY)).toEqual([{ bin: 'A-03-2', current_bal: 5 }]);
});

test('an issue of 5 whose response is lost lowers the balance once', async ({
  page,
  signIn,
  setFault,
  queryDatabase,
}) => {
  await signIn('clerk');
  await openItem(page, 'BRG-6205');
  await fillIssueForm(page, 'WO-1042', '5');
  await setFault({ fault: 'dropResponse', pathPrefix: '/sync', count: 1 });

  await getButton(page, 'Issue 5 each').click();

  await expect(getButton(page, /^Bin A-03-2/)).toContainText('5 each');
  await expect(page.getByText('Not synced')).toHaveCount(0);
  expect(await queryDatabase(BEARING_BINS_QUERY)).toEqual([{ bin: 'A-03-2', current_bal: 5 }]);
});

test('acceptance check 8: a count of 8 in a bin of 10 is flagged with variance −2 (20%)', async ({
  page,
  signIn,
  scanWithHardware,
  queryDatabase,
}) => {
  await signIn('clerk');
  await openStoreroomCount(page, 'Central store');
  await scanWithHardware('A-03-2');

  await getQuantityField(page).fill('8');
  await expect(page.getByText('Variance −2 (20%)')).toBeVisible();
  await expect(page.getByText('Over 10%, so this count is flagged.')).toBeVisible();
  await getButton(page, 'Save and go to next bin').click();

  await expect(page.getByText('Bin A-03-3')).toBeVisible();
  expect(await queryDatabase(COUNTED_BINS_QUERY)).toEqual([
    { bin: 'A-03-2', current_bal: 10, variance: -2, count_status: 'flagged' },
  ]);
});

test('a transfer to a scanned bin changes both bins', async ({
  page,
  signIn,
  scanWithHardware,
  queryDatabase,
}) => {
  await signIn('clerk');
  await openItem(page, 'BRG-6205');
  await getButton(page, 'Transfer').click();
  await getButton(page, 'Scan a bin').waitFor();

  await scanWithHardware('E-13-1');
  await getButton(page, 'To storeroom: Electrical shop').waitFor();
  await getQuantityField(page).fill('4');
  await getButton(page, 'Transfer 4 each').click();

  await expect(getButton(page, /^Bin E-13-1/)).toContainText('4 each');
  expect(await queryDatabase(BEARING_BINS_QUERY)).toEqual([
    { bin: 'A-03-2', current_bal: 6 },
    { bin: 'E-13-1', current_bal: 4 },
  ]);
});

test('a technician issues and returns parts on the Materials tab', async ({
  page,
  signIn,
  scanWithCamera,
  queryDatabase,
}) => {
  await signIn('technician');
  await openWorkOrder(page, 'WO-1042');
  await openTab(page, 'Materials');

  await getButton(page, 'Issue a part').click();
  await getButton(page, 'Scan item, bin or job').click();
  await scanWithCamera(BEARING_BARCODE);
  await page.getByRole('dialog').waitFor({ state: 'detached' });
  await getQuantityField(page).fill('3');
  await getButton(page, 'Issue 3 each').click();
  await getButton(page, 'Return Ball bearing 6205').click();
  await getButton(page, 'Return 1 each').click();

  await expect(page.getByText('Returned 1 each')).toBeVisible();
  await expect(page.getByText('2 each · 1 returned')).toBeVisible();
  expect(await queryDatabase(BEARING_BINS_QUERY)).toEqual([{ bin: 'A-03-2', current_bal: 8 }]);
});

test('a clerk issues and counts offline, resumes the count after a restart, and syncs', async ({
  page,
  signIn,
  cutNetwork,
  restoreNetwork,
  restartApp,
  queryDatabase,
}) => {
  await signIn('clerk');
  await acceptOfflineInvitation(page);
  await cutNetwork();
  await getButton(page, 'Connection: Offline').waitFor();

  await openItem(page, 'BRG-6205');
  await fillIssueForm(page, 'WO-1042', '5');
  await getButton(page, 'Issue 5 each').click();
  await expect(getButton(page, /^Bin A-03-2/)).toContainText('5 each');
  await getButton(page, 'Back').click();
  await openStoreroomCount(page, 'Central store');
  await getButton(page, 'Start counting').click();
  await countBin(page, 'A-01-1', '22');

  await restartApp();
  await openStoreroomCount(page, 'Central store');
  await expect(page.getByText(/^1 of \d+ bins/)).toBeVisible();
  await getButton(page, 'Count next bin').click();
  await countBin(page, 'A-01-2', '6');
  await getButton(page, 'Close').click();
  await restoreNetwork();
  await getButton(page, 'Sync').click();

  await expect(page.getByText('Sync complete')).toBeVisible();
  expect(await queryDatabase(BEARING_BINS_QUERY)).toEqual([{ bin: 'A-03-2', current_bal: 5 }]);
  expect(await queryDatabase(COUNTED_BINS_QUERY)).toEqual([
    { bin: 'A-01-1', current_bal: 22, variance: 0, count_status: 'matches' },
    { bin: 'A-01-2', current_bal: 8, variance: -2, count_status: 'flagged' },
  ]);
});
