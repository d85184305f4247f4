import { acceptOfflineInvitation, getButton, openTab } from '../steps/navigation';
import { getFirstPdfPage, openReports } from '../steps/reports';
import { test } from '../support/screenshotTest';

test('reports', async ({ page, signIn, capture, cutNetwork, setDeviceConditions }) => {
  async function runReport(): Promise<void> {
    await getButton(page, 'Run report').click();
    await getFirstPdfPage(page).filter({ hasText: 'Keyway' }).waitFor();
  }

  async function returnToList(): Promise<void> {
    await getButton(page, 'Back').click();
    await getButton(page, 'Back').click();
  }

  await signIn('supervisor');
  await acceptOfflineInvitation(page);
  await openReports(page);
  await openTab(page, 'Saved');
  await capture('saved-empty');
  await openTab(page, 'Run a report');
  await getButton(page, /^Work backlog/).waitFor();
  await capture('list');

  await getButton(page, /^Labor by person/).click();
  await capture('period-form');
  await runReport();
  await returnToList();

  await getButton(page, /^Work backlog/).click();
  await getButton(page, 'Location: All locations').click();
  await getButton(page, /^Blower house/).click();
  await capture('backlog-form');
  await runReport();
  await capture('viewer');
  await setDeviceConditions({ hasMailAccount: false });
  await getButton(page, 'E-mail').click();
  await getButton(page, 'Share instead').waitFor();
  await capture('no-mail-account');
  await getButton(page, 'Share instead').click();
  await getButton(page, 'Return to Keyway').click();
  await returnToList();

  await getButton(page, /^Bin labels/).click();
  await cutNetwork();
  await getButton(page, 'Connection: Offline').waitFor();
  await capture('offline-form');
  await getButton(page, 'Back').click();
  await capture('offline-list');
  await getButton(page, 'Show saved reports').click();
  await capture('saved');
});
