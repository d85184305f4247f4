import { app, type TestClient } from '../testServer.js';

export interface RequestInput {
  path?: Record<string, unknown>;
  query?: Record<string, unknown>;
  form?: Record<string, unknown>;
  json?: unknown;
  /** A body that is sent as it is, in place of `form` and `json`. */
  raw?: { contentType: string; body: string };
}

function formatValue(value: unknown) {
  // The round trip replaces an unpaired surrogate, which a URL cannot hold.
  return typeof value === 'string' ? Buffer.from(value).toString() : JSON.stringify(value ?? null);
}

function listDefinedEntries(values: object = {}) {
  return Object.entries(values).filter(([, value]) => value !== undefined);
}

function encodeBody({ form, json, raw }: RequestInput) {
  if (raw) return new Blob([raw.body], { type: raw.contentType });
  if (json !== undefined) return new Blob([JSON.stringify(json)], { type: 'application/json' });
  if (!form) return undefined;

  const formData = new FormData();
  for (const [name, value] of listDefinedEntries(form)) {
    formData.set(name, value instanceof File ? value : formatValue(value));
  }
  return formData;
}

/** Sends `input` to a `route` such as `GET /workorders/{id}`. */
export async function sendRequest(client: TestClient | null, route: string, input: RequestInput) {
  const [method, template] = route.split(' ') as [string, string];
  const path = template.replace(/\{(\w+)\}/g, (_match, name: string) =>
    encodeURIComponent(formatValue(input.path?.[name])),
  );
  const query = new URLSearchParams();
  for (const [name, value] of listDefinedEntries(input.query)) query.set(name, formatValue(value));

  const response = await app.request(`${path}?${query.toString()}`, {
    method,
    headers: client ? { Authorization: `Bearer ${client.token}` } : {},
    body: encodeBody(input),
  });
  return { status: response.status, text: await response.text() };
}
