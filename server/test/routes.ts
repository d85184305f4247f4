import { randomUUID } from 'node:crypto';

import { routeQuestions, routes, routeStops } from '../src/database/schema/routes.js';
import { createAsset, createUser, testSite } from './factories.js';
import { buildTransaction, postSyncBatch } from './sync.js';
import { database } from './testServer.js';

type QuestionValues = Partial<typeof routeQuestions.$inferInsert>;

/** Creates the route RT-1, with one stop at the new asset P-1. */
export async function createRoute(questions: QuestionValues[] = [], siteId = testSite.siteId) {
  const stop = { siteId, routeId: 'RT-1', seq: 1 };
  await createAsset({ siteId, assetnum: 'P-1' });
  await database.insert(routes).values({ siteId, routeId: 'RT-1', description: 'Pump round' });
  await database.insert(routeStops).values({ ...stop, assetnum: 'P-1' });
  for (const [index, question] of questions.entries()) {
    await database
      .insert(routeQuestions)
      .values({ ...stop, questionId: index + 1, type: 'passFail', text: 'Guard', ...question });
  }
}

/** Starts an inspection of RT-1 as a new technician. `postChange` addresses its first stop. */
export async function startInspection() {
  const technician = await createUser('technician');
  const stop = { inspectionId: randomUUID(), routeId: 'RT-1', seq: 1 };
  const postChange = (kind: string, payload = {}, user = technician) =>
    postSyncBatch(user, [buildTransaction(kind, { ...stop, ...payload })]);
  const response = await postChange('inspection.start');
  return { technician, inspectionId: stop.inspectionId, response, postChange };
}
