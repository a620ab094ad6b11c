// The demo sites, and no other. index.js takes `fetch` as it loads.
import { withDemoSites } from '../../../dev/demo/demoFetch.js';

export const requested = [];

const answer = withDemoSites(async () => new Response('', { status: 404 }), {
  now: () => Date.now(),
});

globalThis.fetch = (url, options) => {
  requested.push(url);
  return answer(url, options);
};
