import { assets, locations } from '../../../database/schema/assets.js';
import type { workOrders } from '../../../database/schema/workOrders.js';
import { loadSiteRows } from '../bulkQueries.js';
import type { SiteContext } from '../context.js';

type LocationFields = Pick<typeof workOrders.$inferSelect, 'assetnum' | 'location' | 'lat' | 'lon'>;

/**
 * Returns a function that gives a new work order its asset's location and position, as the app
 * does. A stored one keeps what it inherited, so that repeating an import changes nothing.
 */
export async function createLocationResolver(
  context: SiteContext,
): Promise<(row: LocationFields, storedRow?: LocationFields) => Partial<LocationFields>> {
  const assetRows = await loadSiteRows(context, assets, ['assetnum', 'location', 'lat', 'lon']);
  const locationRows = await loadSiteRows(context, locations, ['location', 'lat', 'lon']);
  const assetsByCode = new Map(assetRows.map((row) => [row.assetnum, row]));
  const locationsByCode = new Map(locationRows.map((row) => [row.location, row]));

  return (row, storedRow) => {
    const asset = assetsByCode.get(row.assetnum ?? '');
    const canInheritLocation = asset && (!storedRow || storedRow.location === asset.location);
    const location = row.location ?? (canInheritLocation ? asset.location : null);

    const origin = asset && asset.lat !== null ? asset : locationsByCode.get(location ?? '');
    const isInherited =
      !storedRow || (storedRow.lat === origin?.lat && storedRow.lon === origin.lon);
    const canInheritPosition = origin && isInherited && row.lat === null && row.lon === null;
    return canInheritPosition ? { location, lat: origin.lat, lon: origin.lon } : { location };
  };
}
