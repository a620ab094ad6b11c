import { request } from 'node:http';
import { text } from 'node:stream/consumers';
import { withRelay } from '../../dev/server/relay.js';
import { startServer } from '../support/loopback.js';

const OWN_PAGE = { 'sec-fetch-site': 'same-origin', 'x-earleaf-relay': '1' };
let relay, site, visits;

beforeEach(async () => {
  visits = [];
  relay = await startServer(withRelay(() => {}));
  site = await startServer(({ headers }, response) => {
    visits.push(headers);
    response.writeHead(200, { 'set-cookie': 'id=1' }).end('Hello');
  });
});
afterEach(() => Promise.all([relay.close(), site.close()]));

const ask = (headers) =>
  new Promise((resolve) =>
    request(relay.url(`/relay?url=${site.url('/')}`), { headers }, resolve).end(),
  );

test('relays for its own page, with no cookies in either direction', async () => {
  const response = await ask({ ...OWN_PAGE, cookie: 'secret=1' });
  expect(await text(response)).toBe('Hello');
  expect(response.headers['set-cookie']).toBeUndefined();
  expect(visits[0].cookie).toBeUndefined();
});

test.each([
  ['another site’s page', { ...OWN_PAGE, 'sec-fetch-site': 'cross-site' }],
  ['another port’s page', { ...OWN_PAGE, 'sec-fetch-site': 'same-site' }],
  ['a domain pointed at this machine', { ...OWN_PAGE, host: 'other.example' }],
  ['a plain link', { 'sec-fetch-site': 'same-origin' }],
])('refuses %s', async (_, headers) => {
  expect((await ask(headers)).statusCode).toBe(403);
  expect(visits).toEqual([]);
});
