import { openAsset, openAudit } from '../steps/assets';
import { getButton, openTab } from '../steps/navigation';
import { test } from '../support/screenshotTest';

test('assets and locations', async ({ page, signIn, capture }) => {
  await signIn('supervisor');
  await getButton(page, 'Not now').click();
  await openAsset(page, 'P-102');
  await capture('asset');
  await getButton(page, 'Use my position').scrollIntoViewIfNeeded();
  await capture('asset-position');
  await openTab(page, 'Work');
  await getButton(page, /^WO-1042/).waitFor();
  await capture('asset-work');

  await openTab(page, 'Details');
  await getButton(page, 'Edit').click();
  await page.getByLabel('Rated flow').waitFor();
  await capture('asset-form');
  await getButton(page, 'Back').click();
  await getButton(page, 'Move').click();
  await page.getByText('1 subassembly moves with it.').waitFor();
  await capture('move');
  await getButton(page, 'Move to: Choose a location').click();
  await getButton(page, /^Blower house/).waitFor();
  await capture('location-picker');
  await getButton(page, /^Blower house/).click();
  await getButton(page, 'Move asset').click();
  await page.getByText(/^From Intake station/).scrollIntoViewIfNeeded();
  await capture('asset-activity');

  await getButton(page, 'Back').click();
  await getButton(page, 'Clear search').click();
  await page.getByRole('status').waitFor({ state: 'hidden' });
  await capture('list');
  await openTab(page, 'Locations');
  await getButton(page, 'Sublocations of Filter building').click();
  await getButton(page, /^Filter pipe gallery/).waitFor();
  await capture('tree');
  await getButton(page, /^Intake station/).click();
  await getButton(page, /^Screen channel/).waitFor();
  await capture('location');
  await getButton(page, 'Edit').click();
  await capture('location-form');
});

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

  await openTab(page, 'Home');
  await getButton(page, /^Missing/).click();
  await capture('missing');
  await getButton(page, /^Turbidity analyzer 7/).click();
  await page.getByText(/^Not found since/).waitFor();
  await capture('asset-missing');
});

test('map', async ({ page, signIn, setDeviceConditions, restartApp, capture }) => {
  await signIn('technician');
  await getButton(page, 'Not now').click();
  await getButton(page, 'Map').click();
  await getButton(page, /^Group of/)
    .first()
    .waitFor();
  await capture('map');
  await getButton(page, 'Open work').click();
  await getButton(page, 'Assets').click();
  await getButton(page, 'SOLIDS Solids handling').click();
  await capture('map-pin');
  await getButton(page, /^Group of [2-8]$/)
    .first()
    .click();
  await getButton(page, /^Directions to /)
    .first()
    .waitFor();
  await capture('map-cluster');

  await setDeviceConditions({ locationPermission: 'blocked' });
  await restartApp();
  await getButton(page, 'Map').click();
  await getButton(page, /^Group of/)
    .first()
    .waitFor();
  await capture('map-no-permission');

  await setDeviceConditions({ locationPermission: 'granted', hasMapKey: false });
  await restartApp();
  await getButton(page, 'Map').click();
  await page
    .getByText(/m away/)
    .first()
    .waitFor();
  await capture('map-no-key');
});
