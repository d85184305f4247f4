import { randomUUID } from 'node:crypto';

import { beforeEach } from 'vitest';

import { assets, locations } from '../src/database/schema/assets.js';
import { sites, userGroups, users } from '../src/database/schema/security.js';
import { workOrders } from '../src/database/schema/workOrders.js';
import { createSession } from '../src/modules/auth/service.js';
import { database } from './testServer.js';

/** The site of the running test. Each test has its own, so it sees no other test's records. */
export let testSite: typeof sites.$inferSelect;

beforeEach(async () => {
  testSite = await createSite();
});

function createCode(prefix: string) {
  return `${prefix}-${randomUUID().slice(0, 8)}`;
}

export async function createSite(values: Partial<typeof sites.$inferInsert> = {}) {
  const [site] = await database
    .insert(sites)
    .values({
      siteId: createCode('SITE'),
      name: 'North plant',
      timeZone: 'UTC',
      currency: 'USD',
      ...values,
    })
    .returning();
  return site!;
}

/** Creates a signed-in member of the security groups `groupIds`. */
export async function createUser(
  groupIds: string | string[],
  values: Partial<typeof users.$inferInsert> = {},
) {
  const [user] = await database
    .insert(users)
    .values({
      siteId: testSite.siteId,
      username: createCode('user'),
      displayName: 'Robin Vale',
      ...values,
    })
    .returning();
  for (const groupId of [groupIds].flat()) {
    await database.insert(userGroups).values({ userId: user!.id, groupId });
  }
  return { ...user!, token: await createSession(database, user!.id) };
}

export async function createLocation(values: Partial<typeof locations.$inferInsert> = {}) {
  const [location] = await database
    .insert(locations)
    .values({
      siteId: testSite.siteId,
      location: createCode('LOC'),
      description: 'Intake station',
      ...values,
    })
    .returning();
  return location!;
}

export async function createAsset(values: Partial<typeof assets.$inferInsert> = {}) {
  const [asset] = await database
    .insert(assets)
    .values({
      siteId: testSite.siteId,
      assetnum: createCode('P'),
      description: 'Raw water pump',
      ...values,
    })
    .returning();
  return asset!;
}

export async function createWorkOrder(values: Partial<typeof workOrders.$inferInsert> = {}) {
  const [workOrder] = await database
    .insert(workOrders)
    .values({
      siteId: testSite.siteId,
      wonum: createCode('WO'),
      description: 'Replace seal',
      status: 'APPR',
      ...values,
    })
    .returning();
  return workOrder!;
}
