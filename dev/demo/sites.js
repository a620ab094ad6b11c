import * as prose from './prose.js';

export const PAYWALLED_HOST = 'evening-ledger.example';

export const demoSites = [
  {
    host: 'harbour-notes.example',
    title: 'Harbour Notes',
    author: 'Morwenna Pike',
    format: 'rss',
    posts: [
      {
        slug: 'pilot',
        title: 'Ten Minutes on a Rope Ladder',
        daysAgo: 0,
        hour: 7.25,
        text: prose.pilot,
      },
      { slug: 'mud', title: 'In Defence of Mud', daysAgo: 1, hour: 17.5, text: prose.mud },
    ],
  },
  {
    host: 'slow-kitchen.example',
    title: 'The Slow Kitchen',
    author: 'Idris Calloway',
    format: 'atom',
    posts: [
      {
        slug: 'onions',
        title: 'Onions Take Forty Minutes',
        daysAgo: 0,
        hour: 6,
        text: prose.onions,
      },
      {
        slug: 'stale-bread',
        title: 'The Second Life of a Loaf',
        daysAgo: 3,
        hour: 12.75,
        text: prose.bread,
      },
    ],
  },
  {
    host: 'plot-nineteen.example',
    title: 'Plot Nineteen',
    author: 'Joan Abara',
    format: 'rss',
    posts: [
      {
        slug: 'winter',
        title: 'Putting the Garden to Bed',
        daysAgo: 75,
        hour: 16,
        text: prose.garden,
      },
    ],
  },
];

export const demoFeeds = demoSites.map(({ host, title }) => ({
  title,
  feedUrl: `https://${host}/feed.xml`,
}));

export const demoLinks = [
  { label: 'A feed with full text', url: 'https://harbour-notes.example/feed.xml' },
  { label: 'A site whose feed has summaries', url: 'https://slow-kitchen.example/' },
  { label: 'An article, on a site gone quiet', url: 'https://plot-nineteen.example/winter' },
  { label: 'A page behind a paywall', url: `https://${PAYWALLED_HOST}/markets` },
];
