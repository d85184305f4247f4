import { randomUUID } from 'node:crypto';

import { delay } from 'es-toolkit';

import { createUser, createWorkOrder } from './factories.js';
import { postToInstance } from './instances.js';
import { buildIssue, createBalance, getBalance } from './inventory.js';
import { buildLaborTransaction, getWorkOrder } from './workOrders.js';

const OPENING_BALANCE = 100_000;
const RETRY_DELAY_MS = 20;

async function createDeviceRecords() {
  return {
    user: await createUser('technician'),
    workOrder: await createWorkOrder(),
    balance: await createBalance({ currentBal: OPENING_BALANCE }),
  };
}

/** Sends batches of one labor entry and one issue, and moves to the next instance after a failure. */
export class LoadDevice {
  confirmedCount = 0;
  failureCount = 0;

  private constructor(
    private readonly records: Awaited<ReturnType<typeof createDeviceRecords>>,
    private readonly instanceUrls: string[],
    /** Whether it asks for the outcome of an unanswered batch, as the app does, or only resends. */
    private readonly shouldResolve: boolean,
  ) {}

  static async create(instanceUrls: string[], shouldResolve: boolean) {
    return new LoadDevice(await createDeviceRecords(), instanceUrls, shouldResolve);
  }

  async sendBatches(signal: AbortSignal) {
    const { workOrder, balance } = this.records;
    while (!signal.aborted) {
      const transactions = [buildLaborTransaction(workOrder), buildIssue(balance, workOrder, 1)];
      while (!(await this.attemptBatch(transactions))) await delay(RETRY_DELAY_MS);
      this.confirmedCount += 1;
    }
  }

  async countAppliedChanges() {
    const { user, workOrder, balance } = this.records;
    return {
      laborCount: (await getWorkOrder(user, workOrder)).labor.length,
      issueCount: OPENING_BALANCE - (await getBalance(user, balance)).currentBal,
    };
  }

  private async attemptBatch(transactions: object[]) {
    const batchId = randomUUID();
    let answer = await this.postRequest('/sync', { batchId, transactions });
    if (answer && !answer.ok) throw new Error(`Batch refused: ${JSON.stringify(answer)}`);
    while (!answer && this.shouldResolve) {
      await delay(RETRY_DELAY_MS);
      answer = await this.postRequest('/sync/resolve', { batchId });
    }
    return answer?.ok ?? false;
  }

  /** Returns `null` after a network error or a 5xx. */
  private async postRequest(path: string, body: object) {
    const instanceUrl = this.instanceUrls[this.failureCount % this.instanceUrls.length];
    const answer = await postToInstance(this.records.user, `${instanceUrl}${path}`, body)
      .then((response) => (response.status < 500 ? response.json() : null))
      .catch(() => null);
    if (!answer) this.failureCount += 1;
    return answer as { ok?: boolean } | null;
  }
}
