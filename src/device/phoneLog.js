import { File, Paths } from 'expo-file-system';
import { createLog } from './log.js';

/** The Log in a file of the app's own, told of every crash and every rejection that nothing caught. */
export function createPhoneLog({ clock }) {
  const file = new File(Paths.document, 'log.txt');
  const log = createLog({
    clock,
    file: { read: () => (file.exists ? file.textSync() : ''), write: (text) => file.write(text) },
  });

  const { ErrorUtils, HermesInternal } = globalThis;
  const showCrash = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => {
    log.crash(error);
    showCrash(error, isFatal);
  });
  HermesInternal?.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_, error) => log.error('unhandled rejection', error),
  });
  return log;
}
