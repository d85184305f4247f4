import { sortBy } from 'es-toolkit';
import { beforeEach, describe, expect, it } from 'vitest';

import { exportRecords, importCsv, selectSiteRows } from '../../../../test/cli.js';
import { createAsset, createSite, createUser } from '../../../../test/factories.js';
import { getJson, postJson } from '../../../../test/testServer.js';
import { assets } from '../../../database/schema/assets.js';
import { inventoryMovements } from '../../../database/schema/inventory.js';
import { users } from '../../../database/schema/security.js';

describe('users', () => {
  it('prints a password that signs in', async () => {
    const { output } = await importCsv('users', ['Login,Name,Role', 'Ada,Ada Reyes,Technician']);

    const password = /^ada +(\S+)$/m.exec(output)![1];
    expect((await postJson(null, '/auth/login', { username: 'ada', password })).status).toBe(200);
  });

  it('makes a new user change the password', async () => {
    await importCsv('users', ['Login,Name,Role', 'eli,Eli Park,clerk']);

    expect(await selectSiteRows(users)).toMatchObject([{ mustChangePassword: true }]);
  });

  it('keeps the password of a stored user', async () => {
    const { username } = await createUser('clerk', { passwordHash: 'stored' });

    await importCsv('users', ['Login,Craft', `${username},Welder`]);

    expect(await selectSiteRows(users)).toMatchObject([
      { craft: 'Welder', passwordHash: 'stored' },
    ]);
  });

  it('replaces the groups of a stored user', async () => {
    const { username } = await createUser('clerk');

    await importCsv('users', ['Login,Groups', `${username},technician|auditor`]);

    expect(await exportRecords('users')).toMatchObject([{ groups: 'auditor | technician' }]);
  });

  it('prints no password in a dry run', async () => {
    const { output } = await importCsv('users', ['Login,Name,Role', 'bo,Bo,clerk'], '--dry-run');

    expect(output).toMatch(/1 created.*Nothing was saved\.$/);
  });

  it('signs out a user whom the file disables', async () => {
    const user = await createUser('technician');

    await importCsv('users', ['Login,Disabled', `${user.username},yes`]);
    await importCsv('users', ['Login,Disabled', `${user.username},no`]);

    expect((await getJson(user, '/workorders')).status).toBe(401);
  });

  it('refuses a username of another site', async () => {
    const { username, siteId } = await createUser('clerk', { siteId: (await createSite()).siteId });

    const { errors } = await importCsv('users', ['Login,Name', `${username},Bo`]);

    expect(errors).toContain(`"${username}" is a user at ${siteId}.`);
  });
});

describe('balances', () => {
  const header = 'ITEMNUM,LOCATION,BINNUM,CURBAL';

  beforeEach(async () => {
    await importCsv('storerooms', ['Storeroom,Name', 'MAIN,Main store']);
    await importCsv('items', ['Item,Name', 'B-1,Bearing']);
  });

  it('posts an opening balance, then only differences, to the ledger', async () => {
    await importCsv('balances', [header, 'B-1,MAIN,A-1,10.3']);
    await importCsv('balances', [header, 'B-1,MAIN,A-1,7.1']);
    await importCsv('balances', [header, 'B-1,MAIN,A-1,7.1']);

    expect(sortBy(await selectSiteRows(inventoryMovements), ['sequence'])).toMatchObject([
      { type: 'opening', qty: 10.3 },
      { type: 'adjustment', qty: -3.2 },
    ]);
  });

  it("adds the adjustments of an item's bins to its total", async () => {
    await importCsv('balances', [header, 'B-1,MAIN,A-1,10', 'B-1,MAIN,A-2,5']);

    await importCsv('balances', [header, 'B-1,MAIN,A-1,7', 'B-1,MAIN,A-2,6']);

    const { body } = await getJson(await createUser('clerk'), '/items/B-1');
    expect(body).toMatchObject({ totalBal: 13, balances: [{ currentBal: 7 }, { currentBal: 6 }] });
  });

  it('refuses a negative balance that the site does not allow', async () => {
    expect((await importCsv('balances', [header, 'B-1,MAIN,A-1,-2'])).errors).toContain(
      '-2 is negative.',
    );
  });

  it('refuses a bin that contains the key separator', async () => {
    expect((await importCsv('balances', [header, 'B-1,MAIN,A|1,2'])).errors).toContain(
      'contains "|"',
    );
  });
});

