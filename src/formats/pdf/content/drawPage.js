import { MAX_NESTING, MEGABYTE } from '../../../config/limits.js';
import { AppError } from '../../../i18n/AppError.js';
import { joinBytes } from '../../../text/bytes.js';
import { findWord } from '../file/bytes.js';
import { unlessBroken } from '../file/damage.js';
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
    this.isBroken = false;
  }

  attempt(draw) {
    if (unlessBroken(draw) === null) this.isBroken = true;
  }

  // Drawings can be far longer than text, and a search rules them out faster than reading does.
  run(bytes, resources) {
    if (['BT', 'Do', 'BI'].some((operator) => findWord(bytes, operator) >= 0))
      new Content(this, bytes, resources).run();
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

  drawForm(form, outerResources) {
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
    this.attempt(() => this.run(this.readForm(form), resources));
    this.openForms.delete(form);
    setter.state = state;
    if (setter.stringsShown === stringsShown && form !== EMPTY)
      this.textlessForms.set(form, (this.imageArea - imageArea) / this.unitArea || 0);
  }

  readForm(form) {
    const known = this.formContents.get(form);
    if (!known) return this.formContents.set(form, this.file.readStream(form)).get(form);
    const cost = Math.max(known.length, LEAST_FORM_COST);
    this.file.bytesRead.count(cost);
    if ((this.redrawnBytes += cost) > MOST_REDRAWN_BYTES) throw new AppError('tooDeep');
    return known;
  }
}

/**
 * Gives a function that runs a page's content for `{ fragments, imageArea, isBroken }`. It
 * remembers the fonts and forms that pages share.
 */
export function createPageDrawer(file) {
  const shared = { file, fonts: new Map(), textlessForms: new Map() };
  return ({ node, resources }) => {
    file.bytesUnpacked.startPage();
    file.bytesRead.startPage();
    const page = new Page(shared);
    page.attempt(() => {
      if (node.entries.get('Contents') && !node.get('Contents')) throw new Error('Content is lost');
      const parts = node.list('Contents').flatMap((part) => [LINE_BREAK, file.readStream(part)]);
      page.run(joinBytes(parts.slice(1)), resources);
    });
    const { imageArea, isBroken } = page;
    return { fragments: page.setter.fragments.finish(), imageArea, isBroken };
  };
}
