import { describe, expect, it } from 'vitest';

import { runCommand, selectSiteRows } from '../../../test/cli.js';
import { createUser, testSite } from '../../../test/factories.js';
import { getJson, postJson } from '../../../test/testServer.js';
import { users } from '../../database/schema/security.js';

function logIn(username: string, password: string) {
  return postJson(null, '/auth/login', { username, password });
}

function runCreateUser(username: string, groupIds: string, password?: string) {
  return runCommand(
    `users create ${username} --site ${testSite.siteId} --name Ada --groups ${groupIds}`,
    { password },
  );
}

describe('sites', () => {
  it('stores the time zone and currency of a new site in their standard spelling', async () => {
    await runCommand('sites create WEST --name West --time-zone europe/lisbon --currency eur');

    expect((await runCommand('sites list')).output).toMatch(/WEST +West +Europe\/Lisbon +EUR/);
  });

  it('does not replace a time zone with its legacy name', async () => {
    await runCommand('sites create PUNE --name Pune --time-zone Asia/Kolkata --currency INR');

    expect((await runCommand('sites list')).output).toMatch(/PUNE +Pune +Asia\/Kolkata/);
  });

  it('changes only the given settings', async () => {
    await runCommand('sites create EAST --name East --time-zone Europe/Berlin --currency EUR');

    await runCommand('sites update east --negative-balances allow');

    expect((await runCommand('sites list')).output).toMatch(
      /EAST +East +Europe\/Berlin +EUR +allow/,
    );
  });

  it.each([
    ['--time-zone BST', '"BST" is not an IANA time zone'],
    ['--time-zone Europe/Nowhere', '"Europe/Nowhere" is not an IANA time zone'],
    ['--currency Euro', '"EURO" is not an ISO 4217 code'],
  ])('refuses %s', async (option, expected) => {
    expect((await runCommand(`sites update ${testSite.siteId} ${option}`)).errors).toContain(
      expected,
    );
  });

  it('refuses an ID that exists in another letter case', async () => {
    const siteId = testSite.siteId.toLowerCase();

    const { errors } = await runCommand(
      `sites create ${siteId} --name N --time-zone UTC --currency USD`,
    );

    expect(errors).toContain('already exists');
  });

  it('refuses an update without a setting', async () => {
    expect((await runCommand(`sites update ${testSite.siteId}`)).errors).toContain(
      'Nothing to change.',
    );
  });
});

describe('users', () => {
  it('creates a user who signs in with the grants of all their groups', async () => {
    await runCreateUser('Ada', 'clerk,auditor', 'long enough secret');

    const { body } = await logIn('ada', 'long enough secret');

    expect(body.grants).toEqual(expect.arrayContaining(['inventory.count', 'audits.perform']));
  });

  it.each([
    ['a short password', 'clerk', 'short', 'A password needs at least 10 characters.'],
    ['an unknown group', 'welder', undefined, 'Unknown group "welder". The groups are auditor,'],
  ])('creates no user with %s', async (_cause, groupId, password, expected) => {
    const { errors } = await runCreateUser('bo', groupId, password);

    expect(errors).toContain(expected);
    expect(await selectSiteRows(users)).toEqual([]);
  });

  it('refuses a username that is taken', async () => {
    const { username } = await createUser('clerk');

    expect((await runCreateUser(username, 'clerk')).errors).toContain('already exists');
  });

  it('blocks the sign-in of a disabled user', async () => {
    await runCreateUser('cy', 'clerk', 'long enough secret');

    await runCommand('users disable cy');

    expect((await logIn('cy', 'long enough secret')).status).toBe(401);
  });

  it('enables a disabled user', async () => {
    const { username } = await createUser('technician', { isDisabled: true });

    await runCommand(`users enable ${username}`);

    expect(await selectSiteRows(users)).toMatchObject([{ isDisabled: false }]);
  });

  it('keeps tokens revoked after a disabled user is enabled', async () => {
    const user = await createUser('technician');

    await runCommand(`users disable ${user.username}`);
    await runCommand(`users enable ${user.username}`);

    expect((await getJson(user, '/workorders')).status).toBe(401);
  });

  it('revokes tokens on a reset', async () => {
    const user = await createUser('technician');

    await runCommand(`users reset-password ${user.username}`);

    expect((await getJson(user, '/workorders')).status).toBe(401);
  });

  it('generates a password that signs in', async () => {
    const { username } = await createUser('technician');

    const { output } = await runCommand(`users reset-password ${username} --generate`);

    expect((await logIn(username, output.split(' ').at(-1)!)).status).toBe(200);
  });

  it('makes the user change a reset password', async () => {
    const { username } = await createUser('technician');

    await runCommand(`users reset-password ${username}`);

    expect(await selectSiteRows(users)).toMatchObject([{ mustChangePassword: true }]);
  });

  it('replaces the groups and keeps the other settings', async () => {
    const { username } = await createUser('technician', { craft: 'Welder' });

    await runCommand(`users update ${username} --groups clerk`);

    const { output } = await runCommand(`users list --site ${testSite.siteId}`);
    expect(output).toMatch(/Robin Vale +\S+ +clerk +Welder +no password$/);
  });
});

describe('groups', () => {
  it('applies a grant to a signed-in member', async () => {
    await runCommand('groups create viewer --name Viewer');
    const user = await createUser('viewer');

    await runCommand('groups grant viewer workorders.read');

    expect((await getJson(user, '/workorders')).status).toBe(200);
  });

  it('takes a revoked grant from a signed-in member', async () => {
    await runCommand('groups create trainee --name Trainee --copy-from technician');
    const user = await createUser('trainee');

    await runCommand('groups revoke trainee workorders.read inventory.findWorkOrder');

    expect((await getJson(user, '/workorders')).status).toBe(403);
  });

  it('copies the start center of another group', async () => {
    await runCommand('groups create fitter --name Fitter --copy-from technician');

    const { body } = await getJson(await createUser('fitter'), '/portlets');

    expect(body.items[0].title).toBe('My work');
  });

  it('copies the approval limit of another group', async () => {
    await runCommand('groups create buyer --name Buyer --approval-limit 2500');

    await runCommand('groups create deputy --name Deputy --copy-from buyer');

    expect((await runCommand('groups list')).output).toMatch(/^deputy .* 2500\.00$/m);
  });

  it('prefers a given approval limit to the copied one', async () => {
    await runCommand('groups create foreman --name Foreman --approval-limit 2500');

    await runCommand('groups create chief --name Chief --copy-from foreman --approval-limit none');

    expect((await runCommand('groups list')).output).toMatch(/^chief .* none$/m);
  });

  it.each(['2500.50', 'none'])('sets the approval limit %s', async (limit) => {
    await runCommand('groups update clerk --approval-limit 1');

    await runCommand(`groups update clerk --approval-limit ${limit}`);

    expect((await runCommand('groups list')).output).toMatch(
      new RegExp(`^clerk .* ${limit}$`, 'm'),
    );
  });

  it('deletes a group without members', async () => {
    await runCommand('groups create temporary --name Temporary --copy-from clerk');

    await runCommand('groups delete temporary');

    expect((await runCommand('groups list')).output).not.toContain('temporary');
  });

  it.each([
    ['groups grant clerk inventory.steal', 'Unknown grant "inventory.steal".'],
    ['groups update clerk --approval-limit 5.000', 'Use an amount such as 5000'],
    ['groups delete clerk', 'Group "clerk" has members.'],
  ])('refuses %s', async (command, expected) => {
    await createUser('clerk');

    expect((await runCommand(command)).errors).toContain(expected);
  });
});
