import { createLog } from '../../src/device/log.js';
import { createManualClock } from './manualClock.js';

/** The real Log, on a file that stays empty. */
export function createTestLog() {
  return createLog({ clock: createManualClock(), file: { read: () => '', write() {} } });
}
