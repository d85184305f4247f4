import {
  getCrewCard,
  getUnassignedJob,
  movePointer,
  openAssignments,
  startJobDrag,
} from './steps/assignments';
import { getButton } from './steps/navigation';
import { expect, test } from './support/test';

const ASSIGNEE_QUERY = "select assigned_to from work_orders where wonum = 'WO-1061'";

test("dragging a job onto a technician puts it in the technician's list", async ({
  page,
  signIn,
  signInToApi,
}) => {
  await signIn('supervisor');
  await openAssignments(page);

  await startJobDrag(page, 'WO-1061');
  await movePointer(page, getCrewCard(page, 'Dana Okafor'));
  await page.mouse.up();

  await expect(page.getByRole('status')).toContainText('WO-1061 assigned to Dana Okafor');
  await expect(getUnassignedJob(page, 'WO-1061')).toBeHidden();
  await expect(page.getByRole('dialog')).toBeHidden();
  const { client } = await signInToApi('technician');
  const { data } = await client.GET('/workorders', {
    params: { query: { mine: true, search: 'WO-1061' } },
  });
  expect(data?.items).toMatchObject([{ wonum: 'WO-1061' }]);
});

test('a drag at the edge of the crew scrolls to the people out of view', async ({
  page,
  signIn,
}) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await signIn('supervisor');
  await openAssignments(page);
  await expect(getCrewCard(page, 'Tom Berg')).not.toBeInViewport({ ratio: 0.5 });

  await startJobDrag(page, 'WO-1061');
  await movePointer(page, page.getByRole('list', { name: 'Crew' }), 0.98);

  await expect(getCrewCard(page, 'Tom Berg')).toBeInViewport({ ratio: 0.95 });
});

test('an assignment that conflicts with one from another device asks before it replaces it', async ({
  page,
  signIn,
  signInToApi,
  queryDatabase,
}) => {
  await signIn('supervisor');
  await openAssignments(page);
  await getUnassignedJob(page, 'WO-1061').click();
  const otherDevice = await signInToApi('supervisor');
  const { data } = await otherDevice.client.GET('/workorders', {
    params: { query: { search: 'WO-1061' } },
  });
  const { id: woId, rowstamp } = data!.items[0]!;
  await otherDevice.sendChanges({
    kind: 'workOrder.assign',
    payload: { woId, rowstamp, assignedTo: 'lee' },
  });

  await page.getByRole('dialog').getByRole('button', { name: 'Tom Berg' }).click();
  await expect(page.getByRole('heading', { name: 'Changed by another user' })).toBeVisible();
  expect(await queryDatabase(ASSIGNEE_QUERY)).toEqual([{ assigned_to: 'lee' }]);

  await getButton(page, 'Re-apply my change').click();
  await expect(page.getByRole('status')).toContainText('WO-1061 assigned to Tom Berg');
  expect(await queryDatabase(ASSIGNEE_QUERY)).toEqual([{ assigned_to: 'tom' }]);
});
