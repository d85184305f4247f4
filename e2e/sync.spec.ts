import { acceptOfflineInvitation, getButton, openTab } from './steps/navigation';
import { cancelWorkOrder, getWaitingList, logLaborOn, startWorkOn, tapSync } from './steps/sync';
import { getWorkOrderList, openWorkOrder } from './steps/workOrders';
import { getAccount } from './support/accounts';
import { expect, test } from './support/test';

const STATUS_SQL = 'select status from work_orders where wonum = $1';
/** The demo data has no labor on these work orders. */
const LABOR_SQL = `
  select wonum, hours::float from labor_entries join work_orders on work_orders.id = wo_id
  where wonum in ('WO-1038', 'WO-1040', 'WO-1043') order by sequence`;

test.beforeEach(({ signIn }) => signIn('technician'));

test.describe('with offline data ready', () => {
  test.beforeEach(({ page }) => acceptOfflineInvitation(page));

  test('acceptance check 4: a cut network switches to Offline within 15 s', async ({
    page,
    cutNetwork,
  }) => {
    await cutNetwork();

    await expect(getButton(page, 'Connection: Offline')).toBeVisible({ timeout: 15_000 });
    await openWorkOrder(page, 'WO-1042');
    await expect(getButton(page, 'Complete work')).toBeVisible();
  });

  test('acceptance check 4: an idle app switches when the server silently stops answering', async ({
    page,
    setFault,
  }) => {
    await setFault({ fault: 'noResponse' });

    await expect(getButton(page, 'Connection: Offline')).toBeVisible({ timeout: 15_000 });
    await openWorkOrder(page, 'WO-1042');
    await expect(getButton(page, 'Complete work')).toBeVisible();
  });
});

