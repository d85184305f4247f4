import type { Command } from 'commander';

import { addGrants, getGroup, listGroups, removeGrants } from '../modules/administration/groups.js';
import { GRANTS } from '../modules/auth/grants.js';
import { runInTransaction, runWithDatabase, type CliContext } from './context.js';
import { formatTable } from './formatTable.js';

export function addGrantCommands(program: Command, groups: Command, context: CliContext): void {
  groups
    .command('grant <groupId> <grants...>')
    .description('add grants to a group')
    .action(async (groupId: string, grants: string[]) => {
      await runInTransaction(context, (database) => addGrants(database, groupId, grants));
      context.printOutput(`Granted ${grants.join(', ')} to ${groupId}.`);
    });

  groups
    .command('revoke <groupId> <grants...>')
    .description('remove grants from a group')
    .action(async (groupId: string, grants: string[]) => {
      await runInTransaction(context, (database) => removeGrants(database, groupId, grants));
      context.printOutput(`Revoked ${grants.join(', ')} from ${groupId}.`);
    });

  groups
    .command('grants <groupId>')
    .description('list the grants of a group')
    .action(async (groupId: string) => {
      const group = await runWithDatabase(context, (database) => getGroup(database, groupId));
      context.printOutput(group.grants.join('\n') || `Group ${groupId} has no grants.`);
    });

  program
    .command('grants')
    .description('list every grant, with the groups that have it')
    .action(async () => {
      const allGroups = await runWithDatabase(context, listGroups);
      const rows = GRANTS.map((grant) => [
        grant,
        allGroups.flatMap(({ groupId, grants }) => (grants.includes(grant) ? groupId : [])).join(),
      ]);
      context.printOutput(formatTable(['Grant', 'Groups'], rows));
    });
}
