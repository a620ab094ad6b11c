import { Fragments, WORD_GAP } from './Fragments.js';
import { IDENTITY, multiply, quarterTurns, UPRIGHT } from './geometry.js';

/** Follows a page's graphics state, and hands each string to `fragments` with its place. */
export class TextState {
  constructor(font) {
    this.fragments = new Fragments();
    this.state = {
      transform: IDENTITY,
      font,
      fontSize: 1,
      letterSpacing: 0,
      wordSpacing: 0,
      stretch: 1,
      leading: 0,
      rise: 0,
    };
    // Text that the file says the next glyphs stand for, or null.
    this.replacement = null;
    this.stringsShown = 0;
    this.startLine(IDENTITY);
  }

  startLine(matrix) {
    this.line = matrix;
    this.advance = 0;
  }

  moveLine(x, y) {
    const m = this.line;
    this.startLine([
      m[0],
      m[1],
      m[2],
      m[3],
      x * m[0] + y * m[2] + m[4],
      x * m[1] + y * m[3] + m[5],
    ]);
  }

  nextLine() {
    this.moveLine(0, -this.state.leading);
  }

  /** Sets strings, and moves back by the numbers between them, in thousandths of the font size. */
  show(parts) {
    const { transform, font, fontSize, stretch, rise } = this.state;
    this.stringsShown += 1;
    const onPage = multiply(this.line, transform);
    const turns = quarterTurns(onPage[0] * fontSize * stretch, onPage[1] * fontSize * stretch);
    if (turns < 0) return;
    const place = multiply(onPage, UPRIGHT[turns]);
    place[5] += rise * place[3];
    this.fragments.setStyle(font, Math.abs(fontSize * place[3]) * font.em, turns);
    for (let index = 0; index < parts.length; index += 1) {
      const part = parts[index];
      if (typeof part === 'string') this.showString(part, place);
      else if (typeof part === 'number') this.advance -= (part / 1000) * fontSize * stretch;
    }
  }

  showString(codes, place) {
    const { font, fontSize, letterSpacing, wordSpacing, stretch } = this.state;
    const { codeSizes, glyphs } = font;
    // Some writers make or cancel gaps with spacing alone, so then each glyph is placed by itself.
    const isSpacedOut =
      letterSpacing / fontSize > WORD_GAP ||
      wordSpacing / fontSize > 1 ||
      wordSpacing / fontSize < -WORD_GAP;
    let start = this.advance;
    let end = start;
    let inkEnd = start;
    let text = '';
    for (let at = 0; at < codes.length;) {
      let code = codes.charCodeAt(at);
      const size = codeSizes[code];
      for (let more = 1; more < size; more += 1) code = (code << 8) | codes.charCodeAt(at + more);
      at += size;
      const glyph = glyphs.get(code) ?? font.addGlyph(code);
      text += glyph.text;
      end += glyph.width * fontSize * stretch;
      if (glyph.text !== ' ') inkEnd = end;
      end += (code === 32 && size === 1 ? letterSpacing + wordSpacing : letterSpacing) * stretch;
      if (at < codes.length && !isSpacedOut) continue;

      const left = place[4] + start * place[0];
      const right = place[4] + inkEnd * place[0];
      this.fragments.add(this.replacement ?? text, left, right, place[5] + start * place[1]);
      this.replacement &&= '';
      start = inkEnd = end;
      text = '';
    }
    this.advance = end;
  }
}
