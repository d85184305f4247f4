import {
  dragAfterLongPress,
  getCrewCard,
  getUnassignedJob,
  movePointer,
  openAssignments,
  startJobDrag,
} from '../steps/assignments';
import { acceptOfflineInvitation, getButton, openTab } from '../steps/navigation';
import { tapSync } from '../steps/sync';
import { test } from '../support/screenshotTest';
import { VARIANTS } from '../support/variants';

test('the assignment manager', async ({ page, signIn, capture }) => {
  await signIn('supervisor');
  await openAssignments(page);
  await getUnassignedJob(page, 'WO-1061').waitFor();
  await capture('board');

  await getUnassignedJob(page, 'WO-1064').click();
  await capture('choose-person');
  await page.getByRole('dialog').getByRole('button', { name: 'Priya Nair' }).click();
  await getButton(page, 'Undo').waitFor();
  await capture('assigned');

  await getCrewCard(page, 'Dana Okafor').click();
  await getButton(page, /WO-1043/).waitFor();
  await capture('person');
  await getButton(page, /WO-1043/).click();
  await capture('reassign');
  await getButton(page, 'Close').click();
  await openTab(page, 'All open work');
  await getButton(page, /WO-1038/).waitFor();
  await capture('person-open-work');
  await getButton(page, 'Back').click();

  await getButton(page, 'Unassigned · 22: Search').click();
  await page.getByRole('searchbox').fill('pump');
  await getUnassignedJob(page, 'WO-1071').waitFor({ state: 'hidden' });
  await capture('search');
  await getButton(page, /Close search/).click();

  await startJobDrag(page, 'WO-1061');
  await movePointer(page, getCrewCard(page, 'Priya Nair'), 0.9);
  await capture('drag');
});

test('assigning by touch while offline', async ({
  page,
  signIn,
  cutNetwork,
  restoreNetwork,
  queryDatabase,
  capture,
}) => {
  await signIn('supervisor');
  await acceptOfflineInvitation(page);
  await cutNetwork();
  await getButton(page, 'Connection: Offline').waitFor();
  await openAssignments(page);
  await dragAfterLongPress(page, getUnassignedJob(page, 'WO-1061'), getCrewCard(page, 'Tom Berg'));
  await getButton(page, 'Undo').waitFor();
  await capture('over-assigned-offline');

  await getButton(page, 'Back').click();
  await openTab(page, 'Sync');
  await getButton(page, /^Assign to Tom Berg/).click();
  await getButton(page, 'Edit').click();
  await getButton(page, /Lee Marsh/).waitFor();
  await capture('form');
  await getButton(page, /Lee Marsh/).click();

  await queryDatabase("update work_orders set assigned_to = 'dana' where wonum = 'WO-1061'");
  await restoreNetwork();
  await tapSync(page);
  await page.getByText('Changed by another user').waitFor();
  await capture('conflict');
});

test("a person's work beside the crew", async ({ page, signIn, capture }) => {
  await signIn('supervisor');
  await page.setViewportSize(VARIANTS.tablet.viewport);
  await openAssignments(page);
  await getCrewCard(page, 'Mei Tanaka').click();
  await page.getByText('Shift', { exact: true }).waitFor();
  await capture('person-two-panes');
});

test('the assignment manager without work or crew', async ({
  page,
  signIn,
  queryDatabase,
  capture,
}) => {
  await queryDatabase("update work_orders set assigned_to = 'tom' where assigned_to is null");
  await queryDatabase('update users set is_disabled = true where craft is not null');
  await signIn('supervisor');
  await getButton(page, 'Assignments').click();
  await page.getByText('Everything is assigned').waitFor();
  await capture('empty');
});
