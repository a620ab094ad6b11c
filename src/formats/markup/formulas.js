import { decodeHTMLStrict } from 'entities/decode';
import { runSteps } from '../../text/steps.js';
import { collapseSpaces } from '../../text/words.js';
import { tidyText } from './blocks.js';
import { walkMarkup } from './walkMarkup.js';

const LONGEST_FORMULA = 20_000;
const LEVEL = '0123456789+-−–n';
const RAISED = '⁰¹²³⁴⁵⁶⁷⁸⁹⁺⁻⁻⁻ⁿ';

const grouped = (text = '') => (/^[\p{L}\p{N}.]*$/u.test(text.trim()) ? text : `(${text.trim()})`);

/** An exponent in raised characters, or after a caret if there are none for it. */
export function raise(written = '') {
  const exponent = written.replaceAll(' ', '');
  const characters = [...exponent];
  if (/^[′″*†°]+$/.test(exponent)) return exponent;
  if (!characters.every((each) => LEVEL.includes(each))) return `^${grouped(exponent)}`;
  return characters.map((each) => RAISED[LEVEL.indexOf(each)]).join('');
}

function fraction(above = '', below = '') {
  return /^\d+$/.test(above + below) ? ` ${above}⁄${below}` : `${grouped(above)}/${grouped(below)}`;
}

const LAYOUTS = new Map([
  ['annotation', () => ''],
  ['annotation-xml', () => ''],
  ['mphantom', () => ''],
  ['mspace', () => ' '],
  ['mi', ([name = '']) => (name.length > 2 ? ` ${name} ` : name)],
  ['mtext', (parts) => ` ${parts.join('')} `],
  ['mtd', (parts) => `${parts.join('')} `],
  ['mo', ([sign = '']) => (/[=+−<>≤≥≈≠×→∈]/.test(sign) ? ` ${sign} ` : sign)],
  ['msup', ([base = '', power]) => base + raise(power)],
  ['msubsup', ([base = '', index = '', power]) => base + index + raise(power)],
  ['mfrac', ([above, below]) => fraction(above, below)],
  ['msqrt', (parts) => `√${grouped(parts.join(''))}`],
  ['mroot', ([base, degree]) => `${raise(degree)}√${grouped(base)}`],
]);

/** The inside of a <math> element as one line of text. */
export function readMathMarkup(markup) {
  const open = [{ name: '', parts: [] }];
  const steps = walkMarkup(markup.slice(0, LONGEST_FORMULA), {
    open: ({ name }) => open.push({ name, parts: [] }),
    close() {
      const { name, parts } = open.pop();
      open.at(-1).parts.push(LAYOUTS.get(name)?.(parts) ?? parts.join(''));
    },
    text: (written) => written.trim() && open.at(-1).parts.push(tidyText(written)),
    raw() {},
  });
  runSteps(steps);
  return collapseSpaces(open[0].parts.join('').replace(/[\u2061-\u2064]/g, ''));
}

// Most of TeX's symbols, the Greek letters among them, have the name of an HTML entity.
const TEX_SYMBOLS = new Map(
  Object.entries({ cdot: '·', to: '→', infty: '∞', neq: '≠', partial: '∂', sqrt: '√', circ: '°' }),
);
const TEX_LAYOUT =
  /\\(?:begin|end|label)\{[^{}]*\}|\\(?:(?:display|text|script)style|left|right|[bB]igg?[lr]?|math[a-z]+|text[a-z]{0,2}|operatorname|boldsymbol|q?quad|limits)(?![a-zA-Z])|\\[,;:! \\()[\]]|[&$]/g;

function texSymbol(_, name) {
  if (name.endsWith('dots')) return '…';
  const symbol = TEX_SYMBOLS.get(name) ?? decodeHTMLStrict(`&${name};`);
  return symbol.endsWith(';') ? ` ${name} ` : symbol;
}

/** A formula in TeX as one line of text. */
export function readTex(tex) {
  const text = tex
    .slice(0, LONGEST_FORMULA)
    .replace(TEX_LAYOUT, ' ')
    .replace(/\\(?![dt]?frac)([a-zA-Z]+)/g, texSymbol)
    .replace(/_(?:\{([^{}]*)\})?/g, '$1')
    .replace(/\^(?:\{([^{}]*)\}|([^\s{]))/g, (_, group, single) => raise(group ?? single))
    .replace(/√ ?\{([^{}]*)\}/g, (_, inside) => `√${grouped(inside)}`)
    .replace(/\\[dt]?frac ?\{([^{}]*)\} ?\{([^{}]*)\}/g, (_, above, below) =>
      fraction(above, below),
    )
    .replace(/\} ?\{/g, '/')
    .replace(/\\[dt]?frac|[\\{}]/g, '');
  return collapseSpaces(text);
}
