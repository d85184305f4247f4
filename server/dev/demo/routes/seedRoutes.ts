import { insertRows } from '../../../src/database/queries.js';
import { routeQuestions, routes, routeStops } from '../../../src/database/schema/routes.js';
import type { DemoContext } from '../demoContext.js';
import { ROUTE_PLANS } from './routePlans.js';
import { seedInspections } from './seedInspections.js';

export async function seedRoutes(context: DemoContext): Promise<void> {
  const stops = ROUTE_PLANS.flatMap(({ siteId, routeId, ...plan }) =>
    plan.stops.map((stop, index) => ({ ...stop, siteId, routeId, seq: index + 1 })),
  );
  const questions = stops.flatMap(({ siteId, routeId, seq, ...stop }) =>
    stop.questions.map(({ question }, index) => ({
      isRequired: true,
      ...question,
      siteId,
      routeId,
      seq,
      questionId: index + 1,
    })),
  );
  await insertRows(context.database, routes, ROUTE_PLANS);
  await insertRows(context.database, routeStops, stops);
  await insertRows(context.database, routeQuestions, questions);
  for (const plan of ROUTE_PLANS) await seedInspections(context, plan);
}
