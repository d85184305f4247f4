import { getButton, openTab } from '../steps/navigation';
import { logLabor, openWorkOrder } from '../steps/workOrders';
import { test } from '../support/screenshotTest';

test.beforeEach(({ signIn }) => signIn('technician'));

test('starting and completing a job', async ({ page, capture }) => {
  await getButton(page, /WO-1038/).click();
  await getButton(page, 'Start work').click();
  await capture('safety-plan');
  await getButton(page, 'Confirm and start').click();
  await getButton(page, 'Pause timer').waitFor();
  await logLabor(page, '1.5');
  await openTab(page, 'Labor');
  await capture('labor-with-timer');
  await getButton(page, 'Back').click();
  await getButton(page, /^Overdue/).scrollIntoViewIfNeeded();
  await capture('working-now');

  await getButton(page, /Working now/).click();
  await getButton(page, 'Complete work').click();
  await page.getByRole('checkbox').first().click();
  await capture('complete');
  await getButton(page, 'Problem: Choose').click();
  await capture('problem-codes');
  await page.getByRole('radio', { name: 'Overheating' }).click();
  await page.getByRole('textbox', { name: 'Note' }).fill('Regreased. It settled at 58 °C.');
  await getButton(page, 'Add signature').scrollIntoViewIfNeeded();
  await capture('complete-findings');
  await getButton(page, 'Complete').click();
  await getButton(page, 'Edit report').scrollIntoViewIfNeeded();
  await capture('completed');
  await page.getByText('Work completed').scrollIntoViewIfNeeded();
  await capture('activity');
  await getButton(page, 'Edit report').click();
  await capture('failure-form');
});

test('creating and editing', async ({ page, capture }) => {
  await openTab(page, 'Work');
  await getButton(page, 'Priority: Any priority').click();
  await capture('priority-filter');
  await page.getByRole('radio', { name: 'P1 Emergency' }).click();
  await capture('list-filtered');
  await getButton(page, 'New work order').click();
  await getButton(page, 'Save work order').click();
  await capture('new-invalid');
  await getButton(page, 'Back').click();

  await openWorkOrder(page, 'WO-1042');
  await getButton(page, 'Edit').click();
  await capture('edit');
  await page.getByLabel('Estimate').scrollIntoViewIfNeeded();
  await capture('edit-optional');
  await getButton(page, 'Back').click();
  await getButton(page, 'Add note').click();
  await capture('note-form');
  await getButton(page, 'Back').click();
  await getButton(page, 'Change status').click();
  await getButton(page, 'Change with a note').click();
  await capture('status-form');
  await getButton(page, 'Back').click();

  await getButton(page, 'Follow-up').click();
  await page.getByLabel('Description').fill('Replace the scored shaft sleeve');
  await capture('follow-up-form');
  await getButton(page, 'Save work order').click();
  await getButton(page, 'Follow-up of WO-1042').waitFor();
  await capture('follow-up');
  for (const tab of ['Tasks', 'Safety', 'Labor', 'Materials']) {
    await openTab(page, tab);
    await capture(`empty-${tab.toLowerCase()}`);
  }
  await getButton(page, 'Back').click();
  await page.getByText('Follow-ups').scrollIntoViewIfNeeded();
  await capture('parent-with-follow-up');
});

test('a job that is closed while its timer runs', async ({ page, capture, queryDatabase }) => {
  await openWorkOrder(page, 'WO-1042');
  await getButton(page, 'Start timer').click();
  await getButton(page, 'Complete work').click();
  await getButton(page, 'Complete').waitFor();
  await queryDatabase(`update work_orders set status = 'CLOSE' where wonum = 'WO-1042'`);
  await getButton(page, 'Complete').click();
  await page.getByRole('alert').waitFor();
  await capture('complete-refused');

  await getButton(page, 'Back').click();
  await getButton(page, 'Log on another job').waitFor();
  await capture('closed-with-timer');
  await getButton(page, 'Log on another job').click();
  await getButton(page, /WO-1038/).waitFor();
  await capture('timer-picker');
});

test('setting a position', async ({ page, capture, setDeviceConditions }) => {
  await openWorkOrder(page, 'WO-1042');
  await openTab(page, 'Map');
  await setDeviceConditions({ locationPermission: 'blocked' });
  await getButton(page, 'Use my position').click();
  await capture('position-denied');
  await getButton(page, 'Not now').click();

  await setDeviceConditions({ locationPermission: 'granted', hasGpsFix: false });
  await getButton(page, 'Use my position').click();
  await page.getByText('No GPS position').waitFor();
  await capture('position-without-fix');
});
