import { drawSignature, getPdfPage, takePhoto } from './steps/attachments';
import { acceptOfflineInvitation, getButton, openTab } from './steps/navigation';
import { openWorkOrder } from './steps/workOrders';
import { expect, test } from './support/test';

const UPLOADS_QUERY = `
  SELECT wonum, mime, signer_name, attachments.lat
  FROM attachments JOIN work_orders ON work_orders.id = wo_id WHERE attachments.created_by = 'dana'`;

test('acceptance check 10: an accepted signature is listed on the work order as a PNG', async ({
  page,
  signIn,
  queryDatabase,
}) => {
  await signIn('technician');
  await openWorkOrder(page, 'WO-1042');

  await getButton(page, 'Sign').click();
  await page.getByRole('textbox', { name: 'Signer’s name' }).fill('Pat Lindgren');
  await drawSignature(page);
  await getButton(page, 'Accept').click();

  await openTab(page, /^Attachments/);
  await expect(getButton(page, /Signed by Pat Lindgren/)).toContainText(/PNG.*Uploaded/);
  expect(await queryDatabase(UPLOADS_QUERY)).toMatchObject([
    { wonum: 'WO-1042', mime: 'image/png', signer_name: 'Pat Lindgren' },
  ]);
});

test('acceptance check 11: a photo taken offline on a work order uploads after reconnecting', async ({
  page,
  signIn,
  cutNetwork,
  restoreNetwork,
  restartApp,
  queryDatabase,
}) => {
  await signIn('technician');
  await acceptOfflineInvitation(page);
  await cutNetwork();
  await openWorkOrder(page, 'WO-1042');
  await getButton(page, 'Photo').click();
  await takePhoto(page);
  await restartApp();
  await openWorkOrder(page, 'WO-1042');
  await openTab(page, /^Attachments/);
  await expect(getButton(page, /^Photo.*Waiting/)).toBeVisible();

  await restoreNetwork();

  await expect(getButton(page, /^Photo.*Uploaded/)).toBeVisible();
  expect(await queryDatabase(UPLOADS_QUERY)).toMatchObject([
    { wonum: 'WO-1042', mime: 'image/jpeg', lat: 41.6889 },
  ]);
});

test('a linked document opens offline once it has been downloaded', async ({
  page,
  signIn,
  cutNetwork,
  restartApp,
}) => {
  async function openProcedure() {
    await openWorkOrder(page, 'WO-1042');
    await openTab(page, /^Attachments/);
    await getButton(page, /Seal replacement procedure/).click();
  }
  await signIn('technician');
  await acceptOfflineInvitation(page);
  await openProcedure();
  await getPdfPage(page).waitFor();

  await cutNetwork();
  await restartApp();
  await openProcedure();

  await expect(getPdfPage(page)).toContainText('Cartridge seal replacement');
});
