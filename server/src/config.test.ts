import { expect, it } from 'vitest';
import { parseConfig } from './config.js';

const DATABASE_URL = 'postgres://localhost/lellow';

it('defaults to no CORS origin, no trusted proxy and a 5 GiB quota', () => {
  expect(parseConfig({ DATABASE_URL, PORT: '' })).toMatchObject({
    PORT: 4000,
    CORS_ORIGINS: [],
    TRUSTED_PROXY_COUNT: 0,
    ACCOUNT_QUOTA_BYTES: 5_368_709_120,
  });
});

it('accepts a Unix socket address', () => {
  const socketUrl = 'postgres:///lellow?host=/var/run/postgresql';
  expect(parseConfig({ DATABASE_URL: socketUrl }).DATABASE_URL).toBe(socketUrl);
});

it.each([
  ['DATABASE_URL', undefined],
  ['DATABASE_URL', 'mysql://localhost/lellow'],
  ['PORT', 'eighty'],
  ['CORS_ORIGINS', '*'],
  ['TRUSTED_PROXY_COUNT', 'true'],
])('names %s when it is %s', (name, value) => {
  expect(() => parseConfig({ DATABASE_URL, [name]: value })).toThrow(name);
});
