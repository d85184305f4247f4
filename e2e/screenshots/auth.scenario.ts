import { getButton, openTab } from '../steps/navigation';
import { test } from '../support/screenshotTest';

test('server setup, sign-in and re-login', async ({
  page,
  signIn,
  setFault,
  cutNetwork,
  restoreNetwork,
  capture,
}) => {
  await getButton(page, 'Test').waitFor();
  await capture('server-setup');

  await cutNetwork();
  await getButton(page, 'Test').click();
  await page.getByRole('alert').waitFor();
  await capture('server-unreachable');

  await restoreNetwork();
  await getButton(page, 'Test').click();
  await getButton(page, 'Continue').waitFor();
  await capture('server-found');

  await getButton(page, 'Continue').click();
  await capture('sign-in');

  await page.getByLabel('Username').fill('dana');
  await page.getByLabel('Password', { exact: true }).fill('incorrect');
  await getButton(page, 'Sign in').click();
  await page.getByRole('alert').waitFor();
  await capture('sign-in-refused');

  await signIn('technician');
  await getButton(page, /^Due today/).waitFor();
  await setFault({ fault: 'expiredToken' });
  await openTab(page, 'Work');
  await page.getByRole('heading', { name: 'Sign in again' }).waitFor();
  await capture('session-expired');
});
