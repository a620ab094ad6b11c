import { Readable } from 'node:stream';
import { pipeline } from 'node:stream/promises';

const LOOPBACK = /^(?:::1|(?:::ffff:)?127\.\d+\.\d+\.\d+)$/;
const OWN_HOST = /^(?:localhost|127\.0\.0\.1|\[::1\])(?::\d+)?$/;
const PASSED_BACK = ['content-type', 'etag', 'last-modified', 'retry-after', 'refresh', 'date'];

/** Middleware that fetches a site for the dev page, which CORS stops from doing so itself. */
export function withRelay(next) {
  return (request, response, ...rest) => {
    const { pathname, searchParams } = new URL(request.url, 'http://localhost');
    if (pathname !== '/relay') return next(request, response, ...rest);
    if (!isOwnPage(request)) return response.writeHead(403).end();
    relay(searchParams, response).catch(() => {
      if (response.headersSent) response.destroy();
      else response.writeHead(204, { 'cache-control': 'no-store' }).end();
    });
  };
}

// The Host check stops a hostile domain that resolves to this machine from counting as our origin.
function isOwnPage({ socket, headers }) {
  return (
    LOOPBACK.test(socket.remoteAddress) &&
    OWN_HOST.test(headers.host) &&
    headers['sec-fetch-site'] === 'same-origin' &&
    'x-earleaf-relay' in headers
  );
}

// The site's status travels in a header, so that the browser neither acts on it nor logs it.
async function relay(parameters, response) {
  const url = parameters.get('url');
  if (!/^https?:\/\//i.test(url)) throw new Error('Only http and https are relayed.');
  const controller = new AbortController();
  response.on('close', () => controller.abort());
  const headers = JSON.parse(parameters.get('headers') ?? '{}');
  const answer = await fetch(url, { headers, signal: controller.signal });
  const kept = [...answer.headers].filter(([name]) => PASSED_BACK.includes(name));
  const envelope = { status: answer.status, url: answer.url, headers: kept };
  response.writeHead(200, {
    'content-type': 'application/octet-stream',
    'cache-control': 'no-store',
    'x-earleaf-relay': encodeURIComponent(JSON.stringify(envelope)),
  });
  await pipeline(answer.body ? Readable.fromWeb(answer.body) : [], response);
}
