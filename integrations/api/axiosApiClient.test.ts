import { once } from 'node:events';
import { createServer } from 'node:http';
import { text } from 'node:stream/consumers';

import { buildCertification, buildCertificationDetail } from '@/test/builders/certification';
import { buildCompany, buildCompanyAnalysis } from '@/test/builders/company';
import { buildHome } from '@/test/builders/home';
import { buildSearchCount, buildSearchPage } from '@/test/builders/search';
import { buildStats } from '@/test/builders/stats';

import { createAxiosApiClient } from './axiosApiClient';

let server;

/** Starts a loopback server. `createReply` returns `{ status, body }`, or nothing to stall. */
async function startServer(createReply) {
  const requests = [];
  server = createServer(async (request, response) => {
    requests.push({ url: request.url, headers: request.headers, body: await text(request) });
    const reply = createReply(request.url);
    if (reply) response.writeHead(reply.status ?? 200).end(JSON.stringify(reply.body));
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
  it.each([
    [404, 'notFound'],
    [422, 'server'],
    [500, 'server'],
    [503, 'server'],
  ])('maps status %i to %s', async (status, kind) => {
    const { baseUrl } = await startServer(() => ({ status }));

    await expect(createAxiosApiClient(baseUrl).getHome()).rejects.toMatchObject({ kind });
  });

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

  it('maps a dropped connection to offline', async () => {
    const { baseUrl } = await startServer(() => server.closeAllConnections());

    await expect(createAxiosApiClient(baseUrl).getHome()).rejects.toMatchObject({
      kind: 'offline',
    });
  });
});
