import { splitLines } from '../shared/lines.js';
import { forEachInSteps } from '../shared/steps.js';

const USUAL_LENGTH = 4000;
// Past this, a piece ends wherever it has got to.
const GREATEST_LENGTH = 16_000;
const FENCE = /^ {0,3}(?:`{3,}(?=[^`]*$)|~{3,})/;
const LINK_DEFINITION = /^ {0,3}(\[[^[\]]{1,100}\]): +[^\s<]\S{0,2000}(?: +["'(].{0,300}["')])? *$/;
const LABEL = /\[[^[\]]{1,100}\]/g;

/**
 * marked can't be paused, so these steps cut Markdown into `pieces` that it can read one by one.
 * They also give `withDefinitions(piece)`, which adds the definitions of the links that it uses.
 */
export function* splitIntoPieces(markdown) {
  const pieces = [];
  const definitions = new Map();
  let piece = '';
  let openFence = '';
  let followsBlankLine = false;

  function endPiece() {
    pieces.push(piece);
    piece = openFence && `${openFence}\n`;
  }

  yield* forEachInSteps(splitLines(markdown), (written) => {
    const line = written.endsWith('\r') ? written.slice(0, -1) : written;
    const startsBlock = followsBlankLine && !openFence && /^\S/.test(line);
    if (piece.length > (startsBlock ? USUAL_LENGTH : GREATEST_LENGTH)) endPiece();
    const fence = FENCE.exec(line)?.[0].trimStart();
    if (!openFence) openFence = fence ?? '';
    else if (fence?.startsWith(openFence) && line.trim() === fence) openFence = '';
    const label = !openFence && LINK_DEFINITION.exec(line)?.[1].toLowerCase();
    if (label && !label.startsWith('[^') && !definitions.has(label)) definitions.set(label, line);
    followsBlankLine = line.trim() === '';

    let at = 0;
    while (line.length - at > GREATEST_LENGTH) {
      const part = upToLastBreak(line.slice(at, at + USUAL_LENGTH));
      piece += part;
      at += part.length;
      endPiece();
    }
    piece += `${line.slice(at)}\n`;
  });
  endPiece();

  function withDefinitions(text) {
    const labels = definitions.size > 0 ? new Set(text.toLowerCase().match(LABEL)) : [];
    return [...[...labels].flatMap((label) => definitions.get(label) ?? []), '', text].join('\n');
  }

  return { pieces, withDefinitions };
}

function upToLastBreak(text) {
  const sentenceEnd = text.lastIndexOf('. ');
  return text.slice(
    0,
    sentenceEnd < 0 ? text.lastIndexOf(' ') + 1 || text.length : sentenceEnd + 2,
  );
}
