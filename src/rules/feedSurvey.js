import { addressKey, isMediaAddress } from '../text/addresses.js';
import { forEachInSteps } from '../text/steps.js';

const FEWEST_EPISODES = 3;

const siteOf = (url) => addressKey(url).split(/[/?#]/, 1)[0];
const isWithin = (site, other) => `.${site}`.endsWith(`.${other}`);

const addOne = (counts, key) => counts.set(key, (counts.get(key) ?? 0) + 1);

/** What can be told of one entry only by looking at all of a feed's. */
export function* surveyFeed({ feedUrl, homeUrl }, entries) {
  const urls = entries.map(({ url }) => url).filter(Boolean);
  const [linkCounts, siteCounts] = [new Map(), new Map()];
  yield* forEachInSteps(urls, (url) => {
    addOne(linkCounts, addressKey(url));
    addOne(siteCounts, siteOf(url));
  });
  const mostLinked = [...siteCounts].filter(([, count]) => count > Math.max(1, urls.length / 2));
  const ownSites = [siteOf(feedUrl), siteOf(homeUrl), ...mostLinked.map(([site]) => site)];
  const isAllRecordings =
    entries.length >= FEWEST_EPISODES && entries.every(({ hasMedia }) => hasMedia);

  return {
    isShared: (url) => linkCounts.get(addressKey(url)) > 1,
    isOffSite: (url) =>
      !ownSites.some((own) => isWithin(siteOf(url), own) || isWithin(own, siteOf(url))),
    /** Whether an entry is a recording, and not an article that comes with one. */
    isRecording: ({ hasMedia, isEpisode }, url) =>
      url ? isMediaAddress(url) || (hasMedia && (isEpisode || isAllRecordings)) : hasMedia,
  };
}
