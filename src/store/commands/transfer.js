import { hasOwnSaves } from '../../database/saves.js';
import { explain } from '../../i18n/AppError.js';
import { shareBackup, shareOpml } from '../../jobs/transfer/backUp.js';
import { portablePrefs } from '../../rules/prefs.js';
import { selectIsTransferring, transferProgressed, transferStepped } from '../transfer.js';
import { command } from './command.js';
import { announceSave, updatePicks } from './items.js';
import { restorePrefs, changePrefs } from './settings.js';
import { checkNewSites } from './sites.js';
import { tidyUp } from './undo.js';

export const exportOpml = command(({ app }) => shareOpml(app));

export const backUp = command(({ app, getState }) =>
  shareBackup(app, portablePrefs(getState().prefs)),
);

/** Goes back to the first step, unless a file is being read or stored. */
export const resetImport = command(({ importer, dispatch, getState }) => {
  if (selectIsTransferring(getState())) return;
  importer.close();
  dispatch(transferStepped({ step: 'choose' }));
});

export const chooseFile = command(async ({ app, navigation, dispatch, getState }) => {
  if (selectIsTransferring(getState())) return navigation.navigate('Import');
  const file = await app.files.pick();
  if (file) await dispatch(takeFile(file));
});

/** Adds a document at once. Any other file is shown as a preview first. */
export const takeFile = command(({ importer, navigation, dispatch }, file) => {
  importer.open(file);
  dispatch(transferStepped({ step: 'reading', name: file.name }));
  navigation.navigate('Import');
  return dispatch(readFile());
});

/** Reads the open file. `dateOrder` is the listener's answer, if they were asked. */
export const readFile = command(
  async ({ app, importer, navigation, dispatch, getState }, dateOrder) => {
    const { name } = getState().transfer;
    const onProgress = (fraction) => dispatch(transferProgressed(fraction));
    dispatch(transferStepped({ step: 'reading', name }));
    try {
      const { kind, size } = await importer.examine({ dateOrder, onProgress });
      if (kind !== 'document')
        return dispatch(transferStepped({ step: 'preview', name, kind, size }));
      const id = await importer.store();
      importer.close();
      navigation.close('Import');
      navigation.navigate('Reader', { id });
      dispatch(announceSave());
      dispatch(transferStepped({ step: 'choose' }));
    } catch (error) {
      app.log.error('reading a file', error);
      const step = error.code === 'ambiguousDates' ? 'askDateOrder' : 'failed';
      dispatch(transferStepped({ step, name, cause: explain(error) }));
    }
  },
);

export const confirmImport = command(
  async ({ app, importer, player, dispatch, getState }, options) => {
    const before = getState().transfer;
    if (before.step !== (options?.takesDeleted ? 'done' : 'preview')) return;
    const { name, kind } = before;
    dispatch(transferStepped({ step: 'storing', name, progress: 0 }));
    try {
      const { prefs, createdAt, ...result } = await importer.store(options);
      if (prefs) await Promise.all([dispatch(restorePrefs(prefs, createdAt)), player.restore()]);
      dispatch(transferStepped({ step: 'done', name, kind, result }));
    } catch (error) {
      app.log.error('importing', error);
      return dispatch(transferStepped({ ...before, cause: explain(error) }));
    }
    await Promise.all([tidyUp(), updatePicks(), checkNewSites()].map(dispatch));
  },
);

/** Shows Suggestions if they have never been shown and there are saves to go by. */
export const suggestOnce = command(async ({ app, navigation, dispatch, getState }) => {
  if (getState().prefs.suggestionsShown || !(await hasOwnSaves(app.db))) return;
  navigation.navigate('Suggestions');
  await dispatch(changePrefs({ suggestionsShown: true }));
});

export const leaveImport = () => (dispatch, getState) => {
  const { step, kind } = getState().transfer;
  dispatch(resetImport());
  if (step === 'done' && kind === 'import') dispatch(suggestOnce());
};
