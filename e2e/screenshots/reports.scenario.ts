import { getPdfPage } from '../steps/attachments';
import { acceptOfflineInvitation, getButton, openTab } from '../steps/navigation';
import { openReports } from '../steps/reports';
import { stubResponse } from '../steps/responses';
import { test } from '../support/screenshotTest';

test('reports', async ({ page, signIn, capture, cutNetwork, setDeviceConditions }) => {
  async function runReport(): Promise<void> {
    await getButton(page, 'Run report').click();
    await getPdfPage(page).filter({ hasText: 'Keyway' }).waitFor();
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

test('reports that fail', async ({ page, signIn, setFault, capture }) => {
  const runButton = getButton(page, 'Run report');
  await signIn('supervisor');
  await openReports(page);
  await getButton(page, /^Work order report/).click();
  await runButton.click();
  await capture('missing-choice');
  await getButton(page, 'Back').click();

  await getButton(page, /^Work backlog/).click();
  await setFault({ fault: 'serverError', pathPrefix: '/reports/', count: 1 });
  await runButton.click();
  await page.getByRole('alert').waitFor();
  await capture('run-failed');

  // The viewer logs why it cannot parse the file.
  page.removeAllListeners('console');
  await stubResponse(page, '/reports/backlog', { body: '%%EOF' });
  await runButton.click();
  await page.getByText('Could not show this report').waitFor();
  await capture('viewer-failed');
  await getButton(page, 'Back').click();

  await page.unrouteAll();
  await setFault({ fault: 'noResponse', pathPrefix: '/reports/' });
  await runButton.click();
  await capture('running');
  await getButton(page, 'Back').click();

  await openTab(page, 'Saved 1');
  await getButton(page, 'Delete Work backlog').click();
  await capture('delete');
});
