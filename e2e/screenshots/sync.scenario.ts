import { addDays } from 'date-fns';

import { takePhoto } from '../steps/attachments';
import { acceptOfflineInvitation, getButton, openTab } from '../steps/navigation';
import { cancelWorkOrder, logLaborOn, startWorkOn, tapSync } from '../steps/sync';
import { openWorkOrder } from '../steps/workOrders';
import { test } from '../support/screenshotTest';

test('sync center', async ({
  page,
  signIn,
  signInToApi,
  cutNetwork,
  restoreNetwork,
  editAsOtherUser,
  setFault,
  capture,
}) => {
  const waitForToastEnd = () => page.getByRole('status').waitFor({ state: 'hidden' });
  await signIn('technician');
  await acceptOfflineInvitation(page);
  await cutNetwork();
  await getButton(page, 'Connection: Offline').waitFor();
  await logLaborOn(page, 'WO-1042', '2');
  await startWorkOn(page, 'WO-1038');
  await logLaborOn(page, 'WO-1040', '0.5');
  await openTab(page, 'Sync');
  await waitForToastEnd();
  await capture('waiting');
  await getButton(page, /Log 2 h of labor/).click();
  await capture('waiting-actions');
  await getButton(page, 'Discard').click();
  await capture('waiting-discard');
  await getButton(page, 'Keep it').click();

  await editAsOtherUser('WO-1038');
  await cancelWorkOrder(await signInToApi('supervisor'), 'WO-1040');
  await setFault({ fault: 'serverError', pathPrefix: '/sync' });
  await restoreNetwork();
  await tapSync(page);
  await page.getByText('Locked for now').waitFor();
  await waitForToastEnd();
  await capture('waiting-locked');

  await setFault({ fault: null });
  await tapSync(page);
  await page.getByText('Changed by another user').waitFor();
  await waitForToastEnd();
  await capture('waiting-conflict');
  await getButton(page, 'Re-apply my change').click();
  await tapSync(page);
  await getButton(page, 'Edit').waitFor();
  await waitForToastEnd();
  await capture('waiting-rejected');
  await getButton(page, 'Move to another work order').click();
  await getButton(page, /Replace mechanical seal WO-1042/).waitFor();
  await capture('waiting-move');
  await getButton(page, /Replace mechanical seal WO-1042/).click();
  await tapSync(page);
  await page.getByText('Everything is synced').waitFor();
  await waitForToastEnd();
  await capture('waiting-empty');

  await openTab(page, 'Log');
  await capture('log');
  await page.getByRole('searchbox', { name: 'Search the log' }).fill('turbine');
  await page.getByText('No results for').waitFor();
  await capture('log-no-results');
});

test('offline data', async ({ page, signIn, setFault, cutNetwork, restartApp, capture }) => {
  await signIn('technician');
  await getButton(page, 'Download').waitFor();
  await getButton(page, 'Connection: Online').click();
  await capture('connection-not-prepared');
  await getButton(page, 'Open offline data').click();
  await page.getByRole('switch', { name: 'My work orders', exact: true }).waitFor();
  await capture('offline-not-prepared');

  await setFault({ fault: 'noResponse', pathPrefix: '/offline/workorders/records' });
  await getButton(page, 'Download offline data').click();
  await page
    .getByText(/of [\d,]+ records/)
    .last()
    .waitFor();
  await capture('offline-downloading');
  await getButton(page, 'Cancel download').click();
  await setFault({ fault: 'serverError', pathPrefix: '/offline/workorders/records' });
  await getButton(page, 'Resume download').click();
  await page.getByText('The server stopped answering').waitFor();
  await capture('offline-failed');

  await setFault({ fault: null });
  await getButton(page, 'Resume download').click();
  await page.getByText('Ready for offline work').waitFor();
  await capture('offline-ready');
  await getButton(page, /Remove downloaded data/).scrollIntoViewIfNeeded();
  await capture('offline-options');

  await page.getByRole('switch', { name: 'My work orders', exact: true }).click();
  await page.getByText(/safety plans\s\d+ records$/).waitFor();
  await cutNetwork();
  await getButton(page, 'Connection: Offline').waitFor();
  await page.clock.setSystemTime(addDays(new Date(), 15));
  await restartApp();
  await openTab(page, 'Work');
  await getButton(page, 'Open offline data').waitFor();
  await capture('not-downloaded');
  await getButton(page, 'Open offline data').click();
  await capture('offline-stale');
});

test('changes that belong together', async ({
  page,
  signIn,
  cutNetwork,
  restoreNetwork,
  restartApp,
  editAsOtherUser,
  capture,
}) => {
  await signIn('technician');
  await acceptOfflineInvitation(page);
  await cutNetwork();
  await getButton(page, 'Connection: Offline').waitFor();
  await startWorkOn(page, 'WO-1038');
  await openWorkOrder(page, 'WO-1038');
  await getButton(page, 'Edit').click();
  await page.getByLabel('Description').fill('Replace the drive end bearing');
  await getButton(page, 'Save work order').click();
  await getButton(page, 'Follow-up').click();
  await page.getByLabel('Description').fill('Realign the blower');
  await getButton(page, 'Save work order').click();
  await page.getByRole('heading', { name: 'Realign the blower' }).waitFor();
  await getButton(page, 'Follow-up').click();
  await page.getByLabel('Description').fill('Order shims');
  await getButton(page, 'Save work order').click();
  await getButton(page, 'Photo').click();
  await takePhoto(page);
  await restartApp();

  await openTab(page, 'Sync');
  await openTab(page, 'Uploads 1');
  await capture('uploads');
  await openTab(page, 'Waiting 4');
  await getButton(page, /Raise follow-up “Realign the blower”/).click();
  await getButton(page, 'Discard').click();
  await capture('waiting-discard-dependents');
  await getButton(page, 'Discard 2 changes').click();

  await editAsOtherUser('WO-1038');
  await restoreNetwork();
  await openTab(page, 'Home');
  await page.getByText('Connection is back').waitFor();
  await capture('banner-reconnected');
  await getButton(page, 'Sync').click();
  await getButton(page, 'Review').waitFor();
  await capture('banner-rejected');
  await getButton(page, 'Review').click();
  await page.getByText('Changed by another user').waitFor();
  await capture('waiting-conflict-fields');
});
