/** About 10 cm. */
export const COORDINATE_DECIMAL_COUNT = 6;

export interface Point {
  lat: number;
  lon: number;
}

/** "41.688900, -91.548300" */
export function formatCoordinates({ lat, lon }: Point): string {
  return [lat, lon].map((degrees) => degrees.toFixed(COORDINATE_DECIMAL_COUNT)).join(', ');
}

export function isPositionChange(changedFields: object): boolean {
  return Object.keys(changedFields).every((field) => field === 'lat' || field === 'lon');
}
