import { invariant, round } from 'es-toolkit';

import { MAIN_SITE, OTHER_SITE } from '../demoContext.js';

const METERS_PER_DEGREE = 111_320;

interface Position {
  lat: number;
  lon: number;
}

interface DemoLocation extends Position {
  siteId: string;
  location: string;
  description: string;
  parentLocation: string | null;
}

type LocationRow = [
  location: string,
  description: string,
  parent: string | null,
  eastMeters: number,
  northMeters: number,
];

const MAIN_SITE_ROWS: LocationRow[] = [
  ['PLANT', 'Riverside treatment plant', null, 0, 0],
  ['INTAKE', 'Intake station', 'PLANT', -190, -150],
  ['SCREENS', 'Screen channel', 'INTAKE', -215, -175],
  ['PRETREAT', 'Pretreatment', 'PLANT', -100, -40],
  ['BLOWER', 'Blower house', 'PRETREAT', -150, -20],
  ['FLOC', 'Flocculation basins', 'PRETREAT', -90, -70],
  ['CLARIFY', 'Clarifier deck', 'PRETREAT', -30, -60],
  ['CHEM', 'Chemical building', 'PLANT', -70, 60],
  ['COAG', 'Coagulant room', 'CHEM', -90, 75],
  ['FILTER', 'Filter building', 'PLANT', 60, -20],
  ['GALLERY', 'Filter pipe gallery', 'FILTER', 70, -45],
  ['BACKWASH', 'Backwash pump room', 'FILTER', 95, -10],
  ['CLEARWELL', 'Clearwell', 'PLANT', 150, 30],
  ['HIGHLIFT', 'High service pump station', 'PLANT', 210, 80],
  ['SOLIDS', 'Solids handling', 'PLANT', 40, -160],
  ['POWER', 'Power building', 'PLANT', 110, 140],
  ['GENROOM', 'Power house', 'POWER', 130, 155],
  ['SWITCH', 'Switchgear room', 'POWER', 95, 150],
  ['SHOP', 'Maintenance workshop', 'PLANT', 0, 120],
  ['LAB', 'Laboratory and control room', 'PLANT', -20, 180],
];

const OTHER_SITE_ROWS: LocationRow[] = [
  ['STATION', 'Hillcrest booster station', null, 0, 0],
  ['PUMPROOM', 'Booster pump room', 'STATION', 15, 10],
  ['YARD', 'Reservoir yard', 'STATION', -30, 25],
];

export function offsetPosition(
  origin: Position,
  eastMeters: number,
  northMeters: number,
): Position {
  const metersPerDegreeEast = METERS_PER_DEGREE * Math.cos((origin.lat * Math.PI) / 180);
  return {
    lat: round(origin.lat + northMeters / METERS_PER_DEGREE, 6),
    lon: round(origin.lon + eastMeters / metersPerDegreeEast, 6),
  };
}

function buildLocations(siteId: string, origin: Position, rows: LocationRow[]): DemoLocation[] {
  return rows.map(([location, description, parentLocation, eastMeters, northMeters]) => ({
    siteId,
    location,
    description,
    parentLocation,
    ...offsetPosition(origin, eastMeters, northMeters),
  }));
}

export const DEMO_LOCATIONS = [
  ...buildLocations(MAIN_SITE.siteId, { lat: 41.6889, lon: -91.5483 }, MAIN_SITE_ROWS),
  ...buildLocations(OTHER_SITE.siteId, { lat: 41.6652, lon: -91.4921 }, OTHER_SITE_ROWS),
];

export function getDemoLocation(location: string): DemoLocation {
  const demoLocation = DEMO_LOCATIONS.find((candidate) => candidate.location === location);
  invariant(demoLocation, `Unknown demo location "${location}"`);
  return demoLocation;
}
