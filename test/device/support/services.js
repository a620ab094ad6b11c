import { createForeground } from '../../../src/device/foreground.js';
import { createManualClock } from '../../support/manualClock.js';
import { createTestLog } from '../../support/testLog.js';

/** The services that adapters are built on. */
export const baseServices = (others) => ({
  clock: createManualClock(),
  foreground: createForeground(),
  log: createTestLog(),
  ...others,
});
