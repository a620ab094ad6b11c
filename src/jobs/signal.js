import { SECOND } from '../config/time.js';
import { listNewestAddresses } from '../database/saves.js';
import { listLastAnsweredFeeds } from '../database/sites.js';
import { AppError } from '../i18n/AppError.js';
import { hostOf } from '../text/addresses.js';

const TEST_TIME_LIMIT = 5 * SECOND;
const RETEST_AFTER = 10 * SECOND;

/**
 * A phone can say that it is online while nothing answers. This returns `{ http, signal }`: the
 * http service, with its answers counted, and
 * - `signal.isLost()`, true from when nothing answered until something does;
 * - `signal.onChange(listener)`, which is passed the new `isLost`;
 * - `signal.retest()`, which looks for a lost signal again;
 * - `signal.get(url, options)`, which is `http.get`, but rejects with `offline` in place of
 *   `unreachable` when the fault is the connection's and not the site's.
 */
export function watchSignal({ http, network, db, clock, log, once }) {
  const listeners = new Set();
  let answers = 0;
  let lostAt = null;

  function setLost(isLost) {
    const hasChanged = isLost !== (lostAt !== null);
    lostAt = isLost ? clock.now() : null;
    if (hasChanged) listeners.forEach((listener) => listener(isLost));
  }

  function countedGet(url, options) {
    function onAnswer(finalUrl) {
      // Wi-Fi that wants a sign-in answers every plain http request from a host of its own.
      if (url.startsWith('http:') && hostOf(finalUrl) !== hostOf(url)) return;
      answers += 1;
      setLost(false);
    }
    return http.get(url, { ...options, onAnswer });
  }

  // Asks a few other addresses that the listener follows or saved, and reads none of their answers.
  async function testOthers(failedUrl) {
    const known = [...(await listLastAnsweredFeeds(db)), ...(await listNewestAddresses(db))];
    const others = known.filter((url) => url !== failedUrl);
    const before = answers;
    const tests = others.map((url) => countedGet(url, { timeLimit: TEST_TIME_LIMIT }));
    await Promise.allSettled([Promise.any(tests)]);
    setLost(others.length > 0 && answers === before);
  }

  async function get(url, options) {
    const before = answers;
    try {
      return await countedGet(url, options);
    } catch (error) {
      if (error.code !== 'unreachable' || options.signal?.aborted) throw error;
      if (!(await network.isOnline())) throw offline(error);
      const isKnown = answers > before || (lostAt !== null && clock.now() - lostAt < RETEST_AFTER);
      if (!isKnown) await once('test signal', () => testOthers(url));
      throw lostAt === null ? error : offline(error);
    }
  }

  return {
    http: { get: countedGet },
    signal: {
      get,
      retest: () =>
        lostAt !== null && once('test signal', testOthers).catch(log.caught('testing the signal')),
      isLost: () => lostAt !== null,
      onChange: (listener) => listeners.add(listener),
    },
  };
}

const offline = (cause) => new AppError('offline', {}, { cause });

export const isConnected = async ({ network, signal }) => !signal.isLost() && network.isOnline();
