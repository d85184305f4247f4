import { choosePassword, enterPassword } from '../steps/auth';
import { acceptOfflineInvitation, getButton, openTab } from '../steps/navigation';
import { getAccount } from '../support/accounts';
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

test('password change', async ({ page, signIn, queryDatabase, capture }) => {
  const { username, password } = getAccount('clerk');
  const resetPassword = () =>
    queryDatabase('update users set must_change_password = true; delete from sessions');
  await signIn('clerk');
  await acceptOfflineInvitation(page);
  await getButton(page, /^Connection/).click();
  await page.getByRole('switch', { name: 'Work offline' }).click();
  await getButton(page, 'Close').click();
  await openTab(page, 'More');
  await getButton(page, 'Sign out').scrollIntoViewIfNeeded();
  await capture('more-account');

  await getButton(page, 'Change password').click();
  await getButton(page, 'Go online').waitFor();
  await capture('change-password-offline');

  await getButton(page, 'Go online').click();
  await page.getByLabel('Current password').fill('incorrect');
  await capture('change-password');

  await choosePassword(page, 'battery staple', 'Save password');
  await page.getByText('This is not your current password.').waitFor();
  await capture('change-password-refused');

  await resetPassword();
  await page.reload();
  await enterPassword(page, password);
  await getButton(page, 'Save and continue').waitFor();
  await capture('choose-password-sheet');

  await choosePassword(page, 'battery staple');
  await openTab(page, 'More');
  await getButton(page, 'Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await resetPassword();
  await page.getByLabel('Username').fill(username);
  await enterPassword(page, 'battery staple');
  await getButton(page, 'Save and continue').waitFor();
  await capture('choose-password');

  await choosePassword(page, 'short');
  await page.getByRole('alert').waitFor();
  await capture('choose-password-refused');
});
