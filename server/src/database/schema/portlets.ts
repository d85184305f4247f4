import { integer, pgTable, primaryKey, text } from 'drizzle-orm/pg-core';

import { code, decimal } from '../columns.js';
import { createGroupReference } from './security.js';

/** The start center of each security group. */
export const startCenterPortlets = pgTable(
  'start_center_portlets',
  {
    groupId: createGroupReference(),
    /** The name of a `PortletSource`. */
    source: code().notNull(),
    position: integer().notNull(),
    title: text().notNull(),
    /** The target value of a KPI. */
    target: decimal(),
  },
  (table) => [primaryKey({ columns: [table.groupId, table.source] })],
);
