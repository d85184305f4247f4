const SERVER_URL_PATTERN = /^(?:(https?):\/\/)?([\w.-]+|\[[\da-f:]+\])(:\d{1,5})?(\/[^?#]*)?$/i;

/**
 * Returns the base URLs that `input` can mean, in the order to try them; none if it is not an
 * address. Without a scheme, HTTPS comes first.
 */
export function getServerUrlCandidates(input: string): string[] {
  const match = SERVER_URL_PATTERN.exec(input.replace(/\s/g, ''));
  if (!match) return [];
  const [, scheme, host = '', port = '', path = ''] = match;
  const address = `${host.toLowerCase()}${port}${path.replace(/\/+$/, '')}`;
  const schemes = scheme ? [scheme.toLowerCase()] : ['https', 'http'];
  return schemes.map((candidateScheme) => `${candidateScheme}://${address}`);
}
