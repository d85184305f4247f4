import { randomBytes } from 'node:crypto';

import { subHours } from 'date-fns';
import { expect, vi } from 'vitest';

import { getAccount } from '../../e2e/support/accounts';
import { BatchMonitor } from '../checks/BatchMonitor';
import { assertChangesDisplayedOnce, readStoredRecords } from '../checks/deviceChecks';
import { assertBalancesEqualLedger } from '../checks/tableChecks';
import type { TestServer } from '../support/testServer';
import { performAction } from './actions';
import { Actor, createUuidSequence } from './Actor';
import { WHOLE_SITE_SETUP, type DeviceSetup } from './deviceSetups';
import { NetworkLink } from './NetworkLink';
import type { Scenario, Step } from './scenario';
import { Scheduler } from './Scheduler';

/** The users of a simulated site share the password of this demo account. */
const DEMO_ACCOUNT = getAccount('technician');

export interface TraceEntry {
  deviceName: string;
  /** Holds no ID or time, so that it is the same whenever the scenario is run. */
  event: string;
  detail?: unknown;
}

/** One run of a scenario, on a new site so that no earlier run affects it. */
export class Simulation {
  readonly trace: TraceEntry[] = [];
  private readonly siteId = randomBytes(6).toString('hex');
  private readonly scheduler = new Scheduler();
  private readonly createUuid = createUuidSequence();
  private readonly monitor: BatchMonitor;

  constructor(private readonly server: TestServer) {
    this.monitor = new BatchMonitor(server.database);
  }

  /** Rejects as soon as a check fails. */
  async runScenario(setups: DeviceSetup[], { steps, choose }: Scenario): Promise<void> {
    // An hour behind the server, so that the speed of a run never decides whether a time is clamped.
    vi.useFakeTimers({
      now: subHours(Date.now(), 1),
      toFake: ['Date', 'performance', 'setTimeout', 'clearTimeout', 'setInterval', 'clearInterval'],
    });
    try {
      const actors = await this.createSite(setups);
      for (const step of steps) await this.runStep(actors, step);
      await this.endFaults(actors);
      for (const actor of actors) await this.drainQueue(actor);
      for (const actor of actors) this.monitor.assertAcceptedChangesApplied(actor);
      await assertBalancesEqualLedger(this.server.database, this.siteId);
      // Downloads take most of a run's time, so each run compares the store of one device.
      await this.scheduler.completeOperation(this.verifyStore(choose(actors)));
    } finally {
      // This discards the apps' timers, which is all that could still run them.
      vi.useRealTimers();
    }
  }

  private async createSite(setups: DeviceSetup[]): Promise<Actor[]> {
    await this.server.database.query('CALL create_contested_site($1, $2)', [
      this.siteId,
      DEMO_ACCOUNT.username,
    ]);
    const actors = setups.map((setup, index) =>
      this.createActor(setup, `${setup.role} ${index + 1}`),
    );
    // Online, a device can also change records that are outside its data sets.
    const observer = this.createActor(WHOLE_SITE_SETUP, 'observer');
    for (const actor of [observer, ...actors]) {
      await this.scheduler.completeOperation(actor.prepareDevice());
      this.monitor.model.addInitialRecords(await readStoredRecords(actor));
    }
    await observer.device.stopApp();
    return actors;
  }

  private createActor({ role, datasets }: DeviceSetup, deviceName: string): Actor {
    const logEvent = (event: string, detail?: unknown): void => {
      this.trace.push({ deviceName, event, detail });
    };
    const link = new NetworkLink(this.scheduler, {
      onFault: ({ type }, { url }) =>
        logEvent(url.pathname === '/sync' ? `${type} on a batch` : type, url.pathname),
      onExchange: (request, response) => this.monitor.verifyExchange(actor, request, response),
      onKill: () => actor.device.killAndRestartApp(),
    });
    const actor: Actor = new Actor({
      serverUrl: this.server.url,
      username: `${role}.${this.siteId}`,
      password: DEMO_ACCOUNT.password,
      datasets,
      createUuid: this.createUuid,
      link,
      logEvent,
    });
    return actor;
  }

  private async runStep(actors: Actor[], { actionName, faults, choose }: Step): Promise<void> {
    const { scheduler, server } = this;
    const actor = choose(actors);
    actor.settings.logEvent(`step ${actionName}`);
    actor.settings.link.faults = [...faults];
    scheduler.watchOperation(performAction(actionName, { actor, choose, scheduler, server }));
    await scheduler.finishStep();
    await assertChangesDisplayedOnce(actor);
  }

  private async endFaults(actors: Actor[]): Promise<void> {
    for (const { settings, device } of actors) {
      settings.logEvent('faults end');
      settings.link.faults = [];
      settings.link.isCut = false;
      device.user.connection.dispatchEvent('workOfflineEnded');
      // In the background, no refresh follows each Sync.
      device.setForeground(false);
    }
    await this.scheduler.finishDelayedTasks();
  }

  /** Uses only what Sync Center offers: Sync, Re-apply and Discard, and signing in when asked to. */
  private async drainQueue(actor: Actor): Promise<void> {
    // One Sync can find the session expired. Each change needs at most a Re-apply and a Discard.
    const maxSyncCount = 2 * actor.queuedChanges.length + 2;
    for (
      let syncCount = 0;
      syncCount < maxSyncCount && actor.queuedChanges.length > 0;
      syncCount += 1
    ) {
      await this.scheduler.completeOperation(actor.renewExpiredSession());
      await this.scheduler.completeOperation(actor.services.sync.syncQueue());
      const rejected = actor.queuedChanges.find(({ state }) => state === 'rejected');
      if (rejected?.error?.code === 'conflict') await actor.reapplyChange(rejected);
      else if (rejected) await actor.discardChange(rejected);
    }
    expect(actor.queuedChanges, `the queue after ${maxSyncCount} Syncs`).toEqual([]);
  }

  private async verifyStore(actor: Actor): Promise<void> {
    await actor.refreshData();
    const newInstallation = new Actor(actor.settings);
    await newInstallation.prepareDevice();
    const freshRecords = await readStoredRecords(newInstallation);

    expect(await readStoredRecords(actor), 'the refreshed store').toEqual(freshRecords);
    this.monitor.model.assertPredicted(freshRecords, actor.profile);
  }
}
