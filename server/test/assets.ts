import { buildTransaction } from './sync.js';
import { getJson, type TestClient } from './testServer.js';

export function buildMove(assetnum: string, location: string) {
  return buildTransaction('asset.move', { assetnum, rowstamp: '1', location });
}

export function buildAssetUpdate(assetnum: string, changedFields: object) {
  return buildTransaction('asset.update', { assetnum, rowstamp: '1', changedFields });
}

export function buildLocationUpdate(location: string, changedFields: object) {
  return buildTransaction('location.update', { location, rowstamp: '1', changedFields });
}

export async function getAsset(client: TestClient, assetnum: string) {
  return (await getJson(client, `/assets/${encodeURIComponent(assetnum)}`)).body;
}

export async function getLocation(client: TestClient, location: string) {
  return (await getJson(client, `/locations/${location}`)).body;
}

export async function listIds(client: TestClient, path: string) {
  const { body } = await getJson(client, path);
  return body.items.map(({ id }: { id: string }) => id);
}
