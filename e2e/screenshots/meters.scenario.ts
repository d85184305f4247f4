import { getButton, openTab } from '../steps/navigation';
import { enterReading, fillTextbox } from '../steps/routes';
import { openWorkOrder } from '../steps/workOrders';
import { test } from '../support/screenshotTest';

test.beforeEach(async ({ page, signIn }) => {
  await signIn('technician');
  await openWorkOrder(page, 'WO-1042');
  await openTab(page, 'Meters');
  await page.getByText('500 h').waitFor();
});

test('a reading out of range', async ({ page, capture }) => {
  await enterReading(page, 'Discharge pressure', '88');
  await getButton(page, 'Check again').click();
  await capture('entry');
  await getButton(page, 'Save reading').click();
  await getButton(page, 'Save anyway').click();
  await getButton(page, 'History: Discharge pressure').click();
  await page.getByText('Latest readings').waitFor();
  await capture('history');
});

test('a mistyped reading', async ({ page, capture }) => {
  await enterReading(page, 'Run hours', '450');
  await getButton(page, 'Is the last reading wrong?').click();
  await capture('void-not-permitted');
  await page.keyboard.press('Escape');

  await fillTextbox(page, 'Run hours', '5120');
  await getButton(page, 'Save reading').click();
  await capture('jump');
  await getButton(page, 'Save anyway').click();
  await enterReading(page, 'Run hours', '512');
  await capture('too-low');
  await getButton(page, 'Is the last reading wrong?').click();
  await capture('void');
  await getButton(page, 'Void reading').click();
  await page.getByText('Reading voided').waitFor();
  await capture('voided');
});

test('an asset without meters', async ({ page, capture, queryDatabase }) => {
  await openTab(page, 'Main');
  await queryDatabase(`delete from meters where assetnum = 'P-102'`);
  await openTab(page, 'Meters');
  await page.getByRole('heading', { name: 'No meters' }).waitFor();
  await capture('empty');
});
