import type { Page } from '@playwright/test';

import { acceptOfflineInvitation, getButton, openTab } from '../steps/navigation';
import { chooseOption, fillTextbox, openRoute, openRouteList } from '../steps/routes';
import { downloadOnlyWorkOrders } from '../steps/workOrders';
import { test } from '../support/screenshotTest';
import { VARIANTS } from '../support/variants';

async function fillPlausibleRunHours(page: Page) {
  const hint = await page.getByText(/^Last \d+ h$/).innerText();
  await fillTextbox(page, 'Run hours', String(Number(hint.replace(/\D/g, '')) + 12));
}

test('pump round', async ({ page, signIn, capture, scanWithCamera }) => {
  await signIn('technician');
  await openRouteList(page);
  await page.getByText('Standby power check').waitFor();
  await capture('list');
  await page.getByText('Daily pump round').click();
  await page.getByText('Before you start').waitFor();
  await capture('route');

  await getButton(page, 'Start route').click();
  for (const stopNumber of [1, 2]) {
    await page.getByText(`Stop ${stopNumber} of 8`).waitFor();
    await fillPlausibleRunHours(page);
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
  await getButton(page, 'Create work order').click();
  await getButton(page, 'Location: Intake station').waitFor();
  await capture('stop-work-order-form');
  await getButton(page, 'Back').click();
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

test('past results', async ({ page, signIn, capture }) => {
  await signIn('technician');
  await openRoute(page, 'Daily pump round');
  await getButton(page, /^Past results/).click();
  await page.getByText('No problems').first().waitFor();
  await capture('past-results');

  await page.setViewportSize(VARIANTS.tablet.viewport);
  await page.getByText('Choose a result').waitFor();
  await page.getByText('1 problem').first().click();
  await page.getByText('Route finished').waitFor();
  await capture('past-result');
});

test('list states', async ({ page, signIn, capture, setFault, cutNetwork }) => {
  await signIn('technician');
  await openRouteList(page);
  await page.getByRole('searchbox').fill('turbine');
  await page.getByText('No results for').waitFor();
  await capture('list-no-results');

  await getButton(page, 'Clear search').click();
  await setFault({ fault: 'noResponse', pathPrefix: '/routes/' });
  await page.getByText('Daily pump round').click();
  await capture('route-loading');
  await cutNetwork();
  await getButton(page, 'Try again').waitFor();
  await capture('route-unreachable');
});

test('a site without routes', async ({ page, signIn, capture, queryDatabase }) => {
  await queryDatabase('truncate routes cascade');
  await signIn('technician');
  await openRouteList(page);
  await page.getByText('No routes yet').waitFor();
  await capture('list-empty');
});

test('routes that are not downloaded', async ({ page, signIn, capture, cutNetwork }) => {
  await signIn('technician');
  await downloadOnlyWorkOrders(page);
  await cutNetwork();
  await getButton(page, 'Connection: Offline').waitFor();
  await openRouteList(page);
  await page.getByRole('heading', { name: 'Not downloaded' }).waitFor();
  await capture('list-not-downloaded');
});

test('question types', async ({ page, signIn, capture }) => {
  await signIn('technician');
  await openRoute(page, 'Chemical safety walk');
  await getButton(page, /^Past results/).click();
  await page.getByText('No results yet').waitFor();
  await capture('past-results-empty');
  await getButton(page, 'Back').click();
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
  await fillPlausibleRunHours(page);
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
