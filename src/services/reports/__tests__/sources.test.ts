import { ApiClient } from '../../../api/ApiClient';
import { fetchReportPdf } from '../sources';

it('rejects a truncated PDF', async () => {
  const fetch = async () => new Response('%PDF-1.3\n1 0 obj');
  const api = new ApiClient({ serverUrl: 'https://keyway.test', fetch });

  const result = fetchReportPdf(api, { reportId: 'backlog', name: '', summary: '', query: {} });

  await expect(result).rejects.toThrow('is not a complete PDF');
});
