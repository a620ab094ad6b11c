import { dayOf } from '../text/calendar.js';
import { listPicks } from './picks.js';

export async function updateWidgets(app) {
  const picks = (await listPicks(app)).map(({ title, siteName, isHeard }) => ({
    title,
    siteName,
    isHeard,
  }));
  await app.widgets.show({ day: dayOf(app.clock.now()), picks });
}
