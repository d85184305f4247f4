import { range } from 'es-toolkit';
import { beforeAll, expect, it, onTestFinished } from 'vitest';

import {
  spawnInstance,
  startDatabaseProxy,
  startInstance,
  waitUntil,
} from '../../test/instances.js';
import { holdLock, waitForBlockedQueries } from '../../test/locks.js';
import { LoadDevice } from '../../test/LoadDevice.js';
import { database } from '../../test/testServer.js';

const DEVICES_PER_INSTANCE = 4;
const LOCK_BEFORE_COMMIT = 'lock table applied_transactions in share mode';
const LOCK_DURING_COMMIT = 'select pg_advisory_xact_lock(1)';

// Makes the COMMIT of every batch wait for LOCK_DURING_COMMIT, so that it completes unanswered.
beforeAll(async () => {
  await database.$client.query(`
    create function wait_for_test() returns trigger language plpgsql as
      'begin perform pg_advisory_xact_lock_shared(1); return null; end';
    create constraint trigger wait_for_test after insert on sync_batches
      initially deferred for each row execute function wait_for_test()`);
});

function waitForIncrease(devices: LoadDevice[], counter: 'confirmedCount' | 'failureCount') {
  const initialCounts = devices.map((device) => device[counter]);
  return waitUntil(() =>
    devices.every((device, index) => device[counter] > initialCounts[index]! + 1),
  );
}

function terminateBackends(applicationName: string) {
  return database.$client.query(
    `select pg_terminate_backend(pid) from pg_stat_activity
     where datname = current_database() and application_name = $1`,
    [applicationName],
  );
}

it('applies each change once when an instance, and then PostgreSQL, fails mid-batch', async () => {
  const proxy = await startDatabaseProxy();
  const first = await spawnInstance(proxy.buildUrl('first'));
  const second = await startInstance({ databaseUrl: proxy.buildUrl('second') });
  const devices = await Promise.all(
    range(DEVICES_PER_INSTANCE).flatMap((index) => [
      LoadDevice.create([first.url, second.url], index % 2 === 0),
      LoadDevice.create([second.url, first.url], index % 2 === 0),
    ]),
  );
  const load = new AbortController();
  onTestFinished(() => load.abort());
  const sending = Promise.all(devices.map((device) => device.sendBatches(load.signal)));
  await waitForIncrease(devices, 'confirmedCount');

  const releaseBatches = await holdLock(LOCK_BEFORE_COMMIT);
  await waitForBlockedQueries(1, 'first');
  await first.kill();
  await releaseBatches();
  await waitForIncrease(devices, 'confirmedCount');

  for (const lockStatement of [LOCK_BEFORE_COMMIT, LOCK_DURING_COMMIT]) {
    const releaseLock = await holdLock(lockStatement);
    await waitForBlockedQueries(1, 'second');
    proxy.interrupt();
    await releaseLock();
    await waitForIncrease(devices, 'failureCount');
    proxy.resume();
    await waitForIncrease(devices, 'confirmedCount');
  }
  await terminateBackends('second');
  await waitForIncrease(devices, 'confirmedCount');
  load.abort();
  await sending;

  for (const device of devices) {
    expect(await device.countAppliedChanges()).toEqual({
      laborCount: device.confirmedCount,
      issueCount: device.confirmedCount,
    });
  }
}, 120_000);
