import { getServerUrlCandidates } from '../serverUrl';

it.each([
  ['https://eam.example.com/', ['https://eam.example.com']],
  [' HTTP://EAM.example.com:4000/Keyway// ', ['http://eam.example.com:4000/Keyway']],
  ['eam. example.com', ['https://eam.example.com', 'http://eam.example.com']],
  ['localhost:4000', ['https://localhost:4000', 'http://localhost:4000']],
])('reads "%s"', (input, expectedUrls) => {
  expect(getServerUrlCandidates(input)).toEqual(expectedUrls);
});

it.each(['', 'https://', 'ftp://eam.example.com', 'dana@example.com'])('refuses "%s"', (input) => {
  expect(getServerUrlCandidates(input)).toEqual([]);
});
