import { parseServerUrl } from './parseServerUrl';

test('accepts an HTTPS address and drops its trailing slash', () => {
  expect(parseServerUrl('https://sync.example.test/api/')).toBe('https://sync.example.test/api');
});

test.each([undefined, '', 'http://sync.example.test', 'sync.example.test', 'https://'])(
  'treats %j as no server',
  (url) => {
    expect(parseServerUrl(url)).toBeNull();
  },
);
