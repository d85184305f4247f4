import { getPdfPage } from './steps/attachments';
import { acceptOfflineInvitation, getButton } from './steps/navigation';
import { openReports } from './steps/reports';
import { openWorkOrder } from './steps/workOrders';
import { expect, test } from './support/test';

test('a report is run and e-mailed, and opens offline after a restart', async ({
  page,
  signIn,
  cutNetwork,
  restartApp,
}) => {
  await signIn('supervisor');
  await acceptOfflineInvitation(page);
  await openReports(page);
  await getButton(page, /^Work backlog/).click();
  await page.getByRole('switch', { name: 'Overdue only' }).click();
  await getButton(page, 'Run report').click();
  await expect(getPdfPage(page)).toContainText('WO-1038');
  await expect(getPdfPage(page)).toContainText('Overdue only');

  await getButton(page, 'E-mail').click();
  const mailApp = page.getByRole('dialog', { name: 'Mail app' });
  await expect(mailApp).toContainText('Work backlog · Riverside plant');
  await expect(mailApp.getByRole('link')).toContainText(/Work-backlog-[\d-]+\.pdf/);
  await getButton(page, 'Return to Keyway').click();

  await cutNetwork();
  await restartApp();
  await getButton(page, 'Connection: Offline').waitFor();
  await openReports(page);
  await getButton(page, /^Work backlog Overdue only/).click();
  await expect(getPdfPage(page)).toContainText('WO-1038');
});

test('a work order opens its report, and offline its saved copy', async ({
  page,
  signIn,
  cutNetwork,
}) => {
  await signIn('technician');
  await acceptOfflineInvitation(page);
  await openWorkOrder(page, 'WO-1042');
  await getButton(page, 'Work order report').click();
  await expect(getPdfPage(page)).toContainText('Replace mechanical seal');
  await getButton(page, 'Back').click();

  await cutNetwork();
  await getButton(page, 'Connection: Offline').waitFor();
  await getButton(page, 'Work order report').click();
  await expect(getPdfPage(page)).toContainText('Replace mechanical seal');
});
