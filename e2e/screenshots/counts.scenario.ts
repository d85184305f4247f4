import { countBin, getQuantityField, openStoreroomCount } from '../steps/inventory';
import { acceptOfflineInvitation, getButton } from '../steps/navigation';
import { downloadWithout } from '../steps/offlineData';
import { test } from '../support/screenshotTest';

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
  await scanWithHardware('A-01-3');
  await page.getByText('Save this count first?').waitFor();
  await capture('count-save-first');
  await getButton(page, 'Save and go to A-01-3').click();
  await page.getByText('Bin A-01-3').waitFor();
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
  await page.getByText('2 counts reconciled').waitFor();
  await capture('count-summary-empty');
  await getButton(page, 'Back').click();
  await getButton(page, 'Summary').waitFor();
  await getButton(page, 'Back').click();
  await capture('count-storerooms');
});

test('a slow save', async ({ page, signIn, setFault, capture }) => {
  await signIn('clerk');
  await openStoreroomCount(page, 'Central store');
  await getButton(page, 'Start counting').click();
  await getButton(page, 'Same as on record').click();
  await setFault({ fault: 'noResponse', pathPrefix: '/sync' });
  await getButton(page, 'Save and go to next bin').click();
  await capture('count-saving');
});

test('a storeroom that is not downloaded', async ({ page, signIn, cutNetwork, capture }) => {
  await signIn('clerk');
  await downloadWithout(page, 'Storerooms');
  await cutNetwork();
  await getButton(page, 'Connection: Offline').waitFor();
  await getButton(page, 'Counts').click();
  await getButton(page, /^Central store/).click();
  await page.getByRole('heading', { name: 'Not downloaded' }).waitFor();
  await capture('count-not-downloaded');
});
