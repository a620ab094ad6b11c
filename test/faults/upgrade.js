// Opens a database, upgrading it if it is old: node upgrade.js DATABASE [KILL_AT]
import { createNodeSqlite } from '../support/nodeSqlite.js';
import { openTestApp } from '../support/testApp.js';
import { runUntilKilled } from './killSwitch.js';

const [path, killAt] = process.argv.slice(2);
await runUntilKilled({ upgrade: () => openTestApp({ sqlite: createNodeSqlite(path) }) }, killAt);
