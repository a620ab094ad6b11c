import { MAX_NESTING, MAX_PDF_PAGE_BYTES, MEGABYTE } from '../../../config/limits.js';
import { AppError } from '../../../i18n/AppError.js';
import { joinBytes } from '../../../text/bytes.js';
import { findWord } from '../file/bytes.js';
import { stepsUnlessBroken } from '../file/damage.js';
import { asDictionary, EMPTY } from '../file/Dictionary.js';
import { readFont } from '../fonts/readFont.js';
import { Content } from './Content.js';
import { isMatrix, multiply } from './geometry.js';
import { TextState } from './TextState.js';

const LINE_BREAK = Uint8Array.of(10);
// Forms that each draw the next one twice multiply without ever nesting deeply.
const MOST_REDRAWN_BYTES = 10 * MEGABYTE;
const LEAST_FORM_COST = 256;

class Page {
  constructor({ file, fonts, textlessForms }) {
    this.file = file;
    this.fonts = fonts;
    this.textlessForms = textlessForms;
    this.setter = new TextState(this.font(EMPTY));
    this.formContents = new Map();
    this.openForms = new Set();
    this.redrawnBytes = 0;
    this.imageArea = 0;
    this.bytesLeft = MAX_PDF_PAGE_BYTES;
    this.isBroken = false;
  }

  get isTooLarge() {
    return this.bytesLeft < 0 || this.setter.fragments.isOverfull;
  }

  *attempt(steps) {
    if ((yield* stepsUnlessBroken(steps)) === null) this.isBroken = true;
  }

  // As much of a stream as the page's limit leaves room for.
  *read(stream) {
    const room = this.bytesLeft;
    if (room < 0) return new Uint8Array(0);
    const bytes = yield* this.file.readDrawing(stream, room);
    this.bytesLeft -= bytes.length;
    return bytes.subarray(0, room);
  }

  *drawContents(node, resources) {
    if (node.entries.get('Contents') && !node.get('Contents')) throw new Error('Content is lost');
    const parts = [];
    for (const stream of node.list('Contents')) parts.push(LINE_BREAK, yield* this.read(stream));
    yield* this.run(joinBytes(parts.slice(1)), resources);
  }

  // Drawings can be far longer than text, and a search rules them out faster than reading does.
  *run(bytes, resources) {
    if (['BT', 'Do', 'BI'].some((operator) => findWord(bytes, operator) >= 0))
      yield* new Content(this, bytes, resources).run();
  }

  font(dictionary) {
    if (!this.fonts.has(dictionary)) this.fonts.set(dictionary, readFont(this.file, dictionary));
    return this.fonts.get(dictionary);
  }

  setFont(dictionary, size) {
    this.setter.state.font = this.font(asDictionary(dictionary));
    this.setter.state.fontSize = size;
  }

  // How large the unit square, which every image fills, is on the page.
  get unitArea() {
    const [a, b, c, d] = this.setter.state.transform;
    return Math.abs(a * d - b * c);
  }

  drawImage() {
    this.imageArea += this.unitArea;
  }

  *drawForm(form, outerResources) {
    if (this.textlessForms.has(form)) {
      this.imageArea += this.textlessForms.get(form) * this.unitArea;
      return;
    }
    if (this.openForms.has(form)) return;
    if (this.openForms.size >= MAX_NESTING) throw new AppError('tooDeep');

    const { setter, imageArea } = this;
    const { state, stringsShown } = setter;
    const matrix = form.list('Matrix');
    const transform = isMatrix(matrix) ? multiply(matrix, state.transform) : state.transform;
    const resources = form.has('Resources') ? form.dictionary('Resources') : outerResources;
    setter.state = { ...state, transform };
    this.openForms.add(form);
    yield* this.attempt(this.runForm(form, resources));
    this.openForms.delete(form);
    setter.state = state;
    if (setter.stringsShown === stringsShown && form !== EMPTY && !this.isTooLarge)
      this.textlessForms.set(form, (this.imageArea - imageArea) / this.unitArea || 0);
  }

  *runForm(form, resources) {
    yield* this.run(yield* this.readForm(form), resources);
    yield;
  }

  *readForm(form) {
    const known = this.formContents.get(form);
    if (!known) return this.formContents.set(form, yield* this.read(form)).get(form);
    const cost = Math.max(known.length, LEAST_FORM_COST);
    this.file.bytesRead.count(cost);
    if ((this.redrawnBytes += cost) > MOST_REDRAWN_BYTES) throw new AppError('tooDeep');
    return known;
  }
}

/**
 * Gives a function that runs a page's content, in steps, for `{ fragments, imageArea, isBroken,
 * isTooLarge }`. It remembers the fonts and forms that pages share.
 */
export function createPageDrawer(file) {
  const shared = { file, fonts: new Map(), textlessForms: new Map() };
  return function* drawPage({ node, resources }) {
    file.bytesUnpacked.startPage();
    file.bytesRead.startPage();
    const page = new Page(shared);
    yield* page.attempt(page.drawContents(node, resources));
    const { imageArea, isBroken, isTooLarge } = page;
    return { fragments: page.setter.fragments.finish(), imageArea, isBroken, isTooLarge };
  };
}
