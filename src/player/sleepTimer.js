import { END_OF_ITEM } from '../config/limits.js';
import { MINUTE } from '../config/time.js';

/** Returns `setSleep(choice)`, where the choice is minutes, END_OF_ITEM, or null for off. */
export function createSleepTimer({ app, playback }, pause) {
  let cancel;

  playback.subscribe(({ sleep }, previous) => {
    // One that ran out during a pause, with timers stopped, must not end what starts now.
    const hasRunOut = sleep?.endsAt && sleep.endsAt <= app.clock.now();
    if (hasRunOut && previous.status === 'paused') return playback.update({ sleep: null });
    if (sleep === previous.sleep) return;
    cancel?.();
    if (!sleep?.endsAt) return;
    cancel = app.clock.after(sleep.endsAt - app.clock.now(), () => {
      playback.update({ sleep: null });
      pause();
    });
  });

  return (choice) => {
    const endsAt = choice === END_OF_ITEM ? null : app.clock.now() + choice * MINUTE;
    playback.update({ sleep: choice && { choice, endsAt } });
  };
}
