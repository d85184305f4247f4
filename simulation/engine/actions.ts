import { milliseconds } from 'date-fns';
import { vi } from 'vitest';

import { REQUEST_TIMEOUT_MS } from '../../src/constants/config';
import type { Change, PendingTransaction } from '../../src/domain/transactions/types';
import { getErrorCategory } from '../../src/services/errors';
import { NoOptionError, readDisplayedRecords, type Choose } from '../generators/context';
import { generateChange } from '../generators/generateChange';
import type { TestServer } from '../support/testServer';
import type { Actor } from './Actor';
import type { Scheduler } from './Scheduler';

/** The server clamps a time that is days ahead, and 15 days make the downloaded data stale. */
const CLOCK_OFFSETS = [
  {},
  { minutes: -10 },
  { minutes: 10 },
  { days: -2 },
  { days: 2 },
  { days: 15 },
];

interface ActionContext {
  actor: Actor;
  choose: Choose;
  server: TestServer;
  scheduler: Scheduler;
}

interface Action {
  /** The relative frequency of the action in a scenario. */
  weight: number;
  perform(context: ActionContext): Promise<unknown> | void;
}

function getEditableChanges({ queuedChanges }: Actor): PendingTransaction[] {
  return queuedChanges.filter(({ state }) => state !== 'sending');
}

function buildEditedChange({ kind, payload }: Change): Change | undefined {
  if ('qty' in payload) return { kind, payload: { ...payload, qty: 0.5 } } as Change;
  if ('hours' in payload) return { kind, payload: { ...payload, hours: 2.5 } } as Change;
  return undefined;
}

export const ACTIONS = {
  saveChanges: {
    weight: 50,
    async perform({ actor, choose }) {
      const changes: Change[] = [];
      const changeCount = choose([1, 1, 2, 3]);
      while (changes.length < changeCount)
        changes.push(await generateChange(actor.services, choose));
      await actor.saveChanges(changes);
    },
  },
  syncQueue: {
    weight: 10,
    async perform({ actor }) {
      await actor.renewExpiredSession();
      await actor.services.sync.syncQueue();
    },
  },
  reapplyChange: {
    weight: 3,
    perform: ({ actor, choose }) =>
      actor.reapplyChange(
        choose(actor.queuedChanges.filter(({ error }) => error?.code === 'conflict')),
      ),
  },
  discardChange: {
    weight: 3,
    perform: ({ actor, choose }) => actor.discardChange(choose(getEditableChanges(actor))),
  },
  editChange: {
    weight: 3,
    perform({ actor, choose }) {
      const edits = getEditableChanges(actor).flatMap((transaction) => {
        const change = buildEditedChange(transaction);
        return change ? [{ transaction, change }] : [];
      });
      const { transaction, change } = choose(edits);
      return actor.editChange(transaction, change);
    },
  },
  openRecord: {
    weight: 5,
    async perform({ actor: { services }, choose }) {
      const type = choose(['workOrder', 'item', 'asset']);
      const displayedRecords = await readDisplayedRecords(services, type);
      // A record that only a pending change creates has no version, and no server copy to read.
      const { id } = choose(displayedRecords.filter(({ recordVersion }) => recordVersion !== ''));
      await services.records.fetchRecord(type, id);
    },
  },
  bringToForeground: { weight: 2, perform: ({ actor }) => actor.device.setForeground(true) },
  startWorkingOffline: {
    weight: 6,
    perform: ({ actor }) => actor.services.connection.dispatchEvent('workOfflineStarted'),
  },
  toggleNetwork: {
    weight: 4,
    perform({ actor: { settings, device } }) {
      settings.link.isCut = !settings.link.isCut;
      device.emitNetworkChange();
    },
  },
  restartApp: { weight: 2, perform: ({ actor }) => actor.device.restartApp() },
  changeClock: {
    weight: 6,
    perform({ actor, choose }) {
      actor.device.clockOffsetMs = milliseconds(choose(CLOCK_OFFSETS));
    },
  },
  expireSessions: {
    weight: 2,
    perform({ actor, server, scheduler }) {
      const { id } = actor.profile.user;
      scheduler.addTask(() =>
        server.database.query(`UPDATE sessions SET expires_at = 'epoch' WHERE user_id = $1`, [id]),
      );
    },
  },
  waitForTimeout: { weight: 2, perform: () => void vi.advanceTimersByTime(REQUEST_TIMEOUT_MS) },
} satisfies Record<string, Action>;

export type ActionName = keyof typeof ACTIONS;

/** Rejects only with an error that no screen expects. */
export async function performAction(name: ActionName, context: ActionContext): Promise<void> {
  try {
    await ACTIONS[name].perform(context);
  } catch (error) {
    const isConnectionProblem = ['unreachable', 'sessionExpired'].includes(getErrorCategory(error));
    if (!isConnectionProblem && !(error instanceof NoOptionError)) throw error;
  }
}
