import { expect, it } from 'vitest';

import { createSite, createUser, createWorkOrder } from '../../../../test/factories.js';
import { getJson } from '../../../../test/testServer.js';
import { getWorkOrder } from '../../../../test/workOrders.js';

it('lists the active people of the site', async () => {
  const technician = await createUser('technician', {
    username: 'dana',
    displayName: 'Dana Okafor',
    craft: 'Mechanic',
  });
  await createUser('technician', { isDisabled: true });
  await createUser('technician', { siteId: (await createSite()).siteId });

  const response = await getJson(technician, '/reference');

  expect(response.body.people).toEqual([
    { username: 'dana', displayName: 'Dana Okafor', craft: 'Mechanic' },
  ]);
});

it('holds the transitions of a work order without labor', async () => {
  const supervisor = await createUser('supervisor');
  const { transitions } = await getWorkOrder(supervisor, await createWorkOrder());

  expect((await getJson(supervisor, '/reference')).body.defaultTransitions).toEqual(transitions);
});
