import { parseApiUrl } from './api-url';

it.each([
  ['http://127.0.0.1:3000', 'http://127.0.0.1:3000'],
  [' https://vault.example/ ', 'https://vault.example'],
  ['https://vault.example/api/', 'https://vault.example/api'],
])('parses %j as %s', (value, expected) => {
  expect(parseApiUrl(value)).toBe(expected);
});

it.each([undefined, '', 'vault.example', 'https://', 'https://vault.example?key=1'])(
  'refuses %j',
  (value) => {
    expect(() => parseApiUrl(value)).toThrow('is not an HTTP(S) base URL');
  },
);
