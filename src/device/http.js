import { REQUEST_TIMEOUT } from '../config/limits.js';
import { AppError } from '../i18n/AppError.js';
import { mayFollowLink, resolveAddress } from '../text/addresses.js';
import { GrowingBytes, refuseIfLarger } from '../text/bytes.js';
import { decodeText } from '../text/decoding.js';

const USER_AGENT = 'Mozilla/5.0 (compatible; Earleaf)';

/**
 * Http
 * `get(url, options)` resolves, for any status, to `{ ok, status, url, contentType, etag,
 * lastModified, retryAfter, refresh, date, bytes, text(), isCutShort }`. It rejects with the AppError
 * `unreachable` or `tooLarge`. It gives up after 15 seconds without progress. The options are
 * - `headers`, an abort `signal`, and `timeLimit` for the whole request;
 * - `maxBytes(contentType, opening)`, which is shown the body's first `openingBytes` and gives its
 *   size cap, or throws an AppError to refuse it. Without this, no body is read;
 * - `onAnswer(finalUrl)`, which is called when the headers arrive.
 */
export function createHttp({ fetch, clock }) {
  async function get(url, options) {
    const watch = watchProgress(clock, options);
    try {
      return await request(url, options, watch);
    } catch (cause) {
      throw cause instanceof AppError ? cause : new AppError('unreachable', {}, { cause });
    } finally {
      watch.end();
    }
  }

  async function request(url, options, watch) {
    if (!resolveAddress(url)) throw new Error('Only http and https addresses are fetched.');
    const response = await watch.next(
      fetch(url, {
        // iOS would otherwise answer from its own cache.
        headers: { 'Cache-Control': 'no-cache', 'User-Agent': USER_AGENT, ...options.headers },
        credentials: 'omit',
        signal: watch.signal,
      }),
    );
    // A fragment is never sent, and so never comes back.
    const finalUrl = response.url && response.url !== url.split('#')[0] ? response.url : url;
    options.onAnswer?.(finalUrl);
    if (finalUrl !== url && !mayFollowLink(finalUrl, url))
      throw new Error('It redirects to a private address.');

    const { ok, status, headers } = response;
    const contentType = headers.get('content-type') ?? '';
    const hasBody = ok && response.body && options.maxBytes;
    const { bytes, isCutShort } = hasBody
      ? await readBody(response, contentType, options, watch)
      : NO_BODY;
    return {
      ...{ ok, status, contentType, bytes, isCutShort },
      url: finalUrl,
      etag: headers.get('etag'),
      lastModified: headers.get('last-modified'),
      retryAfter: headers.get('retry-after'),
      refresh: headers.get('refresh'),
      date: headers.get('date'),
      text: () => decodeText(bytes, contentType),
    };
  }

  return { get };
}

const NO_BODY = { bytes: new Uint8Array(), isCutShort: false };

// An aborted request may never settle on a phone, so each step that waits can fail by itself.
function watchProgress(clock, { timeLimit, signal }) {
  const controller = new AbortController();
  const endsAt = clock.now() + timeLimit;
  let cancelWait;

  const next = (step) =>
    new Promise((resolve, reject) => {
      const giveUp = () => reject(new Error('The request was too slow.'));
      cancelWait?.();
      const cancelTimer = clock.after(Math.min(REQUEST_TIMEOUT, endsAt - clock.now()), giveUp);
      signal?.addEventListener('abort', giveUp);
      cancelWait = () => {
        cancelTimer();
        signal?.removeEventListener('abort', giveUp);
      };
      if (signal?.aborted) giveUp();
      step.then(resolve, reject);
    });

  function end() {
    cancelWait?.();
    // iOS would go on downloading a body that is no longer read.
    controller.abort();
  }

  return { next, end, signal: controller.signal };
}

async function readBody({ body, headers }, contentType, { maxBytes, openingBytes = 0 }, watch) {
  const promised = headers.has('content-encoding') ? 0 : Number(headers.get('content-length'));
  const reader = body.getReader();
  const received = new GrowingBytes();
  let cap = Infinity;
  let failure = null;
  let isDone = false;

  async function readUpTo(wanted) {
    while (!isDone && received.length < wanted) {
      const { value } = await watch.next(reader.read()).catch((error) => (failure = error));
      isDone = !value;
      if (isDone) return;
      refuseIfLarger(received.length + value.length, cap);
      received.write(value);
    }
  }

  await readUpTo(openingBytes);
  cap = maxBytes(contentType, received.written());
  refuseIfLarger(Math.max(promised, received.length), cap);
  received.most = promised || cap;
  await readUpTo(Infinity);
  const bytes = received.written();
  if (failure && bytes.length === 0) throw failure;
  // Android can report a dropped download as a finished one.
  return { bytes, isCutShort: failure !== null || bytes.length < promised };
}
