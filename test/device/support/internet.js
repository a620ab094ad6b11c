// The demo sites, and no other. index.js takes `fetch` as it loads.
import { withDemoSites } from '../../../dev/demo/demoFetch.js';
import { pictureFile } from '../../support/pictures.js';

export const requested = [];

const answer = withDemoSites(async () => new Response('', { status: 404 }), {
  now: () => Date.now(),
});

globalThis.fetch = async (url, options) => {
  requested.push(url);
  return url.endsWith('.png') ? new Response(pictureFile()) : answer(url, options);
};
