import { rssFeed } from '../../dev/demo/markup.js';
import { MEGABYTE, REQUEST_TIMEOUT } from '../../src/config/limits.js';
import { findSite } from '../../src/database/sites.js';
import { checkAllFeeds } from '../../src/jobs/feeds/checkFeeds.js';
import { followSite } from '../../src/jobs/feeds/follow.js';
import { hoursAgo, prose } from '../support/content.js';
import { startServer } from '../support/loopback.js';
import { latest, numbered, titlesOf } from '../support/seed.js';
import { openTestApp, settle } from '../support/testApp.js';

const feedOf = (title) =>
  rssFeed({
    title,
    homeUrl: '/',
    entries: [{ title, url: `/${title}`, publishedAt: hoursAgo(1), text: prose(320) }],
  });

let app, server, routes;
beforeEach(async () => {
  routes = {};
  server = await startServer((request, response) => routes[request.url](response, request));
  app = await openTestApp({ fetch });
});
afterEach(() => server.close());

function follow(path, answer) {
  routes[path] = answer;
  return followSite(app, { feedUrl: server.url(path) });
}

async function until(isTrue) {
  while (!(await isTrue())) await settle();
}

const FAULTS = {
  stalls: () => {},
  drips(response) {
    const timer = setInterval(() => response.write(' '), 5);
    response.on('close', () => clearInterval(timer));
  },
  'drops the connection': (response) =>
    response.write(feedOf('Lost').slice(0, 500), () => response.destroy()),
  'ends the body early': (response) => response.end(feedOf('Lost').slice(0, -20)),
  'redirects in a loop': (response) => response.writeHead(302, { location: '/bad' }).end(),
  'answers 429': (response) => response.writeHead(429).end(),
  'answers 500': (response) => response.writeHead(500).end(feedOf('Lost')),
  'sends too much': (response) => response.end(feedOf('Lost') + ' '.repeat(21 * MEGABYTE)),
  'is a Wi-Fi sign-in page': (response) => response.writeHead(302, { location: '/portal' }).end(),
};

test.each(Object.keys(FAULTS))(
  'a server that %s costs no post and delays no other feed',
  async (fault) => {
    routes['/portal'] = (response) =>
      response.setHeader('etag', '"portal"').end('<html><body>Sign in</body></html>');
    const site = await follow('/bad', (response) =>
      response.setHeader('etag', '"good"').end(feedOf('Kept')),
    );
    await checkAllFeeds(app);

    routes['/bad'] = (response) => FAULTS[fault](response.setHeader('etag', '"bad"'));
    await follow('/other', (response) => response.end(feedOf('Other')));
    const refresh = checkAllFeeds(app);
    await until(async () => (await latest(app)).length === 2);
    if (fault === 'stalls' || fault === 'drips') app.clock.advance(REQUEST_TIMEOUT);
    await refresh;

    expect(titlesOf(await latest(app)).sort()).toEqual(['Kept', 'Other']);
    expect(await findSite(app.db, site.id)).toMatchObject({
      failCount: 1,
      etag: '"good"',
      feedUrl: server.url('/bad'),
    });
  },
);

test('sends its validators and no cookies, and takes 304 as a success', async () => {
  const lastModified = new Date(hoursAgo(1)).toUTCString();
  let sent;
  const site = await follow('/feed', (response, { headers }) => {
    sent = headers;
    if (headers['if-none-match']) return response.writeHead(304).end();
    response
      .writeHead(200, { etag: '"v1"', 'last-modified': lastModified, 'set-cookie': 'id=1' })
      .end(feedOf('Tides'));
  });
  await checkAllFeeds(app);
  app.clock.advance(1000);
  await checkAllFeeds(app);
  expect(sent).toMatchObject({ 'if-none-match': '"v1"', 'if-modified-since': lastModified });
  expect(sent.cookie).toBeUndefined();
  expect(await findSite(app.db, site.id)).toMatchObject({
    lastSuccessAt: app.clock.now(),
    etag: '"v1"',
  });
});

test('checks six feeds at once, and a second refresh joins the first', async () => {
  const held = [];
  let answered = 0;
  for (const path of numbered('/', 12)) await follow(path, (response) => held.push(response));
  const refreshes = Promise.all([checkAllFeeds(app), checkAllFeeds(app)]);
  while (answered < 12) {
    await until(() => held.length >= Math.min(6, 12 - answered));
    expect(held.length).toBeLessThanOrEqual(6);
    held.shift().end(feedOf(`Post${(answered += 1)}`));
  }
  await refreshes;
  expect(await latest(app)).toHaveLength(12);
});

test('decodes by the charset in the header', async () => {
  const body = Buffer.from(feedOf('Café').replace(' encoding="UTF-8"', ''), 'latin1');
  await follow('/feed', (response) =>
    response.setHeader('content-type', 'text/xml; charset=ISO-8859-1').end(body),
  );
  await checkAllFeeds(app);
  expect(titlesOf(await latest(app))).toEqual(['Café']);
});

test.each([
  ['with its length', (response, body) => response.end(body)],
  ['in chunks', (response, body) => response.write(body, () => response.end())],
])('a body of several megabytes that is sent %s arrives exactly', async (_, send) => {
  const body = prose(600_000);
  routes['/large'] = (response) => send(response, body);
  const options = { maxBytes: () => 5 * MEGABYTE, openingBytes: 100, timeLimit: REQUEST_TIMEOUT };
  const { text, isCutShort } = await app.http.get(server.url('/large'), options);
  expect([text() === body, isCutShort]).toEqual([true, false]);
});
