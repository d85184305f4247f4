import { describe, expect, it } from 'vitest';

import { exportRecords, importCsv } from '../../../../test/cli.js';
import {
  createAsset,
  createLocation,
  createUser,
  createWorkOrder,
} from '../../../../test/factories.js';
import { buildTransaction, postSyncBatch } from '../../../../test/sync.js';
import { getJson } from '../../../../test/testServer.js';

describe('workorders', () => {
  it("recognizes Maximo's attribute names", async () => {
    await importCsv('workorders', [
      'WONUM,DESCRIPTION,DESCRIPTION_LONGDESCRIPTION,WOPRIORITY,WORKTYPE,PARENT,SCHEDSTART,ESTLABHRS',
      '1001,Align pump,Use the laser,2,PdM,1002,2024-06-15T08:00:00+00:00,4.0',
      '1002,Overhaul,,1,CM,,,',
    ]);

    expect((await exportRecords('workorders'))[0]).toMatchObject({
      longDescription: 'Use the laser',
      priority: '2',
      workType: 'PDM',
      parentWonum: '1002',
      scheduledDate: '2024-06-15',
      estimatedHours: '4',
    });
  });

  it('imports a row with a finish date and no status as closed history', async () => {
    await importCsv('workorders', ['WO,Title,Actual finish', 'W1,Oil,3/23/15 19:30']);

    const finishedAt = '2015-03-23T19:30:00+00:00';
    expect(await exportRecords('workorders')).toMatchObject([
      { status: 'CLOSE', finishedAt, reportedAt: finishedAt },
    ]);
  });

  it('leaves the finish date of an open work order empty, and says so', async () => {
    const lines = ['WO,Title,Actual finish', 'W1,Oil,2015-03-23'];

    const { output } = await importCsv('workorders', lines, '--default', 'status=APPR');

    expect(await exportRecords('workorders')).toMatchObject([{ status: 'APPR', finishedAt: '' }]);
    expect(output).toContain('Line 2: finishedAt is left empty');
  });

  it('keeps the location and position of the asset through a repeated import', async () => {
    await createLocation({ location: 'ROOF' });
    await createAsset({ assetnum: 'F-1', location: 'ROOF', lat: 41.5, lon: -87.5 });
    const lines = ['WO,Title,Asset,Location,Lat,Lon', 'W1,Belt,F-1,,,'];

    await importCsv('workorders', lines);
    await importCsv('workorders', lines);

    expect(await exportRecords('workorders')).toMatchObject([{ location: 'ROOF', lat: '41.5' }]);
  });

  it('does not reopen work that a technician completed', async () => {
    const { id: woId } = await createWorkOrder({ wonum: 'W1' });
    await postSyncBatch(await createUser('technician'), [
      buildTransaction('workOrder.changeStatus', { woId, rowstamp: '1', status: 'COMP' }),
    ]);

    const { output } = await importCsv('workorders', ['WO,Status,Finished', 'W1,APPR,']);

    expect(output).toContain('Line 2: The status stays');
    expect(output).toContain('0 updated, 1 unchanged');
  });

  it('refuses another job under the number of one created in the app', async () => {
    const { username } = await createUser('technician');
    await createWorkOrder({ wonum: 'WO-7', description: 'Leak', reportedBy: username });

    const { errors } = await importCsv('workorders', ['WO,Title', 'WO-7,Paint fence']);

    expect(errors).toContain('Line 2, column "WO": WO-7 was created in the app as "Leak".');
  });

  it('updates a job created in the app from a row with its reported time', async () => {
    const { username } = await createUser('technician');
    const { reportedAt } = await createWorkOrder({ wonum: 'WO-7', reportedBy: username });

    await importCsv('workorders', ['WO,Title,Reported', `WO-7,Seal leak,${reportedAt}`]);

    expect(await exportRecords('workorders')).toMatchObject([{ description: 'Seal leak' }]);
  });

  it('refuses to cancel a work order with labor', async () => {
    const workOrder = await createWorkOrder({ wonum: 'W1' });
    const technician = await createUser('technician');
    await postSyncBatch(technician, [
      buildTransaction('labor.create', {
        woId: workOrder.id,
        laborCode: technician.username,
        hours: 1,
        startAt: new Date().toISOString(),
      }),
    ]);

    const { errors } = await importCsv('workorders', ['WO,Status', 'W1,Cancelled']);

    expect(errors).toContain('W1 has labor or materials, so it cannot be cancelled.');
  });
});

describe('work plans', () => {
  it('shows imported tasks and safety items to a device', async () => {
    const { id } = await createWorkOrder({ wonum: 'W1' });

    await importCsv('tasks', ['Work order,Task,Description', 'w1,10,Isolate']);
    await importCsv('safetyplans', ['Work order,Step,Type,Text', 'W1,1,Hazard,Hot surface']);

    expect((await getJson(await createUser('technician'), `/workorders/${id}`)).body).toMatchObject(
      {
        tasks: [{ taskId: 10, description: 'Isolate', status: 'APPR' }],
        safetyItems: [{ type: 'hazard', text: 'Hot surface' }],
      },
    );
  });

  it('deletes only the rows marked in the delete column', async () => {
    await createWorkOrder({ wonum: 'W1' });
    await importCsv('tasks', ['WO,Task,Description', 'W1,10,Isolate', 'W1,20,Drain']);

    await importCsv('tasks', ['WO,Task,Delete', 'W1,10,yes']);

    expect(await exportRecords('tasks')).toMatchObject([{ taskId: '20' }]);
  });
});
