import { FakeServer } from '../../../../dev/fakeServer/FakeServer';
import {
  buildLaborChange,
  buildStatusChange,
  buildWorkOrder,
} from '../../../../dev/fakeServer/fixtures/workOrders';
import { getQueueStates, readDisplayedRecord } from '../../../../dev/testing/deviceState';
import { createOfflineDevice, createPreparedDevice } from '../../../../dev/testing/signedInDevice';
import { QueueFullError } from '../../errors';

const workOrder = buildWorkOrder();
let server: FakeServer;

beforeEach(() => {
  server = new FakeServer();
  server.records.putRecords('workOrder', workOrder);
});

describe('online', () => {
  it('sends a change at once', async () => {
    const device = await createPreparedDevice(server);

    const outcome = await device.user.sync.saveChanges([buildLaborChange(workOrder, 2)]);

    expect(outcome).toBe('applied');
    expect(server.records.getRecord('workOrder', workOrder.id)?.labor).toMatchObject([
      { hours: 2 },
    ]);
    expect(getQueueStates(device)).toEqual([]);
  });

  it("throws the server's message and keeps nothing when the change is rejected", async () => {
    const device = await createPreparedDevice(server);
    server.batches.findRuleViolation = () => ({ code: 'invalidStatus', message: 'It is closed.' });

    const saving = device.user.sync.saveChanges([buildLaborChange(workOrder, 2)]);

    await expect(saving).rejects.toThrow('It is closed.');
    expect(getQueueStates(device)).toEqual([]);
  });

  it('shows the stored values of a change while it is being sent', async () => {
    const device = await createPreparedDevice(server);
    await device.user.storedValues.setValue('timer', { minutes: 5 });
    let valueDuringSend: unknown;
    device.user.queueStore.subscribe(({ sendingCount }) => {
      if (sendingCount > 0) valueDuringSend = device.user.storedValues.getValue('timer');
    });

    await device.user.sync.saveChanges([buildLaborChange(workOrder, 2)], { timer: null });

    expect(valueDuringSend).toBeNull();
  });

  it('shows the previous stored values again after a rejection', async () => {
    const device = await createPreparedDevice(server);
    await device.user.storedValues.setValue('timer', { minutes: 5 });
    server.batches.findRuleViolation = () => ({ code: 'invalidStatus', message: 'It is closed.' });

    await expect(
      device.user.sync.saveChanges([buildLaborChange(workOrder, 2)], { timer: null }),
    ).rejects.toThrow();

    expect(device.user.storedValues.getValue('timer')).toEqual({ minutes: 5 });
  });

  it('restores the stored values of a rejected change', async () => {
    const device = await createPreparedDevice(server);
    await device.user.storedValues.setValue('timer', { minutes: 5 });
    server.batches.findRuleViolation = () => ({ code: 'invalidStatus', message: 'It is closed.' });

    await expect(
      device.user.sync.saveChanges([buildLaborChange(workOrder, 2)], { timer: null }),
    ).rejects.toThrow();
    await device.restartApp();

    expect(device.user.storedValues.getValue('timer')).toEqual({ minutes: 5 });
  });

  it('applies a change once when its response is lost', async () => {
    const device = await createPreparedDevice(server);
    server.injectFault({ fault: 'dropResponse', request: 'POST /sync', count: 1 });

    const outcome = await device.user.sync.saveChanges([buildLaborChange(workOrder, 2)]);

    expect(outcome).toBe('applied');
    expect(server.batches.appliedTransactions).toHaveLength(1);
    expect((await readDisplayedRecord(device, 'workOrder', workOrder.id))?.labor).toHaveLength(1);
  });

  it('resends a change whose request is lost', async () => {
    const device = await createPreparedDevice(server);
    server.injectFault({ fault: 'unreachable', request: 'POST /sync', count: 1 });

    expect(await device.user.sync.saveChanges([buildLaborChange(workOrder, 2)])).toBe('applied');
  });

  it('keeps a change in the queue when a captive portal answers', async () => {
    const device = await createPreparedDevice(server);
    server.injectFault({ fault: 'captivePortal' });

    const outcome = await device.user.sync.saveChanges([buildLaborChange(workOrder, 2)]);

    expect(outcome).toBe('queued');
    expect(getQueueStates(device)).toEqual(['sending']);
  });

  it('queues a change behind one that waits for Sync', async () => {
    const device = await createPreparedDevice(server);
    server.injectFault({ fault: 'serverError', request: 'POST /sync', count: 3 });
    await device.user.sync.saveChanges([buildLaborChange(workOrder, 1)]);

    const outcome = await device.user.sync.saveChanges([buildLaborChange(workOrder, 2)]);

    expect(outcome).toBe('queued');
    expect(server.batches.appliedTransactions).toEqual([]);
  });

  it('sends concurrent saves in their creation order', async () => {
    const { sync } = (await createPreparedDevice(server)).user;

    await Promise.all([
      sync.saveChanges([buildStatusChange(workOrder, 'INPRG')]),
      sync.saveChanges([buildStatusChange(workOrder, 'COMP')]),
    ]);

    expect(server.batches.appliedTransactions).toMatchObject([
      { payload: { status: 'INPRG' } },
      { payload: { status: 'COMP' } },
    ]);
  });
});

describe('offline', () => {
  it('shows a queued change on its record', async () => {
    const device = await createOfflineDevice(server);

    await device.user.sync.saveChanges([buildStatusChange(workOrder, 'INPRG')]);

    expect((await readDisplayedRecord(device, 'workOrder', workOrder.id))?.status).toBe('INPRG');
  });

  it('keeps a queued change across a restart', async () => {
    const device = await createOfflineDevice(server);
    await device.user.sync.saveChanges([buildStatusChange(workOrder, 'INPRG')]);

    await device.restartApp();

    expect((await readDisplayedRecord(device, 'workOrder', workOrder.id))?.status).toBe('INPRG');
  });

  it('throws and queues nothing when the disk is full', async () => {
    const device = await createOfflineDevice(server);
    device.sqlite.isDiskFull = true;

    await expect(device.user.sync.saveChanges([buildLaborChange(workOrder, 2)])).rejects.toThrow();

    expect(getQueueStates(device)).toEqual([]);
  });

  it('refuses change number 5,001', async () => {
    const { sync } = (await createOfflineDevice(server)).user;
    const unknownWorkOrder = buildWorkOrder();
    await sync.saveChanges(Array(5_000).fill(buildLaborChange(unknownWorkOrder, 1)));

    await expect(sync.saveChanges([buildLaborChange(workOrder, 1)])).rejects.toThrow(
      QueueFullError,
    );
  });
});
