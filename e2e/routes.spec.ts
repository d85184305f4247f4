import { acceptOfflineInvitation, getButton, openTab } from './steps/navigation';
import { chooseOption, enterReading, fillTextbox, openRoute } from './steps/routes';
import { openWorkOrder } from './steps/workOrders';
import { expect, test } from './support/test';

const NEW_READINGS_SQL = `
  select meter_key, value, is_out_of_range, lat is not null as has_position
  from meter_readings join meters on meters.id = meter_id
  where read_at > now() - interval '1 hour' order by sequence`;

test('acceptance check 12: a continuous meter at 500 refuses 450', async ({
  page,
  signIn,
  scanWithCamera,
  queryDatabase,
}) => {
  await signIn('technician');
  await openRoute(page, 'Daily pump round');
  await getButton(page, 'Start route').click();
  await getButton(page, 'Scan to jump to a stop').click();
  await scanWithCamera('P-102');
  await expect(page.getByText('Last 500 h')).toBeVisible();

  await fillTextbox(page, 'Run hours', '450');
  await fillTextbox(page, 'Discharge pressure', '64');
  await chooseOption(page, 'Pass');
  await getButton(page, 'Next stop').click();

  await expect(page.getByRole('alert')).toHaveText('Must be 500 h or more.');
  await expect(page.getByRole('textbox', { name: 'Run hours' })).toBeFocused();
  expect(await queryDatabase(NEW_READINGS_SQL)).toEqual([]);
});

test("a reading on a work order's Meters tab reaches the server", async ({
  page,
  signIn,
  queryDatabase,
}) => {
  await signIn('technician');
  await openWorkOrder(page, 'WO-1042');
  await openTab(page, 'Meters');

  await enterReading(page, 'Run hours', '512,5');

  await expect(page.getByText('Reading saved')).toBeVisible();
  await expect(page.getByText('512.5 h', { exact: true })).toBeVisible();
  expect(await queryDatabase(NEW_READINGS_SQL)).toMatchObject([
    { meter_key: 'P-102:RUNHOURS', value: '512.5' },
  ]);
});

test('a whole route done offline across a restart reaches the server after Sync', async ({
  page,
  signIn,
  cutNetwork,
  restoreNetwork,
  restartApp,
  queryDatabase,
}) => {
  await signIn('technician');
  await acceptOfflineInvitation(page);
  await cutNetwork();
  await getButton(page, 'Connection: Offline').waitFor();
  await openRoute(page, 'Standby power check');
  await getButton(page, 'Start route').click();
  await fillTextbox(page, 'Run hours', '313.1');
  await fillTextbox(page, 'Fuel level', '45');
  await chooseOption(page, 'Clear');

  await restartApp();
  await openRoute(page, 'Standby power check');
  await getButton(page, 'Resume route').click();
  await expect(page.getByRole('textbox', { name: 'Run hours' })).toHaveValue('313.1');
  await chooseOption(page, 'Dark');
  await chooseOption(page, 'Pass');
  await fillTextbox(page, 'Battery voltage', '26.5');
  await getButton(page, 'Next stop').click();
  await getButton(page, 'Save anyway').click();

  await getButton(page, 'Take photo').click();
  await getButton(page, 'Shutter').click();
  await getButton(page, 'Use photo').click();
  await chooseOption(page, 'Fail');
  await getButton(page, 'Create work order').first().click();
  await getButton(page, 'Save work order').click();
  await page.getByRole('heading', { name: 'NEW-1' }).waitFor();
  await getButton(page, 'Back').click();
  await expect(page.getByText('Reported in NEW-1')).toBeVisible();
  await getButton(page, 'Next stop').click();

  await page.getByText('Stop 3 of 3').waitFor();
  await getButton(page, 'Skip').click();
  await getButton(page, 'No access').click();
  await getButton(page, 'Skip stop').click();
  await getButton(page, 'Finish route').click();
  await page.getByText('Route finished').waitFor();
  await restoreNetwork();
  await getButton(page, 'Sync').click();
  await page.getByText('Sync complete').waitFor();

  expect(await queryDatabase(NEW_READINGS_SQL)).toMatchObject([
    { meter_key: 'G-701:RUNHOURS', value: '313.1', has_position: true },
    { meter_key: 'G-701:FUEL', value: '45', is_out_of_range: true },
    { meter_key: 'G-701:OILCONDITION', value: 'Dark' },
  ]);
  expect(
    await queryDatabase(`
      select status, skip_reason, answers
      from inspection_stops join inspections on inspections.id = inspection_id
      where finished_at > now() - interval '1 hour' order by seq`),
  ).toMatchObject([
    { status: 'done', answers: [{ value: 'pass' }, { value: '26.5' }] },
    { status: 'done', answers: [{ isFailed: true }, { type: 'photo' }] },
    { status: 'skipped', skip_reason: 'No access' },
  ]);
  expect(
    await queryDatabase(
      `select assetnum from work_orders where description like 'Failed inspection%'`,
    ),
  ).toEqual([{ assetnum: 'MCC-701' }]);
});
