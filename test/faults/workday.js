// Refreshes, imports, restores and listens on a real file: node workday.js DATABASE [KILL_AT]
import { writePlan } from '../../src/database/entitlement.js';
import { checkAllFeeds } from '../../src/jobs/feeds/checkFeeds.js';
import { followSite } from '../../src/jobs/feeds/follow.js';
import { shareBackup } from '../../src/jobs/transfer/backUp.js';
import { prose } from '../support/content.js';
import { createHandSpeech } from '../support/handSpeech.js';
import { createNodeSqlite } from '../support/nodeSqlite.js';
import { numbered, saveArticles, titled } from '../support/seed.js';
import { openTestApp, settle } from '../support/testApp.js';
import { startPlayer } from '../support/testPlayer.js';
import { importText, pocketExport, sharedText } from '../support/transfer.js';
import { runUntilKilled } from './killSwitch.js';

const [path, killAt] = process.argv.slice(2);

const app = await openTestApp({ sqlite: createNodeSqlite(path), speech: createHandSpeech() });
await writePlan(app.db, { source: 'lifetime' });
await saveArticles(app, ['book'], { text: prose(1000) });
for (const name of numbered('Site', 6))
  await followSite(app, app.web.publish(name, titled(...numbered('Post', 20))));

const STAGES = {
  refresh: () => checkAllFeeds(app),
  import: () => importText(app, pocketExport(1500)),
  async restore() {
    const oldPhone = await openTestApp();
    await saveArticles(oldPhone, numbered('kept', 150), { text: prose(2000) });
    await importText(app, await sharedText(oldPhone, (sharing) => shareBackup(sharing, {})));
  },
  async playback(log) {
    const { player, speech } = await startPlayer(app);
    await player.playItems(['book']);
    for (let sentence = 0; sentence < 30; sentence += 1) {
      speech.reach();
      log({ position: player.getState().position });
      await settle();
      speech.finish();
    }
  },
};

await runUntilKilled(STAGES, killAt);
