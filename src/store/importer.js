import { examineFile } from '../jobs/transfer/examineFile.js';

/** Holds the file being imported between the steps of the Import screen, since the store can't. */
export function createImporter(app) {
  let file = null;
  let examined = null;

  function close() {
    file?.close();
    file = examined = null;
  }

  return {
    close,
    open(chosen) {
      close();
      file = chosen;
    },
    async examine(options) {
      examined = await examineFile(app, file, options);
      return examined;
    },
    store: (options) => examined.store(options),
  };
}
