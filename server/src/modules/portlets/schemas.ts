import { z } from '@hono/zod-openapi';

import { dateSchema } from '../../http/schemas.js';
import { assetSummarySchema, locationSummarySchema } from '../assets/schemas.js';
import { balanceSchema, itemSummarySchema } from '../inventory/schemas.js';
import { workOrderSummarySchema } from '../workOrders/schemas.js';

const listLinkSchema = z
  .object({
    list: z.enum([
      'workorders',
      'assets',
      'locations',
      'items',
      'balances',
      'requisitions',
      'purchaseorders',
    ]),
    filter: z.record(z.string(), z.string()),
  })
  .openapi('ListLink', { description: 'GET /{list}?{filter} returns exactly the linked records' });
export type ListLink = z.infer<typeof listLinkSchema>;

const countSchema = z
  .object({
    label: z.string(),
    count: z.int(),
    tone: z.enum(['neutral', 'warning', 'danger']),
    link: listLinkSchema,
  })
  .openapi('PortletCount');
export type PortletCount = z.infer<typeof countSchema>;

const portletShape = {
  id: z.string().describe('The groupId and the name of the source, joined by a dot'),
  recordVersion: z.string(),
  groupId: z.string().describe('The security group whose start center has the portlet'),
  groupName: z.string(),
  position: z.int().describe("The index among all of the user's portlets"),
  title: z.string(),
};

const countsPortletSchema = z
  .object({
    ...portletShape,
    type: z.literal('counts'),
    payload: z.object({
      counts: z.array(countSchema),
      isDistribution: z.boolean().optional().describe('The counts are the parts of one total'),
    }),
  })
  .openapi('CountsPortlet');

const kpiPortletSchema = z
  .object({
    ...portletShape,
    type: z.literal('kpi'),
    payload: z.object({
      value: z.number().nullable().describe('null when the latest period has no records'),
      unit: z.enum(['percent', 'hours']),
      target: z.number().nullable(),
      isHigherBetter: z.boolean(),
      trend: z.array(z.object({ periodStart: dateSchema, value: z.number().nullable() })),
      // The records of the latest period. Optional, because devices hold copies that predate it.
      link: listLinkSchema.optional(),
    }),
  })
  .openapi('KpiPortlet');

const resultSetShape = { totalCount: z.int(), link: listLinkSchema };

const resultSetSchema = z.discriminatedUnion('recordType', [
  z.object({
    ...resultSetShape,
    recordType: z.literal('workOrder'),
    items: z.array(workOrderSummarySchema),
  }),
  z.object({ ...resultSetShape, recordType: z.literal('item'), items: z.array(itemSummarySchema) }),
  z.object({ ...resultSetShape, recordType: z.literal('balance'), items: z.array(balanceSchema) }),
  z.object({
    ...resultSetShape,
    recordType: z.literal('asset'),
    items: z.array(assetSummarySchema),
  }),
  z.object({
    ...resultSetShape,
    recordType: z.literal('location'),
    items: z.array(locationSummarySchema),
  }),
]);

const resultSetPortletSchema = z
  .object({ ...portletShape, type: z.literal('resultset'), payload: resultSetSchema })
  .openapi('ResultSetPortlet');

export const portletSchema = z
  .discriminatedUnion('type', [countsPortletSchema, kpiPortletSchema, resultSetPortletSchema])
  .openapi('Portlet');
export type Portlet = z.infer<typeof portletSchema>;
