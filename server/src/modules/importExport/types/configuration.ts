import { startCenterPortlets } from '../../../database/schema/portlets.js';
import {
  failureCodes,
  failureCodeType,
  workflowTransitions,
} from '../../../database/schema/workOrders.js';
import { GRANTS } from '../../auth/grants.js';
import type { PortletSource } from '../../portlets/portletSource.js';
import type { ImportType } from '../importType.js';
import { defineTableType } from '../tables/tableType.js';
import { createEnumType } from '../values/choices.js';
import { createNumberType } from '../values/numbers.js';
import { createReferenceType } from '../values/references.js';
import { createTextType } from '../values/text.js';
import { createDescriptionField, createKeyField, positionField } from './commonFields.js';
import { groupReference } from './references.js';
import { statusType } from './workOrderFields.js';

export const failureCodesType = defineTableType({
  name: 'failurecodes',
  description: 'The problems, causes and remedies of failure reports',
  isShared: true,
  table: failureCodes,
  canDelete: true,
  fields: {
    type: { type: createEnumType(failureCodeType.enumValues), isKey: true },
    code: createKeyField({ labels: ['FAILURECODE'] }),
    description: createDescriptionField(),
  },
});

export const workflowType = defineTableType<typeof workflowTransitions.$inferSelect>({
  name: 'workflow',
  description: 'The status transitions of work orders',
  isShared: true,
  table: workflowTransitions,
  canDelete: true,
  fields: {
    fromStatus: { type: statusType, isKey: true, labels: ['From'] },
    toStatus: { type: statusType, isKey: true, labels: ['To'] },
    grant: {
      type: createEnumType(GRANTS.filter((grant) => grant.startsWith('workorders.'))),
      isRequired: true,
      labels: ['Permission', 'Action'],
    },
    position: { ...positionField, defaultValue: 0 },
  },
  checkRow({ row }, addProblem) {
    if (row.fromStatus === 'CLOSE' || row.fromStatus === 'CAN') {
      addProblem('fromStatus', `${row.fromStatus} is final. Remove the row.`);
    } else if (row.fromStatus === row.toStatus) {
      addProblem('toStatus', `${row.toStatus} is also the fromStatus. Change one.`);
    }
  },
});

export function createStartCentersType(portletSources: PortletSource[]): ImportType {
  return defineTableType({
    name: 'startcenters',
    description: 'The portlets of each security group',
    isShared: true,
    table: startCenterPortlets,
    canDelete: true,
    fields: {
      groupId: {
        type: createReferenceType(groupReference),
        isKey: true,
        labels: ['GROUPNAME', 'Group', 'Security group'],
      },
      source: {
        type: createEnumType(portletSources.map(({ name }) => name)),
        isKey: true,
        labels: ['Portlet'],
      },
      position: { ...positionField, isRequired: true },
      title: { type: createTextType(100), isRequired: true, labels: ['Name'] },
      target: { type: createNumberType('number', { decimalCount: 2, unitPattern: /%$/ }) },
    },
  });
}
