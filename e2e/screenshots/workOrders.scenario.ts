import { acceptOfflineInvitation, getButton, openTab } from '../steps/navigation';
import { getWorkOrderList, openWorkOrder, searchWorkOrders, startWork } from '../steps/workOrders';
import { test } from '../support/screenshotTest';
import { VARIANTS } from '../support/variants';

test('work order list', async ({ page, signIn, capture }) => {
  await signIn('technician');
  await getButton(page, /^Overdue/).click();
  await page.getByRole('list', { name: 'Overdue' }).waitFor();
  await capture('list-from-count');
  await getButton(page, 'Back').click();

  await openTab(page, 'Work');
  await getWorkOrderList(page).waitFor();
  await capture('list');

  await searchWorkOrders(page, 'turbine');
  await page.getByText('No results for').waitFor();
  await capture('list-no-results');
  await getButton(page, 'Clear search').click();

  await getButton(page, 'Status: Open').click();
  await capture('list-status-filter');
  await page.getByRole('radio', { name: 'Cancelled' }).click();
  await page.getByText('No work orders here').waitFor();
  await capture('list-empty');

  await getButton(page, 'Status: Cancelled').click();
  await page.getByRole('radio', { name: 'Open' }).click();
  await page.setViewportSize(VARIANTS.tablet.viewport);
  await page.getByText('Choose a work order').waitFor();
  await getWorkOrderList(page).getByText('WO-1042').click();
  await page.getByRole('tab', { name: 'Main' }).waitFor();
  await capture('list-with-detail');
});

test('work order detail', async ({ page, signIn, capture }) => {
  await signIn('technician');
  await openWorkOrder(page, 'WO-1042');
  for (const tab of [
    'Main',
    'Tasks',
    'Safety',
    'Labor',
    'Materials',
    'Meters',
    'Attachments',
    'Map',
  ]) {
    await openTab(page, new RegExp(`^${tab}`));
    await capture(`detail-${tab.toLowerCase()}`);
  }

  await openTab(page, 'Main');
  await getButton(page, 'Change status').click();
  await capture('status-sheet');
  await getButton(page, 'Close').click();

  await getButton(page, 'Add labor').click();
  await capture('labor-form');
  await page.getByLabel('Hours').fill('25');
  await getButton(page, 'Save labor').click();
  await capture('labor-invalid');
  await getButton(page, 'Back').click();
  await capture('labor-discard');
  await getButton(page, 'Keep editing').click();
  await page.getByLabel('Hours').fill('1:30');
  await getButton(page, 'Save labor').click();
  await page.getByRole('status').waitFor();
  await capture('labor-saved');
});

test('work orders without offline data', async ({
  page,
  signIn,
  setFault,
  cutNetwork,
  capture,
}) => {
  await signIn('technician');
  await openTab(page, 'Work');
  const list = getWorkOrderList(page);
  await list.waitFor();
  await setFault({ fault: 'noResponse', pathPrefix: '/workorders/' });
  await list.getByText('WO-1038').click();
  await capture('detail-loading');

  await cutNetwork();
  await getButton(page, 'Try again').waitFor();
  await capture('detail-unreachable');

  await getButton(page, 'Back').click();
  await list.evaluate((element) => element.scrollBy(0, element.scrollHeight));
  await getButton(page, 'Try again').scrollIntoViewIfNeeded();
  await capture('list-page-failed');
});

test('refused reads', async ({ page, signIn, capture, queryDatabase }) => {
  await signIn('technician');
  await openTab(page, 'Work');
  const list = getWorkOrderList(page);
  await list.getByText('WO-1043').waitFor();
  await queryDatabase(`delete from work_orders where wonum = 'WO-1043'`);
  await list.getByText('WO-1043').click();
  await page.getByRole('heading', { name: 'Not found' }).waitFor();
  await capture('detail-not-found');

  await getButton(page, 'Back').click();
  await queryDatabase(`delete from group_grants where "grant" = 'workorders.read'`);
  await list.getByText('WO-1038').click();
  await page.getByRole('heading', { name: 'Not permitted' }).waitFor();
  await capture('detail-not-permitted');
});

test('unassigned work, for a supervisor', async ({ page, signIn, capture }) => {
  await signIn('supervisor');
  await openWorkOrder(page, 'WO-1061');
  await capture('detail-unassigned');
});

test('a slow save', async ({ page, signIn, capture, setFault }) => {
  await signIn('technician');
  await openWorkOrder(page, 'WO-1042');
  await getButton(page, 'Add labor').click();
  await getButton(page, '2 h').click();
  await setFault({ fault: 'noResponse', pathPrefix: '/sync' });
  await getButton(page, 'Save labor').click();
  await capture('labor-saving');
});

test('work orders offline', async ({ page, signIn, cutNetwork, restoreNetwork, capture }) => {
  await signIn('technician');
  await acceptOfflineInvitation(page);
  await cutNetwork();
  await getButton(page, 'Connection: Offline').waitFor();
  await openWorkOrder(page, 'WO-1038');
  await startWork(page);
  await capture('detail-offline');

  await getButton(page, 'Back').click();
  await getButton(page, 'Clear search').click();
  await restoreNetwork();
  await getButton(page, 'Sync').waitFor();
  await capture('list-reconnected');
});
