import { openAudit } from '../steps/assets';
import { acceptOfflineInvitation, getButton, openTab } from '../steps/navigation';
import { test } from '../support/screenshotTest';
import { VARIANTS } from '../support/variants';

test('asset audit', async ({ page, signIn, scanWithCamera, capture }) => {
  await signIn('auditor');
  await getButton(page, 'Not now').click();
  await openAudit(page, 'Blower house');
  await getButton(page, 'Scan assets').click();
  await scanWithCamera('RNT-77');
  await page.getByText('Unknown tag noted: RNT-77').waitFor();
  await scanWithCamera('B-201');
  await capture('audit-scan');
  await scanWithCamera('P-601');
  await getButton(page, 'Move here').waitFor();
  await capture('audit-move');
  await getButton(page, 'Move here').click();
  await page.getByText('P-601 · Sludge pump 1', { exact: true }).waitFor();
  await getButton(page, 'Done').click();
  await capture('audit');
  await getButton(page, /^Aeration blower 2/).click();
  await capture('audit-row');
  await getButton(page, 'Mark as found').click();
  await getButton(page, 'Back').click();
  await capture('audits');

  await openAudit(page, 'Blower house');
  await getButton(page, 'Finish').click();
  await getButton(page, 'Finish audit').waitFor();
  await capture('audit-finish');
  await getButton(page, 'Finish audit').click();
  await page.getByText('Audit summary').waitFor();
  await capture('audit-summary');
  await getButton(page, 'Back').click();
  await openTab(page, 'Past audits');
  await getButton(page, /^Coagulant room/).waitFor();
  await capture('audits-past');
});

test('missing assets', async ({ page, signIn, capture }) => {
  await signIn('auditor');
  await getButton(page, /^Missing/).click();
  await getButton(page, /^Polymer tank mixer 2/).waitFor();
  await capture('missing');
  await getButton(page, 'Back').click();

  await openTab(page, 'Audits');
  await openTab(page, 'Past audits');
  await page.setViewportSize(VARIANTS.tablet.viewport);
  await page.getByText('Choose an audit').waitFor();
  await getButton(page, /^Coagulant room/).click();
  await getButton(page, /^Polymer tank mixer 2/).click();
  await page.getByText(/^Not found since/).waitFor();
  await capture('panes-audit-asset');
});

test('an audit offline, without a camera or GPS', async ({
  page,
  signIn,
  cutNetwork,
  setDeviceConditions,
  scanWithHardware,
  capture,
}) => {
  await signIn('auditor');
  await acceptOfflineInvitation(page);
  await setDeviceConditions({ cameraPermission: 'blocked', locationPermission: 'blocked' });
  await cutNetwork();
  await getButton(page, 'Connection: Offline').waitFor();
  await getButton(page, /^Audits due/).click();
  await page.getByRole('status').waitFor({ state: 'hidden' });
  await capture('audits-due');

  await getButton(page, /^Blower house/).click();
  await getButton(page, 'Scan assets').click();
  await page.getByText('Camera is turned off').waitFor();
  for (const code of ['B-201', 'B-202', 'B-203']) await scanWithHardware(code);
  await page.getByRole('heading', { name: '3 of 3 found' }).waitFor();
  await capture('audit-no-camera');
  await getButton(page, 'Done').click();
  await capture('audit-complete');

  await getButton(page, 'Finish').click();
  await getButton(page, 'Finish audit').click();
  await page.getByText('Audit summary').waitFor();
  await capture('audit-summary-offline');
});
