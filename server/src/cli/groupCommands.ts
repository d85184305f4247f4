import type { Command } from 'commander';

import {
  createGroup,
  deleteGroup,
  listGroups,
  updateGroup,
  type GroupSettings,
} from '../modules/administration/groups.js';
import { assertAnyOption } from './assertAnyOption.js';
import { runInTransaction, runWithDatabase, type CliContext } from './context.js';
import { formatTable } from './formatTable.js';
import { addGrantCommands } from './grantCommands.js';

const APPROVAL_LIMIT_OPTION = [
  '--approval-limit <amount>',
  'the largest total that members may approve, or "none" for no limit',
] as const;

export function addGroupCommands(program: Command, context: CliContext): void {
  const groups = program
    .command('groups')
    .description('manage security groups, their grants and approval limits');

  groups
    .command('create <groupId>')
    .description('create a security group')
    .requiredOption('--name <name>', 'the name of the group')
    .option(...APPROVAL_LIMIT_OPTION)
    .option(
      '--copy-from <groupId>',
      'start with the grants, approval limit and start center of this group',
    )
    .action(async (groupId: string, options: GroupSettings & { copyFrom?: string }) => {
      await runInTransaction(context, (database) => createGroup(database, groupId, options));
      context.printOutput(`Created group ${groupId.toLowerCase()}.`);
    });

  groups
    .command('update <groupId>')
    .description('change the name or approval limit of a group')
    .option('--name <name>', 'the name of the group')
    .option(...APPROVAL_LIMIT_OPTION)
    .hook('preAction', assertAnyOption)
    .action(async (groupId: string, options: Partial<GroupSettings>) => {
      await runInTransaction(context, (database) => updateGroup(database, groupId, options));
      context.printOutput(`Updated group ${groupId}.`);
    });

  groups
    .command('delete <groupId>')
    .description('delete a group that has no members')
    .action(async (groupId: string) => {
      await runInTransaction(context, (database) => deleteGroup(database, groupId));
      context.printOutput(`Deleted group ${groupId}.`);
    });

  groups
    .command('list')
    .description('list the security groups')
    .action(async () => {
      const rows = (await runWithDatabase(context, listGroups)).map((group) => [
        group.groupId,
        group.name,
        String(group.memberCount),
        String(group.grants.length),
        group.approvalLimit?.toFixed(2) ?? 'none',
      ]);
      context.printOutput(
        formatTable(['Group', 'Name', 'Members', 'Grants', 'Approval limit'], rows),
      );
    });

  addGrantCommands(program, groups, context);
}
