import { usernameSchema } from '../../administration/schemas.js';
import {
  createUser,
  generatePassword,
  listUsers,
  setPassword,
  updateUser,
  type UserAccount,
} from '../../administration/users.js';
import type { ImportType } from '../importType.js';
import { booleanType } from '../values/choices.js';
import { createListType } from '../values/lists.js';
import { createReferenceType } from '../values/references.js';
import { createTextType } from '../values/text.js';
import { getCellText, InvalidValue, type ValueType } from '../values/valueType.js';
import { groupReference } from './references.js';

export const USERNAME_LABELS = [
  'LOGINID',
  'USERID',
  'PERSONID',
  'LABORCODE',
  'Login',
  'User',
  'Person',
];

const usernameType: ValueType = {
  description: 'username',
  createParser: () => (cell) => {
    const { data, error } = usernameSchema.safeParse(getCellText(cell));
    return data ?? new InvalidValue(`is not a valid username. ${error?.issues[0]?.message}`);
  },
};

export const usersType: ImportType<UserAccount> = {
  name: 'users',
  description: 'Users and their security groups',
  fields: {
    username: { type: usernameType, isKey: true, labels: USERNAME_LABELS },
    displayName: { type: createTextType(200), isRequired: true, labels: ['Name', 'Full name'] },
    groups: {
      type: createListType(createReferenceType(groupReference), 'security groups'),
      labels: ['GROUPNAME', 'Group', 'Security groups', 'Security group', 'Roles', 'Role'],
      defaultValue: [],
    },
    craft: { type: createTextType(100), labels: ['Trade'] },
    isDisabled: { type: booleanType, labels: ['Disabled', 'Inactive'], defaultValue: false },
  },

  loadRows: ({ database, getSite }) => listUsers(database, getSite().siteId),

  createRowAdjuster: () => ({
    adjustRow: ({ row }) => ({ ...row, groups: row.groups.toSorted() }),
  }),

  async checkChanges({ database, report }, changes) {
    const siteIds = new Map(
      (await listUsers(database)).map((user) => [user.username, user.siteId]),
    );
    for (const { line, row, storedRow } of changes) {
      if (!storedRow && siteIds.has(row.username)) {
        const message = `"${row.username}" is a user at ${siteIds.get(row.username)}. Choose another username.`;
        report.addProblem(line, 'username', message);
      }
      if (row.groups.length === 0) report.addNotice('A user without groups sees no data.', line);
    }
  },

  async saveChanges({ database, getSite, options, report, reportProgress }, changes) {
    for (const [index, { row, storedRow }] of changes.entries()) {
      if (storedRow) {
        await updateUser(database, row.username, row);
      } else {
        await createUser(database, { ...row, siteId: getSite().siteId });
      }
      if (!storedRow && !options.dryRun) {
        const password = generatePassword();
        await setPassword(database, row.username, { password, mustChangePassword: true });
        report.passwordsByUsername.set(row.username, password);
      }
      reportProgress(index + 1, changes.length);
    }
  },
};
