import type { Command } from 'commander';

import { InputError } from '../modules/administration/errors.js';

/** A `preAction` hook for an update command, whose options are all optional. */
export function assertAnyOption(command: Command): void {
  if (Object.keys(command.opts()).length === 0) {
    const flags = command.options.map(({ long }) => long).join(', ');
    throw new InputError(`Nothing to change. Add one of ${flags}.`);
  }
}
