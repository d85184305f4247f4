import { pick } from 'es-toolkit';

import { users } from '../../../database/schema/security.js';
import { generatePassword } from '../../administration/generatePassword.js';
import { usernameSchema } from '../../administration/schemas.js';
import { replaceGroups, revokeTokens, userGroupIds } from '../../administration/users.js';
import { hashPassword } from '../../auth/service.js';
import type { ImportContext } from '../context.js';
import type { ImportReport } from '../ImportReport.js';
import type { ImportType, RowRules } from '../importType.js';
import { defineTableType } from '../tables/tableType.js';
import { booleanType } from '../values/choices.js';
import { createListType } from '../values/lists.js';
import { createReferenceType } from '../values/references.js';
import { createTextType } from '../values/text.js';
import { getCellText, InvalidValue, type ValueType } from '../values/valueType.js';
import { USERNAME_LABELS } from './commonFields.js';
import { groupReference } from './references.js';

type UserRow = typeof users.$inferSelect & { groups: string[] };

const usernameType: ValueType = {
  description: 'username',
  createParser: () => (cell) => {
    const { data, error } = usernameSchema.safeParse(getCellText(cell));
    return data ?? new InvalidValue(`is not a valid username. ${error?.issues[0]?.message}`);
  },
};

async function createUserRules({ database, report }: ImportContext): Promise<RowRules<UserRow>> {
  const allUsers = await database
    .select({ username: users.username, siteId: users.siteId })
    .from(users);
  const siteIdsByUsername = new Map(allUsers.map((user) => [user.username, user.siteId]));
  return {
    adjustRow: ({ row }) => ({ ...row, groups: row.groups.toSorted() }),
    checkRow({ line, row, storedRow }, addProblem) {
      const siteId = siteIdsByUsername.get(row.username);
      if (!storedRow && siteId) {
        addProblem(
          'username',
          `"${row.username}" is a user at ${siteId}. Choose another username.`,
        );
      }
      if (row.groups.length === 0) report.addNotice('A user without groups sees no data.', line);
    },
  };
}

async function addTemporaryPassword(report: ImportReport, newUser: UserRow): Promise<void> {
  const password = generatePassword();
  report.passwordsByUsername.set(newUser.username, password);
  newUser.mustChangePassword = true;
  newUser.passwordHash = await hashPassword(password);
}

const userTableType = defineTableType<UserRow>({
  name: 'users',
  description: 'Users and their security groups',
  table: users,
  fields: {
    username: { type: usernameType, isKey: true, labels: USERNAME_LABELS },
    displayName: {
      type: createTextType(200),
      isRequired: true,
      labels: ['Name', 'Full name', 'Employee name'],
    },
    groups: {
      type: createListType(createReferenceType(groupReference), 'security groups'),
      labels: ['GROUPNAME', 'Group', 'Security groups', 'Security group', 'Roles', 'Role'],
      defaultValue: [],
    },
    craft: { type: createTextType(100), labels: ['Trade'] },
    isDisabled: { type: booleanType, labels: ['Disabled', 'Inactive'], defaultValue: false },
  },
  extraSelection: { groups: userGroupIds },
  // `username` gives the statement a column to set when only the groups change.
  getExtraValues: ({ row }) => pick(row, ['username', 'passwordHash', 'mustChangePassword']),
  createRowRules: createUserRules,
});

export const usersType: ImportType<UserRow> = {
  ...userTableType,
  async saveChanges(context, changes) {
    const newUsers = changes.filter(({ storedRow }) => !storedRow).map(({ row }) => row);
    if (!context.options.dryRun) {
      await Promise.all(newUsers.map((user) => addTemporaryPassword(context.report, user)));
    }
    await userTableType.saveChanges(context, changes);

    const regroupedUsers = changes
      .filter(({ changedFields }) => changedFields.includes('groups'))
      .map(({ row }) => row);
    await replaceGroups(context.database, regroupedUsers);
    const disabledIds = changes.filter(({ row }) => row.isDisabled).map(({ row }) => row.id);
    await revokeTokens(context.database, disabledIds);
  },
};
