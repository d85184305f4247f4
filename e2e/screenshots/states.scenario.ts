import { getButton } from '../steps/navigation';
import { openDocument } from '../steps/purchasing';
import { stubResponse } from '../steps/responses';
import { test } from '../support/screenshotTest';

test('the states of a read', async ({ page, signIn, setFault, queryDatabase, capture }) => {
  const goBack = () => getButton(page, 'Back').click();
  await signIn('supervisor');
  await setFault({ fault: 'noResponse', pathPrefix: '/requisitions', count: 1 });
  await getButton(page, 'Requisitions').click();
  await capture('loading');
  await goBack();

  await getButton(page, 'Requisitions').click();
  await page.getByText('PR-1006').waitFor();
  // Only its requester can read a draft.
  await queryDatabase("update requisitions set status = 'draft' where prnum = 'PR-1006'");
  await openDocument(page, 'PR-1006');
  await page.getByText('Not found').waitFor();
  await capture('not-found');
  await goBack();

  await page.getByRole('searchbox').fill('turbine');
  await page.getByText('No results for').waitFor();
  await capture('no-results');
  await goBack();

  await queryDatabase(`delete from group_grants where "grant" like 'purchaseorders.%'`);
  await getButton(page, 'Purchase orders').click();
  await page.getByText('Not permitted').waitFor();
  await capture('not-permitted');
  await goBack();

  await stubResponse(page, '/reports', { status: 400, json: { code: 'invalid', message: '' } });
  await getButton(page, 'Reports').click();
  await getButton(page, 'Try again').waitFor();
  await capture('unexpected-error');
});

test('the states of a save', async ({
  page,
  signIn,
  setFault,
  setDeviceConditions,
  queryDatabase,
  capture,
}) => {
  const submitButton = getButton(page, 'Reject PR-1006');
  await signIn('supervisor');
  await getButton(page, 'Requisitions').click();
  await openDocument(page, 'PR-1006');
  await getButton(page, 'Reject').click();
  await page.getByLabel('Reason').fill('The north store has both.');
  await getButton(page, 'Back').click();
  await capture('unsaved-changes');
  await getButton(page, 'Keep editing').click();

  await setDeviceConditions({ hasFreeStorage: false });
  await submitButton.click();
  await page.getByRole('alert').waitFor();
  await capture('storage-full');

  await setDeviceConditions({ hasFreeStorage: true });
  await queryDatabase(
    "update requisitions set description = 'Gearbox parts' where prnum = 'PR-1006'",
  );
  await submitButton.click();
  await page.getByText('Changed by another user').waitFor();
  await capture('conflict');

  await setFault({ fault: 'noResponse', pathPrefix: '/sync' });
  await getButton(page, 'Re-apply my change').click();
  await getButton(page, 'Connection: Syncing 1').waitFor();
  await capture('saving');

  await getButton(page, 'Sync').waitFor();
  await capture('saved-on-device');
});

test('a rendering error', async ({ page, signIn, capture }) => {
  await signIn('technician');
  // React logs each error that a boundary catches.
  page.removeAllListeners('console');
  await stubResponse(page, '/portlets', {
    json: { items: [{ id: 'broken', groupId: 'technician', type: 'kpi', recordVersion: '1' }] },
  });
  await getButton(page, 'Sync and refresh').click();
  await page.getByText('Something went wrong').waitFor();
  await capture('rendering-error');
});

test('an account without modules', async ({ page, signIn, queryDatabase, capture }) => {
  await queryDatabase('delete from user_groups');
  await signIn('technician');
  await page.getByRole('progressbar').waitFor({ state: 'hidden' });
  await capture('no-modules');
});
