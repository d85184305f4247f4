import { getButton, openTab } from './steps/navigation';
import { getWorkOrderList, openWorkOrder } from './steps/workOrders';
import { expect, test } from './support/test';

const LABOR_QUERY = `
  select status, hours from work_orders join labor_entries on wo_id = id where wonum = $1`;

test.beforeEach(({ signIn }) => signIn('technician'));

test('a lockout job takes five taps from the Start Center to completed with labor', async ({
  page,
  queryDatabase,
}) => {
  const taps = [/WO-1038/, 'Start work', 'Confirm and start', 'Complete work', 'Complete'];

  for (const name of taps) await getButton(page, name).click();

  await expect(page.getByText('WO-1038: Completed')).toBeVisible();
  expect(await queryDatabase(LABOR_QUERY, ['WO-1038'])).toEqual([
    { status: 'COMP', hours: '0.01' },
  ]);
});

test('list filters are remembered after a restart', async ({ page, restartApp }) => {
  await openTab(page, 'Work');
  await getButton(page, 'Due: Any date').click();
  await page.getByRole('radio', { name: 'Overdue' }).click();
  await page.getByPlaceholder('Search 2 work orders').waitFor();

  await restartApp();
  await openTab(page, 'Work');

  await expect(getWorkOrderList(page).getByText(/^WO-/)).toHaveText(['WO-1038', 'WO-1040']);
});

test('scanning a work order opens it', async ({ page, scanWithCamera }) => {
  await openTab(page, 'Work');

  await getButton(page, 'Scan a code').click();
  await scanWithCamera('WO-1061');

  await expect(page.getByRole('heading', { name: 'Align sludge pump' })).toBeVisible();
});

test('scanning an asset lists its open work', async ({ page, scanWithHardware }) => {
  await openTab(page, 'Work');
  await getWorkOrderList(page).waitFor();

  await scanWithHardware('P-102');

  const list = page.getByRole('list', { name: 'Raw water pump 2' });
  await expect(list.getByText('WO-1042')).toBeVisible();
});

test('the timer becomes a labor entry that its author corrects', async ({
  page,
  queryDatabase,
}) => {
  await openWorkOrder(page, 'WO-1042');
  await getButton(page, 'Start timer').click();
  await openTab(page, 'Labor');
  await getButton(page, 'Log this time').click();
  await getButton(page, 'Save labor').click();

  await getButton(page, /Dana Okafor.*0\.01 h/).click();
  await page.getByLabel('Hours').fill('1:30');
  await getButton(page, 'Save labor').click();

  await expect(page.getByText('1.5 h logged')).toBeVisible();
  expect(await queryDatabase(LABOR_QUERY, ['WO-1042'])).toMatchObject([{ hours: '1.50' }]);
});

test('a follow-up inherits from its parent, which lists it', async ({ page, queryDatabase }) => {
  await openWorkOrder(page, 'WO-1042');
  await getButton(page, 'Follow-up').click();
  await page.getByLabel('Description').fill('Replace the scored sleeve');
  await page.getByRole('combobox', { name: 'Priority' }).selectOption({ label: 'P2 High' });

  await getButton(page, 'Save work order').click();
  await page.getByRole('heading', { name: 'Replace the scored sleeve' }).waitFor();
  await getButton(page, 'Back').click();

  await expect(getButton(page, /Replace the scored sleeve.*WO-\d+/)).toBeVisible();
  const rows = await queryDatabase(
    'select assetnum, location, priority from work_orders where reported_by = $1',
    ['dana'],
  );
  expect(rows).toEqual([{ assetnum: 'P-102', location: 'INTAKE', priority: 2 }]);
});

test('an edit changes the work order', async ({ page }) => {
  await openWorkOrder(page, 'WO-1042');

  await getButton(page, 'Edit').click();
  await page.getByLabel('Description').fill('Replace seal and sleeve');
  await getButton(page, 'Save work order').click();

  await expect(page.getByText('Work order saved', { exact: true })).toBeVisible();
  await expect(page.getByRole('heading', { name: 'Replace seal and sleeve' })).toBeVisible();
});

test('the Map tab sets the position from GPS and gives directions to it', async ({
  page,
  queryDatabase,
}) => {
  await openWorkOrder(page, 'WO-1042');
  await openTab(page, 'Map');
  await getButton(page, 'Use my position').click();
  await getButton(page, 'Set position').click();
  await page.getByText('Position saved').waitFor();

  await getButton(page, 'Directions').click();

  const [row] = await queryDatabase('select lat from work_orders where wonum = $1', ['WO-1042']);
  const mapsApp = page.getByRole('dialog', { name: 'Maps app' });
  await expect(mapsApp).toContainText(Number(row?.lat).toFixed(5));
});
