import { MAX_MARKDOWN_LINES } from '../../config/formatLimits.js';
import { forEachInSteps } from '../../text/steps.js';
import { splitIntoRuns, splitLines } from '../shared/lines.js';

// Work is counted in characters. Past the most, a piece ends wherever it has got to.
const USUAL_WORK = 4000;
const MOST_WORK = 12_000;
const WORK_PER_CELL = 4;
const FENCE = /^ {0,3}(?:`{3,}(?=[^`]*$)|~{3,})/;
const UNDER_TABLE_HEAD = /^[ |:]*-[ |:-]*$/;
const LINK_DEFINITION = /^ {0,3}(\[[^[\]]{1,100}\]): +\S{1,2000}(?: +["'(].{0,300}["')])? *$/;
const EMBEDDED_FILE = /;base64,[\w+/=]+/g;
const LABEL = /\[[^[\]]{1,100}\]/g;

/**
 * marked can't be paused, so these steps cut Markdown into `pieces` that it can read one by one.
 * They also give `withDefinitions(piece)`, which adds the definitions of the links that it uses.
 */
export function* splitIntoPieces(markdown) {
  const pieces = [];
  const definitions = new Map();
  let piece = '';
  let work = 0;
  let openFence = '';
  let table = null;
  let lastLine = '';

  // Code or a table that is cut starts again in the next piece.
  function endPiece() {
    pieces.push(piece);
    piece = openFence ? `${openFence}\n` : (table?.head ?? '');
    work = 0;
  }

  function noteOpenBlock(line) {
    const fence = FENCE.exec(line)?.[0].trimStart();
    if (!openFence) openFence = fence ?? '';
    else if (fence?.startsWith(openFence) && line.trim() === fence) openFence = '';
    if (openFence || line.trim() === '') table = null;
    else if (!table && line.includes('|') && UNDER_TABLE_HEAD.test(line)) {
      table = { head: `${lastLine}\n${line}\n`, columns: line.split('|').length };
    }
  }

  function noteDefinition(line) {
    const label = LINK_DEFINITION.exec(line)?.[1].toLowerCase();
    if (label && !label.startsWith('[^') && !definitions.has(label)) definitions.set(label, line);
  }

  function addLine(line) {
    const startsBlock = !openFence && lastLine.trim() === '' && /^\S/.test(line);
    if (work > (startsBlock ? USUAL_WORK : MOST_WORK)) endPiece();
    noteOpenBlock(line);
    if (!openFence) noteDefinition(line);
    piece += `${line}\n`;
    work += line.length + WORK_PER_CELL * (table?.columns ?? 1);
    lastLine = line;
  }

  yield* forEachInSteps(splitLines(markdown, MAX_MARKDOWN_LINES), (written) => {
    const line = withoutEmbeddedFiles(written.endsWith('\r') ? written.slice(0, -1) : written);
    splitIntoRuns(line).forEach(addLine);
  });
  endPiece();

  function withDefinitions(text) {
    const labels = definitions.size > 0 ? new Set(text.toLowerCase().match(LABEL)) : [];
    return [...[...labels].flatMap((label) => definitions.get(label) ?? []), '', text].join('\n');
  }

  return { pieces, withDefinitions };
}

// Editors export pictures inside the text. Cut into runs, one would be spoken.
function withoutEmbeddedFiles(line) {
  return line.includes(';base64,') ? line.replace(EMBEDDED_FILE, ',') : line;
}
