import { noop } from 'es-toolkit/function/noop';

import { ApiClient } from '../ApiClient';

it('times out although the read of the body ignores the abort', async () => {
  const response = new Response('{}');
  jest.spyOn(response, 'text').mockReturnValue(new Promise(noop));
  const api = new ApiClient({ serverUrl: 'https://keyway.test', fetch: async () => response });

  const call = api.fetchData((client) => client.GET('/health'), { timeoutMs: 10 });

  await expect(call).rejects.toThrow('No response within');
});
