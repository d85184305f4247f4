import type { Page } from '@playwright/test';

import { drawSignature, takePhoto } from './steps/attachments';
import { acceptOfflineInvitation, getButton, openTab } from './steps/navigation';
import { completeWork, downloadOnlyWorkOrders, openWorkOrder, startWork } from './steps/workOrders';
import { expect, test } from './support/test';

const JOB_QUERY = `
  select status, assigned_to, assetnum, location, problem_code,
    array(select hours::float from labor_entries where wo_id = job.id) as hours,
    array(select task_id from work_order_tasks where wo_id = job.id and status <> 'COMP') as open_tasks,
    array(select itemnum from inventory_movements where wo_id = job.id) as items,
    array(select mime from attachments where wo_id = job.id and created_by = 'dana') as files,
    array(
      select memo from record_history
      where record_id = job.id and kind = 'note.create' and device_id is not null
    ) as notes
  from work_orders job left join failure_reports on wo_id = job.id`;

async function syncFromBanner(page: Page) {
  await getButton(page, 'Sync').click({ timeout: 15_000 });
  await getButton(page, 'Connection: Online').waitFor();
}

test('a whole job is done offline across a restart, and then synced', async ({
  page,
  signIn,
  cutNetwork,
  restartApp,
  restoreNetwork,
  queryDatabase,
}) => {
  await signIn('technician');
  await acceptOfflineInvitation(page);
  await cutNetwork();
  await getButton(page, 'Connection: Offline').waitFor();
  await openWorkOrder(page, 'WO-1038');
  await startWork(page);
  await openTab(page, 'Tasks 0/4');
  await page.getByRole('checkbox', { name: 'Check belt tension' }).click();
  await openTab(page, 'Materials');
  await getButton(page, /^Issue .*6309/).click();
  await getButton(page, 'Issue 2 each').click();
  await page.getByRole('tab', { name: 'Tasks 1/4' }).waitFor();

  await restartApp();
  await getButton(page, /Working now 0:\d\d:\d\d.*1 of 4 tasks/).click();
  await getButton(page, 'Complete work').click();
  await page.getByLabel('Hours').fill('1,5');
  await getButton(page, 'Tick off all').click();
  await getButton(page, 'Problem: Choose').click();
  await page.getByRole('radio', { name: 'Overheating' }).click();
  await page.getByRole('textbox', { name: 'Note' }).fill('New bearings fitted');
  await getButton(page, 'Add signature').click();
  await page.getByRole('textbox', { name: 'Signer’s name' }).fill('Pat Lindgren');
  await drawSignature(page);
  await getButton(page, 'Accept').click();
  await getButton(page, 'Complete').click();
  await page.getByText('Work completed').waitFor();
  await restoreNetwork();
  await syncFromBanner(page);

  await expect
    .poll(() => queryDatabase(`${JOB_QUERY} where wonum = $1`, ['WO-1038']))
    .toMatchObject([
      {
        status: 'COMP',
        hours: [1.5],
        open_tasks: [],
        items: ['BRG-6309'],
        problem_code: 'OVERHEAT',
        notes: ['New bearings fitted'],
        files: ['image/png'],
      },
    ]);
});

test('a Fix now job is created and completed offline across a restart, and then synced', async ({
  page,
  signIn,
  cutNetwork,
  restartApp,
  restoreNetwork,
  scanWithCamera,
  queryDatabase,
}) => {
  await signIn('technician');
  await downloadOnlyWorkOrders(page);
  await cutNetwork();
  await getButton(page, 'Connection: Offline').waitFor();
  await openTab(page, 'Work');
  await getButton(page, 'New work order').click();
  await page.getByLabel('Description').fill('Tighten the coupling guard');
  await getButton(page, 'Asset: Choose').click();
  await page.getByRole('dialog').getByRole('button', { name: 'Scan a code' }).click();
  await scanWithCamera('P-102');
  await page.getByRole('switch', { name: 'Fix now' }).click();
  await getButton(page, 'Save work order').click();
  await getButton(page, 'Start work').click();
  await getButton(page, 'Add note').click();
  await page.getByRole('textbox', { name: 'Note' }).fill('Two bolts were missing');
  await getButton(page, 'Save note').click();
  await getButton(page, 'Photo').click();
  await takePhoto(page);

  await restartApp();
  await getButton(page, /Working now.*NEW-1 · Raw water pump 2/).click();
  await completeWork(page);
  await restoreNetwork();
  await syncFromBanner(page);

  await expect(page.getByRole('heading', { name: /^WO-\d+$/ })).toBeVisible();
  await expect
    .poll(() => queryDatabase(`${JOB_QUERY} where reported_by = $1`, ['dana']))
    .toMatchObject([
      {
        status: 'COMP',
        assigned_to: 'dana',
        assetnum: 'P-102',
        location: 'INTAKE',
        hours: [0.01],
        notes: ['Two bolts were missing'],
        files: ['image/jpeg'],
      },
    ]);
});
