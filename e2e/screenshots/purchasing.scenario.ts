import { getButton } from '../steps/navigation';
import { addRequisitionItem, openDocument } from '../steps/purchasing';
import { test } from '../support/screenshotTest';

test('requisitions and purchase orders', async ({ page, signIn, capture }) => {
  const goBack = (): Promise<void> => getButton(page, 'Back').click();
  await signIn('supervisor');
  await getButton(page, 'Requisitions').click();
  await page.getByText('PR-1008').waitFor();
  await capture('requisitions');
  await openDocument(page, 'PR-1006');
  await getButton(page, 'Approve').waitFor();
  await capture('requisition');
  await getButton(page, 'Reject').click();
  await getButton(page, 'Reject PR-1006').click();
  await capture('rejection');
  await page.getByLabel('Reason').fill('The north store has both. Transfer them instead.');
  await getButton(page, 'Reject PR-1006').click();
  await page.getByText('Rejected by Sam Ruiz').waitFor();
  await capture('rejected');
  await goBack();

  await getButton(page, 'Raised by me').click();
  await page.getByText('No requisitions').waitFor();
  await capture('empty');
  await getButton(page, 'New requisition').first().click();
  await getButton(page, 'Submit').click();
  await capture('form-empty');
  await addRequisitionItem(page, 'BRG-6205');
  await page.getByLabel('Quantity').fill('12');
  await capture('form');
  await getButton(page, 'Save draft').click();
  await getButton(page, 'Edit').waitFor();
  await capture('draft');
  await goBack();
  await goBack();

  await getButton(page, 'Purchase orders').click();
  await page.getByText('PO-2008').waitFor();
  await capture('orders');
  await openDocument(page, 'PO-2006');
  await page.getByText('Above your approval limit').waitFor();
  await capture('order-above-limit');
  await goBack();
  await openDocument(page, 'PO-2008');
  await getButton(page, 'Approve').click();
  await capture('order-approval');
});
