import { MAX_NESTING } from '../../../config/limits.js';
import { findWord } from '../file/bytes.js';
import { KINDS, SPACE } from '../file/characters.js';
import { asDictionary } from '../file/Dictionary.js';
import { END, KEYWORD, Scanner } from '../file/Scanner.js';
import { decodeTextString } from '../file/textString.js';
import { tidyGlyphText, UNKNOWN } from '../fonts/readFont.js';
import { OPERATORS } from './operators.js';

const MOST_OPERANDS = 6;
const STEP_BYTES = 16 * 1024;
const BYTES_TO_TELL_BINARY = 10;

const isBinary = (byte) => byte > 126 || byte < 9 || (byte > 13 && byte < 32);

/** One run through the content of a page or a form, in steps. */
export class Content {
  constructor(page, bytes, resources) {
    this.page = page;
    this.setter = page.setter;
    this.scanner = new Scanner(bytes);
    this.resources = resources;
    this.fonts = resources.dictionary('Font');
    this.savedStates = [];
    this.openMarks = 0;
    this.replacingMark = null;
    this.stepEnd = STEP_BYTES;
  }

  *run() {
    const { scanner, setter } = this;
    const operands = [];
    let count = 0;
    for (let token = scanner.next(); token !== END; token = scanner.next()) {
      if (token === KEYWORD) {
        // A form is content of its own, so it is the one operator that takes steps.
        if (scanner.keyword === 'Do') yield* this.drawObject(operands[0]);
        else OPERATORS.get(scanner.keyword)?.(operands.slice(0, count), setter, this);
        count = 0;
        if (scanner.at < this.stepEnd) continue;
        this.stepEnd = scanner.at + STEP_BYTES;
        yield;
      } else if (count < MOST_OPERANDS) {
        operands[count] = token;
        count += 1;
      }
    }
  }

  // Some writers save far more often than they restore, so the oldest states are let go.
  saveState() {
    if (this.savedStates.push({ ...this.setter.state }) > MAX_NESTING) this.savedStates.shift();
  }

  restoreState() {
    this.setter.state = this.savedStates.pop() ?? this.setter.state;
  }

  chooseFont(name, size) {
    const font = asDictionary(this.fonts.get(name));
    // Reading a font is work enough for one step.
    if (!this.page.fonts.has(font)) this.stepEnd = 0;
    this.page.setFont(font, size);
  }

  applySettings(name) {
    const settings = this.resources.dictionary('ExtGState').dictionary(name);
    if (settings.has('Font')) this.page.setFont(...settings.list('Font').slice(0, 2));
  }

  openMark(properties) {
    this.openMarks += 1;
    const stored = asDictionary(properties).get('ActualText');
    if (typeof stored !== 'string' || this.setter.replacement !== null) return;
    const text = tidyGlyphText(decodeTextString(stored));
    if (text === UNKNOWN) return;
    this.setter.replacement = text;
    this.replacingMark = this.openMarks;
  }

  closeMark() {
    if (this.openMarks === this.replacingMark) this.setter.replacement = this.replacingMark = null;
    this.openMarks -= 1;
  }

  *drawObject(name) {
    const object = this.resources.dictionary('XObject').dictionary(name);
    if (object.string('Subtype') === 'Image') this.page.drawImage();
    else yield* this.page.drawForm(object, this.resources);
  }

  // The data has no stated length. It ends at an EI that stands alone and is followed by text.
  skipInlineImage() {
    const { bytes } = this.scanner;
    const isEnd = (at) =>
      KINDS[bytes[at + 2]] === SPACE &&
      !bytes.subarray(at, at + BYTES_TO_TELL_BINARY).some(isBinary);
    let at = findWord(bytes, 'EI', this.scanner.at);
    while (at >= 0 && !isEnd(at)) at = findWord(bytes, 'EI', at + 1);
    this.scanner.at = at < 0 ? bytes.length : at;
    this.page.drawImage();
  }
}