test.describe('offline', () => {
  test.beforeEach(async ({ page, cutNetwork }) => {
    await acceptOfflineInvitation(page);
    await cutNetwork();
    await getButton(page, 'Connection: Offline').waitFor();
  });

  test('acceptance check 5: labor and a status change reach the server on Sync', async ({
    page,
    restoreNetwork,
    queryDatabase,
  }) => {
    await logLaborOn(page, 'WO-1038', '2');
    await startWorkOn(page, 'WO-1038');
    await restoreNetwork();
    await getButton(page, 'Sync').waitFor();
    expect(await queryDatabase(LABOR_SQL)).toEqual([]);

    await getButton(page, 'Sync').click();

    await openTab(page, 'Sync');
    await expect(page.getByText('Everything is synced')).toBeVisible();
    await expect(getButton(page, 'Connection: Online')).toBeVisible();
    expect(await queryDatabase(LABOR_SQL)).toEqual([{ wonum: 'WO-1038', hours: 2 }]);
    expect(await queryDatabase(STATUS_SQL, ['WO-1038'])).toEqual([{ status: 'INPRG' }]);
  });

  test.describe('with the second of three changes invalid', () => {
    test.beforeEach(async ({ page, restoreNetwork, signInToApi }) => {
      await logLaborOn(page, 'WO-1038', '1');
      await logLaborOn(page, 'WO-1040', '2');
      await logLaborOn(page, 'WO-1038', '3');
      await cancelWorkOrder(await signInToApi('supervisor'), 'WO-1040');
      await restoreNetwork();
      await tapSync(page);
    });

    test('acceptance check 6: none is applied, all stay queued, and the log names it', async ({
      page,
      queryDatabase,
    }) => {
      await expect(
        page.getByText('Nothing was applied. All 3 are safe on this device.'),
      ).toBeVisible();
      expect(await queryDatabase(LABOR_SQL)).toEqual([]);
      await expect(getWaitingList(page).getByText(/^Log \d h of labor$/)).toHaveCount(3);
      await openTab(page, 'Log');
      await expect(page.getByRole('list', { name: 'Sync log' })).toContainText(
        'Change 2 of 3, “Log 2 h of labor” (WO-1040), was rejected: WO-1040 is cancelled',
      );
    });

    test('moving it to another work order lets all three sync', async ({ page, queryDatabase }) => {
      await getButton(page, 'Move to another work order').click();
      await page.getByRole('searchbox', { name: 'Number or title' }).fill('WO-1043');
      await getButton(page, /Verify dosing rate WO-1043/).click();
      await page.getByText('Moved to WO-1043').waitFor();
      await tapSync(page);

      await expect(page.getByText('Everything is synced')).toBeVisible();
      expect(await queryDatabase(LABOR_SQL)).toEqual([
        { wonum: 'WO-1038', hours: 1 },
        { wonum: 'WO-1043', hours: 2 },
        { wonum: 'WO-1038', hours: 3 },
      ]);
    });
  });

  test('Re-apply clears a conflict', async ({
    page,
    restoreNetwork,
    editAsOtherUser,
    queryDatabase,
  }) => {
    await startWorkOn(page, 'WO-1038');
    await editAsOtherUser('WO-1038');
    await restoreNetwork();
    await getButton(page, 'Sync').click();
    await getButton(page, 'Review').click();
    await expect(getWaitingList(page)).toContainText(
      /Changed by another user.*Yours.*Sam Ruiz, .*In progress.*Waiting on parts/,
    );

    await getButton(page, 'Re-apply my change').click();
    await getWaitingList(page).getByText('Queued').waitFor();
    await tapSync(page);

    await expect(page.getByText('Everything is synced')).toBeVisible();
    expect(await queryDatabase(STATUS_SQL, ['WO-1038'])).toEqual([{ status: 'INPRG' }]);
  });

  test('a cold start without a network keeps the data and the queue', async ({
    page,
    restartApp,
  }) => {
    await startWorkOn(page, 'WO-1038');

    await restartApp();

    await expect(getButton(page, 'Connection: Offline')).toBeVisible();
    await openTab(page, 'Sync');
    await getButton(page, /Set status to In progress/).click();
    await getButton(page, 'Open WO-1038').click();
    await expect(getButton(page, 'Complete work')).toBeVisible();
  });

  test('a re-login keeps the open form and the queue', async ({
    page,
    restoreNetwork,
    queryDatabase,
  }) => {
    await logLaborOn(page, 'WO-1038', '1');
    await openWorkOrder(page, 'WO-1040');
    await getButton(page, 'Add labor').click();
    await page.getByLabel('Hours').fill('2.5');
    await queryDatabase("update sessions set expires_at = now() - interval '1 day'");
    await restoreNetwork();

    await page.getByLabel('Password', { exact: true }).fill(getAccount('technician').password);
    await getButton(page, 'Sign in').click();

    await expect(page.getByLabel('Hours')).toHaveValue('2.5');
    await getButton(page, 'Save labor').click();
    await page.getByRole('tab', { name: 'Main' }).waitFor();
    await getButton(page, 'Sync').click();
    await page.getByText('Sync complete').waitFor();
    expect(await queryDatabase(LABOR_SQL)).toEqual([
      { wonum: 'WO-1038', hours: 1 },
      { wonum: 'WO-1040', hours: 2.5 },
    ]);
  });
});

test('a failed page has its own retry', async ({ page, setFault }) => {
  await openTab(page, 'Work');
  const list = getWorkOrderList(page);
  await list.getByText('WO-1042').waitFor();
  await setFault({ fault: 'serverError', pathPrefix: '/workorders', count: 1 });
  await list.evaluate((element) => element.scrollBy(0, element.scrollHeight));
  await list.getByText('Could not load more.').waitFor();
  const getListHeight = () => list.evaluate((element) => element.scrollHeight);
  const onePageHeight = await getListHeight();

  await getButton(page, 'Try again').click();

  await expect.poll(getListHeight).toBeGreaterThan(1.5 * onePageHeight);
  await expect(list.getByText('Could not load more.')).toBeHidden();
});
