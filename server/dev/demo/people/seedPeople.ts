import { sites, userGroups, users } from '../../../src/database/schema/security.js';
import { hashPassword } from '../../../src/modules/auth/service.js';
import accounts from '../../accounts.json' with { type: 'json' };
import { MAIN_SITE, OTHER_SITE, type DemoContext } from '../demoContext.js';
import { createDemoId } from '../random.js';

export type Craft = 'Mechanic' | 'Electrician' | 'Instruments';

interface DemoPerson {
  username: string;
  displayName: string;
  groupId: string;
  craft?: Craft;
  siteId?: string;
}

export const CREW: DemoPerson[] = [
  { username: 'dana', displayName: 'Dana Okafor', groupId: 'technician', craft: 'Mechanic' },
  { username: 'lee', displayName: 'Lee Marsh', groupId: 'technician', craft: 'Electrician' },
  { username: 'priya', displayName: 'Priya Nair', groupId: 'technician', craft: 'Instruments' },
  { username: 'tom', displayName: 'Tom Berg', groupId: 'technician', craft: 'Mechanic' },
  { username: 'lukasz', displayName: 'Łukasz Wójcik', groupId: 'technician', craft: 'Mechanic' },
  { username: 'mei', displayName: 'Mei Tanaka', groupId: 'technician', craft: 'Electrician' },
];

const OTHER_STAFF: DemoPerson[] = [
  { username: 'sam', displayName: 'Sam Ruiz', groupId: 'supervisor' },
  { username: 'chris', displayName: 'Chris Novak', groupId: 'clerk' },
  { username: 'alex', displayName: 'Alex Haddad', groupId: 'auditor' },
  {
    username: 'morgan',
    displayName: 'Morgan Ellis',
    groupId: 'supervisor',
    siteId: OTHER_SITE.siteId,
  },
];

export function getDemoUserId(username: string): string {
  return createDemoId(`user/${username}`);
}

/** Creates the sites and their people. Only those in `accounts.json` can sign in. */
export async function seedPeople({ database }: DemoContext): Promise<void> {
  await database.insert(sites).values([MAIN_SITE, OTHER_SITE]);
  for (const { groupId, siteId = MAIN_SITE.siteId, ...person } of [...CREW, ...OTHER_STAFF]) {
    const id = getDemoUserId(person.username);
    const account = accounts.find(({ username }) => username === person.username);
    const passwordHash = account ? await hashPassword(account.password) : null;
    await database.insert(users).values({ ...person, id, siteId, passwordHash });
    await database.insert(userGroups).values({ userId: id, groupId });
  }
  // The supervisor covers for the clerk, and so has two start centers.
  await database.insert(userGroups).values({ userId: getDemoUserId('sam'), groupId: 'clerk' });
}
