import { describe, expect, it } from 'vitest';
import { describeResponse, Device, useTestInstance } from '../../test/client.js';

const server = useTestInstance({
  environment: {
    RATE_LIMIT_REQUEST_COUNT: '2',
    TRUSTED_PROXY_COUNT: '1',
    CORS_ORIGINS: 'https://app.example,http://localhost:*',
  },
});
const device = new Device(server);

describe('the rate limit', () => {
  const postFrom = (address: string, path: string) =>
    device.sendRequest('post', path).set('x-forwarded-for', address);

  it.each(
    [
      '/sessions',
      '/sessions/recover',
      '/account/recovery-code',
      '/invites',
      '/invites/a/accept',
    ].map((path, index) => [path, `192.0.2.${index}`]),
  )('answers the third POST %s from one address with 429', async (path, address) => {
    await postFrom(address, path);
    expect((await postFrom(address, path)).status).not.toBe(429);
    const response = await postFrom(address, path);
    expect(describeResponse(response)).toBe('429 rate_limited');
    expect(response.headers).toHaveProperty('retry-after');
  });

  it('does not cover sync', async () => {
    for (let count = 0; count < 3; count += 1)
      await postFrom('192.0.2.99', '/sync/push').expect(401);
  });
});

describe('headers', () => {
  it.each([
    ['https://app.example', 'https://app.example'],
    ['http://localhost:8081', 'http://localhost:8081'],
    ['https://app.example:8443', undefined],
    ['http://localhost.example:8081', undefined],
  ])('answer the origin %s with %s', async (origin, expected) => {
    const { headers } = await device.sendRequest('get', '/health').set('origin', origin);
    expect(headers['access-control-allow-origin']).toBe(expected);
  });

  it('forbid caching, sniffing and referrers', async () => {
    const { headers } = await device.sendRequest('get', '/health');
    expect(headers).toMatchObject({
      'cache-control': 'no-store',
      'x-content-type-options': 'nosniff',
      'referrer-policy': 'no-referrer',
    });
  });
});
