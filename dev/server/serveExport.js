// Serves the exported dev build with its relay: node dev/server/serveExport.js PORT
import { createServer } from 'node:http';
import { fileURLToPath } from 'node:url';
import sirv from 'sirv';
import { withRelay } from './relay.js';

const exported = fileURLToPath(new URL('../build', import.meta.url));

createServer(withRelay(sirv(exported, { dev: true }))).listen(Number(process.argv[2]), '127.0.0.1');
