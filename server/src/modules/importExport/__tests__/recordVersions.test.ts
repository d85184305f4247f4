// A device downloads a record again only if its `recordVersion` changes.
import { sql } from 'drizzle-orm';
import { differenceWith, isEqual } from 'es-toolkit';
import { beforeEach, describe, expect, it } from 'vitest';

import { importCsv, selectSiteRows } from '../../../../test/cli.js';
import {
  createAsset,
  createLocation,
  createWorkOrder,
  testSite,
} from '../../../../test/factories.js';
import { database } from '../../../../test/testServer.js';
import { workOrders } from '../../../database/schema/workOrders.js';

async function selectVersions() {
  const { rows } = await database.execute(sql`
    select code, record_version from (
      select site_id, location as code, record_version from locations
      union all select site_id, assetnum, record_version from assets
      union all select site_id, wonum, record_version from work_orders
      union all select site_id, route_id, record_version from routes
      union all select site_id, itemnum, record_version from items
      union all select site_id, bin, record_version from inventory_balances
      union all select site_id, ponum, record_version from purchase_orders) records
    where site_id = ${testSite.siteId} order by code`);
  return rows;
}

/** Imports `lines`, and returns the codes of the records whose version changed. */
async function importAndListRenewed(type: string, lines: string[]) {
  const previousVersions = await selectVersions();
  await importCsv(type, lines);
  return differenceWith(previousVersions, await selectVersions(), isEqual).map(({ code }) => code);
}

describe('equipment', () => {
  beforeEach(async () => {
    await createLocation({ location: 'PLANT' });
    await createLocation({ location: 'ROOF', parentLocation: 'PLANT' });
    await createAsset({ assetnum: 'FAN', location: 'ROOF' });
    await createWorkOrder({ wonum: 'WO-1', assetnum: 'FAN', location: 'ROOF' });
    await importCsv('routes', ['Route,Name', 'DAILY,Daily round']);
    await importCsv('routestops', ['Route,Stop,Asset', 'DAILY,1,FAN']);
  });

  it.each([
    ['locations', ['Location,Name', 'PLANT,Works'], ['DAILY', 'PLANT', 'ROOF']],
    ['locations', ['Location,Name', 'ROOF,Deck'], ['DAILY', 'FAN', 'ROOF', 'WO-1']],
    ['locations', ['Location,Parent', 'ROOF,'], ['PLANT', 'ROOF']],
    ['locations', ['Location,Name,Parent', 'DUCT,Duct,ROOF'], ['ROOF']],
    ['assets', ['Asset,Name', 'FAN,Blower'], ['DAILY', 'FAN', 'WO-1']],
    ['assets', ['Asset,Location', 'FAN,PLANT'], ['DAILY', 'FAN', 'PLANT', 'ROOF']],
    ['assets', ['Asset,Model', 'FAN,XL'], ['FAN']],
    ['assets', ['Asset,Name,Location', 'VENT,Vent,ROOF'], ['ROOF']],
    ['tasks', ['WO,Task,Name', 'WO-1,10,Isolate'], ['WO-1']],
    ['safetyplans', ['WO,Step,Type,Text', 'WO-1,1,hazard,Height'], ['WO-1']],
    ['questions', ['Route,Stop,Question ID,Text', 'DAILY,1,1,Quiet?'], ['DAILY']],
    ['routestops', ['Route,Stop,Delete', 'DAILY,1,yes'], ['DAILY']],
  ])('an import of %s with %j renews %j', async (type, lines, expectedCodes) => {
    expect(await importAndListRenewed(type, lines)).toEqual(expectedCodes);
  });

  it("copies an asset's new description to its work orders", async () => {
    await importCsv('assets', ['Asset,Name', 'FAN,Blower']);

    expect(await selectSiteRows(workOrders)).toMatchObject([
      { searchText: 'wo-1 replace seal fan blower roof intake station' },
    ]);
  });

  it('clears the asset description of a work order that loses its asset', async () => {
    await importCsv('workorders', ['WO,Asset', 'WO-1,']);

    expect(await selectSiteRows(workOrders)).toMatchObject([{ assetDescription: null }]);
  });
});

describe('parts', () => {
  beforeEach(async () => {
    await createWorkOrder({ wonum: 'WO-1' });
    await importCsv('items', ['Item,Name', 'SEAL,Seal']);
    await importCsv('storerooms', ['Storeroom,Name', 'MAIN,Main store']);
    await importCsv('balances', ['Item,Storeroom,Bin,Qty', 'SEAL,MAIN,A-1,5']);
    await importCsv('plannedmaterials', ['WO,Item,Qty', 'WO-1,SEAL,1']);
    await importCsv('purchaseorders', ['PO,Vendor', 'PO-1,Acme']);
    await importCsv('purchaseorderlines', ['PO,Line,Item,Qty,Cost', 'PO-1,1,SEAL,2,9']);
  });

  it.each([
    ['items', ['Item,Name', 'SEAL,Shaft seal'], ['A-1', 'PO-1', 'SEAL', 'WO-1']],
    ['items', ['Item,Cost', 'SEAL,12'], ['SEAL']],
    ['balances', ['Item,Storeroom,Bin,Qty', 'SEAL,MAIN,A-1,4'], ['A-1', 'SEAL']],
    ['plannedmaterials', ['WO,Item,Qty', 'WO-1,SEAL,3'], ['WO-1']],
    ['purchaseorderlines', ['PO,Line,Delete', 'PO-1,1,yes'], ['PO-1']],
  ])('an import of %s with %j renews %j', async (type, lines, expectedCodes) => {
    expect(await importAndListRenewed(type, lines)).toEqual(expectedCodes);
  });
});
