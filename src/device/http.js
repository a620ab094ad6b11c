import { MEGABYTE, REQUEST_TIMEOUT } from '../config/limits.js';
import { AppError } from '../i18n/AppError.js';
import { mayFollowLink, resolveAddress } from '../text/addresses.js';
import { joinBytes, refuseIfLarger } from '../text/bytes.js';
import { decodeText } from '../text/decoding.js';

/**
 * Http
 * `get(url, { headers, maxBytes, isPatient })` resolves, for any status, to `{ ok, status, url,
 * contentType, etag, lastModified, retryAfter, bytes, text() }`. `maxBytes(contentType)` gives the
 * size cap. With `isPatient`, each megabyte restarts the deadline, so that a large PDF can arrive.
 * It rejects with the AppError `unreachable` or `tooLarge`.
 */
export function createHttp({ fetch, clock }) {
  async function get(url, options) {
    const controller = new AbortController();
    let cancelDeadline, restartDeadline;
    // An aborted request may never settle on a phone, so the deadline rejects by itself.
    const deadline = new Promise((_, reject) => {
      restartDeadline = () => {
        cancelDeadline?.();
        cancelDeadline = clock.after(REQUEST_TIMEOUT, () => reject(new AppError('unreachable')));
      };
    });
    const onMegabyte = () => options.isPatient && restartDeadline();
    restartDeadline();
    try {
      const response = await Promise.race([
        request(url, { ...options, onMegabyte }, controller.signal),
        deadline,
      ]);
      // An error page's body is never read, and iOS would go on downloading it.
      if (response.status >= 400) controller.abort();
      return response;
    } catch (cause) {
      controller.abort();
      throw cause instanceof AppError ? cause : new AppError('unreachable', {}, { cause });
    } finally {
      cancelDeadline();
    }
  }

  async function request(url, { headers, maxBytes, onMegabyte }, signal) {
    if (!resolveAddress(url)) throw new AppError('unreachable');
    const response = await fetch(url, {
      // iOS would otherwise answer from its own cache.
      headers: { 'Cache-Control': 'no-cache', ...headers },
      credentials: 'omit',
      signal,
    });
    const finalUrl = response.url || url;
    if (finalUrl !== url && !mayFollowLink(finalUrl, url)) throw new AppError('unreachable');

    const { ok, status } = response;
    const contentType = response.headers.get('content-type') ?? '';
    const bytes =
      ok && response.body
        ? await readBody(response, maxBytes(contentType), onMegabyte)
        : new Uint8Array();
    return {
      ok,
      status,
      url: finalUrl,
      contentType,
      etag: response.headers.get('etag'),
      lastModified: response.headers.get('last-modified'),
      retryAfter: response.headers.get('retry-after'),
      bytes,
      text: () => decodeText(bytes, contentType),
    };
  }

  return { get };
}

async function readBody({ body, headers }, maxBytes, onMegabyte) {
  const promised = headers.has('content-encoding') ? 0 : Number(headers.get('content-length'));
  refuseIfLarger(promised, maxBytes);

  const reader = body.getReader();
  const chunks = [];
  let size = 0;
  for (let part = await reader.read(); !part.done; part = await reader.read()) {
    chunks.push(part.value);
    size += part.value.length;
    refuseIfLarger(size, maxBytes);
    if (size % MEGABYTE < part.value.length) onMegabyte();
  }
  // Android can report a dropped download as a finished one.
  if (size < promised) throw new AppError('unreachable');
  return joinBytes(chunks);
}
