import { findFeedOfPage } from '../jobs/feeds/discoverFeed.js';
import { findSuggestions } from '../jobs/feeds/suggestions.js';
import { lookUpLink } from '../jobs/lookUpLink.js';
import { listVoices } from '../player/voices.js';
import { createQueryApi, reading } from './queryApi.js';
import { shellChanged } from './shell.js';

/** Queries that wait on the network or the system. Among the others, they would hold up every redraw. */
export const lookups = createQueryApi({
  reducerPath: 'lookups',
  tagTypes: ['voices', 'plans'],
  endpoints(build) {
    const query = (read, providesTags) => build.query({ providesTags, queryFn: reading(read) });
    return {
      voices: query(listVoices, ['voices']),
      plans: query(({ billing }) => billing.getPlans(), ['plans']),
      link: query(lookUpLink),
      feedOfPage: query(findFeedOfPage),
      suggestions: query((app, _, dispatch) =>
        findSuggestions(app, (suggested) => dispatch(shellChanged({ suggested }))),
      ),
    };
  },
});

export const {
  useVoicesQuery,
  usePlansQuery,
  useLinkQuery,
  useFeedOfPageQuery,
  useSuggestionsQuery,
} = lookups;
