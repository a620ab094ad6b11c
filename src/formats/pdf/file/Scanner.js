import { MAX_NESTING } from '../../../config/limits.js';
import { AppError } from '../../../i18n/AppError.js';
import { CHARACTERS, DIGITS, IN_NUMBER, IN_WORD, KINDS, SPACE } from './characters.js';
import { Dictionary, Reference } from './Dictionary.js';

export const END = Symbol('end');
export const KEYWORD = Symbol('keyword');

const LITERALS = new Map(Object.entries({ true: true, false: false, null: null }));
const ESCAPES = { n: '\n', r: '\r', t: '\t', b: '\b', f: '\f', '\n': '', '\r': '' };
// Far past what the format allows. They keep a bracket that never closes from filling the memory.
const LONGEST_TOKEN = 200_000;
const LONGEST_LIST = 500_000;

/**
 * Reads the syntax that files, page contents and character maps share. Names and strings both come
 * out as strings, one character a byte.
 */
export class Scanner {
  constructor(bytes, at = 0, resolve) {
    this.bytes = bytes;
    this.at = at;
    this.resolve = resolve;
    this.keyword = '';
  }

  /** The next value, END, or KEYWORD with the word itself in `this.keyword`. */
  next(depth = 0) {
    const { bytes } = this;
    let { at } = this;
    let kind = KINDS[bytes[at]];
    while (kind === SPACE) kind = KINDS[bytes[(at += 1)]];
    if (kind === IN_NUMBER) return this.readNumber(at);
    if (kind === IN_WORD) {
      this.keyword = this.readWord(at);
      return KEYWORD;
    }
    this.at = at;
    return kind === undefined ? END : this.readDelimited(depth);
  }

  nextIs(keyword) {
    return this.next() === KEYWORD && this.keyword === keyword;
  }

  /** The values up to a closing bracket or keyword. */
  readUntil(closer, depth = 0) {
    if (depth > MAX_NESTING) throw new AppError('tooDeep');
    const values = [];
    for (let value = this.next(depth); value !== END; value = this.next(depth)) {
      if (value !== KEYWORD) values.push(value);
      else if (this.keyword === closer || this.keyword === 'endobj') break;
      else if (this.keyword === 'R') values.push(new Reference(values.splice(-2)[0]));
      else if (LITERALS.has(this.keyword)) values.push(LITERALS.get(this.keyword));
      if (values.length > LONGEST_LIST) throw new Error('A list never ends');
    }
    return values;
  }

  readDelimited(depth) {
    const delimiter = CHARACTERS[this.bytes[this.at]];
    this.at += 1;
    if (delimiter === '(') return this.readString();
    if (delimiter === '/') return this.readName();
    if (delimiter === '[') return this.readUntil(']', depth + 1);
    if (delimiter === '%') return this.readAfterComments(depth);
    const isDoubled = CHARACTERS[this.bytes[this.at]] === delimiter;
    if (delimiter === '<') return isDoubled ? this.readDictionary(depth) : this.readHexString();
    if (delimiter === '>' && isDoubled) this.at += 1;
    this.keyword = delimiter;
    return KEYWORD;
  }

  readNumber(start) {
    const { bytes } = this;
    let at = start;
    let sign = 1;
    let digit = DIGITS[bytes[at]];
    if (!(digit < 10) && CHARACTERS[bytes[at]] !== '.') {
      if (CHARACTERS[bytes[at]] === '-') sign = -1;
      digit = DIGITS[bytes[(at += 1)]];
    }
    let value = 0;
    let scale = 1;
    for (; digit < 10; digit = DIGITS[bytes[(at += 1)]]) value = value * 10 + digit;
    if (CHARACTERS[bytes[at]] === '.') {
      while ((digit = DIGITS[bytes[(at += 1)]]) < 10) {
        value = value * 10 + digit;
        scale *= 10;
      }
    }
    this.at = at;
    return (sign * value) / scale;
  }

  readWord(start) {
    const { bytes } = this;
    const limit = start + LONGEST_TOKEN;
    let word = '';
    let at = start;
    for (; KINDS[bytes[at]] < SPACE && at < limit; at += 1) word += CHARACTERS[bytes[at]];
    this.at = at;
    return word;
  }

  readName() {
    const name = this.readWord(this.at);
    if (!name.includes('#')) return name;
    return name.replace(/#([\da-f]{2})/gi, (_, hex) => CHARACTERS[parseInt(hex, 16)]);
  }

  readString() {
    const { bytes } = this;
    const limit = this.at + LONGEST_TOKEN;
    let text = '';
    let open = 1;
    for (let { at } = this; at < limit;) {
      const character = CHARACTERS[bytes[at]];
      this.at = at += 1;
      if (character === undefined || (character === ')' && (open -= 1) === 0)) return text;
      if (character === '(') open += 1;
      text += character === '\\' ? this.readEscape() : character;
      at = this.at;
    }
    throw new Error('A string never ends');
  }

  readEscape() {
    const { bytes, at: start } = this;
    let code = 0;
    for (; this.at < start + 3 && DIGITS[bytes[this.at]] < 8; this.at += 1)
      code = code * 8 + DIGITS[bytes[this.at]];
    if (this.at > start) return CHARACTERS[code & 0xff];
    const character = CHARACTERS[bytes[start]] ?? '';
    this.at += character === '\r' && CHARACTERS[bytes[start + 1]] === '\n' ? 2 : 1;
    return ESCAPES[character] ?? character;
  }

  readHexString() {
    const { bytes } = this;
    let { at } = this;
    const limit = Math.min(bytes.length, at + LONGEST_TOKEN);
    let text = '';
    let high = -1;
    for (; at < limit; at += 1) {
      const digit = DIGITS[bytes[at]];
      if (digit >= 0) {
        if (high >= 0) text += CHARACTERS[high * 16 + digit];
        high = high < 0 ? digit : -1;
      } else if (CHARACTERS[bytes[at]] === '>') break;
    }
    this.at = at + 1;
    return high < 0 ? text : text + CHARACTERS[high * 16];
  }

  readDictionary(depth) {
    this.at += 1;
    const values = this.readUntil('>', depth + 1);
    const entries = new Map();
    for (let index = 0; index < values.length; index += 1) {
      if (typeof values[index] === 'string') entries.set(values[index], values[(index += 1)]);
    }
    return new Dictionary(entries, this.resolve);
  }

  readAfterComments(depth) {
    const { bytes } = this;
    for (let isInComment = true; this.at < bytes.length; this.at += 1) {
      const character = CHARACTERS[bytes[this.at]];
      if (character === '%') isInComment = true;
      else if (character === '\n' || character === '\r') isInComment = false;
      else if (!isInComment && KINDS[bytes[this.at]] !== SPACE) break;
    }
    return this.next(depth);
  }
}
