import {
  portletSchema,
  type ListLink,
  type PortletCount,
} from '../src/modules/portlets/schemas.js';
import { getJson, type TestClient } from './testServer.js';

/** Reads a portlet through its route, and fails unless it matches the published schema. */
export async function getPayload(client: TestClient, portletId: string) {
  const { body } = await getJson(client, `/portlets/${portletId}`);
  portletSchema.parse(body);
  return body.payload;
}

export async function getLinkedRows(client: TestClient, { list, filter }: ListLink) {
  const { body } = await getJson(client, `/${list}?${new URLSearchParams(filter).toString()}`);
  return body.items;
}

/** Returns the count named `label`, with the rows that its link opens. */
export async function openCount(client: TestClient, portletId: string, label: string) {
  const { counts } = await getPayload(client, portletId);
  const { count, link }: PortletCount = counts.find((other: PortletCount) => other.label === label);
  return { count, rows: await getLinkedRows(client, link) };
}
