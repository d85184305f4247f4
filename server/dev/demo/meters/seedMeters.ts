import { difference, range } from 'es-toolkit';

import { insertRows } from '../../../src/database/queries.js';
import { meterReadings, meters } from '../../../src/database/schema/meters.js';
import { getDemoInstant, MAIN_SITE, type DemoContext } from '../demoContext.js';
import { CREW } from '../people/seedPeople.js';
import { ROUTE_PLANS } from '../routes/routePlans.js';
import { findStopMeters } from '../routes/stopMeters.js';
import { buildReadings, DEMO_METERS } from './readingSeries.js';

const WEEK_COUNT = 8;

/** Creates the meters, with weekly readings for those that no route reads. */
export async function seedMeters({ database, random }: DemoContext): Promise<void> {
  await insertRows(
    database,
    meters,
    DEMO_METERS.map(({ id, definition, asset: { siteId, assetnum } }) => ({
      ...definition,
      id,
      siteId,
      assetnum,
    })),
  );

  const routeMeters = ROUTE_PLANS.flatMap(({ stops }) => stops).flatMap(findStopMeters);
  const readings = difference(DEMO_METERS, routeMeters).flatMap((meter) => {
    const events = range(WEEK_COUNT).map((weekIndex) => ({
      readAt: getDemoInstant(-3 - 7 * weekIndex, 8 + 6 * random.getFraction()),
      readBy: meter.asset.siteId === MAIN_SITE.siteId ? random.pickItem(CREW).username : 'morgan',
    }));
    return buildReadings(meter, events, random);
  });
  await insertRows(database, meterReadings, readings);
}
