import { getButton } from '../steps/navigation';
import { test } from '../support/screenshotTest';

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

test('a site without positions', async ({ page, signIn, queryDatabase, capture }) => {
  await queryDatabase('update assets set lat = null, lon = null');
  await queryDatabase('update locations set lat = null, lon = null');
  await signIn('auditor');
  await getButton(page, 'Map').click();
  await page.getByText('Nothing on the map yet').waitFor();
  await capture('map-empty');
});
