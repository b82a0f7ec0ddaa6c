import { describe, expect, it } from 'vitest';
import { startStubHttpServer } from '../../__tests__/support';
import { createHttpForecastFeed } from '../httpForecastFeed';

const LOCATIONS = [
  { lat: 20, lon: 73.8 },
  { lat: 18.5, lon: 73.9 },
];

async function createFeed(handleRequest, options) {
  const { origin, requestUrls } = await startStubHttpServer(handleRequest);
  return {
    feed: createHttpForecastFeed(`${origin}/`, { retryDelayMs: 1, ...options }),
    requestUrls,
  };
}

describe('the HTTP forecast feed', () => {
  it('requests all locations at once, in GMT and with 14 past days', async () => {
    const { feed, requestUrls } = await createFeed((_request, response) => response.end('[]'));
    await feed.fetchForecasts(LOCATIONS);
    expect(requestUrls[0].pathname).toBe('/v1/forecast');
    expect(Object.fromEntries(requestUrls[0].searchParams)).toMatchObject({
      latitude: '20,18.5',
      longitude: '73.8,73.9',
      timezone: 'GMT',
      past_days: '14',
    });
  });

  it('retries after a server error', async () => {
    const statuses = [503, 200];
    const { feed } = await createFeed((_request, response) =>
      response.writeHead(statuses.shift()).end('[]'),
    );
    expect(await feed.fetchForecasts(LOCATIONS)).toEqual([]);
  });

  it('rejects with the status after three failed attempts', async () => {
    const { feed, requestUrls } = await createFeed((_request, response) =>
      response.writeHead(502).end(),
    );
    await expect(feed.fetchForecasts(LOCATIONS)).rejects.toThrow('status 502');
    expect(requestUrls).toHaveLength(3);
  });

  it('returns a refusal without retrying', async () => {
    const refusal = { error: true, reason: 'No data is available for this location' };
    const { feed, requestUrls } = await createFeed((_request, response) =>
      response.writeHead(400).end(JSON.stringify(refusal)),
    );
    expect(await feed.fetchForecasts(LOCATIONS)).toEqual(refusal);
    expect(requestUrls).toHaveLength(1);
  });

  it('rejects a reply that is not JSON', async () => {
    const { feed } = await createFeed((_request, response) => response.end('<html>'));
    await expect(feed.fetchForecasts(LOCATIONS)).rejects.toThrow('JSON');
  });

  it('times out on a reply that never ends', async () => {
    const { feed } = await createFeed((_request, response) => response.write('['), {
      timeoutMs: 20,
    });
    await expect(feed.fetchForecasts(LOCATIONS)).rejects.toThrow('aborted');
  });
});
