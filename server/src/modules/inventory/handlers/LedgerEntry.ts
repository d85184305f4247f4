import { randomUUID } from 'node:crypto';

import { round, uniqBy } from 'es-toolkit';

import { inventoryMovements } from '../../../database/schema/inventory.js';
import type { RecordChange } from '../../sync/BatchHistory.js';
import { BusinessRuleError } from '../../sync/errors.js';
import type { BatchContext } from '../../sync/handler.js';
import { movementRecordType } from '../movements.js';
import { getBinChanges } from './bins.js';
import { balanceLock, type BalanceRow } from './locks.js';

type Line = Pick<typeof inventoryMovements.$inferInsert, 'type' | 'qty' | 'woId' | 'issueLocalId'>;

/** Writes the ledger lines of one transaction, and collects the records that they change. */
export class LedgerEntry {
  private readonly changes: RecordChange[] = [];
  private lineCount = 0;

  constructor(
    private readonly context: BatchContext,
    private readonly localId: string,
    private readonly occurredAt: string,
  ) {}

  /** Adds `line.qty`, which is negative when stock leaves, to the bin of `balance`. */
  async moveStock(balance: BalanceRow, line: Line): Promise<void> {
    const { currentBal, variance, countedAt, reconciledCountAt, bin } = balance;
    if (this.isDatedBefore(reconciledCountAt)) return this.insertLineWithOffset(balance, line);

    const newBal = round(currentBal + line.qty, 2);
    if (line.qty < 0 && newBal < 0 && !this.context.user.site.allowsNegativeBalances) {
      const stockText = currentBal > 0 ? `Only ${currentBal}` : 'None';
      throw new BusinessRuleError('insufficientBalance', `${stockText} left in bin ${bin}.`);
    }
    await this.insertLine(balance, line);
    // The trigger on the ledger has stored `currentBal`.
    this.context.rows.updateCache(balanceLock, balance.balanceKey, { currentBal: newBal });
    if (variance !== null && this.isDatedBefore(countedAt)) {
      await this.updateBalance(balance, { variance: round(variance - line.qty, 2) });
    }
  }

  async insertLine(
    balance: BalanceRow,
    line: Line,
    lineIndex = this.reserveLineIndex(),
  ): Promise<void> {
    const { context, localId, occurredAt } = this;
    const { siteId, itemnum, storeroom, bin } = balance;
    const id = randomUUID();
    const header = { id, localId, lineIndex, occurredAt, enteredBy: context.user.username };
    await context.insertRow(inventoryMovements, {
      ...header,
      ...line,
      siteId,
      itemnum,
      storeroom,
      bin,
    });
    this.changes.push(
      { recordType: movementRecordType, id, naturalKey: `${localId}:${lineIndex}` },
      ...(await getBinChanges(context, balance)),
    );
  }

  async updateBalance(balance: BalanceRow, values: Partial<BalanceRow>): Promise<void> {
    await this.context.rows.update(balanceLock, balance.balanceKey, values);
    this.changes.push(...(await getBinChanges(this.context, balance)));
  }

  getChanges(): RecordChange[] {
    return uniqBy(this.changes, ({ id }) => id);
  }

  /** Records a movement that a reconciled count already includes, and leaves the balance. */
  private async insertLineWithOffset(balance: BalanceRow, line: Line): Promise<void> {
    const lineIndex = this.reserveLineIndex();
    // The offset goes first, because the database refuses an issue that exceeds the balance.
    await this.insertLine(balance, { type: 'offset', qty: -line.qty });
    await this.insertLine(balance, line, lineIndex);
  }

  private reserveLineIndex(): number {
    this.lineCount += 1;
    return this.lineCount - 1;
  }

  private isDatedBefore(instant: string | null): boolean {
    return instant !== null && this.occurredAt < instant;
  }
}
