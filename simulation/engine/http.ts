import { once } from 'node:events';
import { request as createRequest, type IncomingMessage } from 'node:http';
import { text } from 'node:stream/consumers';

export interface HttpRequest {
  url: URL;
  method: string | undefined;
  headers: Record<string, string>;
  body: string | undefined;
}

export interface HttpResponse {
  status: number;
  headers: Record<string, string>;
  body: string;
}

/** Uses `node:http`, because Node's `fetch` depends on the global timers that a run replaces. */
export async function sendHttpRequest({
  url,
  body,
  ...options
}: HttpRequest): Promise<HttpResponse> {
  const request = createRequest(url, options).end(body);
  const [response] = (await once(request, 'response')) as [IncomingMessage];
  return {
    status: Number(response.statusCode),
    headers: response.headers as Record<string, string>,
    body: await text(response),
  };
}
