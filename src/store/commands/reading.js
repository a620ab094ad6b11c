import { findItem } from '../../database/items.js';
import { t } from '../../i18n/index.js';
import * as passages from '../../jobs/library/passages.js';
import { markUnheard } from '../../jobs/library/status.js';
import * as pictures from '../../jobs/pictures.js';
import { recordPlace, recordReading } from '../../jobs/progress.js';
import * as structure from '../../jobs/restoreStructure.js';
import { sentenceJustHeard } from '../../rules/moving.js';
import { queries } from '../queries.js';
import { readerChanged, selectReader } from '../reader.js';
import { noticeShown } from '../shell.js';
import { command, request } from './command.js';
import { changePrefs } from './settings.js';
import { offerUndo } from './undo.js';

/** Starts reading an item's content while its screen is still being drawn. */
export const prepareContent = command(({ app }, id) => app.openItem(id));

/** Moves an item's place to an offset. Speech follows only if that item is playing. */
export const seekTo = command(async ({ app, player, dispatch, getState }, id, offset) => {
  if (player.getState().item?.id === id) {
    await player.seek(offset);
    return dispatch(readerChanged({ id, scrolledTo: null }));
  }
  const item = await app.openItem(id);
  if (item) await recordPlace(app, item, offset, { rate: getState().prefs.rate });
  dispatch(queries.util.invalidateTags(['places']));
});

/** Turns the page to a `range`, and with `movesPlace` the voice too. The reader then offers a way back. */
export const jumpTo = command(
  async ({ app, player, dispatch, getState }, id, range, { movesPlace }) => {
    const stored = await findItem(app.db, id);
    const { position } = player.getState().item?.id === id ? player.getState() : stored;
    const { scrolledTo, wayBack } = selectReader(getState(), id);
    if (movesPlace) await dispatch(seekTo(id, range.start));
    const followsVoice = movesPlace && player.getState().item?.id === id;
    dispatch(
      readerChanged({
        id,
        jump: range,
        scrolledTo: followsVoice ? null : range.start,
        wayBack: {
          scrolledTo,
          ...(movesPlace && { position, isHeard: stored.isHeard }),
          ...wayBack,
        },
      }),
    );
  },
);

export const jumpBack = command(async ({ app, player, dispatch, getState }, id) => {
  const { scrolledTo, position, isHeard } = selectReader(getState(), id).wayBack;
  if (position !== undefined) await dispatch(seekTo(id, position));
  if (isHeard === false) await markUnheard(app, [id]);
  const followsVoice = scrolledTo === null && player.getState().item?.id === id;
  const start = scrolledTo ?? position ?? 0;
  dispatch(
    readerChanged({
      id,
      scrolledTo,
      wayBack: null,
      jump: followsVoice ? null : { start, end: start },
    }),
  );
});

export const keepReadingPlace = command(async ({ app, dispatch }, item, offset) => {
  await recordReading(app, item, offset);
  dispatch(queries.util.invalidateTags(['places']));
});

export const restoreStructure = command(({ app }, id) => structure.restoreStructure(app, id));

export const keepPassage = command(async ({ app, dispatch }, id, range) => {
  await passages.keepPassage(app, id, range);
  dispatch(noticeShown(t('notice.passageKept')));
});

export const keepLastSentence = command(async ({ app, player, dispatch }) => {
  const { item, word } = player.getState();
  const { content } = await app.openItem(item.id);
  await dispatch(keepPassage(item.id, sentenceJustHeard(content, word.start)));
});

export const removePassage = command(async ({ app, dispatch }, passage) => {
  await passages.removePassage(app, passage.id);
  dispatch(offerUndo(t('notice.passageRemoved'), { passage }));
});

export const exportPassages = command(({ app }) => passages.sharePassages(app));

export const neverSay = command(async ({ dispatch, getState }, sentences) => {
  const { neverSaid } = getState().prefs;
  await dispatch(changePrefs({ neverSaid: [...new Set([...sentences, ...neverSaid])] }));
  dispatch(offerUndo(t('notice.neverSaid'), { prefs: { neverSaid } }));
});

/** Resolves to a picture, or to null if it can't be had just now. */
export const loadPicture = request(({ app, getState }, source, isWanted) =>
  pictures
    .loadPicture(app, source, { setting: getState().prefs.pictures, isWanted })
    .catch(app.log.caught(`fetching the picture ${source.src}`, null)),
);

export const keepScreenAwake = command(({ app }, isAwake) =>
  app.screen.setAwake(isAwake).catch(app.log.caught('screen')),
);
export const openLink = command(({ app }, url) => app.links.open(url));
export const shareItem = command(({ app }, item) => app.links.share(item));
