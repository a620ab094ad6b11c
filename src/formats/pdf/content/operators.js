import { IDENTITY, isMatrix, multiply } from './geometry.js';

const number = (value) => (typeof value === 'number' ? value : 0);

function showOnNextLine(text, setter) {
  setter.nextLine();
  setter.show([text]);
}

/** The operators that bear on text. Each takes its operands, the textState and the content. */
export const OPERATORS = new Map(
  Object.entries({
    q: (operands, setter, content) => content.saveState(),
    Q: (operands, setter, content) => content.restoreState(),
    cm(operands, { state }) {
      if (isMatrix(operands)) state.transform = multiply(operands, state.transform);
    },
    gs: (operands, setter, content) => content.applySettings(operands[0]),

    Tf: (operands, setter, content) => content.chooseFont(operands[0], number(operands[1])),
    Tc: (operands, { state }) => (state.letterSpacing = number(operands[0])),
    Tw: (operands, { state }) => (state.wordSpacing = number(operands[0])),
    Tz: (operands, { state }) => (state.stretch = number(operands[0]) / 100 || 1),
    TL: (operands, { state }) => (state.leading = number(operands[0])),
    Ts: (operands, { state }) => (state.rise = number(operands[0])),

    BT: (operands, setter) => setter.startLine(IDENTITY),
    Tm: (operands, setter) => isMatrix(operands) && setter.startLine(operands),
    Td: (operands, setter) => setter.moveLine(number(operands[0]), number(operands[1])),
    TD(operands, setter) {
      setter.state.leading = -number(operands[1]);
      setter.moveLine(number(operands[0]), number(operands[1]));
    },
    'T*': (operands, setter) => setter.nextLine(),

    Tj: (operands, setter) => setter.show(operands),
    TJ: (operands, setter) => Array.isArray(operands[0]) && setter.show(operands[0]),
    "'": (operands, setter) => showOnNextLine(operands[0], setter),
    '"'(operands, setter) {
      setter.state.wordSpacing = number(operands[0]);
      setter.state.letterSpacing = number(operands[1]);
      showOnNextLine(operands[2], setter);
    },

    BMC: (operands, setter, content) => content.openMark(null),
    BDC: (operands, setter, content) => content.openMark(operands[1]),
    EMC: (operands, setter, content) => content.closeMark(),
    ID: (operands, setter, content) => content.skipInlineImage(),
  }),
);
