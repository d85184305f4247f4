import { drawSignature, getPdfPage, takePhoto } from '../steps/attachments';
import { acceptOfflineInvitation, getButton, openTab } from '../steps/navigation';
import { openWorkOrder } from '../steps/workOrders';
import { test } from '../support/screenshotTest';

test('photos and signatures', async ({ page, signIn, capture, setFault }) => {
  await signIn('technician');
  await openWorkOrder(page, 'WO-1043');
  await openTab(page, /^Attachments/);
  await capture('empty');

  await getButton(page, 'Take photo').click();
  await page.getByText('GPS on').waitFor();
  await capture('camera');
  await getButton(page, 'Shutter').click();
  await capture('camera-review');
  await getButton(page, 'Use and take another').click();
  await takePhoto(page);

  await getButton(page, 'Sign').click();
  await getButton(page, 'Accept').click();
  await page.getByText('2 photos saved').waitFor({ state: 'hidden' });
  await capture('signature-refused');
  await drawSignature(page);
  await capture('signature');
  await getButton(page, 'Accept').click();
  await getButton(page, /Signed by.*Uploaded/).waitFor();
  await page.getByText('Signature saved').waitFor({ state: 'hidden' });
  await capture('list');

  await getButton(page, /^Photo.*Uploaded/)
    .first()
    .click();
  await capture('viewer');
  await getButton(page, 'Zoom in').click();
  await capture('viewer-zoomed');
  await getButton(page, 'Back').click();
  await getButton(page, /Signed by/).click();
  await capture('viewer-signature');
  await getButton(page, 'Back').click();

  await setFault({ fault: 'serverError', pathPrefix: '/attachments' });
  await getButton(page, 'Take photo').click();
  await takePhoto(page);
  await getButton(page, 'Retry').waitFor({ timeout: 30_000 });
  await capture('upload-failed');

  await getButton(page, 'Back').click();
  await openTab(page, /^Sync/);
  await openTab(page, /^Uploads/);
  await capture('uploads');
});

test('camera problems', async ({ page, signIn, capture, setDeviceConditions }) => {
  const conditionsByName = {
    denied: { cameraPermission: 'denied' },
    blocked: { cameraPermission: 'blocked' },
    unavailable: { cameraPermission: 'granted', hasCamera: false },
    'without-gps': { hasCamera: true, locationPermission: 'denied' },
  } as const;
  await signIn('technician');
  await openWorkOrder(page, 'WO-1043');
  for (const [name, conditions] of Object.entries(conditionsByName)) {
    await setDeviceConditions(conditions);
    await getButton(page, 'Photo').click();
    await capture(`camera-${name}`);
    await getButton(page, 'Back').click();
  }

  await getButton(page, 'Photo').click();
  await getButton(page, 'Shutter').click();
  await setDeviceConditions({ hasFreeStorage: false });
  await getButton(page, 'Use photo').click();
  await page.getByRole('alert').waitFor();
  await capture('camera-disk-full');
});

test('a document for another app', async ({ page, signIn, capture, setFault, queryDatabase }) => {
  await queryDatabase(`
    update attachments set file_name = 'Intake piping drawing.dwg', mime = 'image/vnd.dwg'
    where file_name = 'Intake piping drawing.pdf'`);
  await signIn('technician');
  await openWorkOrder(page, 'WO-1042');
  await openTab(page, /^Attachments/);
  await setFault({ fault: 'serverError', pathPrefix: '/attachments', count: 1 });
  await getButton(page, /Intake piping drawing/).click();
  await getButton(page, 'Try again').waitFor();
  await capture('document-failed');
  await getButton(page, 'Try again').click();
  await getButton(page, 'Open in another app').waitFor();
  await capture('document-external');

  await getButton(page, 'Back').click();
  await setFault({ fault: 'noResponse', pathPrefix: '/attachments' });
  await getButton(page, /Seal replacement procedure/).click();
  await capture('document-loading');
});

test('documents', async ({ page, signIn, capture, cutNetwork, restoreNetwork }) => {
  await signIn('technician');
  await acceptOfflineInvitation(page);
  await openWorkOrder(page, 'WO-1042');
  await openTab(page, /^Attachments/);
  await getButton(page, /Seal replacement procedure/).click();
  await getPdfPage(page).waitFor();
  await capture('document');
  await getButton(page, 'Back').click();

  await cutNetwork();
  await getButton(page, 'Connection: Offline').waitFor();
  await capture('documents');
  await getButton(page, /Intake piping drawing/).click();
  await capture('document-not-downloaded');

  await restoreNetwork();
  await getPdfPage(page).waitFor();
  await capture('drawing');

  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();
  await openTab(page, /^Sync/);
  await openTab(page, 'Offline data');
  await getButton(page, /Clear saved documents/).scrollIntoViewIfNeeded();
  await capture('offline-documents');
});
