import { InputError } from '../../administration/errors.js';

/** A stored record changed after the import had checked the file against it. */
export class ConcurrentChangeError extends InputError {
  constructor() {
    super('Nothing was imported: a user changed one of these records meanwhile. Run it again.');
  }
}
