import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

import { buildCertification, buildCertificationDetail } from '@/test/builders/certification';
import { buildCompany, buildCompanyAnalysis } from '@/test/builders/company';
import { buildHome } from '@/test/builders/home';
import { buildSearchCount, buildSearchPage } from '@/test/builders/search';
import { buildStats } from '@/test/builders/stats';

import { createAxiosApiClient } from './axiosApiClient';
import { getServerTime } from './serverClock';

let server;

/** Starts a loopback server. `createReply` returns `{ status, headers, body }`, or nothing to stall. */
async function startServer(createReply) {
  const requests = [];
  server = createServer(async (request, response) => {
    requests.push({ url: request.url, headers: request.headers, body: await text(request) });
    const reply = createReply(request.url);
    if (reply)
      response.writeHead(reply.status ?? 200, reply.headers).end(JSON.stringify(reply.body));
  });
  await once(server.listen(0, '127.0.0.1'), 'listening');
  return { baseUrl: `http://127.0.0.1:${server.address().port}`, requests };
}

afterEach(() => {
  server.closeAllConnections();
  server.close();
});

describe('requests', () => {
  it.each([
    ['getHome', undefined, '/home', buildHome()],
    ['searchCertifications', { q: 'a&b' }, '/search?q=a%26b', buildSearchPage()],
    ['countCertifications', { source: 'KC' }, '/search/count?source=KC', buildSearchCount()],
    ['getCertification', 'a/b', '/certifications/a%2Fb', buildCertificationDetail()],
    ['getCompany', 'a/b', '/companies/a%2Fb', buildCompanyAnalysis()],
    [
      'listCompanies',
      { q: 'lg' },
      '/companies?q=lg',
      { items: [buildCompany()], nextCursor: null },
    ],
    ['getStats', { period: '1m' }, '/stats?period=1m', buildStats()],
  ])('%s(%j) returns the reply of %s', async (methodName, input, expectedUrl, body) => {
    const { baseUrl } = await startServer((url) =>
      url === expectedUrl ? { body } : { status: 404 },
    );

    const reply = await createAxiosApiClient(baseUrl)[methodName](input);

    expect(reply).toEqual(body);
  });

  it("takes the server's time from the Date header", async () => {
    const headers = { Date: 'Mon, 01 Jan 2001 07:00:00 GMT' };
    const { baseUrl } = await startServer(() => ({ headers, body: buildHome() }));

    await createAxiosApiClient(baseUrl).getHome();

    expect(getServerTime().toISOString()).toMatch(/^2001-01-01T07/);
  });

  it('repeats the name of a list parameter', async () => {
    const { baseUrl, requests } = await startServer(() => ({ body: buildSearchPage() }));

    await createAxiosApiClient(baseUrl).searchCertifications({ country: ['CN', 'VN'] });

    expect(requests[0].url).toBe('/search?country=CN&country=VN');
  });

  it('counts several searches in one request', async () => {
    const { baseUrl, requests } = await startServer(() => ({ body: { counts: [] } }));
    const searches = [{ q: '충전기' }, { source: 'KC' }];

    await createAxiosApiClient(baseUrl).countSearches(searches);

    expect(requests.map(({ body }) => JSON.parse(body))).toEqual([{ searches }]);
  });

  it('sends no cookie or identifying header', async () => {
    const { baseUrl, requests } = await startServer(() => ({ body: buildHome() }));

    await createAxiosApiClient(baseUrl).getHome();

    const headerNames = Object.keys(requests[0].headers).sort();
    expect(headerNames).toEqual(['accept', 'accept-encoding', 'connection', 'host', 'user-agent']);
  });
});

describe('lookup by ids', () => {
  const ids = Array.from({ length: 250 }, (_, index) => `id-${index}`);
  const getRequestedIds = (url) => new URLSearchParams(url.split('?')[1]).getAll('id');
  const echoIds = (url) => ({
    body: { items: getRequestedIds(url).map((id) => buildCertification({ id })) },
  });

  it('sends at most 100 ids in a request', async () => {
    const { baseUrl, requests } = await startServer(echoIds);

    await createAxiosApiClient(baseUrl).getCertificationsByIds(ids);

    expect(Math.max(...requests.map(({ url }) => getRequestedIds(url).length))).toBe(100);
  });

  it('returns the items of every request', async () => {
    const { baseUrl } = await startServer(echoIds);

    const items = await createAxiosApiClient(baseUrl).getCertificationsByIds(ids);

    expect(items.map(({ id }) => id)).toEqual(ids);
  });

  it('fails as a whole when one request fails', async () => {
    const { baseUrl } = await startServer((url) =>
      url.includes('id-249') ? { status: 500 } : echoIds(url),
    );

    const lookup = createAxiosApiClient(baseUrl).getCertificationsByIds(ids);

    await expect(lookup).rejects.toMatchObject({ kind: 'server' });
  });

  it('sends no request for no ids', async () => {
    const { baseUrl, requests } = await startServer(echoIds);

    await createAxiosApiClient(baseUrl).getCompaniesByIds([]);

    expect(requests).toEqual([]);
  });
});

describe('errors', () => {
  it.each([404, 422, 500, 503])('maps status %i of a search to server', async (status) => {
    const { baseUrl } = await startServer(() => ({ status }));

    const request = createAxiosApiClient(baseUrl).searchCertifications({ q: 'HU07123-17001A' });

    await expect(request).rejects.toMatchObject({ kind: 'server' });
  });

  it.each(['getCertification', 'getCompany'])(
    'maps status 404 of %s to notFound',
    async (methodName) => {
      const { baseUrl } = await startServer(() => ({ status: 404 }));

      const request = createAxiosApiClient(baseUrl)[methodName]('unknown-id');

      await expect(request).rejects.toMatchObject({ kind: 'notFound' });
    },
  );

  it('maps a reply that fails validation to server', async () => {
    const { baseUrl } = await startServer(() => ({ body: buildHome({ date: 'today' }) }));

    await expect(createAxiosApiClient(baseUrl).getHome()).rejects.toMatchObject({ kind: 'server' });
  });

  it('maps an unanswered request to timeout', async () => {
    const { baseUrl } = await startServer(() => undefined);

    await expect(createAxiosApiClient(baseUrl, 50).getHome()).rejects.toMatchObject({
      kind: 'timeout',
    });
  });

  it("times out a request that also has the caller's signal", async () => {
    const { baseUrl } = await startServer(() => undefined);

    const request = createAxiosApiClient(baseUrl, 50).getHome(new AbortController().signal);

    await expect(request).rejects.toMatchObject({ kind: 'timeout' });
  });

  it("ends a request before its timeout when the caller's signal aborts", async () => {
    const controller = new AbortController();
    const { baseUrl } = await startServer(() => controller.abort());

    const request = createAxiosApiClient(baseUrl).getHome(controller.signal);

    await expect(request).rejects.not.toMatchObject({ kind: 'timeout' });
  });

  it('maps a dropped connection to offline', async () => {
    const { baseUrl } = await startServer(() => server.closeAllConnections());

    await expect(createAxiosApiClient(baseUrl).getHome()).rejects.toMatchObject({
      kind: 'offline',
    });
  });
});
