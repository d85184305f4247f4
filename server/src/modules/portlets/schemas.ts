import { z } from '@hono/zod-openapi';

import { dateSchema } from '../../http/schemas.js';
import { workOrderSummarySchema } from '../workOrders/schemas.js';

const listLinkSchema = z
  .object({
    list: z.enum(['workorders', 'assets', 'locations']),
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
  id: z.string(),
  recordVersion: z.string(),
  position: z.int(),
  title: z.string(),
};

const countsPortletSchema = z
  .object({
    ...portletShape,
    type: z.literal('counts'),
    payload: z.object({ counts: z.array(countSchema) }),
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
    }),
  })
  .openapi('KpiPortlet');

const resultSetPortletSchema = z
  .object({
    ...portletShape,
    type: z.literal('resultset'),
    payload: z.object({
      items: z.array(workOrderSummarySchema),
      totalCount: z.int(),
      link: listLinkSchema,
    }),
  })
  .openapi('ResultSetPortlet');

export const portletSchema = z
  .discriminatedUnion('type', [countsPortletSchema, kpiPortletSchema, resultSetPortletSchema])
  .openapi('Portlet');
export type Portlet = z.infer<typeof portletSchema>;
