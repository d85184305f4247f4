import type { Page } from '@playwright/test';

import { acceptOfflineInvitation, getButton, openTab } from './steps/navigation';
import { expect, test } from './support/test';

async function expectDestination(page: Page, heading: string) {
  await expect(page.getByRole('heading', { name: heading }).first()).toBeVisible();
  await getButton(page, 'Back').click();
}

test('the Scan tab opens the record that the camera reads', async ({
  page,
  signIn,
  scanWithCamera,
}) => {
  await signIn('technician');
  await openTab(page, 'Scan');

  for (const [code, heading] of [
    ['wo-1042', 'WO-1042'],
    ['P-102', 'P-102'],
    ['LOC-INTAKE', 'INTAKE'],
    ['2041700000103', 'BRG-6205'],
    ['A-03-2', 'A-03-2'],
  ] as const) {
    await scanWithCamera(code);
    await expectDestination(page, heading);
  }
});

test('offline and without the camera, the Scan tab takes a hardware scan and a typed code', async ({
  page,
  signIn,
  cutNetwork,
  setDeviceConditions,
  scanWithHardware,
}) => {
  await signIn('technician');
  await acceptOfflineInvitation(page);
  await setDeviceConditions({ cameraPermission: 'blocked' });
  await cutNetwork();
  await openTab(page, 'Scan');
  await page.getByText('Camera is turned off').waitFor();

  await scanWithHardware('P-102');
  await expectDestination(page, 'P-102');

  await page.getByRole('textbox', { name: 'Type the code' }).fill('wo-1038');
  await getButton(page, 'Look up code').click();
  await expectDestination(page, 'WO-1038');
});
