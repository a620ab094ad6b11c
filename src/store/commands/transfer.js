import { hasOwnSaves } from '../../database/articles.js';
import { explain } from '../../i18n/AppError.js';
import { shareBackup, shareOpml } from '../../jobs/transfer/backUp.js';
import { examineFile } from '../../jobs/transfer/examineFile.js';
import { mergePronunciations, portablePrefs } from '../../rules/prefs.js';
import { readerOpened, screenClosed, screenOpened } from '../shell.js';
import { selectIsTransferring, transferProgressed, transferStepped } from '../transfer.js';
import { command } from './command.js';
import { announceSave, updatePicks } from './items.js';
import { changePrefs, changeReminder } from './settings.js';
import { checkNewSites } from './sites.js';

export const exportOpml = command(({ app }) => shareOpml(app));

export const backUp = command(({ app, getState }) =>
  shareBackup(app, portablePrefs(getState().prefs)),
);

export const openImport = () => (dispatch, getState) => {
  if (!selectIsTransferring(getState())) dispatch(transferStepped({ step: 'choose' }));
  dispatch(screenOpened('Import'));
};

export const chooseFile = command(async ({ app, dispatch, getState }) => {
  if (selectIsTransferring(getState())) return dispatch(openImport());
  const file = await app.files.pick();
  if (file) await dispatch(takeFile(file));
});

/** Adds a PDF at once. Any other file is shown as a preview first. */
export const takeFile = command(async ({ app, pending, dispatch }, file, dateOrder) => {
  const { name } = file;
  const onProgress = (fraction) => dispatch(transferProgressed(fraction));
  dispatch(transferStepped({ step: 'reading', name }));
  dispatch(screenOpened('Import'));
  pending.transfer = { file };
  try {
    const { kind, size, store } = await examineFile(app, file, { dateOrder, onProgress });
    if (kind === 'pdf') return dispatch(showAddedPdf(await store()));
    pending.transfer = { store };
    dispatch(transferStepped({ step: 'preview', name, kind, size }));
  } catch (error) {
    const step = error.code === 'ambiguousDates' ? 'askDateOrder' : 'failed';
    dispatch(transferStepped({ step, cause: explain(error) }));
  }
});

const showAddedPdf = command(({ pending, dispatch }, id) => {
  pending.transfer = null;
  dispatch(screenClosed('Import'));
  dispatch(transferStepped({ step: 'choose' }));
  dispatch(announceSave(id));
  dispatch(readerOpened(id));
});

export const chooseDateOrder = command(({ pending, dispatch }, order) =>
  dispatch(takeFile(pending.transfer.file, order)),
);

export const confirmImport = command(async ({ player, pending, dispatch, getState }) => {
  const preview = getState().transfer;
  if (preview.step !== 'preview') return;
  dispatch(transferStepped({ step: 'storing', name: preview.name, progress: 0 }));
  try {
    // A backup may bring a place for the item in the player, if that has none of its own yet.
    const { item, isStarted } = player.getState();
    const affectedId = preview.kind === 'backup' && item && !isStarted ? item.id : null;
    const { prefs, ...result } = await player.whileUnloaded(affectedId, pending.transfer.store);
    pending.transfer = null;
    dispatch(transferStepped({ step: 'done', kind: preview.kind, result }));
    if (prefs) dispatch(restorePrefs(portablePrefs(prefs)));
    dispatch(updatePicks());
    dispatch(checkNewSites());
  } catch (error) {
    dispatch(transferStepped({ ...preview, cause: explain(error) }));
  }
});

const restorePrefs = command(async ({ dispatch, getState }, { isReminderOn, ...prefs }) => {
  const pronunciations = mergePronunciations(
    getState().prefs.pronunciations,
    prefs.pronunciations ?? [],
  );
  await dispatch(changePrefs({ ...prefs, pronunciations }));
  if (isReminderOn || getState().prefs.isReminderOn)
    await dispatch(changeReminder({ isReminderOn: true }));
});

/** Shows Suggestions if they have never been shown and there are saves to go by. */
export const suggestOnce = command(async ({ app, dispatch, getState }) => {
  if (getState().prefs.suggestionsShown || !(await hasOwnSaves(app.db))) return;
  dispatch(screenOpened('Suggestions'));
  await dispatch(changePrefs({ suggestionsShown: true }));
});

export const leaveImport = () => (dispatch, getState) => {
  const { transfer, shell } = getState();
  if (!shell.screens.Import) return;
  dispatch(screenClosed('Import'));
  if (transfer.step === 'done' && transfer.kind === 'import') dispatch(suggestOnce());
};
