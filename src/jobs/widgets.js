import { dayOf } from '../text/calendar.js';
import { listPicks } from './picks.js';

export async function updateWidgets(app) {
  const picks = (await listPicks(app)).map(({ title, siteName, listenState }) => ({
    title,
    siteName,
    isHeard: listenState === 'heard',
  }));
  await app.widgets.show({ day: dayOf(app.clock.now()), picks });
}
