import { sql } from 'drizzle-orm';

import type { Database } from '../../src/database/client.js';
import { seedAssets } from './assets/seedAssets.js';
import { seedAttachments } from './attachments/seedAttachments.js';
import type { DemoContext } from './demoContext.js';
import { seedPeople } from './people/seedPeople.js';
import { Random } from './random.js';
import { seedWorkOrders } from './workOrders/seedWorkOrders.js';
import { seedAssetDetails } from './assets/seedAssetDetails.js';
import { seedInventory } from './inventory/seedInventory.js';
import { seedMeters } from './meters/seedMeters.js';
import { seedRoutes } from './routes/seedRoutes.js';
import { seedPurchasing } from './purchasing/seedPurchasing.js';
import { seedAssignments } from './assignments/seedAssignments.js';

const DEMO_SEED = 'riverside';

/** In dependency order. */
// prettier-ignore
const SEEDERS: ((context: DemoContext) => Promise<void>)[] = [
  seedPeople,
  seedAssets,
  seedWorkOrders,
  seedAssetDetails,
  seedInventory,
  seedMeters,
  seedRoutes,
  seedPurchasing,
  seedAssignments,
  seedAttachments,
];

/** Fills an empty database with the same records every time, dated relative to today. */
export async function seedDemoData(database: Database, mediaDirectory: string): Promise<void> {
  await database.transaction(async (transaction) => {
    for (const seed of SEEDERS) {
      await seed({
        database: transaction,
        mediaDirectory,
        random: new Random(`${DEMO_SEED}/${seed.name}`),
      });
      await transaction.execute(sql`analyze`);
    }
  });
}
