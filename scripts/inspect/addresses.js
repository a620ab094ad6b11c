import { AppError } from '../../src/i18n/AppError.js';
import { loadItem } from '../../src/jobs/content.js';
import { checkAllFeeds } from '../../src/jobs/feeds/checkFeeds.js';
import { findFeedOfPage } from '../../src/jobs/feeds/discoverFeed.js';
import { followSite } from '../../src/jobs/feeds/follow.js';
import { fetchText } from '../../src/jobs/fullText.js';
import { saveLink } from '../../src/jobs/library/save.js';
import { lookUpLink } from '../../src/jobs/lookUpLink.js';
import { latest } from '../../test/support/seed.js';
import { describeDocument } from './describe.js';
import { openThrowawayApp, withSpoken } from './throwawayApp.js';

async function describeItems(app, ids, isSpoken) {
  const items = [];
  for (const id of ids) {
    const item = await loadItem(app, id);
    items.push({ url: item.url, siteName: item.siteName, ...describeDocument(item) });
  }
  return isSpoken ? withSpoken(app, items, ids) : { items };
}

/** These do what the Add sheet does with an address. */
export const addressInspectors = {
  async link(address, { isSpoken }) {
    const app = await openThrowawayApp({ isOnline: true });
    const { url, page } = await lookUpLink(app, address);
    const id = await saveLink(app, url, page);
    if (!page?.url) await fetchText(app, id);
    return (await describeItems(app, [id], isSpoken)).items[0];
  },

  async follow(address, { isSpoken }) {
    const app = await openThrowawayApp({ isOnline: true });
    const { feed, page, url, login } = await lookUpLink(app, address);
    if (page && !page.url) throw new AppError('unreachable');
    const found = feed ?? (await findFeedOfPage(app, { ...page, access: { url, login } }));
    if (!found) throw new AppError('notAFeed');
    const { title, feedUrl } = await followSite(app, found);
    await checkAllFeeds(app);
    for (const { id } of await latest(app)) await fetchText(app, id);
    const ids = (await latest(app)).map(({ id }) => id);
    return { title, url: feedUrl, ...(await describeItems(app, ids, isSpoken)) };
  },
};
