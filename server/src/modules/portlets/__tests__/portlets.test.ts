import { inArray } from 'drizzle-orm';
import { uniq } from 'es-toolkit';
import { expect, it } from 'vitest';

import { createUser } from '../../../../test/factories.js';
import { createGroup } from '../../../../test/groups.js';
import { database, getJson } from '../../../../test/testServer.js';
import { startCenterPortlets } from '../../../database/schema/portlets.js';
import type { Portlet } from '../schemas.js';

it('shows the start center of the group in order', async () => {
  const response = await getJson(await createUser('technician'), '/portlets');

  expect(response.body.items).toMatchObject([
    { position: 0, type: 'counts', title: 'My work' },
    { position: 1, type: 'kpi', title: 'Planned work on time' },
    { position: 2, type: 'resultset', title: 'Up next' },
  ]);
});

it('returns the start center of each group, with the broadest group first', async () => {
  const response = await getJson(await createUser(['clerk', 'supervisor']), '/portlets');

  const groupNames = response.body.items.map(({ groupName }: Portlet) => groupName);
  expect(uniq(groupNames)).toEqual(['Supervisor', 'Storeroom clerk']);
});

it('omits a portlet whose records the user may not read', async () => {
  const groupId = await createGroup(['inventory.read']);
  await database.insert(startCenterPortlets).values([
    { groupId, position: 1, source: 'siteWorkCounts', title: 'Site work' },
    { groupId, position: 2, source: 'lowStock', title: 'Low stock' },
  ]);

  const response = await getJson(await createUser(groupId), '/portlets');

  expect(response.body.items).toMatchObject([{ title: 'Low stock' }]);
});

it("does not serve the portlet of another group's start center", async () => {
  const response = await getJson(
    await createUser('technician'),
    '/portlets/supervisor.siteWorkCounts',
  );

  expect(response.status).toBe(404);
});

it('has a source for every default portlet', async () => {
  const groupIds = ['technician', 'clerk', 'auditor', 'supervisor'];

  const response = await getJson(await createUser(groupIds), '/portlets');

  expect(response.body.items).toHaveLength(
    await database.$count(startCenterPortlets, inArray(startCenterPortlets.groupId, groupIds)),
  );
});
