import { uprightBox } from '../content/geometry.js';
import { isGarbledPassage, isLegible } from '../legibility.js';
import { isStepEnd } from '../stepSize.js';
import { findBlocks } from './blocks.js';
import { addTo, commonest } from './counts.js';
import { joinDropCaps } from './dropCaps.js';
import { fragmentText } from './fragmentText.js';
import { surveyMargins, withoutHeadersAndFooters } from './headersAndFooters.js';
import { createLineJoiner } from './hyphenation.js';
import { withoutLineNumbers } from './lineNumbers.js';
import { findLines } from './lines.js';
import { findParagraphs } from './paragraphs.js';
import { inReadingOrder } from './readingOrder.js';

// Left and right pages have different headers, so a page is compared with two on each side.
const NEARBY_PAGES = 2;
// Less sideways text than this is a stamp in the margin or the label of an axis.
const FEWEST_SIDEWAYS_LINES = 3;

/** Takes pages one at a time and lays each out as soon as its neighbours are known. */
export class DocumentLayout {
  constructor() {
    this.paragraphs = [];
    this.joiner = createLineJoiner();
    this.recentPages = [];
    this.pageCount = 0;
    this.charactersBySize = new Map();
    this.legibleCharacters = 0;
    this.illegibleCharacters = 0;
  }

  /** Works in steps, and gives how many characters of the page could be made out. */
  *addPage(fragments, corners) {
    const before = this.legibleCharacters;
    const [main, ...others] = yield* this.sortByDirection(joinDropCaps(fragments), corners);
    const mainLines = findLines(withoutLineNumbers(main.fragments, main.box));
    yield;
    const blocks = this.withoutGarbled(findBlocks(mainLines));
    yield;
    const sideways = others
      .map((direction) => findLines(direction.fragments))
      .filter((lines) => lines.length >= FEWEST_SIDEWAYS_LINES)
      .flatMap(findBlocks)
      .map((block) => ({ ...block, isSideways: true }));
    this.pageCount += 1;
    const margins = surveyMargins(blocks, main.box);
    this.recentPages.push({ number: this.pageCount, blocks, sideways, margins });
    if (this.recentPages.length > 2 * NEARBY_PAGES + 1) this.recentPages.shift();
    if (this.pageCount > NEARBY_PAGES) yield* this.layOut(this.recentPages.at(-1 - NEARBY_PAGES));
    return this.legibleCharacters - before;
  }

  /** Works in steps, and gives every paragraph in reading order, as paragraphs.js describes them. */
  *finish() {
    for (const page of this.recentPages.slice(-NEARBY_PAGES)) yield* this.layOut(page);
    return this.paragraphs;
  }

  // The page's legible fragments by the way they run, the direction with most text first.
  *sortByDirection(fragments, corners) {
    const directions = [0, 1, 2, 3].map((turns) => {
      return { box: uprightBox(corners, turns), fragments: [], characters: 0 };
    });
    for (let index = 0; index < fragments.length; index += 1) {
      if (isStepEnd(index)) yield;
      const fragment = fragments[index];
      const direction = directions[fragment.turns];
      if (!isOnPage(fragment, direction.box)) continue;
      if (!isLegible(fragment)) {
        this.illegibleCharacters += fragment.text.length;
        continue;
      }
      const { length } = (fragment.text = fragmentText(fragment));
      if (length > 0) direction.fragments.push(fragment);
      direction.characters += length;
      this.legibleCharacters += length;
      addTo(this.charactersBySize, Math.round(fragment.size * 2) / 2, length);
    }
    return directions.sort((a, b) => b.characters - a.characters);
  }

  withoutGarbled(blocks) {
    const garbled = new Set(blocks.filter(({ lines }) => isGarbledPassage(lines)));
    for (const { text } of [...garbled].flatMap(({ lines }) => lines)) {
      this.legibleCharacters -= text.length;
      this.illegibleCharacters += text.length;
    }
    return blocks.filter((block) => !garbled.has(block));
  }

  *layOut(page) {
    const body = withoutHeadersAndFooters(page, this.recentPages, commonest(this.charactersBySize));
    for (const [index, block] of [...inReadingOrder(body), ...page.sideways].entries()) {
      for (const each of findParagraphs(block, page.number, this.joiner))
        this.paragraphs.push(each);
      if (isStepEnd(index)) yield;
    }
    yield;
  }
}

function isOnPage({ left, right, y, size }, box) {
  const isWithin = right >= box.left && left <= box.right && y >= box.top && y <= box.bottom;
  return isWithin && size > 0 && size < box.bottom - box.top;
}