describe('assetattributes', () => {
  const header = 'Asset;Attribute;Value';

  beforeEach(async () => {
    await importCsv('classifications', ['Class,Name', 'PUMP,Pump']);
    await importCsv('classattributes', [
      'Class,Attribute,Type,Values',
      'PUMP,Power,NUMERIC,',
      'PUMP,Casing,,Steel | Bronze',
    ]);
    await createAsset({ assetnum: 'P-1', classification: 'PUMP' });
  });

  it('stores each value in the form of its definition', async () => {
    await importCsv('assetattributes', [header, 'P-1;power;7,5', 'P-1;Casing;BRONZE']);

    expect((await selectSiteRows(assets))[0]!.attributes).toEqual([
      { name: 'Power', value: '7.5' },
      { name: 'Casing', value: 'Bronze' },
    ]);
  });

  it('deletes one value and keeps the others', async () => {
    await importCsv('assetattributes', [header, 'P-1;Power;7', 'P-1;Casing;Steel']);

    await importCsv('assetattributes', ['Asset;Attribute;Delete', 'P-1;Power;yes']);

    expect(await exportRecords('assetattributes')).toMatchObject([{ name: 'Casing' }]);
  });

  it.each([
    ['P-1;Casing;Wood', '"Wood" is not one of: Steel, Bronze.'],
    ['P-1;Power;high', '"high" is not a number'],
    ['P-1;Color;Red', '"Color" is not an attribute of the classification of P-1.'],
  ])('refuses %s', async (line, expected) => {
    expect((await importCsv('assetattributes', [header, line])).errors).toContain(expected);
  });
});

describe('meters and routes', () => {
  beforeEach(async () => {
    await createAsset({ assetnum: 'P-1' });
    await importCsv('routes', ['Route,Name', 'R1,Morning round']);
    await importCsv('routestops', ['Route,Stop,Asset', 'R1,1,P-1']);
  });

  it.each([
    ['meters', 'Asset,Meter,Name,Type,Min,Max', 'P-1,T,Heat,gauge,9,2', '9 is more than the max'],
    ['meters', 'Asset,Meter,Name,Type', 'P-1,OIL,Oil,characteristic', 'needs its values'],
    ['routestops', 'Route,Stop', 'R1,2', 'A stop needs an asset or a location.'],
    [
      'routestops',
      'Route,Stop,Meters',
      'R1,1,HOURS',
      `"HOURS" is not a meter of the stop's asset.`,
    ],
    ['questions', 'Route,Stop,Question ID,Question', 'R1,2,1,Dry?', 'R1 has no stop 2.'],
    ['questions', 'Route,Stop,Question ID,Text,Type', 'R1,1,1,Floor,choice', 'needs its choices'],
  ])('refuses in %s the columns %s with %s', async (type, header, line, expected) => {
    expect((await importCsv(type, [header, line])).errors).toContain(expected);
  });

  it('keeps a comma inside a choice when a bar separates the choices', async () => {
    await importCsv('questions', [
      'Route;Stop;Question ID;Text;Choices',
      'R1;1;1;Floor;Dry|Wet, oily',
    ]);

    expect(await exportRecords('questions')).toMatchObject([
      { type: 'choice', choices: 'Dry | Wet, oily' },
    ]);
  });
});

describe('configuration', () => {
  it('refuses a transition from a final status', async () => {
    const { errors } = await importCsv('workflow', [
      'From,To,Grant',
      'Closed,APPR,workorders.approve',
    ]);

    expect(errors).toContain('CLOSE is final.');
  });

  it("changes a group's start center", async () => {
    await importCsv('startcenters', ['Group,Portlet,Title', 'Technician,myWorkCounts,My jobs']);

    const { body } = await getJson(await createUser('technician'), '/portlets');

    expect(body.items[0].title).toBe('My jobs');
  });
});
