import { PAUSES } from '../config/limits.js';
import { t } from '../i18n/index.js';
import { isIntroduced, pauseBetween } from '../rules/narration.js';
import { inOrdinaryCase } from '../text/capitals.js';
import { indexAt, textIn } from '../text/content.js';
import { sentenceAt, sentenceFrom } from '../text/sentences.js';
import { createSpokenForm } from '../text/spokenForm.js';
import { wordsKey } from '../text/words.js';

const HAS_WORDS = /[\p{L}\p{N}]/u;
const SKIP_NOTICES = { code: 'spoken.codeSkipped', table: 'spoken.tableSkipped' };
const PROSE_LOOKED_AT = 5000;

/**
 * What to say, an utterance at a time: the `intro` lines, a passage (see readPassage) if there is
 * `content`, and the `outro` lines. An utterance is `{ text, toWritten, pause }`, plus `sentence`
 * and `start` when it comes from the text. `pause` is the silence before it.
 */
export function* readScript({ intro = [], outro = [], firstPause = 0, ...passage }, prefs) {
  const toSpoken = createSpokenForm(prefs.pronunciations);
  function* readLines() {
    for (const written of intro) yield { written, pause: PAUSES.item };
    const isAtEnd =
      !passage.content || (yield* readPassage(passage, new Set(prefs.neverSaid.map(wordsKey))));
    if (isAtEnd) for (const written of outro) yield { written, pause: PAUSES.paragraph };
  }

  let isFirst = true;
  let pause = 0;
  for (const { written, prefix, ...line } of readLines()) {
    const spoken = toSpoken(written, prefix);
    pause = Math.max(pause, line.pause);
    // Some engines never answer an utterance with nothing to say.
    if (!HAS_WORDS.test(spoken.text)) continue;
    yield { ...line, ...spoken, pause: isFirst ? firstPause : pause };
    [isFirst, pause] = [false, 0];
  }
}

/** The lines of `content` from the offset `from`. Returns false if `shouldStopAt(block)` ended it. */
function* readPassage({ content, title, from, shouldStopAt }, neverSaid) {
  const { blocks } = content;
  const opening = blocks.find(({ isSpoken }) => isSpoken);
  const isTitle = (block) =>
    block === opening &&
    block !== blocks.at(-1) &&
    wordsKey(textIn(content, block)) === wordsKey(title);
  const first = indexAt(blocks, from);
  // A listener who goes to a passage that is usually skipped wants to hear it.
  let isAskedFor = from > 0;
  let previous = null;
  let skipped = null;
  let isQuoting = false;

  for (let index = first; index < blocks.length; index += 1) {
    const block = blocks[index];
    isAskedFor &&= !block.isSpoken;
    if (!block.isSpoken && !isAskedFor && block.start > opening.start)
      skipped ??= SKIP_NOTICES[block.type];
    if ((!block.isSpoken && !isAskedFor) || isTitle(block)) continue;
    if (previous && shouldStopAt(block)) return false;

    const aside = (key, pause = PAUSES.item) => ({ written: t(key), pause });
    if (isQuoting && block.type !== 'quote') yield aside('spoken.endQuote');
    if (skipped) yield aside(skipped);
    let pause = pauseBetween(previous, block);
    const opensQuote = block.type === 'quote' && previous?.type !== 'quote' && block.start >= from;
    if (opensQuote)
      isQuoting = !isIntroduced(
        textIn(content, block),
        previous && previous.type !== 'heading' ? textIn(content, previous) : '',
      );
    isQuoting &&= block.type === 'quote';
    if (opensQuote && isQuoting) {
      yield aside('spoken.quote', pause);
      pause = 0;
    }
    yield* readBlock(content, block, { from, pause, neverSaid });
    [previous, skipped] = [block, null];
  }
  if (skipped && SKIP_NOTICES[blocks[blocks.indexOf(previous) + 1].type])
    yield { written: t(skipped), pause: PAUSES.item };
  return true;
}

function* readBlock({ text }, block, { from, pause, neverSaid }) {
  for (
    let sentence = sentenceAt(text, Math.max(block.start, from));
    sentence?.start < block.end;
    sentence = sentenceFrom(text, sentence.end)
  ) {
    const start = Math.max(sentence.start, from);
    const isOpening = start <= block.start;
    let written = text.slice(start, sentence.end);
    if (block.type === 'heading')
      written = inOrdinaryCase(written, text.slice(block.end, block.end + PROSE_LOOKED_AT));
    if (neverSaid.size > 0 && neverSaid.has(wordsKey(text.slice(sentence.start, sentence.end))))
      written = '';
    const prefix = written && isOpening && block.number !== undefined ? `${block.number}. ` : '';
    yield { written, prefix, sentence, start, pause: isOpening ? pause : 0 };
  }
}
