import { enterPassword } from './steps/auth';
import { acceptOfflineInvitation, getButton, openTab } from './steps/navigation';
import { logLaborOn, tapSync } from './steps/sync';
import { getWorkOrderList, searchWorkOrders } from './steps/workOrders';
import { getAccount } from './support/accounts';
import { dropDatabase, runQuery } from './support/databases';
import { expect, test } from './support/test';

const LABOR_QUERY = 'select labor_code from labor_entries where hours = 7.77';

/** The template that `databaseName` was copied from serves as its backup. */
async function restoreDatabase(databaseName: string): Promise<void> {
  await dropDatabase(databaseName);
  await runQuery(
    'postgres',
    `CREATE DATABASE ${databaseName} TEMPLATE ${process.env.E2E_TEMPLATE_NAME}`,
  );
}

test('after a restore from backup, a device syncs its queue and converges', async ({
  page,
  signIn,
  cutNetwork,
  restoreNetwork,
  editAsOtherUser,
  databaseName,
  queryDatabase,
}) => {
  await editAsOtherUser('WO-1038');
  await signIn('technician');
  await acceptOfflineInvitation(page);
  await cutNetwork();
  await getButton(page, 'Connection: Offline').waitFor();
  await logLaborOn(page, 'WO-1042', '7.77');
  await searchWorkOrders(page, 'WO-1038');
  await expect(getWorkOrderList(page)).toContainText('Waiting on parts');
  // Off the screen, so that only the refresh can replace its copy.
  await searchWorkOrders(page, 'WO-1042');

  await restoreDatabase(databaseName);
  await restoreNetwork();
  const refresh = page.waitForResponse('**/offline/workorders/records', { timeout: 60_000 });
  await enterPassword(page, getAccount('technician').password);
  await tapSync(page);
  await (await refresh).finished();
  expect(await queryDatabase(LABOR_QUERY)).toEqual([{ labor_code: 'dana' }]);

  await cutNetwork();
  await getButton(page, 'Connection: Offline').waitFor();
  await openTab(page, 'Work');
  await searchWorkOrders(page, 'WO-1038');
  await expect(getWorkOrderList(page)).toContainText(/WO-1038.*Approved/);
});
