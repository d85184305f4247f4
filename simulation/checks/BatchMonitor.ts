import type { Client } from 'pg';
import { expect } from 'vitest';

import type { SyncRecord, Transaction } from '../../src/api/types';
import { getLocalIds } from '../../src/domain/transactions/localIds';
import type { Rejection } from '../../src/domain/transactions/types';
import type { Actor } from '../engine/Actor';
import type { HttpRequest, HttpResponse } from '../engine/http';
import { ServerModel } from './ServerModel';
import { countApplications } from './tableChecks';

/** No use of the app leads to these rejections, so each one is a defect. */
const DEFECT_CODES = [
  'internalError',
  'constraintViolation',
  'invalidPayload',
  'payloadMismatch',
  'unknownKind',
];

/** Leaves out the `rowstamp`, which Re-apply replaces. */
function getUserInput({ localId, kind, createdAt, payload }: Transaction): object {
  return { localId, kind, createdAt, payload: { ...payload, rowstamp: undefined } };
}

/** Checks each batch that reaches the server, including those whose response is lost. */
export class BatchMonitor {
  readonly model = new ServerModel();
  /** By `localId`, in the order of application. */
  private readonly applications = new Map<string, { actor: Actor; transaction: Transaction }>();

  constructor(private readonly database: Client) {}

  async verifyExchange(actor: Actor, request: HttpRequest, response: HttpResponse): Promise<void> {
    const { pathname } = request.url;
    expect(response.status, `the status of ${pathname}`).toBeLessThan(500);
    if (pathname !== '/sync' || !request.body) return;

    const { transactions }: { transactions: Transaction[] } = JSON.parse(request.body);
    const { records, firstError }: { records?: SyncRecord[]; firstError?: Rejection } = JSON.parse(
      response.body,
    );
    const localIds = getLocalIds(transactions);
    actor.settings.logEvent(`batch answered ${response.status}`, localIds);
    if (firstError) {
      actor.settings.logEvent(`rejected with ${firstError.code}`, [
        firstError.localId,
        firstError.message,
      ]);
      expect(DEFECT_CODES, firstError.message).not.toContain(firstError.code);
    }
    if (records) this.recordApplications(actor, transactions, records);
    await this.assertAppliedOnce(localIds);
    if (records) this.model.assertPredicted(records, actor.profile);
  }

  /** The server has applied exactly the accepted changes, in order: none refused or discarded. */
  assertAcceptedChangesApplied(actor: Actor): void {
    const appliedChanges = [...this.applications.values()]
      .filter((application) => application.actor === actor)
      .map(({ transaction }) => getUserInput(transaction));
    expect(appliedChanges, 'the applied changes').toEqual(
      [...actor.acceptedChanges.values()].map(getUserInput),
    );
  }

  private recordApplications(
    actor: Actor,
    transactions: Transaction[],
    records: SyncRecord[],
  ): void {
    for (const transaction of transactions) {
      if (this.applications.has(transaction.localId)) continue;
      this.applications.set(transaction.localId, { actor, transaction });
      this.model.applyTransaction(transaction, actor.profile, records);
      actor.settings.logEvent(`applied ${transaction.kind}`, transaction.localId);
    }
  }

  /** The tables hold each item of an accepted batch once, and no item of any other batch. */
  private async assertAppliedOnce(localIds: string[]): Promise<void> {
    const expectedCounts = localIds
      .filter((localId) => this.model.effectiveLocalIds.has(localId))
      .map((localId) => [localId, 1]);
    expect(
      await countApplications(this.database, localIds),
      'the applications of each item',
    ).toEqual(Object.fromEntries(expectedCounts));
  }
}
