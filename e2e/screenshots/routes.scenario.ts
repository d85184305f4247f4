import { acceptOfflineInvitation, getButton, openTab } from '../steps/navigation';
import { chooseOption, enterReading, fillTextbox, openRoute, openRouteList } from '../steps/routes';
import { openWorkOrder } from '../steps/workOrders';
import { test } from '../support/screenshotTest';

test('pump round', async ({ page, signIn, capture, scanWithCamera }) => {
  await signIn('technician');
  await openRouteList(page);
  await page.getByText('Standby power check').waitFor();
  await capture('list');
  await page.getByText('Daily pump round').click();
  await page.getByText('Before you start').waitFor();
  await capture('route');
  await openTab(page, 'Past results');
  await page.getByText('No problems').first().waitFor();
  await capture('past-results');

  await getButton(page, 'Start route').click();
  for (const position of [1, 2]) {
    await page.getByText(`Stop ${position} of 8`).waitFor();
    await fillTextbox(page, 'Run hours', '1210');
    await fillTextbox(page, 'Discharge pressure', '58');
    await chooseOption(page, 'Pass');
    await getButton(page, 'Next stop').click();
  }
  await page.getByText('Stop 3 of 8').waitFor();
  await fillTextbox(page, 'Run hours', '450');
  await fillTextbox(page, 'Discharge pressure', '64');
  await chooseOption(page, 'Pass');
  await capture('stop');

  await fillTextbox(page, 'Run hours', '512');
  await fillTextbox(page, 'Discharge pressure', '88');
  await chooseOption(page, 'Fail');
  await fillTextbox(page, 'What is wrong?', 'Two bolts are missing');
  await getButton(page, 'Create work order').scrollIntoViewIfNeeded();
  await capture('stop-failed');
  await getButton(page, 'Next stop').click();
  await capture('stop-out-of-range');
  await getButton(page, 'Save anyway').click();
  await page.getByText('Stop 4 of 8').waitFor();
  await capture('stop-work-order-offer');

  await getButton(page, 'Scan to jump to a stop').click();
  await capture('scan');
  await scanWithCamera('P-601');
  await getButton(page, 'Skip').click();
  await getButton(page, 'Out of service').click();
  await capture('skip');
  await getButton(page, 'Skip stop').click();
  await getButton(page, 'Stop 4 of 8: All stops').click();
  await capture('overview');

  await getButton(page, 'Finish early').click();
  await getButton(page, 'Called away').click();
  await getButton(page, 'Skip and finish').click();
  await page.getByText('Route finished').waitFor();
  await capture('summary');
  await page.getByText('512 h').scrollIntoViewIfNeeded();
  await capture('summary-stops');
});

test('question types', async ({ page, signIn, capture }) => {
  await signIn('technician');
  await openRoute(page, 'Chemical safety walk');
  await openTab(page, 'Past results');
  await page.getByText('No results yet').waitFor();
  await capture('past-results-empty');
  await getButton(page, 'Start route').click();
  await getButton(page, 'Next stop').click();
  await capture('questions-required');

  await chooseOption(page, 'Pass');
  await fillTextbox(page, 'Eyewash temperature', '74');
  await chooseOption(page, 'Sealed');
  await getButton(page, 'Take photo').click();
  await getButton(page, 'Shutter').click();
  await getButton(page, 'Use photo').click();
  await fillTextbox(page, 'Remarks', 'Replaced the dust caps.');
  await capture('questions-answered');
});

test('meters', async ({ page, signIn, capture }) => {
  await signIn('technician');
  await openWorkOrder(page, 'WO-1042');
  await openTab(page, 'Meters');
  await page.getByText('500 h').waitFor();
  await capture('meters');
  await enterReading(page, 'Run hours', '5120');
  await capture('meter-jump');
  await getButton(page, 'Check again').click();
  await fillTextbox(page, 'Run hours', '512');
  await getButton(page, 'Save reading').click();
  await enterReading(page, 'Discharge pressure', '88');
  await getButton(page, 'Check again').click();
  await capture('meter-entry');
  await getButton(page, 'Save reading').click();
  await getButton(page, 'Save anyway').click();
  await getButton(page, 'History: Discharge pressure').click();
  await page.getByText('Latest readings').waitFor();
  await capture('meter-history');
});

test('rollover', async ({ page, signIn, capture }) => {
  await signIn('technician');
  await openRoute(page, 'Turbidity and flow readings');
  await getButton(page, 'Start route').click();
  await fillTextbox(page, 'Flow total', '5870');
  await getButton(page, 'Next stop').click();
  await capture('rollover');
  await getButton(page, 'Back').click();
  await capture('route-in-progress');
});

test('queued changes', async ({ page, signIn, capture, cutNetwork }) => {
  await signIn('technician');
  await acceptOfflineInvitation(page);
  await cutNetwork();
  await getButton(page, 'Connection: Offline').waitFor();
  await openRoute(page, 'Daily pump round');
  await getButton(page, 'Start route').click();
  await fillTextbox(page, 'Run hours', '1210');
  await chooseOption(page, 'Pass');
  await getButton(page, 'Next stop').click();
  await capture('stop-unread-meter');
  await getButton(page, 'Leave unread').click();
  await page.getByText('Stop 2 of 8').waitFor();
  await getButton(page, 'Skip').click();
  await getButton(page, 'No access').click();
  await getButton(page, 'Skip stop').click();
  await getButton(page, 'Stop 3 of 8: All stops').click();
  await getButton(page, /Screen wash pump 1/).click();
  await capture('stop-revisited');

  await getButton(page, 'Back').click();
  await getButton(page, 'Back').click();
  await capture('list-in-progress');
  await getButton(page, 'Back').click();
  await openTab(page, 'Sync');
  await capture('waiting');
  await getButton(page, /Inspect Screen wash pump 1/).click();
  await getButton(page, 'Edit').click();
  await capture('edit-answers');
  await getButton(page, 'Save answers').click();
  await getButton(page, /Skip Raw water pump 1/).click();
  await getButton(page, 'Edit').click();
  await capture('edit-skip-reason');
});
