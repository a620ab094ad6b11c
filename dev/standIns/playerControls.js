import { createChannel } from './channel.js';

/** A lock screen that is only data: `shown` is what it displays, and `press` works its buttons. */
export function createLocalControls() {
  const commands = createChannel();
  const controls = {
    shown: null,
    activate: async () => {},
    show: async (nowPlaying) => void (controls.shown = nowPlaying),
    hide: async () => void (controls.shown = null),
    onCommand: commands.listen,
    press: commands.send,
  };
  return controls;
}
