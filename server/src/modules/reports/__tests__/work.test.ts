import { randomUUID } from 'node:crypto';
import { mkdir, rm } from 'node:fs/promises';

import { createCanvas } from '@napi-rs/canvas';
import { describe, expect, it } from 'vitest';

import {
  createLocation,
  createSite,
  createUser,
  createWorkOrder,
  testSite,
} from '../../../../test/factories.js';
import { buildIssue, buildReturn, createBalance, createItem } from '../../../../test/inventory.js';
import { countImages, getReport } from '../../../../test/reports.js';
import { postSyncBatch } from '../../../../test/sync.js';
import { database, mediaDirectory, postForm } from '../../../../test/testServer.js';
import { buildLaborTransaction, buildStatusTransaction } from '../../../../test/workOrders.js';
import { workOrderTasks } from '../../../database/schema/workOrders.js';
import { getSiteDate } from '../../../siteDates.js';

describe('work order report', () => {
  async function createReportFixture() {
    const technician = await createUser('technician');
    const workOrder = await createWorkOrder();
    const owner = { ownerType: 'workorder', ownerId: workOrder.id };
    const uploadImage = (content: Buffer, fields = {}) => {
      const file = new File([new Uint8Array(content)], 'image');
      return postForm(technician, '/attachments', {
        ...owner,
        ...fields,
        file,
        localId: randomUUID(),
      });
    };
    const getWorkOrderReport = () => getReport(technician, 'workOrder', { woId: workOrder.id });
    return { technician, workOrder, uploadImage, getWorkOrderReport };
  }

  it('marks the tasks that are done', async () => {
    const { workOrder, getWorkOrderReport } = await createReportFixture();
    await database.insert(workOrderTasks).values([
      { woId: workOrder.id, taskId: 10, description: 'Drain', status: 'COMP' },
      { woId: workOrder.id, taskId: 20, description: 'Reseal' },
    ]);

    expect((await getWorkOrderReport()).text).toContain('1 Drain ✓ Done 2 Reseal Open');
  });

  it('costs the materials net of returns', async () => {
    const { technician, workOrder, getWorkOrderReport } = await createReportFixture();
    const { itemnum } = await createItem({ unitCost: 12.5 });
    const issue = buildIssue(await createBalance({ itemnum }), workOrder, 3);
    await postSyncBatch(technician, [issue, buildReturn(issue, 1)]);

    expect((await getWorkOrderReport()).text).toContain(
      '1 returned 2 each $12.50 $25.00 Total $25.00',
    );
  });

  it('prints the completion note', async () => {
    const { technician, workOrder, getWorkOrderReport } = await createReportFixture();
    await postSyncBatch(technician, [
      buildStatusTransaction(workOrder, 'COMP', { memo: 'No leaks.' }),
    ]);

    expect((await getWorkOrderReport()).text).toMatch(
      /Notes Robin Vale · .* · Completed No leaks\./,
    );
  });

  it('embeds the photo and the signature', async () => {
    const { uploadImage, getWorkOrderReport } = await createReportFixture();
    await uploadImage(await createCanvas(400, 300).encode('jpeg'));
    await uploadImage(await createCanvas(400, 200).encode('png'), { signerName: 'Jo Client' });

    const { pages, text } = await getWorkOrderReport();

    expect(await countImages(pages)).toBe(2);
    expect(text).toContain('Signed by Jo Client');
  });

  it('prints a notice for an image whose file is missing', async () => {
    const { uploadImage, getWorkOrderReport } = await createReportFixture();
    await uploadImage(await createCanvas(400, 300).encode('jpeg'));
    await rm(mediaDirectory, { recursive: true });
    await mkdir(mediaDirectory);

    expect((await getWorkOrderReport()).text).toContain('This picture could not be printed.');
  });

  it('prints a notice for a corrupt image', async () => {
    const { uploadImage, getWorkOrderReport } = await createReportFixture();
    const png = await createCanvas(400, 200).encode('png');
    const dataOffset = png.indexOf('IDAT') + 4;
    await uploadImage(png.fill(0xff, dataOffset, dataOffset + 8), { signerName: 'Jo Client' });

    expect((await getWorkOrderReport()).text).toContain('This picture could not be printed.');
  });
});

describe('backlog', () => {
  async function getBacklogText(query?: Record<string, string>) {
    return (await getReport(await createUser('supervisor'), 'backlog', query)).text;
  }

  it("totals the site's open work", async () => {
    const { username } = await createUser('technician');
    await createWorkOrder({ estimatedHours: 1.5, dueDate: '2020-01-01', assignedTo: username });
    await createWorkOrder({ estimatedHours: 2, dueDate: getSiteDate(testSite) });
    await createWorkOrder({ estimatedHours: 4, status: 'COMP' });
    await createWorkOrder({ estimatedHours: 8, siteId: (await createSite()).siteId });

    expect(await getBacklogText()).toContain(
      '2 Open work orders 1 Overdue 1 Unassigned 3.50 Estimated hours',
    );
  });

  it('includes the locations under the chosen one', async () => {
    await createLocation({ location: 'PLANT' });
    await createLocation({ location: 'HALL', parentLocation: 'PLANT' });
    await createLocation({ location: 'PIT', parentLocation: 'HALL' });
    await createWorkOrder({ wonum: 'WO-1', location: 'PLANT' });
    await createWorkOrder({ wonum: 'WO-2', location: 'PIT' });

    expect((await getBacklogText({ location: 'HALL' })).match(/WO-\d/g)).toEqual(['WO-2']);
  });

  it('narrows to one priority', async () => {
    await createWorkOrder({ wonum: 'WO-1', priority: 1 });
    await createWorkOrder({ wonum: 'WO-2', priority: 2 });

    expect((await getBacklogText({ priority: '2' })).match(/WO-\d/g)).toEqual(['WO-2']);
  });
});

describe('labor by person', () => {
  const period = '2024-03-04/2024-03-04';

  async function createLabor(
    userValues: { displayName?: string; siteId?: string },
    entries: object[],
  ) {
    const technician = await createUser('technician', userValues);
    const workOrder = await createWorkOrder({ siteId: technician.siteId });
    await postSyncBatch(
      technician,
      entries.map((entry) => buildLaborTransaction(workOrder, entry)),
    );
    return technician;
  }

  it("totals the hours of each of the site's people", async () => {
    const ann = await createLabor({ displayName: 'Ann' }, [{ hours: 0.1 }, { hours: 0.2 }]);
    await createLabor({ displayName: 'Bo' }, [{ hours: 4 }]);
    await createLabor({ siteId: (await createSite()).siteId }, [{ hours: 8 }]);

    const { text } = await getReport(ann, 'labor', { period });

    expect(text).toContain('Ann 1 2 0.30 Bo 1 1 4.00 Total 2 3 4.30');
  });

  it("bounds the period by the site's midnight", async () => {
    const { siteId } = await createSite({ timeZone: 'America/Chicago' });
    const technician = await createLabor({ siteId }, [
      { startAt: '2024-03-04T05:59:00Z' },
      { startAt: '2024-03-04T06:00:00Z' },
      { startAt: '2024-03-05T05:59:00Z' },
      { startAt: '2024-03-05T06:00:00Z' },
    ]);

    const { text } = await getReport(technician, 'labor', { period });

    expect(text.match(/\d Mar 2024, [\d:]+/g)).toEqual(['4 Mar 2024, 00:00', '4 Mar 2024, 23:59']);
  });
});
