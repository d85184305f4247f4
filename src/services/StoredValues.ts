import { createStore } from 'zustand/vanilla';

import type { Database } from '../database/Database';
import {
  selectStoredValues,
  writeStoredValues,
  type ValuesByKey,
} from '../database/storedValueTable';

/** One user's small JSON values. They are all in memory, so a screen reads them synchronously. */
export class StoredValues {
  readonly store = createStore<ValuesByKey>(() => ({}));

  constructor(private readonly database: Database) {}

  async load(): Promise<void> {
    this.store.setState(await this.database.runQuery(selectStoredValues));
  }

  getValue<Value>(key: string): Value | null {
    return (this.store.getState()[key] as Value | undefined) ?? null;
  }

  /**
   * Shows `value` at once, so that consecutive updates build on each other, and restores the
   * previous value if the write fails. `null` deletes the key.
   */
  async setValue(key: string, value: unknown): Promise<void> {
    const previousValue = this.getValue(key);
    this.store.setState({ [key]: value });
    try {
      await this.database.runQuery((runner) => writeStoredValues(runner, { [key]: value }));
    } catch (error) {
      this.store.setState({ [key]: previousValue });
      throw error;
    }
  }
}
