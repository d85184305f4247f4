import { acceptOfflineInvitation, getButton, openTab } from '../steps/navigation';
import { test } from '../support/screenshotTest';

test('Start Center, connection and More', async ({ page, signIn, cutNetwork, capture }) => {
  await signIn('technician');
  await getButton(page, /^Due today/).waitFor();
  await capture('invitation');

  await acceptOfflineInvitation(page);
  await page.getByRole('status').waitFor({ state: 'hidden' });
  await capture('online');

  await openTab(page, 'More');
  await capture('more');
  await getButton(page, 'Sign out').click();
  await capture('sign-out');
  await getButton(page, 'Cancel').click();

  await openTab(page, 'Home');
  await cutNetwork();
  await getButton(page, 'Connection: Offline').waitFor();
  await capture('offline');
  await getButton(page, 'Connection: Offline').click();
  await capture('connection-sheet');
});

test('Start Center while the server fails', async ({
  page,
  signIn,
  setFault,
  cutNetwork,
  restartApp,
  capture,
}) => {
  await setFault({ fault: 'noResponse', pathPrefix: '/portlets', count: 1 });
  await signIn('technician');
  await capture('loading');

  await restartApp();
  await setFault({ fault: 'noResponse', pathPrefix: '/offline/workorders/records' });
  await getButton(page, 'Download').click();
  await page.getByText(/of [\d,]+ records/).waitFor();
  await capture('downloading');

  await cutNetwork();
  await restartApp();
  await getButton(page, 'Try again').waitFor();
  await capture('unreachable');
});
