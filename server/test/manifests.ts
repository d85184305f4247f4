import { getJson, type TestClient } from './testServer.js';

/** Returns the IDs of the records, of any type, that `client` downloads with `dataset`. */
export async function getManifestIds(client: TestClient, dataset: string) {
  const { body } = await getJson(client, `/offline/${dataset}`);
  return new Set(body.manifest.map(({ id }: { id: string }) => id));
}
