import { fileURLToPath } from 'node:url';
import sirv from 'sirv';
import { withRelay } from './relay.js';

const folder = fileURLToPath(new URL('../build', import.meta.url));

/** A request handler for the build that `npm run export:dev` makes, with its relay. */
export const exportedBuild = withRelay(sirv(folder, { dev: true }));
