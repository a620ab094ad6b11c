import { createApi, fakeBaseQuery } from '@reduxjs/toolkit/query/react';
import { listArticles } from '../database/articles.js';
import { readEntitlement } from '../database/entitlement.js';
import { listFolders } from '../database/folders.js';
import { listPosts } from '../database/posts.js';
import { findSite, hasSites, listSites } from '../database/sites.js';
import { explain } from '../i18n/AppError.js';
import { findFeedOfPage } from '../jobs/feeds/discoverFeed.js';
import { findSuggestions } from '../jobs/feeds/suggestions.js';
import { loadItem } from '../jobs/fullText.js';
import { lookUpLink } from '../jobs/lookUpLink.js';
import { explainNoPicks, listPicks } from '../jobs/picks.js';
import { listNewPosts } from '../jobs/queues.js';
import { listVoices } from '../player/voices.js';

// Most tags are tables: a query runs again when one that it names is written to.
// `progress` stands for positions, which change too often to follow while speech runs.
export const TAGS = [
  'sites',
  'posts',
  'articles',
  'folders',
  'dailyPicks',
  'entitlement',
  'progress',
  'voices',
];

const reading =
  (read) =>
  async (argument, { extra }) => {
    try {
      return { data: await read(extra.app, argument) };
    } catch (error) {
      return { error: explain(error) };
    }
  };

export const queries = createApi({
  reducerPath: 'queries',
  baseQuery: fakeBaseQuery(),
  tagTypes: TAGS,
  // The database is the record, so nothing is kept once it leaves the screen.
  keepUnusedDataFor: 0,
  endpoints(build) {
    const query = (providesTags, read) => build.query({ providesTags, queryFn: reading(read) });
    const pages = (providesTags, list) =>
      build.infiniteQuery({
        providesTags,
        infiniteQueryOptions: { initialPageParam: null, getNextPageParam: (page) => page.next },
        queryFn: reading(({ db, clock }, { queryArg, pageParam }) =>
          list(db, { ...queryArg, after: pageParam, now: clock.now() }),
        ),
      });

    return {
      picks: query(['dailyPicks', 'articles', 'progress'], listPicks),
      newPosts: query(['dailyPicks', 'articles', 'posts', 'sites', 'progress'], listNewPosts),
      posts: pages(['posts', 'articles', 'sites', 'progress'], listPosts),
      articles: pages(['articles', 'folders', 'progress'], listArticles),
      item: query(['articles', 'posts'], loadItem),
      whyNoPicks: query(['articles', 'dailyPicks'], explainNoPicks),
      folders: query(['folders'], ({ db }) => listFolders(db)),
      hasSites: query(['sites'], ({ db }) => hasSites(db)),
      sites: query(['sites'], ({ db }) => listSites(db)),
      site: query(['sites'], ({ db }, id) => findSite(db, id)),
      entitlement: query(['entitlement'], ({ db }) => readEntitlement(db)),
      voices: query(['voices'], listVoices),
      link: query([], lookUpLink),
      feedOfPage: query([], findFeedOfPage),
      suggestions: query([], findSuggestions),
      plans: query([], ({ billing }) => billing.getPlans()),
    };
  },
});

export const {
  usePicksQuery,
  useNewPostsQuery,
  usePostsInfiniteQuery,
  useArticlesInfiniteQuery,
  useItemQuery,
  useWhyNoPicksQuery,
  useFoldersQuery,
  useHasSitesQuery,
  useSitesQuery,
  useSiteQuery,
  useEntitlementQuery,
  useVoicesQuery,
  useLinkQuery,
  useFeedOfPageQuery,
  useSuggestionsQuery,
  usePlansQuery,
} = queries;
