import { openAsset } from '../steps/assets';
import { getButton, openTab } from '../steps/navigation';
import { downloadWithout } from '../steps/offlineData';
import { test } from '../support/screenshotTest';
import { VARIANTS } from '../support/variants';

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
  await page.getByLabel('Description').fill('');
  await page.getByLabel('Rated flow').fill('fast');
  await getButton(page, 'Save changes').click();
  await capture('asset-form-errors');
  await getButton(page, 'Back').click();
  await getButton(page, 'Discard').click();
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
  await openTab(page, 'Assets');
  await getButton(page, /^Raw water pump 1 motor/).waitFor();
  await capture('location-assets');
  await openTab(page, 'Details');
  await getButton(page, 'Edit').click();
  await capture('location-form');
});

test('two panes', async ({ page, signIn, capture }) => {
  await signIn('supervisor');
  await page.setViewportSize(VARIANTS.tablet.viewport);
  await openAsset(page, 'P-102');
  await capture('panes-asset');

  await openTab(page, 'Work');
  await page.setViewportSize(VARIANTS.tablet.viewport);
  await page.getByRole('tab', { name: 'Home' }).waitFor();
  await getButton(page, /^WO-1042/).click();
  await page.getByRole('tab', { name: 'Main' }).waitFor();
  await capture('panes-asset-work');
});

test('failed reads', async ({ page, signIn, setFault, queryDatabase, capture }) => {
  await signIn('auditor');
  await setFault({ fault: 'serverError', pathPrefix: '/assets', count: 1 });
  await getButton(page, 'Assets').click();
  await getButton(page, 'Try again').waitFor();
  await capture('list-error');
  await getButton(page, 'Try again').click();
  const row = getButton(page, / AH-301 · /);
  await row.waitFor();

  await setFault({ fault: 'noResponse', pathPrefix: '/assets/AH-301' });
  await row.click();
  await capture('asset-loading');
  await getButton(page, 'Back').click();

  await queryDatabase(`delete from group_grants where "grant" = 'assets.read'`);
  await getButton(page, / AH-302 · /).click();
  await page.getByRole('heading', { name: 'Not permitted' }).waitFor();
  await capture('asset-not-permitted');
});

test('empty lists', async ({ page, signIn, queryDatabase, capture }) => {
  await queryDatabase('update assets set missing_since = null');
  await signIn('auditor');
  await getButton(page, 'Assets').click();
  await getButton(page, 'Missing').click();
  await page.getByText('No missing assets').waitFor();
  await capture('list-empty');

  await page.getByRole('searchbox').fill('turbine');
  await page.getByText(/^No results/).waitFor();
  await capture('list-no-results');
});

test('assets that are not downloaded', async ({ page, signIn, cutNetwork, capture }) => {
  await signIn('technician');
  await downloadWithout(page, 'Assets and locations');
  await cutNetwork();
  await getButton(page, 'Connection: Offline').waitFor();
  await getButton(page, 'Assets').click();
  await page.getByRole('heading', { name: 'Not downloaded' }).waitFor();
  await capture('list-not-downloaded');
});
