import { acceptOfflineInvitation, getButton, openTab } from './steps/navigation';
import { addRequisitionItem, approveDocument, openDocument } from './steps/purchasing';
import { expect, test } from './support/test';

test("a clerk's requisition, raised offline, is numbered by Sync and approved by the supervisor", async ({
  page,
  signIn,
  cutNetwork,
  restoreNetwork,
  restartApp,
  queryDatabase,
}) => {
  await signIn('clerk');
  await acceptOfflineInvitation(page);
  await cutNetwork();
  await getButton(page, 'Connection: Offline').waitFor();
  await getButton(page, 'Requisitions').click();
  await getButton(page, 'New requisition').click();
  await addRequisitionItem(page, 'BRG-6205');
  await page.getByLabel('Quantity').fill('12');
  await getButton(page, 'Submit').click();
  await expect(page.getByRole('heading', { name: 'PR-NEW-1' })).toBeVisible();
  await restoreNetwork();
  await getButton(page, 'Sync').click();
  await expect(page.getByRole('heading', { name: 'PR-1011' })).toBeVisible();

  await restartApp();
  await openTab(page, 'More');
  await getButton(page, 'Sign out').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Sign out' }).click();
  await signIn('supervisor');
  await getButton(page, 'Requisitions: 4').click();
  await openDocument(page, 'PR-1011');
  await approveDocument(page);

  expect(
    await queryDatabase(
      "select status, total, requested_by from requisitions where prnum = 'PR-1011'",
    ),
  ).toEqual([{ status: 'APPR', total: '150.00', requested_by: 'chris' }]);
});

test('the supervisor approves a purchase order only within the approval limit', async ({
  page,
  signIn,
  queryDatabase,
}) => {
  await signIn('supervisor');
  await getButton(page, 'Purchase orders: 3').click();
  await openDocument(page, 'PO-2006');
  await expect(page.getByText('Above your approval limit')).toBeVisible();
  await expect(getButton(page, 'Approve')).toBeHidden();
  await getButton(page, 'Back').click();

  await openDocument(page, 'PO-2008');
  await approveDocument(page);

  expect(await queryDatabase("select status from purchase_orders where ponum = 'PO-2008'")).toEqual(
    [{ status: 'APPR' }],
  );
});
