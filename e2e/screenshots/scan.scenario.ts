import { getButton, openTab } from '../steps/navigation';
import { test } from '../support/screenshotTest';

test('scan', async ({
  page,
  signIn,
  capture,
  scanWithCamera,
  setDeviceConditions,
  restartApp,
  queryDatabase,
}) => {
  await queryDatabase(`UPDATE assets SET barcode = 'INTAKE' WHERE assetnum IN ('P-101', 'P-102')`);
  await signIn('technician');
  await openTab(page, 'Scan');
  await page.getByRole('switch', { name: 'Light' }).waitFor();
  await capture('scanner');

  await scanWithCamera('INTAKE');
  await page.getByText('Which one?').waitFor();
  await capture('chooser');
  await getButton(page, 'Close').click();

  await scanWithCamera('4006381333931');
  await page.getByText('No match').waitFor();
  await capture('no-match');
  await getButton(page, 'Scan again').click();

  await openTab(page, 'Work');
  await getButton(page, 'Scan a code').click();
  await page.getByRole('switch', { name: 'Light' }).click();
  await capture('sheet');

  await setDeviceConditions({ cameraPermission: 'blocked' });
  await restartApp();
  await openTab(page, 'Scan');
  await getButton(page, 'Open Settings').waitFor();
  await capture('camera-blocked');

  await setDeviceConditions({ cameraPermission: 'granted', hasCamera: false });
  await openTab(page, 'Work');
  await getButton(page, 'Scan a code').click();
  await page.getByText('No camera available').waitFor();
  await capture('sheet-without-camera');
});
