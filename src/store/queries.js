import { listFailedDownloads, measureDownloads } from '../database/downloads.js';
import { readEntitlement } from '../database/entitlement.js';
import { listFolders } from '../database/folders.js';
import { findItem, findItems } from '../database/items.js';
import { listPosts } from '../database/listings.js';
import { listMutedWords } from '../database/mutedWords.js';
import { findPassages, listPassages } from '../database/passages.js';
import { listSaves, listStartedBooks } from '../database/saves.js';
import { findSite, listSites } from '../database/sites.js';
import { previewMuting } from '../jobs/feeds/muting.js';
import { searchTexts } from '../jobs/library/searchTexts.js';
import { explainNoPicks, listPicks } from '../jobs/picks.js';
import { findItemAfter, listNewPosts } from '../jobs/queues.js';
import { createQueryApi, reading } from './queryApi.js';

// Most tags are tables: a query runs again when one that it names is written to.
export const TAGS = [
  'sites',
  'listings',
  'items',
  'places',
  'folders',
  'dailyPicks',
  'entitlement',
  'passages',
  'downloads',
  'mutedWords',
];
const ITEM_TAGS = ['items', 'listings', 'places'];

export const queries = createQueryApi({
  reducerPath: 'queries',
  tagTypes: TAGS,
  endpoints(build) {
    const query = (providesTags, read) => build.query({ providesTags, queryFn: reading(read) });
    const pages = (providesTags, list) =>
      build.infiniteQuery({
        providesTags,
        infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.next },
        queryFn: reading((app, { queryArg, pageParam }) =>
          list(app, { ...queryArg, after: pageParam, now: app.clock.now() }),
        ),
      });

    return {
      picks: query([...ITEM_TAGS, 'dailyPicks'], listPicks),
      newPosts: query([...ITEM_TAGS, 'dailyPicks', 'sites'], listNewPosts),
      posts: pages(ITEM_TAGS, ({ db }, view) => listPosts(db, view)),
      saves: pages(ITEM_TAGS, ({ db }, view) => listSaves(db, view)),
      item: query(ITEM_TAGS, ({ db }, id) => findItem(db, id)),
      items: query(ITEM_TAGS, ({ db }, ids) => findItems(db, ids)),
      // Asked for by `{ id, revision }`, so that a long text is read again only when it changes.
      content: query([], async (app, { id }) => (await app.openItem(id))?.content ?? null),
      itemAfter: query([], findItemAfter),
      textMatches: pages(['items'], searchTexts),
      startedBooks: query(ITEM_TAGS, ({ db, clock }) => listStartedBooks(db, clock.now())),
      passages: query(['passages', 'items'], ({ db }) => listPassages(db)),
      passagesOf: query(['passages'], ({ db }, id) => findPassages(db, [id])),
      downloads: query(['downloads'], ({ db }) => measureDownloads(db)),
      failedDownloads: query(['downloads'], ({ db }) => listFailedDownloads(db)),
      mutedWords: query(['mutedWords'], ({ db }) => listMutedWords(db)),
      mutingPreview: query(['listings'], previewMuting),
      whyNoPicks: query(['items', 'dailyPicks'], explainNoPicks),
      folders: query(['folders'], ({ db }) => listFolders(db)),
      sites: query(['sites'], ({ db }) => listSites(db)),
      site: query(['sites'], ({ db }, id) => findSite(db, id)),
      entitlement: query(['entitlement'], ({ db }) => readEntitlement(db)),
    };
  },
});

export const {
  usePicksQuery,
  useNewPostsQuery,
  usePostsInfiniteQuery,
  useSavesInfiniteQuery,
  useItemQuery,
  useItemsQuery,
  useContentQuery,
  useItemAfterQuery,
  useTextMatchesInfiniteQuery,
  useStartedBooksQuery,
  usePassagesQuery,
  usePassagesOfQuery,
  useDownloadsQuery,
  useFailedDownloadsQuery,
  useMutedWordsQuery,
  useMutingPreviewQuery,
  useWhyNoPicksQuery,
  useFoldersQuery,
  useSitesQuery,
  useSiteQuery,
  useEntitlementQuery,
} = queries;
